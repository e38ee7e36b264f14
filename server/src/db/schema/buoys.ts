import { sql } from "drizzle-orm";
import {
  check,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { BuoySummary } from "@/buoySummary";
import { timestamptz } from "./columns";
import { sources } from "./sources";

export const buoys = pgTable(
  "buoys",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    name: text("name").notNull(),
    code: text("code").notNull().unique(),
    sourceId: uuid("source_id")
      .notNull()
      .references(() => sources.id),
    uploadIntervalMin: integer("upload_interval_min").notNull(),
    offlineThresholdMin: integer("offline_threshold_min").notNull(),
    notes: text("notes").notNull().default(""),
    createdAt: timestamptz("created_at").notNull().defaultNow(),
    archivedAt: timestamptz("archived_at"),

    // Derived from the readings, in the transaction that changes them.
    lastRecordAt: timestamptz("last_record_at"),
    lastLat: doublePrecision("last_lat"),
    lastLon: doublePrecision("last_lon"),
    lastFixAt: timestamptz("last_fix_at"),
    systemStartAt: timestamptz("system_start_at"),
    summary: json("summary").$type<BuoySummary>(),
  },
  (table) => [
    index("buoys_source_index").on(table.sourceId),
    check("buoys_code_format", sql`${table.code} ~ '^[A-Z0-9_-]{1,16}$'`),
    check("buoys_upload_interval_positive", sql`${table.uploadIntervalMin} > 0`),
    check("buoys_threshold_range", sql`${table.offlineThresholdMin} >= ${table.uploadIntervalMin}`),
  ],
);

export type BuoyRow = typeof buoys.$inferSelect;

export const BUOY_CODE_CONSTRAINT = "buoys_code_unique";
export const BUOY_SOURCE_CONSTRAINT = "buoys_source_id_sources_id_fk";

/** A `buoy_id` column whose row is deleted with the buoy. */
export function referenceBuoy() {
  return uuid("buoy_id").references(() => buoys.id, { onDelete: "cascade" });
}
