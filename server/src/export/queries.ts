import { and, between, eq, sql, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { listExclusions, matchExcluded } from "@/annotations/exclusions";
import { getBuoyRow } from "@/buoys/queries";
import type { Database } from "@/db/client";
import { buoys, matchReadings, readings, type AnnotationRow } from "@/db/schema";
import { buildCells } from "@/export/cells";
import type { ExportQuery } from "@/export/routes";
import type { TimeRange } from "@/time";

export type ExportSelection = ExportQuery & { exclusions: AnnotationRow[] };

function matchSelection(buoy: ExportQuery["buoy"], range: TimeRange): SQL {
  if (buoy !== "all") return matchReadings(buoy, range);
  // Naming every buoy lets PostgreSQL use the primary key for the time range.
  return sql`${readings.buoyId} = any(array(select id from ${buoys}))
    and ${between(readings.ts, range.from, range.to)}`;
}

export async function loadSelection(db: Database, query: ExportQuery): Promise<ExportSelection> {
  const buoyId = query.buoy === "all" ? undefined : (await getBuoyRow(db, query.buoy)).id;
  return { ...query, exclusions: await listExclusions(db, query, buoyId) };
}

export function countRows(db: Database, buoy: ExportQuery["buoy"], range: TimeRange) {
  return db.$count(readings, matchSelection(buoy, range));
}

export async function getExportSummary(db: Database, query: ExportQuery) {
  const { exclusions } = await loadSelection(db, query);
  return {
    rowCount: await countRows(db, query.buoy, query),
    hasExclusions: query.params.some((name) => matchExcluded(exclusions, name) !== undefined),
  };
}

/** COPY takes no bind parameters. The inlined values are UUIDs and dates, never user text. */
export function buildCopyStatement(
  { buoy, params, applyExclusions, exclusions }: ExportSelection,
  slice: TimeRange,
): string {
  const cells = buildCells(params, applyExclusions ? exclusions : []);
  const statement = sql`
    copy (
      select ${sql.join(cells, sql`, `)}
      from ${readings} join ${buoys} on ${eq(buoys.id, readings.buoyId)}
      where ${matchSelection(buoy, slice)}
      order by ${readings.ts}, ${buoys.code} collate "C"
    ) to stdout with (format csv)`;
  return new PgDialect().sqlToQuery(statement.inlineParams()).sql;
}
