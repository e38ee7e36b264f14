import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { PARAMETER_NAMES, type NumericParameterName } from "@/parameters";
import { referenceBuoy } from "./buoys";
import { timestamptz } from "./columns";
import { sources } from "./sources";

export const alertKind = pgEnum("alert_kind", [
  "source_failing",
  "offline",
  "battery",
  "health",
  "below_limit",
  "above_limit",
  "geofence",
]);

export const alerts = pgTable(
  "alerts",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    kind: alertKind("kind").notNull(),
    buoyId: referenceBuoy(),
    sourceId: uuid("source_id").references(() => sources.id, { onDelete: "cascade" }),
    param: text("param", { enum: PARAMETER_NAMES }),
    startedAt: timestamptz("started_at").notNull(),
    resolvedAt: timestamptz("resolved_at"),
    threshold: doublePrecision("threshold"),
    worstValue: doublePrecision("worst_value"),
    /** The health code or the source's error message. */
    detail: text("detail"),
    // Webhook events that await delivery.
    isOpeningPending: boolean("is_opening_pending").notNull().default(false),
    isResolutionPending: boolean("is_resolution_pending").notNull().default(false),
  },
  (table) => [
    uniqueIndex("alerts_one_open_episode")
      .on(
        sql`coalesce(${table.buoyId}, ${table.sourceId})`,
        table.kind,
        sql`coalesce(${table.param}, '')`,
      )
      .where(sql`${table.resolvedAt} is null`),
    index("alerts_resolved_index").on(table.resolvedAt),
    index("alerts_buoy_index").on(table.buoyId),
    index("alerts_pending_index")
      .on(table.startedAt)
      .where(sql`${table.isOpeningPending} or ${table.isResolutionPending}`),
    check("alerts_one_subject", sql`num_nonnulls(${table.buoyId}, ${table.sourceId}) = 1`),
  ],
);

export type ParameterLimit = {
  param: NumericParameterName;
  min: number | null;
  max: number | null;
};
export type Geofence = { lat: number; lon: number; radiusM: number };

export const alertRules = pgTable("alert_rules", {
  buoyId: referenceBuoy().primaryKey(),
  limits: jsonb("limits").$type<ParameterLimit[]>().notNull(),
  geofence: jsonb("geofence").$type<Geofence>(),
});

export type AlertRow = typeof alerts.$inferSelect;
