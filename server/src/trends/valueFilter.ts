import { and, isNotNull, sql, type SQL } from "drizzle-orm";
import { listExclusions, matchExcluded } from "@/annotations/exclusions";
import type { Database } from "@/db/client";
import { matchReadings, readings } from "@/db/schema";
import { COLUMNS, type ParameterName } from "@/parameters";
import type { SeriesQuery } from "@/trends/schemas";

export type ValueFilter = {
  /** Matches the readings whose value counts. Does not restrict the buoy or the time range. */
  isIncluded: SQL;
  excludedCount: number | null;
};

export async function loadValueFilter(
  db: Database,
  buoyId: string,
  param: ParameterName,
  query: SeriesQuery,
): Promise<ValueFilter> {
  const hasValue = isNotNull(readings[COLUMNS[param].field]);
  const isExcluded = matchExcluded(await listExclusions(db, query, buoyId), param);
  if (!isExcluded) return { isIncluded: hasValue, excludedCount: null };

  return {
    isIncluded: query.applyExclusions ? sql`${hasValue} and not ${isExcluded}` : hasValue,
    excludedCount: await db.$count(
      readings,
      and(matchReadings(buoyId, query), hasValue, isExcluded),
    ),
  };
}
