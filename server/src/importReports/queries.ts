import { and, count, desc, eq, sql } from "drizzle-orm";
import { getOnlyRow, type Database } from "@/db/client";
import { buoys, importProblems, syncedFiles } from "@/db/schema";
import { getProblemText } from "@/importReports/problemTexts";
import type { ProblemQuery } from "@/importReports/routes";

const PROBLEM_PAGE_SIZE = 50;

function matchOwner(
  table: typeof syncedFiles | typeof importProblems,
  sourceId: string,
  buoyId?: string,
) {
  return and(eq(table.sourceId, sourceId), buoyId ? eq(table.buoyId, buoyId) : undefined);
}

export async function getImportReport(db: Database, sourceId: string, buoyId?: string) {
  const totals = await db
    .select({
      fileCount: count(),
      rowsImported: sql`coalesce(sum(${syncedFiles.rowsImported}), 0)`.mapWith(Number),
      rowsRejected: sql`coalesce(sum(${syncedFiles.rowsRejected}), 0)`.mapWith(Number),
    })
    .from(syncedFiles)
    .where(matchOwner(syncedFiles, sourceId, buoyId));

  const { kind, column } = importProblems;
  const groups = await db
    .select({ kind, column, buoyId: buoys.id, buoyCode: buoys.code, count: count() })
    .from(importProblems)
    .leftJoin(buoys, eq(buoys.id, importProblems.buoyId))
    .where(matchOwner(importProblems, sourceId, buoyId))
    .groupBy(kind, column, buoys.id)
    .orderBy(kind, buoys.code, column);

  return {
    ...getOnlyRow(totals),
    problemGroups: groups.map((group) => ({
      ...group,
      ...getProblemText(group.kind, group.column),
    })),
  };
}

export function listImportProblems(db: Database, sourceId: string, query: ProblemQuery) {
  const { id, path, line, rawText } = importProblems;
  return db
    .select({ id, path, line, rawText })
    .from(importProblems)
    .where(
      and(
        matchOwner(importProblems, sourceId, query.buoyId),
        eq(importProblems.kind, query.kind),
        query.column ? eq(importProblems.column, query.column) : undefined,
      ),
    )
    .orderBy(desc(path), line, id)
    .offset(query.offset)
    .limit(PROBLEM_PAGE_SIZE);
}
