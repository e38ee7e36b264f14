import { scaleLinear, scaleTime } from "d3-scale";
import dayjs from "dayjs";
import { findLowerBound, type SeriesData } from "@/charts/series";
import { getSpanMs } from "@/charts/viewport";
import type { ReferenceBand } from "@/parameters/thresholds";
import { DAY_MS, type TimeRange } from "@/time/durations";

const VALUE_TICK_COUNT = 5;
const MIN_TIME_TICK_SPACING = 54;

export type ValueAxis = { min: number; max: number; ticks: { value: number; label: string }[] };

export function projectValue(axis: ValueAxis, value: number, height: number): number {
  "worklet";
  return (height * (axis.max - value)) / (axis.max - axis.min);
}

/** Includes the neighbor on each side, to which the line continues. */
function getVisibleValues({ times, values }: SeriesData, { fromMs, toMs }: TimeRange): number[] {
  return values.slice(
    Math.max(0, findLowerBound(times, fromMs) - 1),
    findLowerBound(times, toMs) + 1,
  );
}

/** Encloses the visible values, and the upper part of each band that they come near. */
export function buildValueAxis(
  dataSets: SeriesData[],
  viewport: TimeRange,
  bands: ReferenceBand[] = [],
): ValueAxis {
  const values = dataSets.flatMap((data) => getVisibleValues(data, viewport));
  if (values.length === 0) return { min: 0, max: 1, ticks: [] };

  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const span = maxValue - minValue || 2;
  const padding = minValue === maxValue ? span / 2 : span / 50;
  const nearbyBandValues = bands
    .filter((band) => minValue - band.max < span / 2)
    .map((band) => band.max - span / 6);
  const paddedMin = Math.min(minValue - padding, ...nearbyBandValues);

  const scale = scaleLinear()
    .domain([minValue >= 0 ? Math.max(0, paddedMin) : paddedMin, maxValue + padding])
    .nice(VALUE_TICK_COUNT);
  const [min = 0, max = 1] = scale.domain();
  const formatTick = scale.tickFormat(VALUE_TICK_COUNT, "f");
  return {
    min,
    max,
    ticks: scale.ticks(VALUE_TICK_COUNT).map((value) => ({ value, label: formatTick(value) })),
  };
}

function formatTimeTick(date: Date, spanMs: number): string {
  const time = dayjs(date);
  if (!time.isSame(time.startOf("day"))) return time.format("HH:mm");
  if (spanMs < 90 * DAY_MS) return time.format("D MMM");
  return time.format(time.month() === 0 ? "YYYY" : "MMM");
}

/** Ticks at round local times. They extend one viewport to each side, ready for a pan. */
export function buildTimeTicks(viewport: TimeRange, width: number) {
  const spanMs = getSpanMs(viewport);
  const minSpacingMs = (spanMs * MIN_TIME_TICK_SPACING) / width;
  const maxTickCount = Math.ceil((3 * spanMs) / minSpacingMs);
  const scale = scaleTime().domain([viewport.fromMs - spanMs, viewport.toMs + spanMs]);

  // d3 picks the nearest round interval, which can give more ticks than requested.
  let requestedCount = maxTickCount;
  while (scale.ticks(requestedCount).length > maxTickCount) requestedCount--;

  // A two-day interval restarts each month, which puts the 31st next to the 1st.
  return scale
    .ticks(requestedCount)
    .map((date) => ({ timeMs: date.getTime(), label: formatTimeTick(date, spanMs) }))
    .filter(
      ({ timeMs }, index, ticks) =>
        (ticks[index + 1]?.timeMs ?? Infinity) - timeMs > 0.85 * minSpacingMs,
    );
}
