import type { Control } from "react-hook-form";
import { z } from "zod";
import type { BuoyAnnotation } from "@/api/types";
import { PARAMETER_NAMES } from "@/parameters/definitions";
import { MINUTE_MS } from "@/time/durations";

export const annotationFormSchema = z
  .object({
    text: z
      .string()
      .trim()
      .min(1, "Enter the note’s text.")
      .max(2000, "Use at most 2000 characters."),
    hasPeriod: z.boolean(),
    startAt: z.date(),
    endAt: z.date(),
    excludedParams: z.array(z.enum(PARAMETER_NAMES)),
  })
  .refine(({ hasPeriod, startAt, endAt }) => !hasPeriod || endAt >= startAt, {
    path: ["endAt"],
    message: "The end can’t come before the start.",
  })
  .transform(({ text, hasPeriod, startAt, endAt, excludedParams }) => ({
    text,
    startAt: startAt.toISOString(),
    endAt: hasPeriod ? endAt.toISOString() : null,
    excludedParams: hasPeriod ? excludedParams : [],
  }));

type AnnotationFormValues = z.input<typeof annotationFormSchema>;

export type AnnotationFormControl = Control<
  AnnotationFormValues,
  unknown,
  z.output<typeof annotationFormSchema>
>;

/** The pickers show minutes. Hidden seconds would move the bounds of an excluded period. */
function truncateToMinute(instant: string | null | undefined): Date {
  const timeMs = Date.parse(instant ?? "") || Date.now();
  return new Date(timeMs - (timeMs % MINUTE_MS));
}

export function getAnnotationFormDefaults(
  annotation: Partial<BuoyAnnotation>,
): AnnotationFormValues {
  return {
    text: annotation.text ?? "",
    hasPeriod: Boolean(annotation.endAt),
    startAt: truncateToMinute(annotation.startAt),
    endAt: truncateToMinute(annotation.endAt ?? annotation.startAt),
    excludedParams: [...(annotation.excludedParams ?? [])],
  };
}
