import { MINUTE_MS, type TimeRange } from "@/time/durations";

const MIN_SPAN_MS = 30 * MINUTE_MS;
const MIN_CURSOR_TOLERANCE_MS = 30 * MINUTE_MS;

export function getSpanMs(range: TimeRange): number {
  "worklet";
  return range.toMs - range.fromMs;
}

export function isZoomedIn(viewport: TimeRange, limits: TimeRange): boolean {
  "worklet";
  return getSpanMs(viewport) < getSpanMs(limits);
}

/** Returns 0 at the left edge of `viewport` and 1 at its right edge. */
export function getTimeRatio(viewport: TimeRange, timeMs: number): number {
  "worklet";
  return (timeMs - viewport.fromMs) / getSpanMs(viewport);
}

export function getTimeAtRatio(viewport: TimeRange, ratio: number): number {
  "worklet";
  return viewport.fromMs + ratio * getSpanMs(viewport);
}

/** How far from the crosshair a reading of another series may be. Buoys sample at different times. */
export function getCursorToleranceMs(viewport: TimeRange): number {
  "worklet";
  return Math.max(MIN_CURSOR_TOLERANCE_MS, getSpanMs(viewport) / 500);
}

function clampViewport(fromMs: number, spanMs: number, limits: TimeRange): TimeRange {
  "worklet";
  const clampedFromMs = Math.round(Math.max(limits.fromMs, Math.min(fromMs, limits.toMs - spanMs)));
  return { fromMs: clampedFromMs, toMs: clampedFromMs + spanMs };
}

/** Moves `viewport` later by `widthRatio` of its span. */
export function panViewport(viewport: TimeRange, widthRatio: number, limits: TimeRange): TimeRange {
  "worklet";
  return clampViewport(getTimeAtRatio(viewport, widthRatio), getSpanMs(viewport), limits);
}

/** Magnifies by `scale` and keeps the time at `focalRatio` in its position. */
export function zoomViewport(
  viewport: TimeRange,
  scale: number,
  focalRatio: number,
  limits: TimeRange,
): TimeRange {
  "worklet";
  const spanMs = Math.round(
    Math.min(getSpanMs(limits), Math.max(MIN_SPAN_MS, getSpanMs(viewport) / scale)),
  );
  return clampViewport(getTimeAtRatio(viewport, focalRatio) - focalRatio * spanMs, spanMs, limits);
}
