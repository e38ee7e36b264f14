import type { ParameterName } from "@/api/types";
import { PARAMETERS } from "@/parameters/definitions";
import type { DeviceSettings } from "@/settings/deviceSettings";
import { formatDecimal } from "@/ui/numbers";

export type DisplayUnit = {
  symbol: string;
  convertToDisplay: (storedValue: number) => number;
  convertToStored: (displayValue: number) => number;
};

const FAHRENHEIT: DisplayUnit = {
  symbol: "°F",
  convertToDisplay: (celsius) => celsius * 1.8 + 32,
  convertToStored: (fahrenheit) => (fahrenheit - 32) / 1.8,
};

export function getDisplayUnit(
  name: ParameterName,
  { temperatureUnit }: Pick<DeviceSettings, "temperatureUnit">,
): DisplayUnit {
  if (name === "temp_c" && temperatureUnit === "fahrenheit") return FAHRENHEIT;
  return {
    symbol: PARAMETERS[name].unit,
    convertToDisplay: (value) => value,
    convertToStored: (value) => value,
  };
}

/** Formats a stored number or a health code, without its unit symbol. */
export function formatStoredValue(value: number | string | null | undefined, unit: DisplayUnit) {
  if (typeof value === "string") return value;
  return formatDecimal(typeof value === "number" ? unit.convertToDisplay(value) : null);
}

export function formatValueWithUnit(value: number | string | null | undefined, unit: DisplayUnit) {
  return `${formatStoredValue(value, unit)} ${unit.symbol}`.trim();
}
