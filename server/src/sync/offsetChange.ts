import { sql } from "drizzle-orm";
import { bindArray } from "@/db/bulk";
import type { Database } from "@/db/client";
import { readings, systemStartEvents } from "@/db/schema";
import type { ParsedDownload } from "@/sync/fileReader";
import { addMs, MINUTE_MS } from "@/time";

/**
 * After a change of the logger time zone, deletes the readings and events that the rows of `file`
 * produced under the previous offset. Returns their timestamps. Stored rows that are no longer in
 * the file are kept.
 */
export async function deleteRowsOfPreviousOffset(
  db: Database,
  { listing, content }: ParsedDownload,
  utcOffsetMin: number,
): Promise<Date[]> {
  const previousOffsetMin = listing.syncedUtcOffsetMin ?? utcOffsetMin;
  if (previousOffsetMin === utcOffsetMin) return [];

  const previousTimes = content.rows
    .filter((row) => row.utcOffsetMin !== null)
    .map((row) => addMs(row.ts, (utcOffsetMin - previousOffsetMin) * MINUTE_MS));
  const isPreviousRow = sql`
    buoy_id = ${listing.buoyId}
    and utc_offset_min = ${previousOffsetMin}
    and ts = any(${bindArray(readings.ts, previousTimes)})`;

  await db.delete(readings).where(sql`${isPreviousRow} and source_file = ${listing.path}`);
  await db.delete(systemStartEvents).where(isPreviousRow);
  return previousTimes;
}
