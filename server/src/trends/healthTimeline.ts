import { and, count, desc, sql } from "drizzle-orm";
import { sumBy } from "es-toolkit";
import { matchAny } from "@/db/bulk";
import type { Database } from "@/db/client";
import { matchReadings, readings, type BuoyRow } from "@/db/schema";
import { getGapThresholdMs } from "@/series/gaps";
import { getElapsedMs } from "@/time";
import type { HealthTimeline, SeriesQuery } from "@/trends/schemas";
import { loadValueFilter } from "@/trends/valueFilter";

const MAX_CODE_COUNT = 20;
const BUCKET_COUNT = 500;

type Span = { startAt: Date; endAt: Date };
type CodeBucket = Span & { code: string; count: number; rank: number };

/** Joins the buckets of one code that are neighbors in rank and have no data gap between them. */
function mergeSpans(buckets: CodeBucket[], gapThresholdMs: number): Span[] {
  const spans: Span[] = [];
  buckets.forEach(({ startAt, endAt, rank }, index) => {
    const span = spans.at(-1);
    const isNeighbor = buckets[index - 1]?.rank === rank - 1;
    if (span && isNeighbor && getElapsedMs(span.endAt, startAt) <= gapThresholdMs)
      span.endAt = endAt;
    else spans.push({ startAt, endAt });
  });
  return spans;
}

export async function getHealthTimeline(
  db: Database,
  buoy: BuoyRow,
  query: SeriesQuery,
): Promise<HealthTimeline> {
  const { isIncluded, excludedCount } = await loadValueFilter(db, buoy.id, "health", query);
  const isInTimeline = and(matchReadings(buoy.id, query), isIncluded);
  const code = sql<string>`${readings.healthCode}`;

  const frequentCodes = await db
    .select({ code, totalCount: sql`sum(count(*)) over ()`.mapWith(Number) })
    .from(readings)
    .where(isInTimeline)
    .groupBy(code)
    .orderBy(desc(count()), code)
    .limit(MAX_CODE_COUNT);
  const codes = frequentCodes.map((row) => row.code);

  const bucketMs = Math.ceil((getElapsedMs(query.from, query.to) + 1) / BUCKET_COUNT);
  const bucketStart = sql`date_bin(${bucketMs} * interval '1 ms', ts, 'epoch')`.inlineParams();
  const buckets = await db
    .select({
      code,
      count: count(),
      startAt: sql`min(ts)`.mapWith(readings.ts),
      endAt: sql`max(ts)`.mapWith(readings.ts),
      rank: sql`dense_rank() over (order by ${bucketStart})`.mapWith(Number),
    })
    .from(readings)
    .where(and(isInTimeline, matchAny(readings.healthCode, codes)))
    .groupBy(code, bucketStart)
    .orderBy(bucketStart);

  return {
    codes: codes.map((healthCode) => {
      const codeBuckets = buckets.filter((bucket) => bucket.code === healthCode);
      return {
        code: healthCode,
        count: sumBy(codeBuckets, (bucket) => bucket.count),
        spans: mergeSpans(codeBuckets, getGapThresholdMs(buoy)),
      };
    }),
    count: frequentCodes[0]?.totalCount ?? 0,
    excludedCount,
  };
}
