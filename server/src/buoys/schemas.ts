import { z } from "@hono/zod-openapi";
import { buoySummarySchema } from "@/buoySummary";
import { systemStartKind } from "@/db/schema";
import { createTextSchema } from "@/http/schemas";

const CODE_MESSAGE = "Use 1–16 characters from A–Z, 0–9, _ or -.";

function createMinutesSchema(maxMinutes: number) {
  const message = `Enter whole minutes from 1 to ${maxMinutes}.`;
  return z.int(message).min(1, message).max(maxMinutes, message);
}

export const buoyInputSchema = z
  .object({
    name: createTextSchema(100, "Enter a name."),
    code: z.string(CODE_MESSAGE).regex(/^[A-Z0-9_-]{1,16}$/, CODE_MESSAGE),
    sourceId: z.guid("Choose an FTP source."),
    uploadIntervalMin: createMinutesSchema(10_080).default(20),
    offlineThresholdMin: createMinutesSchema(43_200).default(40),
    notes: createTextSchema(2000).default(""),
  })
  .refine((buoy) => buoy.offlineThresholdMin >= buoy.uploadIntervalMin, {
    path: ["offlineThresholdMin"],
    message: "The offline threshold must be at least the upload interval.",
  })
  .openapi("BuoyInput");

export const buoySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    code: z.string(),
    sourceId: z.uuid(),
    uploadIntervalMin: z.int(),
    offlineThresholdMin: z.int(),
    notes: z.string(),
    createdAt: z.date(),
    archivedAt: z.date().nullable(),
    lastRecordAt: z.date().nullable(),
    lastLat: z.number().nullable(),
    lastLon: z.number().nullable(),
    lastFixAt: z.date().nullable(),
    systemStartAt: z.date().nullable(),
    ...buoySummarySchema.shape,
  })
  .openapi("Buoy");

export const systemStartSchema = z
  .object({
    id: z.uuid(),
    buoyId: z.uuid(),
    ts: z.date(),
    kind: z.enum(systemStartKind.enumValues),
    isInferred: z.boolean().describe("Derived from a data gap instead of an `event` cell."),
  })
  .openapi("SystemStartEvent");

export type Buoy = z.infer<typeof buoySchema>;
export type BuoyInput = z.infer<typeof buoyInputSchema>;
