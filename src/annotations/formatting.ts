import type { BuoyAnnotation } from "@/api/types";
import { PARAMETER_NAMES, PARAMETERS } from "@/parameters/definitions";
import type { TimeRange } from "@/time/durations";

export function getAnnotationRange({ startAt, endAt }: BuoyAnnotation): TimeRange {
  return { fromMs: Date.parse(startAt), toMs: Date.parse(endAt ?? startAt) };
}

export function describeExclusion({ excludedParams }: BuoyAnnotation): string | undefined {
  if (excludedParams.length === 0) return undefined;
  if (excludedParams.length === PARAMETER_NAMES.length) return "Excludes all parameters";
  return `Excludes ${excludedParams.map((name) => PARAMETERS[name].label).join(", ")}`;
}
