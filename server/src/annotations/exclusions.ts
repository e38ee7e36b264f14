import { and, eq, gte, lte, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/db/client";
import { annotations, matchReadings, type AnnotationRow } from "@/db/schema";
import type { ColumnName } from "@/parameters";
import type { TimeRange } from "@/time";

/** Lists the excluding notes that overlap `range`, of one buoy or of all. */
export function listExclusions(db: Database, range: TimeRange, buoyId?: string) {
  return db
    .select()
    .from(annotations)
    .where(
      and(
        buoyId ? eq(annotations.buoyId, buoyId) : undefined,
        lte(annotations.startAt, range.to),
        gte(annotations.endAt, range.from),
        sql`cardinality(${annotations.excludedParams}) > 0`,
      ),
    );
}

/**
 * Matches the readings whose `column` is excluded, or returns undefined when none can be. Trend
 * and export share this condition, so they always agree.
 */
export function matchExcluded(exclusions: AnnotationRow[], column: ColumnName): SQL | undefined {
  const conditions = exclusions
    .filter(({ excludedParams }) => excludedParams.some((name) => name === column))
    .map(({ buoyId, startAt, endAt }) =>
      matchReadings(buoyId, { from: startAt, to: endAt ?? startAt }),
    );
  return conditions.length > 0 ? sql`(${or(...conditions)})` : undefined;
}
