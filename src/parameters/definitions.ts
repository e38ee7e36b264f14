import type { NumericParameterName, ParameterName } from "@/api/types";
import type { IconName } from "@/ui/icons";
import type { ColorRole } from "@/ui/theme";

type ParameterDefinition = {
  label: string;
  shortLabel: string;
  /** The unit of the stored values. */
  unit: string;
  icon: IconName;
  color: ColorRole;
};

export const PARAMETERS: Record<ParameterName, ParameterDefinition> = {
  temp_c: {
    label: "Temperature",
    shortLabel: "Temp",
    unit: "°C",
    icon: "temperature",
    color: "temperature",
  },
  sal_psu: {
    label: "Salinity",
    shortLabel: "Salinity",
    unit: "PSU",
    icon: "salinity",
    color: "salinity",
  },
  ph: { label: "pH", shortLabel: "pH", unit: "", icon: "ph", color: "ph" },
  do_mgl: {
    label: "Dissolved oxygen",
    shortLabel: "DO",
    unit: "mg/L",
    icon: "oxygen",
    color: "oxygen",
  },
  turb_fnu: {
    label: "Turbidity",
    shortLabel: "Turbidity",
    unit: "FNU",
    icon: "turbidity",
    color: "turbidity",
  },
  chl_ugl: {
    label: "Chlorophyll",
    shortLabel: "Chlorophyll",
    unit: "µg/L",
    icon: "chlorophyll",
    color: "chlorophyll",
  },
  bga_ugl: {
    label: "Blue-green algae",
    shortLabel: "BGA",
    unit: "µg/L",
    icon: "algae",
    color: "algae",
  },
  batt_v: { label: "Battery", shortLabel: "Battery", unit: "V", icon: "battery", color: "battery" },
  health: { label: "Health", shortLabel: "Health", unit: "", icon: "health", color: "success" },
};

export const PARAMETER_NAMES = Object.keys(PARAMETERS) as ParameterName[];

export const NUMERIC_PARAMETER_NAMES: NumericParameterName[] = PARAMETER_NAMES.filter(
  (name) => name !== "health",
);

/** Compact labels, for a group of chips. */
export const PARAMETER_OPTIONS = PARAMETER_NAMES.map((value) => ({
  value,
  label: value === "temp_c" ? PARAMETERS[value].label : PARAMETERS[value].shortLabel,
}));

export function findParameterName(text: string | undefined): ParameterName | undefined {
  return PARAMETER_NAMES.find((name) => name === text);
}

/** Each parameter's field in a reading of the API. */
export const READING_FIELDS = {
  temp_c: "tempC",
  sal_psu: "salinityPsu",
  ph: "ph",
  do_mgl: "doMgL",
  turb_fnu: "turbidityFnu",
  chl_ugl: "chlUgL",
  bga_ugl: "bgaUgL",
  batt_v: "batteryV",
  health: "healthCode",
} as const;
