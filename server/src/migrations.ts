import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runWithClient } from "@/db/client";

const MIGRATION_CONFIG = {
  // The path is the same from src/ and from the bundle in dist/.
  migrationsFolder: fileURLToPath(new URL("../migrations", import.meta.url)),
};

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithClient(databaseUrl, (client) => migrate(drizzle(client), MIGRATION_CONFIG));
}

export async function assertMigrated(databaseUrl: string): Promise<void> {
  const appliedCount = await runWithClient(databaseUrl, async (client) => {
    const tables = await client.query("select from pg_tables where schemaname = 'drizzle'");
    if (tables.rows.length === 0) return 0;
    const migrations = await client.query("select from drizzle.__drizzle_migrations");
    return migrations.rows.length;
  });
  if (appliedCount < readMigrationFiles(MIGRATION_CONFIG).length) {
    throw new Error("The database at DATABASE_URL has pending migrations. Run npm run db:migrate.");
  }
}
