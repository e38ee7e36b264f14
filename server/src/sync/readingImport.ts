import { and, eq } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import { insertRows, matchAny } from "@/db/bulk";
import type { Database } from "@/db/client";
import { readings, systemStartEvents, type BuoyRow, type ReadingRow } from "@/db/schema";
import { refreshBuoyState } from "@/summaries/refresh";
import { resolveDuplicates, type Conflict } from "@/sync/duplicates";
import type { ParsedDownload } from "@/sync/fileReader";
import { deleteRowsOfPreviousOffset } from "@/sync/offsetChange";
import type { TimeRange } from "@/time";

function buildReadingRows({ listing, content }: ParsedDownload): ReadingRow[] {
  return content.rows.map((row) => ({
    buoyId: listing.buoyId,
    ts: row.ts,
    sourceFile: listing.path,
    sourceLine: row.line,
    utcOffsetMin: row.utcOffsetMin,
    hasEventColumn: row.hasEventColumn,
    ...row.measurements,
  }));
}

/** Includes the events of superseded rows. */
async function storeStartEvents(db: Database, buoyId: string, files: ParsedDownload[]) {
  const events = files
    .flatMap((file) => file.content.rows)
    .flatMap(({ ts, utcOffsetMin, startKind }) =>
      startKind ? { buoyId, ts, utcOffsetMin, kind: startKind, isInferred: false } : [],
    );
  const table = systemStartEvents;
  await insertRows(
    db,
    table,
    uniqBy(events, (event) => `${event.ts.getTime()} ${event.kind}`),
    [table.buoyId, table.ts, table.kind, table.isInferred],
  );
}

function getEnclosingRange(times: Date[]): TimeRange {
  return {
    from: times.reduce((a, b) => (a.getTime() < b.getTime() ? a : b)),
    to: times.reduce((a, b) => (a.getTime() > b.getTime() ? a : b)),
  };
}

/** Stores the rows of one buoy's `files` and refreshes the buoy's derived columns. */
export async function importReadings(
  db: Database,
  buoy: BuoyRow,
  files: ParsedDownload[],
  utcOffsetMin: number,
): Promise<Conflict[]> {
  const incomingRows = files.flatMap(buildReadingRows);
  if (incomingRows.length === 0) return [];
  const incomingTimes = incomingRows.map((row) => row.ts);

  const deletedTimes: Date[][] = [];
  for (const file of files) {
    deletedTimes.push(await deleteRowsOfPreviousOffset(db, file, utcOffsetMin));
  }

  const storedRows = await db
    .select()
    .from(readings)
    .where(and(eq(readings.buoyId, buoy.id), matchAny(readings.ts, incomingTimes)));
  const { rowsToStore, conflicts } = resolveDuplicates(incomingRows, storedRows, utcOffsetMin);
  await insertRows(db, readings, rowsToStore, [readings.buoyId, readings.ts]);
  await storeStartEvents(db, buoy.id, files);

  await refreshBuoyState(db, buoy, {
    range: getEnclosingRange([incomingTimes, ...deletedTimes].flat()),
    hasNewFix: rowsToStore.some((row) => row.lat !== null),
  });
  return conflicts;
}
