import { z } from "@hono/zod-openapi";
import { alertKind } from "@/db/schema";
import { COLUMNS, NUMERIC_PARAMETER_NAMES, PARAMETER_NAMES } from "@/parameters";

const RADIUS_MESSAGE = "Enter a distance from 50 m to 1,000 km.";

export const alertSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(alertKind.enumValues),
    severity: z.enum(["warning", "critical"]),
    buoyId: z.uuid().nullable(),
    sourceId: z.uuid().nullable().describe("Set for `source_failing` only."),
    subjectName: z.string().describe("The buoy's name or the source's label."),
    param: z.enum(PARAMETER_NAMES).nullable(),
    startedAt: z.date(),
    resolvedAt: z.date().nullable(),
    threshold: z.number().nullable().describe("In the unit of `worstValue`."),
    worstValue: z
      .number()
      .nullable()
      .describe("In the unit of `param`; meters for `geofence`; minutes for `offline`."),
    detail: z.string().nullable().describe("The health code or the source's error."),
  })
  .openapi("Alert");

const parameterLimitSchema = z
  .object({
    param: z.enum(NUMERIC_PARAMETER_NAMES),
    min: z.number().nullable(),
    max: z.number().nullable(),
  })
  .refine(({ min, max }) => min === null || max === null || min < max, {
    message: "The lower limit must be below the upper limit.",
  })
  .refine(
    ({ param, min, max }) =>
      [min, max].every(
        (limit) => limit === null || (limit >= COLUMNS[param].min && limit <= COLUMNS[param].max),
      ),
    { message: "A limit is outside the range that the sensor can report." },
  );

export const alertRulesSchema = z
  .object({
    limits: z
      .array(parameterLimitSchema)
      .refine(
        (limits) => new Set(limits.map((limit) => limit.param)).size === limits.length,
        "Each parameter can have one pair of limits.",
      ),
    geofence: z
      .object({
        lat: z.number().min(-90).max(90),
        lon: z.number().min(-180).max(180),
        radiusM: z.number().min(50, RADIUS_MESSAGE).max(1_000_000, RADIUS_MESSAGE),
      })
      .nullable(),
  })
  .openapi("AlertRules");

export type Alert = z.infer<typeof alertSchema>;
export type AlertRules = z.infer<typeof alertRulesSchema>;

export const NO_ALERT_RULES: AlertRules = { limits: [], geofence: null };
