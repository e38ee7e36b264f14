import { projectValue, type ValueAxis } from "@/charts/scales";
import { findLowerBound, type SeriesData } from "@/charts/series";
import { getTimeRatio } from "@/charts/viewport";
import type { TimeRange } from "@/time/durations";
import type { Size } from "@/ui/useLayoutSize";

/** A small circle around the current point, which the stroke fills. */
const DOT_COMMANDS = "m-1 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0";

/** Builds the SVG paths of the visible points in screen units, so the stroke is never scaled. */
export function buildSeriesPaths(
  data: SeriesData,
  viewport: TimeRange,
  axis: ValueAxis,
  plot: Size,
) {
  "worklet";
  const { times, values, isAfterGap } = data;
  const firstIndex = Math.max(0, findLowerBound(times, viewport.fromMs) - 1);
  const lastIndex = Math.min(times.length - 1, findLowerBound(times, viewport.toMs));
  let line = "";
  let area = "";

  for (let index = firstIndex; index <= lastIndex; index++) {
    const x = Math.round(getTimeRatio(viewport, times[index] ?? 0) * plot.width * 10) / 10;
    const y = Math.round(projectValue(axis, values[index] ?? 0, plot.height) * 10) / 10;
    const startsSegment = index === firstIndex || isAfterGap[index];
    const endsSegment = index === lastIndex || isAfterGap[index + 1];

    line += `${startsSegment ? "M" : "L"}${x} ${y}`;
    if (startsSegment && endsSegment) line += DOT_COMMANDS;
    if (startsSegment) area += `M${x} ${plot.height}`;
    area += `L${x} ${y}`;
    if (endsSegment) area += `V${plot.height}Z`;
  }
  return { line, area };
}
