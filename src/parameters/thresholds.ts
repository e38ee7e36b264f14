import type { ParameterName } from "@/api/types";

const HEALTH_OK = "OK";

export type ValueWarning = { label: string; color: "warning" | "danger" };

/** Covers the values from `min` up to, but not including, `max`. */
export type ReferenceBand = ValueWarning & { min: number; max: number };

export const REFERENCE_BANDS: Partial<Record<ParameterName, ReferenceBand[]>> = {
  batt_v: [
    { label: "Low", color: "warning", min: 10.8, max: 11.5 },
    { label: "Critical", color: "danger", min: 0, max: 10.8 },
  ],
  do_mgl: [{ label: "Hypoxic", color: "danger", min: 0, max: 2 }],
};

export function getValueWarning(
  name: ParameterName,
  value: number | string | null | undefined,
): ValueWarning | undefined {
  if (typeof value === "number") {
    return REFERENCE_BANDS[name]?.find((band) => value >= band.min && value < band.max);
  }
  return value && value !== HEALTH_OK ? { label: "Warning", color: "warning" } : undefined;
}
