import { and, between, eq, getTableColumns, ne, sql } from "drizzle-orm";
import { bindArray, matchAny } from "@/db/bulk";
import type { Database } from "@/db/client";
import { readings, systemStartEvents, type ReadingRow, type SourceRow } from "@/db/schema";
import { addMs, HOUR_MS, type TimeRange } from "@/time";

/** From UTC−12 to UTC+14. */
const MAX_OFFSET_CHANGE_MS = 26 * HOUR_MS;

type IncomingRows = {
  source: SourceRow;
  buoyId: string;
  rows: ReadingRow[];
  range: TimeRange;
  now: Date;
};

/** A stored row's timestamp under the source's current offset. */
function getConvertedTs(source: SourceRow) {
  return sql`(ts + (utc_offset_min - ${source.utcOffsetMin}) * interval '1 minute')`;
}

function matchOutdated(
  table: typeof readings | typeof systemStartEvents,
  { source, buoyId, range }: IncomingRows,
) {
  return and(
    eq(table.buoyId, buoyId),
    ne(table.utcOffsetMin, source.utcOffsetMin),
    between(
      table.ts,
      addMs(range.from, -MAX_OFFSET_CHANGE_MS),
      addMs(range.to, MAX_OFFSET_CHANGE_MS),
    ),
  );
}

/** Deletes the readings and events that the same logger rows produced under another offset. */
async function deletePreviousVersions(db: Database, incoming: IncomingRows) {
  const localRows = incoming.rows.filter((row) => row.utcOffsetMin !== null);
  const times = bindArray(
    readings.ts,
    localRows.map((row) => row.ts),
  );
  const paths = bindArray(
    readings.sourceFile,
    localRows.map((row) => row.sourceFile),
  );
  const convertedTs = getConvertedTs(incoming.source);

  const isSameRow = sql`(${convertedTs}, source_file) in (select * from unnest(${times}, ${paths}))`;
  await db.delete(readings).where(and(matchOutdated(readings, incoming), isSameRow));
  await db
    .delete(systemStartEvents)
    .where(and(matchOutdated(systemStartEvents, incoming), sql`${convertedTs} = any(${times})`));
}

/** Moves the buoy's outdated readings from this source to the current offset, except into the future. */
async function convertOutdatedReadings(db: Database, { source, buoyId, now }: IncomingRows) {
  const convertedTs = getConvertedTs(source);
  const { ts, utcOffsetMin, ...otherColumns } = getTableColumns(readings);
  const columnNames = sql.raw(
    Object.values(otherColumns)
      .map((column) => column.name)
      .join(),
  );
  // The sort completes the deletion before the first insertion.
  await db.execute(sql`
    with outdated as (
      delete from readings
      where buoy_id = ${buoyId} and utc_offset_min <> ${source.utcOffsetMin}
        and ${convertedTs} <= ${now}
        and source_file in (select path from synced_files where source_id = ${source.id})
      returning *
    )
    insert into readings (ts, utc_offset_min, ${columnNames})
    select ${convertedTs}, ${source.utcOffsetMin}, ${columnNames} from outdated order by 1
    on conflict do nothing`);
}

/**
 * Prepares for rows that are read after a change of the logger time zone. Returns false when the
 * buoy has no nearby data of another offset, and nothing has changed.
 */
export async function reconcileOffsets(db: Database, incoming: IncomingRows): Promise<boolean> {
  const { rowCount } = await db.execute(sql`
    select from ${readings} where ${matchOutdated(readings, incoming)}
    union all select from ${systemStartEvents} where ${matchOutdated(systemStartEvents, incoming)}
    limit 1`);
  if (rowCount === 0) return false;

  await deletePreviousVersions(db, incoming);

  // An incoming row would overwrite a different reading, whose file may no longer exist.
  const isAtIncomingTime = matchAny(
    readings.ts,
    incoming.rows.map((row) => row.ts),
  );
  const collisionCount = await db.$count(
    readings,
    and(matchOutdated(readings, incoming), isAtIncomingTime),
  );
  if (collisionCount > 0) await convertOutdatedReadings(db, incoming);
  return true;
}
