import { and, isNotNull, max, min, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { clamp } from "es-toolkit";
import { listExclusions, matchExcluded } from "@/annotations/exclusions";
import { getBuoyRow } from "@/buoys/queries";
import { getOnlyRow, type Database } from "@/db/client";
import { matchReadings, readings, type BuoyRow } from "@/db/schema";
import { bindInterval } from "@/db/times";
import { COLUMNS, type ParameterName } from "@/parameters";
import { getGapThresholdMs } from "@/series/gaps";
import { addMs, HOUR_MS, type TimeRange } from "@/time";
import { MAX_POINT_COUNT } from "@/trends/downsampling";
import type { SeriesQuery } from "@/trends/schemas";

const SPACING_SAMPLE_COUNT = 2000;

/** One parameter of one buoy within a time range. */
export type Series = {
  buoyId: string;
  range: TimeRange;
  column: PgColumn;
  /** Matches the readings whose value counts. Does not restrict the buoy or the time range. */
  isIncluded: SQL;
  excludedCount: number | null;
  /** From the first to the last reading. Equals `range` when there is none. */
  extent: TimeRange;
  /** True when `range` has more than `MAX_POINT_COUNT` readings, with or without a value. */
  exceedsPointLimit: boolean;
  gapThresholdMs: number;
};

async function loadValueFilter(
  db: Database,
  buoyId: string,
  param: ParameterName,
  query: SeriesQuery,
): Promise<Pick<Series, "column" | "isIncluded" | "excludedCount">> {
  const column = readings[COLUMNS[param].field];
  const hasValue = isNotNull(column);
  const isExcluded = matchExcluded(await listExclusions(db, query, buoyId), param);
  if (!isExcluded) return { column, isIncluded: hasValue, excludedCount: null };

  return {
    column,
    isIncluded: query.applyExclusions ? sql`${hasValue} and not ${isExcluded}` : hasValue,
    excludedCount: await db.$count(
      readings,
      and(matchReadings(buoyId, query), hasValue, isExcluded),
    ),
  };
}

async function loadExtent(
  db: Database,
  buoyId: string,
  range: TimeRange,
): Promise<Pick<Series, "extent" | "exceedsPointLimit">> {
  const isInRange = matchReadings(buoyId, range);
  const rows = await db
    .select({
      from: min(readings.ts),
      to: max(readings.ts),
      exceedsPointLimit: sql<boolean>`exists (
        select from ${readings} where ${isInRange} order by ts offset ${MAX_POINT_COUNT} limit 1)`,
    })
    .from(readings)
    .where(isInRange);
  const { from, to, exceedsPointLimit } = getOnlyRow(rows);
  return { extent: from && to ? { from, to } : range, exceedsPointLimit };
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

export async function loadSeries(
  db: Database,
  buoyId: string,
  param: ParameterName,
  query: SeriesQuery,
): Promise<Series> {
  const [gapThresholdMs, valueFilter, extent] = await Promise.all([
    getBuoyRow(db, buoyId).then((buoy) => loadGapThresholdMs(db, buoy, query)),
    loadValueFilter(db, buoyId, param, query),
    loadExtent(db, buoyId, query),
  ]);
  return { buoyId, range: query, gapThresholdMs, ...valueFilter, ...extent };
}

/** Selects `ts` and `value` of the included readings that match `isInPeriod`, oldest first. */
export function selectValues({ buoyId, column, isIncluded }: Series, isInPeriod: SQL): SQL {
  return sql`
    select ts, ${column} as value
    from readings
    where buoy_id = ${buoyId} and ${isIncluded} and ${isInPeriod}
    order by ts`;
}

/** In a lateral subquery, reads each bucket with its own index range scan, without sorting. */
export function selectBucketValues(series: Series, start: SQL, bucketMs: number): SQL {
  const end = sql`least(${start} + ${bindInterval(bucketMs)}, ${addMs(series.extent.to, 1)})`;
  return selectValues(series, sql`ts >= ${start} and ts < ${end}`);
}
