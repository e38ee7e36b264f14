import { sql } from "drizzle-orm";
import type { Database } from "@/db/client";
import type { BuoyRow } from "@/db/schema";
import { bindInterval } from "@/db/times";
import { getGapThresholdMs } from "@/series/gaps";
import type { TimeRange } from "@/time";

/**
 * Recomputes the starts that data gaps imply for readings without an `event` column. Covers
 * `changedRange` and the next reading after it, whose preceding gap may have been filled.
 */
export async function refreshInferredStarts(
  db: Database,
  buoy: BuoyRow,
  { from, to }: TimeRange,
): Promise<void> {
  const previousTs = sql`coalesce(
    (select max(ts) from readings where buoy_id = ${buoy.id} and ts < ${from}), ${from})`;
  const nextTs = sql`coalesce(
    (select min(ts) from readings where buoy_id = ${buoy.id} and ts > ${to}), ${to})`;

  await db.execute(sql`
    with starts as (
      select ts
      from (
        select ts, has_event_column, ts - lag(ts) over (order by ts) as gap
        from readings
        where buoy_id = ${buoy.id} and ts between ${previousTs} and ${nextTs}
      ) as spaced_readings
      where not has_event_column and gap > ${bindInterval(getGapThresholdMs(buoy))}
    ), obsolete_starts as (
      delete from system_start_events
      where buoy_id = ${buoy.id} and is_inferred and ts between ${from} and ${nextTs}
        and ts not in (select ts from starts)
    )
    insert into system_start_events (buoy_id, ts, kind, is_inferred)
    select ${buoy.id}, ts, 'reboot', true from starts
    on conflict do nothing`);
}
