import { sql } from "drizzle-orm";
import { boolean, check, integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestamptz } from "./columns";

export const syncStatus = pgEnum("sync_status", [
  "ok",
  "auth_failed",
  "unreachable",
  "parse_errors",
]);

export const sources = pgTable(
  "sources",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    label: text("label").notNull(),
    host: text("host").notNull(),
    port: integer("port").notNull(),
    basePath: text("base_path").notNull(),
    username: text("username").notNull(),
    /** The password, encrypted with `ENCRYPTION_KEY`. */
    passwordRef: text("password_ref").notNull(),
    useTls: boolean("use_tls").notNull(),
    /** Applies to logger timestamps that state no offset. */
    utcOffsetMin: integer("utc_offset_min").notNull().default(0),
    createdAt: timestamptz("created_at").notNull().defaultNow(),

    lastSyncAt: timestamptz("last_sync_at"),
    lastSyncStatus: syncStatus("last_sync_status"),
    lastError: text("last_error"),
    /** The start of the last sync that did not fail. Every earlier upload has been seen. */
    lastContactAt: timestamptz("last_contact_at"),
    /** Null while a listing of the whole tree is pending. */
    lastFullScanAt: timestamptz("last_full_scan_at"),
    /** The buoy codes in the listed file names. */
    discoveredCodes: text("discovered_codes").array().notNull().default([]),

    isSyncRequested: boolean("is_sync_requested").notNull().default(false),
    /** Stays true after a crash, which makes the source due again. */
    isSyncRunning: boolean("is_sync_running").notNull().default(false),
    importedFileCount: integer("imported_file_count").notNull().default(0),
    totalFileCount: integer("total_file_count").notNull().default(0),
    /** Incremented by each change that invalidates a running sync. */
    revision: integer("revision").notNull().default(0),
    /** A synced file of another generation is read again. */
    readGeneration: integer("read_generation").notNull().default(0),
  },
  (table) => [
    check("sources_port_range", sql`${table.port} between 1 and 65535`),
    check("sources_login_not_empty", sql`${table.host} <> '' and ${table.username} <> ''`),
    check("sources_utc_offset_range", sql`${table.utcOffsetMin} between -720 and 840`),
  ],
);

export type SourceRow = typeof sources.$inferSelect;
export type SyncStatus = (typeof syncStatus.enumValues)[number];

export function isFailureStatus(status: SyncStatus | null): boolean {
  return status === "auth_failed" || status === "unreachable";
}
