import { posix } from "node:path";
import { and, eq } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import { insertRows, matchAny } from "@/db/bulk";
import type { Database } from "@/db/client";
import {
  matchReadings,
  readings,
  systemStartEvents,
  type BuoyRow,
  type ReadingRow,
  type SourceRow,
} from "@/db/schema";
import { parseFileName } from "@/parser/fileName";
import { refreshBuoyState } from "@/summaries/refresh";
import { resolveDuplicates, type Conflict } from "@/sync/duplicates";
import type { ParsedDownload } from "@/sync/fileReader";
import { reconcileOffsets } from "@/sync/offsetChange";
import { UNBOUNDED_RANGE, type TimeRange } from "@/time";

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

async function loadStoredRows(db: Database, buoyId: string, times: Date[], range: TimeRange) {
  // New files rarely overlap stored readings, and one range is cheaper to look up than `times`.
  const [firstRow] = await db
    .select({ ts: readings.ts })
    .from(readings)
    .where(matchReadings(buoyId, range))
    .orderBy(readings.ts)
    .limit(1);
  if (!firstRow) return [];
  return db
    .select()
    .from(readings)
    .where(and(eq(readings.buoyId, buoyId), matchAny(readings.ts, times)));
}

/** Stores the rows of one buoy's `files` and refreshes the buoy's derived columns. */
export async function importReadings(
  db: Database,
  buoy: BuoyRow,
  files: ParsedDownload[],
  { source, now }: { source: SourceRow; now: Date },
): Promise<Conflict[]> {
  const incomingRows = files.flatMap(buildReadingRows);
  if (incomingRows.length === 0) return [];
  const incomingTimes = incomingRows.map((row) => row.ts);

  const range = getEnclosingRange(incomingTimes);
  const hasOffsetChanged = await reconcileOffsets(db, {
    source,
    buoyId: buoy.id,
    rows: incomingRows,
    range,
    now,
  });

  const storedRows = await loadStoredRows(db, buoy.id, incomingTimes, range);
  // A row of a previous offset or buoy code yields to the incoming row, whatever its file name.
  const currentRows = storedRows.filter(
    (row) =>
      (row.utcOffsetMin ?? source.utcOffsetMin) === source.utcOffsetMin &&
      parseFileName(posix.basename(row.sourceFile))?.code === buoy.code,
  );
  const { rowsToStore, conflicts } = resolveDuplicates(incomingRows, currentRows);
  await insertRows(db, readings, rowsToStore, [readings.buoyId, readings.ts]);
  await storeStartEvents(db, buoy.id, files);

  await refreshBuoyState(db, buoy, {
    range: hasOffsetChanged ? UNBOUNDED_RANGE : range,
    hasNewFix: rowsToStore.some((row) => row.lat !== null),
  });
  return conflicts;
}
