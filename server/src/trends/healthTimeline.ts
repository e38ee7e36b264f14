import { sql } from "drizzle-orm";
import { sumBy, uniq } from "es-toolkit";
import type { Database } from "@/db/client";
import { bindInterval, convertToEpochMs } from "@/db/times";
import { getElapsedMs, getPartDurationMs } from "@/time";
import type { HealthTimeline, SeriesQuery } from "@/trends/schemas";
import { loadSeries, selectBucketValues, type Series } from "@/trends/series";

const MAX_CODE_COUNT = 20;
const BUCKET_COUNT = 500;

type Span = { startAt: Date; endAt: Date };

/** The readings with one code in one time bucket. */
type CodeBucket = {
  code: string;
  count: number;
  /** The position of the time bucket among those that have any code. */
  rank: number;
  firstEpochMs: number;
  lastEpochMs: number;
  /** The count over all buckets and codes. */
  totalCount: number;
};

/** Joins the buckets of one code that are neighbors in rank and have no data gap between them. */
function mergeSpans(buckets: CodeBucket[], gapThresholdMs: number): Span[] {
  const spans: Span[] = [];
  buckets.forEach(({ firstEpochMs, lastEpochMs, rank }, index) => {
    const [startAt, endAt] = [new Date(firstEpochMs), new Date(lastEpochMs)];
    const span = spans.at(-1);
    const isNeighbor = buckets[index - 1]?.rank === rank - 1;
    if (span && isNeighbor && getElapsedMs(span.endAt, startAt) <= gapThresholdMs)
      span.endAt = endAt;
    else spans.push({ startAt, endAt });
  });
  return spans;
}

/** Returns the buckets of the most frequent codes, by descending frequency and then by time. */
async function loadCodeBuckets(db: Database, series: Series): Promise<CodeBucket[]> {
  const { from, to } = series.extent;
  const bucketMs = getPartDurationMs(series.extent, BUCKET_COUNT);
  const { rows } = await db.execute<CodeBucket>(sql`
    with buckets as (
      select aggregates.*, dense_rank() over (order by start)::int as rank
      from generate_series(${from}::timestamptz, ${to}, ${bindInterval(bucketMs)}) as start,
      lateral (
        select value as code, count(*)::int, min(ts) as first_ts, max(ts) as last_ts
        from (${selectBucketValues(series, sql`start`, bucketMs)}) as bucket_values
        group by value
      ) as aggregates
    ), frequent_codes as (
      select code, sum(count) as code_count, sum(sum(count)) over ()::int as total_count
      from buckets
      group by code
      order by code_count desc, code
      limit ${MAX_CODE_COUNT}
    )
    select code, count, rank, total_count as "totalCount",
      ${convertToEpochMs(sql`first_ts`)} as "firstEpochMs",
      ${convertToEpochMs(sql`last_ts`)} as "lastEpochMs"
    from buckets join frequent_codes using (code)
    order by code_count desc, code, rank`);
  return rows;
}

export async function getHealthTimeline(
  db: Database,
  buoyId: string,
  query: SeriesQuery,
): Promise<HealthTimeline> {
  const series = await loadSeries(db, buoyId, "health", query);
  const buckets = await loadCodeBuckets(db, series);
  return {
    codes: uniq(buckets.map((bucket) => bucket.code)).map((code) => {
      const codeBuckets = buckets.filter((bucket) => bucket.code === code);
      return {
        code,
        count: sumBy(codeBuckets, (bucket) => bucket.count),
        spans: mergeSpans(codeBuckets, series.gapThresholdMs),
      };
    }),
    count: buckets[0]?.totalCount ?? 0,
    excludedCount: series.excludedCount,
  };
}
