import { and, between, count, eq, sql } from "drizzle-orm";
import { getOnlyRow, type Database } from "@/db/client";
import { importProblems, matchReadings, readings } from "@/db/schema";
import { bindInterval } from "@/db/times";
import { HYPOXIA_LIMIT_MG_L } from "@/parameters";
import type { TimeRange } from "@/time";
import { loadBuckets } from "@/trends/buckets";
import { buildPoints, computeStatistics, type Bucket } from "@/trends/downsampling";
import type { Trend, TrendQuery } from "@/trends/schemas";
import { loadSeries, type Series } from "@/trends/series";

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

function findHypoxicRange(buckets: Bucket[]): TimeRange | undefined {
  const hypoxicBuckets = buckets.filter((bucket) => bucket.min < HYPOXIA_LIMIT_MG_L);
  const [first, last] = [hypoxicBuckets[0], hypoxicBuckets.at(-1)];
  return first && last && { from: new Date(first.firstEpochMs), to: new Date(last.lastEpochMs) };
}

/** A hypoxic reading counts until the next reading, unless a data gap follows it. */
async function sumHypoxicHours(db: Database, series: Series, buckets: Bucket[]) {
  const { buoyId, range, isIncluded, gapThresholdMs } = series;
  const hypoxicRange = findHypoxicRange(buckets);
  if (!hypoxicRange) return 0;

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
    where ${matchReadings(buoyId, hypoxicRange)} and ${isIncluded}
      and do_mgl < ${HYPOXIA_LIMIT_MG_L}
      and next_ts - ts <= ${bindInterval(gapThresholdMs)}`);
  return getOnlyRow(rows).hours;
}

export async function getTrend(db: Database, buoyId: string, query: TrendQuery): Promise<Trend> {
  const series = await loadSeries(db, buoyId, query.param, query);
  const [buckets, rejectedCount] = await Promise.all([
    loadBuckets(db, series),
    countRejectedCells(db, buoyId, query),
  ]);
  return {
    points: buildPoints(buckets, series.gapThresholdMs),
    ...computeStatistics(buckets),
    rejectedCount,
    excludedCount: series.excludedCount,
    hypoxicHours: query.param === "do_mgl" ? await sumHypoxicHours(db, series, buckets) : null,
  };
}
