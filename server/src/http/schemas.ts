import { z } from "@hono/zod-openapi";
import { ERROR_CODES } from "@/errors";
import { COLUMN_NAMES } from "@/parameters";
import { DAY_MS, getElapsedMs, HOUR_MS, type TimeRange } from "@/time";

export const errorSchema = z
  .object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .openapi("ErrorBody");

export const idParamsSchema = z.object({ id: z.guid() });

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: "Use an ISO 8601 time with an offset." })
  .transform((text) => new Date(text))
  .refine(
    (date) => date.getUTCFullYear() >= 1900 && date.getUTCFullYear() <= 9999,
    "Use a year from 1900 to 9999.",
  );

export const flagSchema = z
  .enum(["true", "false"])
  .optional()
  .transform((text) => text === "true");

/** Yields the requested columns in the order of the upload header. */
export const columnListSchema = z
  .string()
  .default(COLUMN_NAMES.join(","))
  .describe("Comma-separated CSV column names.")
  .transform((list) => list.split(","))
  .pipe(z.array(z.enum(COLUMN_NAMES, `Choose from ${COLUMN_NAMES.join(", ")}.`)))
  .transform((names) => COLUMN_NAMES.filter((name) => names.includes(name)));

/** Trimmed text without NUL, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number, missingMessage?: string) {
  return z
    .string(missingMessage)
    .trim()
    .min(missingMessage ? 1 : 0, missingMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((text) => !text.includes("\0"), "Remove the control characters.");
}

/** A refinement for `superRefine`. */
export function limitTimeRange(maxDayCount: number) {
  // A range of local days is longer when it contains the end of daylight-saving time.
  const maxDurationMs = maxDayCount * DAY_MS + HOUR_MS;
  return ({ from, to }: TimeRange, context: z.RefinementCtx) => {
    const durationMs = getElapsedMs(from, to);
    const addIssue = (message: string) =>
      context.addIssue({ code: "custom", path: ["to"], message });
    if (durationMs < 0) addIssue("The end date can’t come before the start date.");
    if (durationMs > maxDurationMs) addIssue(`A range can span at most ${maxDayCount} days.`);
  };
}

export const MAX_RANGE_DAY_COUNT = 366;

export const timeRangeSchema = z.object({ from: instantSchema, to: instantSchema });
