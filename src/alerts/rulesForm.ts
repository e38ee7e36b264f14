import type { Control } from "react-hook-form";
import { z } from "zod";
import type { AlertRules, Buoy } from "@/api/types";
import { optionalDecimalSchema } from "@/forms/schemas";
import { NUMERIC_PARAMETER_NAMES } from "@/parameters/definitions";
import { getDisplayUnit } from "@/parameters/display";
import type { DeviceSettings } from "@/settings/deviceSettings";
import { DISTANCE_UNITS } from "@/settings/units";
import { roundDecimal } from "@/ui/numbers";

const limitSchema = z
  .object({
    param: z.enum(NUMERIC_PARAMETER_NAMES),
    min: optionalDecimalSchema,
    max: optionalDecimalSchema,
  })
  .refine(({ min, max }) => min === null || max === null || min < max, {
    path: ["max"],
    message: "The upper limit must be above the lower limit.",
  });

/** The fields hold text in the device's display units. */
export const rulesFormSchema = z
  .object({
    limits: z.array(limitSchema),
    hasGeofence: z.boolean(),
    radius: optionalDecimalSchema,
    lat: optionalDecimalSchema.refine((lat) => Math.abs(lat ?? 0) <= 90, "Enter -90 to 90."),
    lon: optionalDecimalSchema.refine((lon) => Math.abs(lon ?? 0) <= 180, "Enter -180 to 180."),
  })
  .superRefine((values, context) => {
    for (const name of ["radius", "lat", "lon"] as const) {
      if (values.hasGeofence && values[name] === null) {
        context.addIssue({ code: "custom", path: [name], message: "Enter a number." });
      }
    }
  });

type RulesFormValues = z.input<typeof rulesFormSchema>;
type RulesFormOutput = z.output<typeof rulesFormSchema>;

export type RulesFormControl = Control<RulesFormValues, unknown, RulesFormOutput>;

function convertOptional(value: number | null | undefined, convert: (value: number) => number) {
  return value === null || value === undefined ? null : roundDecimal(convert(value), 8);
}

function formatInput(value: number | null): string {
  return value === null ? "" : String(roundDecimal(value, 5));
}

export function getRulesFormDefaults(
  { limits, geofence }: AlertRules,
  buoy: Buoy,
  settings: DeviceSettings,
): RulesFormValues {
  return {
    limits: NUMERIC_PARAMETER_NAMES.map((param) => {
      const limit = limits.find((candidate) => candidate.param === param);
      const { convertToDisplay } = getDisplayUnit(param, settings);
      return {
        param,
        min: formatInput(convertOptional(limit?.min, convertToDisplay)),
        max: formatInput(convertOptional(limit?.max, convertToDisplay)),
      };
    }),
    hasGeofence: geofence !== null,
    radius: formatInput(
      geofence && geofence.radiusM / DISTANCE_UNITS[settings.distanceUnit].meters,
    ),
    lat: formatInput(geofence?.lat ?? buoy.lastLat),
    lon: formatInput(geofence?.lon ?? buoy.lastLon),
  };
}

export function buildAlertRules(values: RulesFormOutput, settings: DeviceSettings): AlertRules {
  const { limits, hasGeofence, radius, lat, lon } = values;
  const isGeofenceSet = hasGeofence && radius !== null && lat !== null && lon !== null;
  return {
    limits: limits
      .filter(({ min, max }) => min !== null || max !== null)
      .map(({ param, min, max }) => {
        const { convertToStored } = getDisplayUnit(param, settings);
        return {
          param,
          min: convertOptional(min, convertToStored),
          max: convertOptional(max, convertToStored),
        };
      }),
    geofence: isGeofenceSet
      ? { lat, lon, radiusM: radius * DISTANCE_UNITS[settings.distanceUnit].meters }
      : null,
  };
}
