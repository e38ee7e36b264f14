import type { ColorRole } from "@/ui/theme";

/** Parallel arrays in time order, which are cheaper to copy to the UI thread than objects. */
export type SeriesData = { times: number[]; values: number[]; isAfterGap: boolean[] };

export type SeriesStyle = { color: ColorRole; dashArray?: string };

export type ChartSeries = SeriesStyle & { data: SeriesData; hasOwnAxis: boolean };

/** Returns the index of the first time that is at least `timeMs`, or `times.length`. */
export function findLowerBound(times: number[], timeMs: number): number {
  "worklet";
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((times[middle] ?? Infinity) < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export type SeriesPoint = { timeMs: number; value: number };

/** Returns null when no point is within `maxDistanceMs` of `timeMs`. */
export function findNearestPoint(
  data: SeriesData,
  timeMs: number,
  maxDistanceMs: number,
): SeriesPoint | null {
  "worklet";
  const getDistanceMs = (index: number) => Math.abs((data.times[index] ?? Infinity) - timeMs);
  const nextIndex = findLowerBound(data.times, timeMs);
  const index =
    getDistanceMs(nextIndex - 1) <= getDistanceMs(nextIndex) ? nextIndex - 1 : nextIndex;
  const pointTimeMs = data.times[index];
  const value = data.values[index];
  if (pointTimeMs === undefined || value === undefined) return null;
  return getDistanceMs(index) <= maxDistanceMs ? { timeMs: pointTimeMs, value } : null;
}

/** Returns the time of the reading of any series that is nearest to `timeMs`. */
export function snapToReading(dataSets: SeriesData[], timeMs: number): number | null {
  "worklet";
  let snappedMs: number | null = null;
  for (const data of dataSets) {
    const maxDistanceMs: number = snappedMs === null ? Infinity : Math.abs(snappedMs - timeMs);
    snappedMs = findNearestPoint(data, timeMs, maxDistanceMs)?.timeMs ?? snappedMs;
  }
  return snappedMs;
}
