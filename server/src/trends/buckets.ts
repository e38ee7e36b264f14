import { and, max, min, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { getOnlyRow, type Database } from "@/db/client";
import { matchReadings, readings } from "@/db/schema";
import { addMs, getElapsedMs, type TimeRange } from "@/time";
import { MAX_POINT_COUNT, SUM_SCALE, type Bucket } from "@/trends/downsampling";

const BUCKET_COUNT = MAX_POINT_COUNT / 2;
/** PostgreSQL does not parallelize the bucket query, so its parts run on separate connections. */
const PARTITION_COUNT = 4;
const BUCKETS_PER_PARTITION = BUCKET_COUNT / PARTITION_COUNT;

export type Series = { buoyId: string; range: TimeRange; column: PgColumn; isIncluded: SQL };

function convertToEpochMs(timestamp: SQL | PgColumn): SQL<number> {
  return sql<number>`round(date_part('epoch', ${timestamp}) * 1000)`;
}

/** `valueCount` stops one above `MAX_POINT_COUNT`. */
async function loadExtent(db: Database, { buoyId, range, isIncluded }: Series) {
  const isInRange = matchReadings(buoyId, range);
  const firstValues = sql`select from ${readings} where ${isInRange} and ${isIncluded} order by ts limit ${MAX_POINT_COUNT + 1}`;
  const rows = await db
    .select({
      firstAt: min(readings.ts),
      lastAt: max(readings.ts),
      valueCount: sql<number>`(select count(*)::int from (${firstValues}) as first_values)`,
    })
    .from(readings)
    .where(isInRange);
  return getOnlyRow(rows);
}

async function loadSingleReadingBuckets(db: Database, series: Series): Promise<Bucket[]> {
  const { buoyId, range, column, isIncluded } = series;
  const rows = await db
    .select({ time: convertToEpochMs(readings.ts), value: sql<number>`${column}` })
    .from(readings)
    .where(and(matchReadings(buoyId, range), isIncluded))
    .orderBy(readings.ts)
    .limit(MAX_POINT_COUNT);

  return rows.map(({ time, value }) => ({
    count: 1,
    scaledSum: Math.round(value * SUM_SCALE).toString(),
    min: value,
    max: value,
    minTime: time,
    maxTime: time,
    firstTime: time,
    lastTime: time,
  }));
}

/** Reads each bucket with its own index range scan, which needs no sorting or hashing. */
async function loadPartition(db: Database, series: Series, startAt: Date, bucketMs: number) {
  const { buoyId, range, column, isIncluded } = series;
  const getBucketStart = (index: SQL) =>
    sql`${startAt}::timestamptz + ${index} * (${bucketMs} * interval '1 ms')`;
  const { rows } = await db.execute<Bucket>(sql`
    select count, "scaledSum", min, max,
      ${convertToEpochMs(sql`times[array_position(numbers, min)]`)} as "minTime",
      ${convertToEpochMs(sql`times[array_position(numbers, max)]`)} as "maxTime",
      ${convertToEpochMs(sql`times[1]`)} as "firstTime",
      ${convertToEpochMs(sql`times[count]`)} as "lastTime"
    from generate_series(0, ${BUCKETS_PER_PARTITION - 1}::int) as bucket_index,
    lateral (
      select count(*)::int, sum((number * ${SUM_SCALE})::bigint) as "scaledSum",
        min(number), max(number), array_agg(number) as numbers, array_agg(ts) as times
      from (
        select ts, ${column} as number
        from readings
        where buoy_id = ${buoyId} and ${isIncluded}
          and ts >= ${getBucketStart(sql`bucket_index`)}
          and ts < least(${getBucketStart(sql`(bucket_index + 1)`)}, ${addMs(range.to, 1)})
        order by ts
      ) as bucket_readings
    ) as bucket
    where count > 0
    order by bucket_index`);
  return rows;
}

/** The buckets divide the time span that has readings, which may be a small part of the range. */
export async function loadBuckets(db: Database, series: Series): Promise<Bucket[]> {
  const { firstAt, lastAt, valueCount } = await loadExtent(db, series);
  if (!firstAt || !lastAt || valueCount === 0) return [];
  if (valueCount <= MAX_POINT_COUNT) return loadSingleReadingBuckets(db, series);

  const bucketMs = Math.ceil((getElapsedMs(firstAt, lastAt) + 1) / BUCKET_COUNT);
  const partitions = Array.from({ length: PARTITION_COUNT }, (_, index) =>
    loadPartition(db, series, addMs(firstAt, index * BUCKETS_PER_PARTITION * bucketMs), bucketMs),
  );
  return (await Promise.all(partitions)).flat();
}
