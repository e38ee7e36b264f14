import { getDistance } from "geolib";
import { splitAtGaps, splitSegments } from "@/series/gaps";
import { getElapsedMs, SECOND_MS } from "@/time";

const GPS_NOISE_M = 150;
/** The peak acceleration of a semidiurnal tidal current of 3 m/s. */
const MAX_ACCELERATION_M_PER_S2 = 4e-4;

export type TimedFix = { ts: Date; lat: number; lon: number };

function getSecondsBetween(first: TimedFix, second: TimedFix): number {
  return Math.abs(getElapsedMs(first.ts, second.ts)) / SECOND_MS;
}

/** How far a drifter can deviate from a steady course within `durationS`. */
function getToleranceM(durationS: number): number {
  return GPS_NOISE_M + (MAX_ACCELERATION_M_PER_S2 * durationS ** 2) / 2;
}

/** True when `fix` is much further from both neighbors than they are from each other. */
function isInteriorJump(fix: TimedFix, previous: TimedFix, next: TimedFix): boolean {
  const offsetM = Math.min(getDistance(previous, fix), getDistance(fix, next));
  const toleranceM = getToleranceM(getSecondsBetween(previous, next) / 2);
  return offsetM > toleranceM && offsetM > getDistance(previous, next);
}

/** True when reaching `fix` takes far more than the speed between its two inner neighbors. */
function isEndpointJump(fix: TimedFix, neighbor?: TimedFix, innerNeighbor?: TimedFix): boolean {
  if (!neighbor || !innerNeighbor) return false;
  const speedMps =
    getDistance(innerNeighbor, neighbor) / getSecondsBetween(innerNeighbor, neighbor);
  const durationS = getSecondsBetween(neighbor, fix);
  return getDistance(neighbor, fix) > 2 * (speedMps * durationS + getToleranceM(durationS));
}

/** A real change of speed at the end of `fixes` is restored as soon as a second fix confirms it. */
function removeJumps(fixes: TimedFix[]): TimedFix[] {
  return fixes.filter((fix, index) => {
    const previous = fixes[index - 1];
    const next = fixes[index + 1];
    if (!previous) return !isEndpointJump(fix, next, fixes[index + 2]);
    if (!next) return !isEndpointJump(fix, previous, fixes[index - 2]);
    return !isInteriorJump(fix, previous, next);
  });
}

/** Splits the fixes in `rows` at data gaps and deployments, and removes isolated GPS jumps. */
export function buildDriftSegments(
  rows: { ts: Date; lat: number | null; lon: number | null }[],
  deployTimes: Date[],
  gapThresholdMs: number,
): TimedFix[][] {
  const fixes = rows.flatMap(({ ts, lat, lon }) =>
    lat === null || lon === null ? [] : [{ ts, lat, lon }],
  );
  const isDeployment = (previous: TimedFix, next: TimedFix) =>
    deployTimes.some((ts) => previous.ts < ts && ts <= next.ts);
  return splitAtGaps(fixes, gapThresholdMs)
    .flatMap((segment) => splitSegments(segment, isDeployment))
    .map(removeJumps);
}
