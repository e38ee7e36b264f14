import { between, eq, sql, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { listExclusions, matchExcluded } from "@/annotations/exclusions";
import { getBuoyRow } from "@/buoys/queries";
import type { Database } from "@/db/client";
import { buoys, readings, type AnnotationRow } from "@/db/schema";
import { buildCells } from "@/export/cells";
import type { ExportQuery } from "@/export/routes";
import type { TimeRange } from "@/time";

export type ExportSelection = ExportQuery & { buoyIds: string[]; exclusions: AnnotationRow[] };

/** Naming every buoy lets PostgreSQL use the primary key for the time range. */
function matchSelection(buoyIds: string[], { from, to }: TimeRange): SQL {
  // Drizzle can inline a text into a COPY statement, but not an array.
  const arrayText = `{${buoyIds.join()}}`;
  return sql`${readings.buoyId} = any(${arrayText}::uuid[]) and ${between(readings.ts, from, to)}`;
}

export async function loadSelection(db: Database, query: ExportQuery): Promise<ExportSelection> {
  const buoyId = query.buoy === "all" ? undefined : (await getBuoyRow(db, query.buoy)).id;
  const selectedBuoys = await db
    .select({ id: buoys.id })
    .from(buoys)
    .where(buoyId ? eq(buoys.id, buoyId) : undefined);
  return {
    ...query,
    buoyIds: selectedBuoys.map((buoy) => buoy.id),
    exclusions: await listExclusions(db, query, buoyId),
  };
}

export function countRows(db: Database, buoyIds: string[], range: TimeRange) {
  return db.$count(readings, matchSelection(buoyIds, range));
}

export async function getExportSummary(db: Database, query: ExportQuery) {
  const { buoyIds, exclusions } = await loadSelection(db, query);
  return {
    rowCount: await countRows(db, buoyIds, query),
    hasExclusions: query.params.some((name) => matchExcluded(exclusions, name) !== undefined),
  };
}

/** COPY takes no bind parameters. The inlined values are UUIDs and dates, never user text. */
export function buildCopyStatement(
  { buoyIds, params, applyExclusions, exclusions }: ExportSelection,
  slice: TimeRange,
): string {
  const cells = buildCells(params, applyExclusions ? exclusions : []);
  const statement = sql`
    copy (
      select ${sql.join(cells, sql`, `)}
      from ${readings} join ${buoys} on ${eq(buoys.id, readings.buoyId)}
      where ${matchSelection(buoyIds, slice)}
      order by ${readings.ts}, ${buoys.code} collate "C"
    ) to stdout with (format csv)`;
  return new PgDialect().sqlToQuery(statement.inlineParams()).sql;
}
