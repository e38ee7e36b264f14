import type { Control } from "react-hook-form";
import { z } from "zod";
import type { Buoy } from "@/api/types";
import { createIntegerSchema } from "@/forms/schemas";

const minutesSchema = createIntegerSchema("Enter a whole number of minutes.");

export const buoyFormSchema = z
  .object({
    name: z.string().trim().min(1, "Enter a name."),
    code: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z0-9_-]{1,16}$/, "Use 1–16 characters from A–Z, 0–9, _ or -."),
    sourceId: z.string().min(1, "Choose an FTP source."),
    uploadIntervalMin: minutesSchema,
    offlineThresholdMin: minutesSchema,
    notes: z.string(),
  })
  .refine((values) => values.offlineThresholdMin >= values.uploadIntervalMin, {
    path: ["offlineThresholdMin"],
    message: "The offline threshold must be at least the upload interval.",
  });

type BuoyFormValues = z.input<typeof buoyFormSchema>;

export type BuoyFormControl = Control<BuoyFormValues, unknown, z.output<typeof buoyFormSchema>>;

export function getBuoyFormDefaults(buoy: Partial<Buoy>): BuoyFormValues {
  return {
    name: buoy.name ?? "",
    code: buoy.code ?? "",
    sourceId: buoy.sourceId ?? "",
    uploadIntervalMin: String(buoy.uploadIntervalMin ?? 20),
    offlineThresholdMin: String(buoy.offlineThresholdMin ?? 40),
    notes: buoy.notes ?? "",
  };
}
