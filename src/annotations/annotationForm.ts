import dayjs from "dayjs";
import type { Control } from "react-hook-form";
import { z } from "zod";
import type { BuoyAnnotation } from "@/api/types";
import { PARAMETER_NAMES } from "@/parameters/definitions";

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
    // The pickers show minutes, so a period covers its first and last minute in full.
    startAt: truncateToMinute(startAt).toISOString(),
    endAt: hasPeriod ? dayjs(endAt).endOf("minute").toISOString() : null,
    excludedParams: hasPeriod ? excludedParams : [],
  }));

type AnnotationFormValues = z.input<typeof annotationFormSchema>;

export type AnnotationFormControl = Control<
  AnnotationFormValues,
  unknown,
  z.output<typeof annotationFormSchema>
>;

function truncateToMinute(instant: Date | string | undefined): Date {
  return dayjs(instant).startOf("minute").toDate();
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
