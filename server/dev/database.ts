import { randomUUID } from "node:crypto";
import { parseDatabaseUrl } from "@/config";
import { runWithClient } from "@/db/client";
import { getErrorMessage } from "@/errors";
import { migrateDatabase } from "@/migrations";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/neritic_dev";

export const DEV_ENCRYPTION_KEY = "de".repeat(32);

export function getDevDatabaseUrl(): string {
  return parseDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env });
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Creates the database when it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runWithClient(replaceDatabaseName(databaseUrl, "postgres"), async (client) => {
    const { rows } = await client.query("select from pg_database where datname = $1", [name]);
    if (rows.length > 0) return;
    await client.query(`create database ${client.escapeIdentifier(name)}`).catch((error) => {
      throw new Error(`Cannot create the database of DATABASE_URL: ${getErrorMessage(error)}`);
    });
  });
  await migrateDatabase(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithClient(replaceDatabaseName(databaseUrl, "postgres"), (client) => {
    const name = client.escapeIdentifier(getDatabaseName(databaseUrl));
    return client.query(`drop database if exists ${name} with (force)`);
  });
}

/** Returns the URL of a new, migrated database on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `neritic_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await prepareDatabase(databaseUrl);
  return databaseUrl;
}
