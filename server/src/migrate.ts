import { parseDatabaseUrl } from "@/config";
import { migrateDatabase } from "@/db/migrations";
import { runEntryPoint } from "@/lifecycle";

await runEntryPoint(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log("The database schema is up to date.");
});
