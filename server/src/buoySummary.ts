import { z } from "@hono/zod-openapi";

const storedInstantSchema = z.string().openapi({ format: "date-time" });
const measurementSchema = z.number().nullable();

export const readingSchema = z
  .object({
    id: z.string(),
    buoyId: z.uuid(),
    ts: storedInstantSchema,
    lat: measurementSchema,
    lon: measurementSchema,
    tempC: measurementSchema,
    salinityPsu: measurementSchema,
    ph: measurementSchema,
    doMgL: measurementSchema,
    turbidityFnu: measurementSchema,
    chlUgL: measurementSchema,
    bgaUgL: measurementSchema,
    batteryV: measurementSchema,
    healthCode: z.string().nullable(),
    sourceFile: z.string(),
  })
  .openapi("Reading");

export const fixSchema = z
  .object({ ts: storedInstantSchema, lat: z.number(), lon: z.number() })
  .openapi("Fix");

const latestNumberSchema = z
  .object({ value: z.number(), ts: storedInstantSchema })
  .openapi("LatestNumber")
  .optional();

/** The part of `GET /buoys` that is computed on import and stored on the buoy row. */
export const buoySummarySchema = z.object({
  latestReading: z.union([readingSchema, z.null()]),
  latestValues: z
    .object({
      temp_c: latestNumberSchema,
      sal_psu: latestNumberSchema,
      ph: latestNumberSchema,
      do_mgl: latestNumberSchema,
      turb_fnu: latestNumberSchema,
      chl_ugl: latestNumberSchema,
      bga_ugl: latestNumberSchema,
      batt_v: latestNumberSchema,
      health: z.object({ value: z.string(), ts: storedInstantSchema }).optional(),
    })
    .describe("Each parameter's newest value within 24 hours of `lastRecordAt`."),
  temperatureSparkline: z
    .array(z.object({ ageMin: z.array(z.int()), tempC: z.array(z.number()) }))
    .describe("One entry per run without a data gap. `ageMin` counts back from `lastRecordAt`."),
  recentFixes: z
    .array(fixSchema)
    .describe("The end of the current drift track, oldest first, without GPS jumps."),
});

export type BuoySummary = z.infer<typeof buoySummarySchema>;
export type Reading = z.infer<typeof readingSchema>;
