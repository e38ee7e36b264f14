import { parseDatabaseUrl } from "@/config";
import { runEntryPoint } from "@/lifecycle";
import { migrateDatabase } from "@/migrations";

await runEntryPoint(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log("The database schema is up to date.");
});
