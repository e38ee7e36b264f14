import type { ReadingRow } from "@/db/schema";
import { COLUMN_NAMES, COLUMNS } from "@/parameters";
import { compareFilePaths } from "@/parser/fileName";

export type Conflict = { supersededRow: ReadingRow; description: string };

function compareOrigins(first: ReadingRow, second: ReadingRow): number {
  return (
    compareFilePaths(first.sourceFile, second.sourceFile) || first.sourceLine - second.sourceLine
  );
}

/** Returns a line such as "temp_c 12.5 → 13.5" for each differing column, or "" for equal rows. */
function describeDifferences(supersededRow: ReadingRow, winningRow: ReadingRow): string {
  return COLUMN_NAMES.flatMap((name) => {
    const { field } = COLUMNS[name];
    if (supersededRow[field] === winningRow[field]) return [];
    return `${name} ${supersededRow[field] ?? "blank"} → ${winningRow[field] ?? "blank"}`;
  }).join("\n");
}

/** es-toolkit's `groupBy` converts each time to a string key, which is slow for long files. */
function groupByTime(rows: ReadingRow[]): Map<number, ReadingRow[]> {
  const rowsByTime = new Map<number, ReadingRow[]>();
  for (const row of rows) {
    const group = rowsByTime.get(row.ts.getTime());
    if (group) group.push(row);
    else rowsByTime.set(row.ts.getTime(), [row]);
  }
  return rowsByTime;
}

/**
 * Chooses one row of a buoy per timestamp: the later file name, then the later line. A stored row
 * does not compete when its file has been read again.
 */
export function resolveDuplicates(
  incomingRows: ReadingRow[],
  storedRows: ReadingRow[],
): { rowsToStore: ReadingRow[]; conflicts: Conflict[] } {
  const storedRowsByTime = new Map(storedRows.map((row) => [row.ts.getTime(), row]));
  const rowsToStore: ReadingRow[] = [];
  const conflicts: Conflict[] = [];

  for (const [time, rows] of groupByTime(incomingRows)) {
    const storedRow = storedRowsByTime.get(time);
    const isStoredRowCurrent =
      storedRow !== undefined && rows.every((row) => row.sourceFile !== storedRow.sourceFile);
    const candidates = isStoredRowCurrent ? [...rows, storedRow] : rows;

    const winningRow = candidates.reduce((a, b) => (compareOrigins(a, b) > 0 ? a : b));
    if (winningRow !== storedRow) rowsToStore.push(winningRow);
    for (const supersededRow of candidates.filter((row) => row !== winningRow)) {
      const description = describeDifferences(supersededRow, winningRow);
      if (description) conflicts.push({ supersededRow, description });
    }
  }
  return { rowsToStore, conflicts };
}
