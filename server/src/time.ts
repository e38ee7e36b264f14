export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Both bounds are inclusive. */
export type TimeRange = { from: Date; to: Date };

/** Encloses every valid timestamp. */
export const UNBOUNDED_RANGE: TimeRange = { from: new Date(0), to: new Date("9999-12-31") };

export function addMs(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

export function getElapsedMs(from: Date, to: Date): number {
  return to.getTime() - from.getTime();
}

/** The fewest whole milliseconds with which `partCount` equal parts cover `range`. */
export function getPartDurationMs(range: TimeRange, partCount: number): number {
  return Math.ceil((getElapsedMs(range.from, range.to) + 1) / partCount);
}
