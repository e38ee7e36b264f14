import { between, sql, type SQL } from "drizzle-orm";
import { range, sumBy } from "es-toolkit";
import { getOnlyRow, type Database } from "@/db/client";
import { readings } from "@/db/schema";
import { bindInterval, convertToEpochMs, formatInstant } from "@/db/times";
import { addMs, getPartDurationMs } from "@/time";
import { MAX_POINT_COUNT, SUM_SCALE, type Bucket } from "@/trends/downsampling";
import { selectBucketValues, selectValues, type Series } from "@/trends/series";

const BUCKET_COUNT = MAX_POINT_COUNT / 2;
/** PostgreSQL does not parallelize the bucket query, so its parts run on separate connections. */
const PARTITION_COUNT = 4;
const BUCKETS_PER_PARTITION = BUCKET_COUNT / PARTITION_COUNT;

const SCALED_VALUE = sql`(value * ${SUM_SCALE})::bigint`;

/** One JSON array decodes faster than its elements do as rows. */
async function queryBuckets(db: Database, bucketQuery: SQL): Promise<Bucket[]> {
  const { rows } = await db.execute<{ buckets: Bucket[] | null }>(sql`
    select json_agg(formatted_bucket) as buckets
    from (
      select count, scaled_sum::text as "scaledSum", min, max,
        ${formatInstant(sql`min_ts`)} as "minTs", ${formatInstant(sql`max_ts`)} as "maxTs",
        ${convertToEpochMs(sql`first_ts`)} as "firstEpochMs",
        ${convertToEpochMs(sql`last_ts`)} as "lastEpochMs"
      from (${bucketQuery}) as bucket
      order by first_ts
    ) as formatted_bucket`);
  return getOnlyRow(rows).buckets ?? [];
}

function loadSingleValueBuckets(db: Database, series: Series): Promise<Bucket[]> {
  const isInExtent = between(readings.ts, series.extent.from, series.extent.to);
  return queryBuckets(
    db,
    sql`
      select 1 as count, ${SCALED_VALUE} as scaled_sum, value as min, value as max,
        ts as min_ts, ts as max_ts, ts as first_ts, ts as last_ts
      from (${selectValues(series, isInExtent)} limit ${MAX_POINT_COUNT}) as series_values`,
  );
}

function loadPartition(db: Database, series: Series, partitionIndex: number): Promise<Bucket[]> {
  const bucketMs = getPartDurationMs(series.extent, BUCKET_COUNT);
  const firstStart = addMs(series.extent.from, partitionIndex * BUCKETS_PER_PARTITION * bucketMs);
  const lastStart = addMs(firstStart, (BUCKETS_PER_PARTITION - 1) * bucketMs);
  return queryBuckets(
    db,
    sql`
      select count, scaled_sum, min, max,
        times[array_position(numbers, min)] as min_ts, times[array_position(numbers, max)] as max_ts,
        times[1] as first_ts, times[count] as last_ts
      from generate_series(${firstStart}::timestamptz, ${lastStart}, ${bindInterval(bucketMs)}) as start,
      lateral (
        select count(*)::int, sum(${SCALED_VALUE}) as scaled_sum, min(value), max(value),
          array_agg(value) as numbers, array_agg(ts) as times
        from (${selectBucketValues(series, sql`start`, bucketMs)}) as bucket_values
      ) as aggregates
      where count > 0`,
  );
}

/** Returns one bucket per value up to `MAX_POINT_COUNT`, otherwise equal parts of the extent. */
export async function loadBuckets(db: Database, series: Series): Promise<Bucket[]> {
  if (series.exceedsPointLimit) {
    const partitions = range(PARTITION_COUNT).map((index) => loadPartition(db, series, index));
    const buckets = (await Promise.all(partitions)).flat();
    const valueCount = sumBy(buckets, (bucket) => bucket.count);
    if (valueCount === 0 || valueCount > MAX_POINT_COUNT) return buckets;
  }
  return loadSingleValueBuckets(db, series);
}
