import { between, eq, sql, type SQL } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import type { TimeRange } from "@/time";
import { referenceBuoy } from "./buoys";
import { timestamptz } from "./columns";

export const readings = pgTable(
  "readings",
  {
    buoyId: referenceBuoy().notNull(),
    ts: timestamptz("ts").notNull(),
    lat: doublePrecision("lat"),
    lon: doublePrecision("lon"),
    tempC: doublePrecision("temp_c"),
    salinityPsu: doublePrecision("sal_psu"),
    ph: doublePrecision("ph"),
    doMgL: doublePrecision("do_mgl"),
    turbidityFnu: doublePrecision("turb_fnu"),
    chlUgL: doublePrecision("chl_ugl"),
    bgaUgL: doublePrecision("bga_ugl"),
    batteryV: doublePrecision("batt_v"),
    sourceLine: integer("source_line").notNull(),
    /** The source's offset that produced `ts`. Null when the timestamp stated its own. */
    utcOffsetMin: smallint("utc_offset_min"),
    /** Without an `event` column, a data gap before this reading implies a start. */
    hasEventColumn: boolean("has_event_column").notNull(),
    healthCode: text("health"),
    /** The path below the source's base path. */
    sourceFile: text("source_file").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.buoyId, table.ts] }),
    check("readings_position_pair", sql`(${table.lat} is null) = (${table.lon} is null)`),
  ],
);

export const systemStartKind = pgEnum("system_start_kind", ["reboot", "deploy"]);

export const systemStartEvents = pgTable(
  "system_start_events",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    buoyId: referenceBuoy().notNull(),
    ts: timestamptz("ts").notNull(),
    kind: systemStartKind("kind").notNull(),
    /** True when derived from a data gap instead of an `event` cell. */
    isInferred: boolean("is_inferred").notNull(),
    /** As in `readings`. */
    utcOffsetMin: smallint("utc_offset_min"),
  },
  (table) => [
    unique("system_start_events_key").on(table.buoyId, table.ts, table.kind, table.isInferred),
  ],
);

export type ReadingRow = typeof readings.$inferSelect;

export function matchReadings(buoyId: string, { from, to }: TimeRange): SQL {
  return sql`${eq(readings.buoyId, buoyId)} and ${between(readings.ts, from, to)}`;
}
