import { sql } from "drizzle-orm";
import { check, integer, pgTable } from "drizzle-orm/pg-core";

/** Holds at most one row. */
export const settings = pgTable(
  "settings",
  {
    id: integer("id").primaryKey().default(1),
    syncIntervalMin: integer("sync_interval_min").notNull(),
  },
  (table) => [
    check("settings_single_row", sql`${table.id} = 1`),
    check("settings_sync_interval_range", sql`${table.syncIntervalMin} between 5 and 60`),
  ],
);
