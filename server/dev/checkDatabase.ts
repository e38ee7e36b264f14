import { runEntryPoint } from "@/lifecycle";
import { createTemporaryDatabase, dropDatabase } from "./database";

// Runs before the tests, so that an unusable DATABASE_URL fails once instead of in every test.
await runEntryPoint(async () => dropDatabase(await createTemporaryDatabase()));
