import { and, between, count, eq, sql } from "drizzle-orm";
import { clamp } from "es-toolkit";
import { getOnlyRow, type Database } from "@/db/client";
import { importProblems, matchReadings, readings, type BuoyRow } from "@/db/schema";
import { COLUMNS, HYPOXIA_LIMIT_MG_L } from "@/parameters";
import { getGapThresholdMs } from "@/series/gaps";
import { HOUR_MS, type TimeRange } from "@/time";
import { loadBuckets, type Series } from "@/trends/buckets";
import { buildPoints, computeStatistics } from "@/trends/downsampling";
import type { Trend, TrendQuery } from "@/trends/schemas";
import { loadValueFilter } from "@/trends/valueFilter";

const SPACING_SAMPLE_COUNT = 2000;

/** The join drops the cells of superseded rows. */
async function countRejectedCells(db: Database, buoyId: string, { param, from, to }: TrendQuery) {
  const rows = await db
    .select({ count: count() })
    .from(importProblems)
    .innerJoin(
      readings,
      and(
        matchReadings(buoyId, { from, to }),
        eq(readings.ts, importProblems.ts),
        eq(readings.sourceFile, importProblems.path),
        eq(readings.sourceLine, importProblems.line),
      ),
    )
    .where(
      and(
        eq(importProblems.buoyId, buoyId),
        eq(importProblems.column, param),
        between(importProblems.ts, from, to),
      ),
    );
  return getOnlyRow(rows).count;
}

/** A buoy that uploads many samples at once has data gaps shorter than its upload interval. */
async function loadGapThresholdMs(db: Database, buoy: BuoyRow, range: TimeRange): Promise<number> {
  const uploadGapMs = getGapThresholdMs(buoy);
  if (uploadGapMs <= HOUR_MS) return uploadGapMs;

  const { rows } = await db.execute<{ medianMs: number | null }>(sql`
    select date_part('epoch', percentile_disc(0.5) within group (order by spacing)) * 1000 as "medianMs"
    from (
      select ts - lag(ts) over (order by ts) as spacing
      from readings where ${matchReadings(buoy.id, range)}
      order by ts limit ${SPACING_SAMPLE_COUNT}
    ) as spacings`);
  return clamp(3 * (getOnlyRow(rows).medianMs ?? uploadGapMs), HOUR_MS, uploadGapMs);
}

/** A hypoxic reading counts until the next reading, unless a data gap follows it. */
async function sumHypoxicHours(db: Database, series: Series, gapThresholdMs: number) {
  const { buoyId, range, isIncluded } = series;
  const { rows } = await db.execute<{ hours: number }>(sql`
    select coalesce(date_part('epoch', sum(least(next_ts, ${range.to}) - ts)), 0) / 3600 as hours
    from readings,
    lateral (
      select later.ts as next_ts
      from readings as later
      where later.buoy_id = ${buoyId} and later.ts > readings.ts
      order by later.ts
      limit 1
    ) as next_reading
    where ${matchReadings(buoyId, range)} and ${isIncluded}
      and do_mgl < ${HYPOXIA_LIMIT_MG_L}
      and next_ts - ts <= ${gapThresholdMs} * interval '1 ms'`);
  return getOnlyRow(rows).hours;
}

export async function getTrend(db: Database, buoy: BuoyRow, query: TrendQuery): Promise<Trend> {
  const { isIncluded, excludedCount } = await loadValueFilter(db, buoy.id, query.param, query);
  const column = readings[COLUMNS[query.param].field];
  const series: Series = { buoyId: buoy.id, range: query, column, isIncluded };
  const gapThresholdMs = await loadGapThresholdMs(db, buoy, query);

  const [buckets, rejectedCount, hypoxicHours] = await Promise.all([
    loadBuckets(db, series),
    countRejectedCells(db, buoy.id, query),
    query.param === "do_mgl" ? sumHypoxicHours(db, series, gapThresholdMs) : null,
  ]);
  return {
    points: buildPoints(buckets, gapThresholdMs),
    ...computeStatistics(buckets),
    rejectedCount,
    excludedCount,
    hypoxicHours,
  };
}
