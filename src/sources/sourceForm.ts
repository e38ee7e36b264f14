import { z } from "zod";
import type { Source } from "@/api/types";
import { createIntegerSchema } from "@/forms/schemas";
import { formatUtcOffset } from "@/time/formatting";

/** The UTC offsets that are in use, in hours. */
const OFFSET_HOURS = [
  -12, -11, -10, -9.5, -9, -8, -7, -6, -5, -4, -3.5, -3, -2.5, -2, -1, 0, 1, 2, 3, 3.5, 4, 4.5, 5,
  5.5, 5.75, 6, 6.5, 7, 8, 8.75, 9, 9.5, 10, 10.5, 11, 12, 12.75, 13, 13.75, 14,
];

export const TIME_ZONE_OPTIONS = OFFSET_HOURS.map((hours) => ({
  value: hours * 60,
  label: formatUtcOffset(hours * 60),
}));

export const sourceFormSchema = z.object({
  label: z.string(),
  host: z.string().trim().min(1, "Enter the host."),
  port: createIntegerSchema("Enter a port number."),
  basePath: z.string(),
  useTls: z.boolean(),
  username: z.string().trim().min(1, "Enter the username."),
  password: z.string(),
  utcOffsetMin: z.number(),
});

export type SourceFormValues = z.input<typeof sourceFormSchema>;
export type SourceFormOutput = z.output<typeof sourceFormSchema>;

export function getSourceFormDefaults(source?: Source): SourceFormValues {
  return {
    label: source?.label ?? "",
    host: source?.host ?? "",
    port: String(source?.port ?? 21),
    basePath: source?.basePath ?? "/",
    useTls: source?.useTls ?? true,
    username: source?.username ?? "",
    password: "",
    utcOffsetMin: source?.utcOffsetMin ?? 0,
  };
}
