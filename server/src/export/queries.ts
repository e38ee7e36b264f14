import { and, between, eq, inArray, sql, type SQL } from "drizzle-orm";
import { PgDialect, type PgColumn } from "drizzle-orm/pg-core";
import { range } from "es-toolkit";
import { listExclusions, matchExcluded } from "@/annotations/exclusions";
import { getBuoyRow } from "@/buoys/queries";
import type { Database } from "@/db/client";
import { buoys, readings, type AnnotationRow } from "@/db/schema";
import type { ExportQuery } from "@/export/routes";
import { COLUMNS, type ColumnName } from "@/parameters";
import { DAY_MS, type TimeRange } from "@/time";

const BUOY_DAYS_PER_SLICE = 25;

/** ISO 8601 in UTC, with milliseconds only where they are not zero. */
const TIMESTAMP_CELL = sql`replace(
  to_char(${readings.ts} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), '.000Z', 'Z')`;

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
  const cell = isExcluded ? sql`case when ${isExcluded} then null else ${value} end` : value;
  return sql`${cell} as ${sql.identifier(name)}`;
}

/** Naming every buoy lets PostgreSQL use the primary key for the time range. */
function matchSelection(buoyIds: string[], { from, to }: TimeRange) {
  return and(inArray(readings.buoyId, buoyIds), between(readings.ts, from, to));
}

function splitRange({ from, to }: TimeRange, buoyCount: number): TimeRange[] {
  const sliceMs = Math.ceil((BUOY_DAYS_PER_SLICE * DAY_MS) / Math.max(1, buoyCount));
  return range(from.getTime(), to.getTime() + 1, sliceMs).map((startMs) => ({
    from: new Date(startMs),
    to: new Date(Math.min(startMs + sliceMs - 1, to.getTime())),
  }));
}

async function loadSelection(db: Database, query: ExportQuery) {
  const buoyId = query.buoy === "all" ? undefined : (await getBuoyRow(db, query.buoy)).id;
  const selectedBuoys = await db
    .select({ id: buoys.id })
    .from(buoys)
    .where(buoyId ? eq(buoys.id, buoyId) : undefined);
  return {
    buoyIds: selectedBuoys.map((buoy) => buoy.id),
    exclusions: await listExclusions(db, query, buoyId),
  };
}

export async function getExportSummary(db: Database, query: ExportQuery) {
  const { buoyIds, exclusions } = await loadSelection(db, query);
  return {
    rowCount: await db.$count(readings, matchSelection(buoyIds, query)),
    hasExclusions: query.params.some((name) => matchExcluded(exclusions, name) !== undefined),
  };
}

/**
 * Returns one COPY statement per time slice. A slice sorts in memory, so the first rows are sent
 * at once. COPY takes no bind parameters; the inlined values are UUIDs and dates, never user text.
 */
export async function buildCopyStatements(db: Database, query: ExportQuery): Promise<string[]> {
  const { buoyIds, exclusions } = await loadSelection(db, query);
  const valueCells = query.params.map((name) =>
    buildValueCell(name, query.applyExclusions ? exclusions : []),
  );
  return splitRange(query, buoyIds.length).map((slice, index) => {
    const statement = sql`
      copy (
        select ${TIMESTAMP_CELL} as timestamp, ${escapeFormula(buoys.code)} as buoy_code,
          ${sql.join(valueCells, sql`, `)}
        from ${readings} join ${buoys} on ${eq(buoys.id, readings.buoyId)}
        where ${matchSelection(buoyIds, slice)}
        order by ${readings.ts}, ${buoys.code} collate "C"
      ) to stdout with (format csv, header ${index === 0})`;
    return new PgDialect().sqlToQuery(statement.inlineParams()).sql;
  });
}
