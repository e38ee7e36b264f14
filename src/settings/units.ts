import { CoordinateFormat } from "coordinate-format";
import type { Position } from "@/services/mapTypes";
import { useDeviceSettings, type DeviceSettings } from "@/settings/deviceSettings";
import { formatDecimal } from "@/ui/numbers";

export const DISTANCE_UNITS = {
  nauticalMiles: { symbol: "nmi", speedSymbol: "kn", meters: 1852 },
  kilometers: { symbol: "km", speedSymbol: "km/h", meters: 1000 },
};

export type DistanceUnit = (typeof DISTANCE_UNITS)[keyof typeof DISTANCE_UNITS];

const minutesFormat = new CoordinateFormat("minutes");

export function useDistanceUnit(): DistanceUnit {
  return DISTANCE_UNITS[useDeviceSettings().distanceUnit];
}

export function formatLength(distanceM: number, unit: DistanceUnit): string {
  return `${formatDecimal(distanceM / unit.meters)} ${unit.symbol}`;
}

export function formatDriftSpeed(speedMps: number, unit: DistanceUnit): string {
  return `${formatDecimal((speedMps * 3600) / unit.meters, 1)} ${unit.speedSymbol}`;
}

export function formatPosition(
  { lat, lon }: Position,
  format: DeviceSettings["coordinateFormat"],
): string {
  if (format === "decimal") return `${formatDecimal(lat, 5)}, ${formatDecimal(lon, 5)}`;
  // Without this rounding, 59.9996 minutes would be shown as 60.000.
  const roundMinutes = (degrees: number) => Math.round(degrees * 60_000) / 60_000;
  return `${minutesFormat.latitude(roundMinutes(lat))}, ${minutesFormat.longitude(roundMinutes(lon))}`;
}
