import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { matchExcluded } from "@/annotations/exclusions";
import { buoys, readings, type AnnotationRow } from "@/db/schema";
import { formatInstant } from "@/db/times";
import { COLUMNS, type ColumnName } from "@/parameters";

/** Has milliseconds only where they are not zero. */
const TIMESTAMP_CELL = sql`replace(${formatInstant(readings.ts)}, '.000Z', 'Z')`;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula, except numbers. */
function escapeFormula(column: PgColumn): SQL {
  return sql`case
    when left(${column}, 1) in ('=', '+', '-', '@') and ${column} !~ '^-[0-9]+([.][0-9]+)?$'
    then '''' || ${column}
    else ${column}
  end`;
}

function buildValueCell(name: ColumnName, exclusions: AnnotationRow[]): SQL {
  const column = readings[COLUMNS[name].field];
  const value = name === "health" ? escapeFormula(column) : sql`${column}`;
  const isExcluded = matchExcluded(exclusions, name);
  return isExcluded ? sql`case when ${isExcluded} then null else ${value} end` : value;
}

export function formatHeaderLine(columnNames: ColumnName[]): string {
  return `${["timestamp", "buoy_code", ...columnNames].join()}\n`;
}

/** The cells below the header line, for a reading that is joined to its buoy. */
export function buildCells(columnNames: ColumnName[], exclusions: AnnotationRow[]): SQL[] {
  const valueCells = columnNames.map((name) => buildValueCell(name, exclusions));
  return [TIMESTAMP_CELL, escapeFormula(buoys.code), ...valueCells];
}
