import { range } from "es-toolkit";
import type { Database } from "@/db/client";
import { countRows, type ExportSelection } from "@/export/queries";
import { DAY_MS, getPartDurationMs, type TimeRange } from "@/time";

/** The buffers of a larger slice outlive the young generation, which raises the peak memory. */
const ROWS_PER_SLICE = 4000;

function splitRange({ from, to }: TimeRange, partMs: number): TimeRange[] {
  return range(from.getTime(), to.getTime() + 1, partMs).map((startMs) => ({
    from: new Date(startMs),
    to: new Date(Math.min(startMs + partMs - 1, to.getTime())),
  }));
}

/** Splits each week that has rows into equal time slices, of at most `ROWS_PER_SLICE` on average. */
export async function* generateSlices(
  db: Database,
  selection: ExportSelection,
): AsyncGenerator<TimeRange> {
  for (const week of splitRange(selection, 7 * DAY_MS)) {
    const sliceCount = Math.ceil((await countRows(db, selection.buoyIds, week)) / ROWS_PER_SLICE);
    if (sliceCount === 0) continue;
    yield* splitRange(week, getPartDurationMs(week, sliceCount));
  }
}
