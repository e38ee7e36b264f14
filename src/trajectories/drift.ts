import { scaleLinear } from "d3-scale";
import { minBy } from "es-toolkit/array";
import { computeDestinationPoint, getDistance, getGreatCircleBearing } from "geolib";
import type { Fix } from "@/api/types";
import type { Position } from "@/services/mapTypes";
import { formatDriftSpeed, type DistanceUnit } from "@/settings/units";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/time/durations";

const DRIFT_WINDOW_MS = 20 * MINUTE_MS;
/** Below 0.05 knots, the direction is GPS noise. */
const MIN_DRIFT_SPEED_MPS = 0.026;
const DIRECTIONS = [
  "north",
  "northeast",
  "east",
  "southeast",
  "south",
  "southwest",
  "west",
  "northwest",
];

/** In tidal water, a longer extrapolation is no better than the last fix. */
export const MAX_ESTIMATE_AGE_MS = 3 * HOUR_MS;

/** By fix age: the 90th-percentile error of this estimate over 19 public drifter tracks. */
const getErrorRadiusM = scaleLinear([0, HOUR_MS, 2 * HOUR_MS, 3 * HOUR_MS], [20, 450, 1200, 2200]);

export type Course = { distanceM: number; bearingDeg: number };
export type Drift = { speedMps: number; bearingDeg: number };
export type PositionEstimate = Position & { radiusM: number };

/** The great-circle distance and the initial true bearing. */
export function computeCourse(from: Position, to: Position): Course {
  return { distanceM: getDistance(from, to, 0.01), bearingDeg: getGreatCircleBearing(from, to) };
}

/** The mean velocity from the fix closest to 20 minutes before the last one. */
export function computeDrift(fixes: Fix[]): Drift | null {
  const lastFix = fixes.at(-1);
  if (!lastFix) return null;
  const getAgeMs = (fix: Fix) => Date.parse(lastFix.ts) - Date.parse(fix.ts);
  const earlierFix = minBy(fixes.slice(0, -1), (fix) => Math.abs(getAgeMs(fix) - DRIFT_WINDOW_MS));
  if (!earlierFix) return null;

  const { distanceM, bearingDeg } = computeCourse(earlierFix, lastFix);
  return { speedMps: distanceM / (getAgeMs(earlierFix) / SECOND_MS), bearingDeg };
}

/** Extrapolates the drift to `nowMs`. Returns null without a drift, or when the fix is too old. */
export function estimatePosition(fixes: Fix[], nowMs: number): PositionEstimate | null {
  const lastFix = fixes.at(-1);
  const drift = computeDrift(fixes);
  if (!lastFix || !drift) return null;
  const ageMs = Math.max(0, nowMs - Date.parse(lastFix.ts));
  if (ageMs > MAX_ESTIMATE_AGE_MS) return null;

  const distanceM = drift.speedMps * (ageMs / SECOND_MS);
  const { latitude, longitude } = computeDestinationPoint(lastFix, distanceM, drift.bearingDeg);
  return { lat: latitude, lon: longitude, radiusM: getErrorRadiusM(ageMs) };
}

export function describeDrift({ speedMps, bearingDeg }: Drift, unit: DistanceUnit): string {
  if (speedMps < MIN_DRIFT_SPEED_MPS) return "not drifting";
  const direction = DIRECTIONS[Math.round(bearingDeg / 45) % DIRECTIONS.length];
  return `drifting ${formatDriftSpeed(speedMps, unit)} ${direction}`;
}
