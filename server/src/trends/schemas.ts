import { z } from "@hono/zod-openapi";
import { flagSchema, limitTimeRange, MAX_RANGE_DAY_COUNT, timeRangeSchema } from "@/http/schemas";
import { NUMERIC_PARAMETER_NAMES } from "@/parameters";

export const seriesQuerySchema = timeRangeSchema
  .extend({ applyExclusions: flagSchema.describe("Leave out the periods that notes exclude.") })
  .superRefine(limitTimeRange(MAX_RANGE_DAY_COUNT));

export const trendQuerySchema = seriesQuerySchema.safeExtend({
  param: z.enum(NUMERIC_PARAMETER_NAMES, `Choose from ${NUMERIC_PARAMETER_NAMES.join(", ")}.`),
});

const excludedCountSchema = z
  .int()
  .nullable()
  .describe("Values in excluded periods, applied or not. Null when no exclusion overlaps.");

const trendPointSchema = z
  .object({
    ts: z.iso.datetime(),
    value: z.number(),
    isAfterGap: z.literal(true).optional().describe("The line breaks before this point."),
  })
  .openapi("TrendPoint");

export const trendSchema = z
  .object({
    points: z.array(trendPointSchema).describe("At most 2,000 readings, oldest first."),
    statistics: z
      .object({
        min: z.number().nullable(),
        max: z.number().nullable(),
        avg: z.number().nullable().describe("Rounded half away from zero to 2 decimals."),
        count: z.int(),
      })
      .openapi("TrendStatistics"),
    unroundedAvg: z.number().nullable().describe("For conversion to another unit."),
    rejectedCount: z.int().describe("Cells of the period that failed validation on import."),
    excludedCount: excludedCountSchema,
    hypoxicHours: z.number().nullable().describe("For `do_mgl`: the time below 2 mg/L."),
  })
  .openapi("Trend");

export const healthTimelineSchema = z
  .object({
    codes: z
      .array(
        z.object({
          code: z.string(),
          count: z.int(),
          spans: z.array(z.object({ startAt: z.date(), endAt: z.date() })),
        }),
      )
      .describe("The 20 most frequent codes, most frequent first."),
    count: z.int().describe("Readings with any code."),
    excludedCount: excludedCountSchema,
  })
  .openapi("HealthTimeline");

export type SeriesQuery = z.infer<typeof seriesQuerySchema>;
export type TrendQuery = z.infer<typeof trendQuerySchema>;
export type Trend = z.infer<typeof trendSchema>;
export type TrendPoint = z.infer<typeof trendPointSchema>;
export type HealthTimeline = z.infer<typeof healthTimelineSchema>;
