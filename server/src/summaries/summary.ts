import { meanBy, round } from "es-toolkit";
import type { BuoySummary, Reading } from "@/buoySummary";
import type { ReadingRow } from "@/db/schema";
import { COLUMNS, NUMERIC_PARAMETER_NAMES } from "@/parameters";
import { buildDriftSegments } from "@/series/fixes";
import { decimateByTime, splitAtGaps, splitSegments } from "@/series/gaps";
import { DAY_MS, getElapsedMs, HOUR_MS, MINUTE_MS } from "@/time";

/** The latest values and the sparkline cover this long before the last record. */
export const VALUE_WINDOW_MS = DAY_MS;
/** The recent fixes cover at most this long before the last fix. */
export const FIX_WINDOW_MS = 6 * HOUR_MS;

const SPARKLINE_BUCKET_MIN = 30;
const RECENT_FIX_COUNT = 12;
/** Slightly under 10 minutes, so that a 10-minute schedule with jitter keeps every fix. */
const RECENT_FIX_SPACING_MS = 9 * MINUTE_MS;

export const EMPTY_SUMMARY: BuoySummary = {
  latestReading: null,
  latestValues: {},
  temperatureSparkline: [],
  recentFixes: [],
};

export function serializeReading(row: ReadingRow): Reading {
  const { sourceLine, utcOffsetMin, hasEventColumn, ts, ...fields } = row;
  return { id: `${row.buoyId}:${ts.getTime()}`, ts: ts.toISOString(), ...fields };
}

function findLatestValues(rows: ReadingRow[]): BuoySummary["latestValues"] {
  function findLatest<Field extends keyof ReadingRow>(field: Field) {
    const row = rows.findLast((candidate) => candidate[field] !== null);
    const value = row?.[field] ?? null;
    return row && value !== null ? { value, ts: row.ts.toISOString() } : undefined;
  }
  const latestValues: BuoySummary["latestValues"] = { health: findLatest("healthCode") };
  for (const name of NUMERIC_PARAMETER_NAMES) latestValues[name] = findLatest(COLUMNS[name].field);
  return latestValues;
}

function buildSparkline(rows: ReadingRow[], lastRecordAt: Date, gapThresholdMs: number) {
  const samples = rows.flatMap(({ ts, tempC }) =>
    tempC === null ? [] : [{ ts, tempC, ageMin: getElapsedMs(ts, lastRecordAt) / MINUTE_MS }],
  );
  const getBucketIndex = (sample: { ageMin: number }) =>
    Math.floor(sample.ageMin / SPARKLINE_BUCKET_MIN);

  return splitAtGaps(samples, gapThresholdMs).map((segment) => {
    const buckets = splitSegments(segment, (a, b) => getBucketIndex(a) !== getBucketIndex(b));
    const averageField = (field: "ageMin" | "tempC", decimalCount: number) =>
      buckets.map((bucket) =>
        round(
          meanBy(bucket, (sample) => sample[field]),
          decimalCount,
        ),
      );
    return { ageMin: averageField("ageMin", 0), tempC: averageField("tempC", 2) };
  });
}

/** `rows` holds the readings of the value window and of the fix window, oldest first. */
export function buildSummary(
  rows: ReadingRow[],
  deployTimes: Date[],
  gapThresholdMs: number,
): BuoySummary {
  const lastRow = rows.at(-1);
  if (!lastRow) return EMPTY_SUMMARY;
  const valueRows = rows.filter((row) => getElapsedMs(row.ts, lastRow.ts) <= VALUE_WINDOW_MS);
  const lastSegment = buildDriftSegments(rows, deployTimes, gapThresholdMs).at(-1) ?? [];
  return {
    latestReading: serializeReading(lastRow),
    latestValues: findLatestValues(valueRows),
    temperatureSparkline: buildSparkline(valueRows, lastRow.ts, gapThresholdMs),
    recentFixes: decimateByTime(lastSegment, RECENT_FIX_SPACING_MS)
      .slice(-RECENT_FIX_COUNT)
      .map((fix) => ({ ...fix, ts: fix.ts.toISOString() })),
  };
}
