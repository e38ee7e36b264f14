import { and, eq } from "drizzle-orm";
import { insertRows, matchAny } from "@/db/bulk";
import type { Database } from "@/db/client";
import {
  buoys,
  importProblems,
  syncedFiles,
  type NewImportProblem,
  type SourceRow,
} from "@/db/schema";
import type { Conflict } from "@/sync/duplicates";
import type { ParsedDownload } from "@/sync/fileReader";
import { importReadings } from "@/sync/readingImport";

function buildSyncedFile(source: SourceRow, { listing, modifiedAt, content }: ParsedDownload) {
  return {
    sourceId: source.id,
    buoyId: listing.buoyId,
    path: listing.path,
    size: listing.size,
    modifiedAt,
    rowsImported: content.rows.length,
    rowsRejected: content.skippedRows.length,
    hasParseErrors: content.skippedRows.length > 0 || content.fileProblem !== undefined,
    utcOffsetMin: source.utcOffsetMin,
    readGeneration: source.readGeneration,
  };
}

function listFileProblems(sourceId: string, { listing, content }: ParsedDownload) {
  const problems = content.fileProblem
    ? [content.fileProblem]
    : content.skippedRows.concat(content.rows.flatMap((row) => row.rejectedCells));
  const { buoyId, path } = listing;
  return problems.map((problem): NewImportProblem => ({ sourceId, buoyId, path, ...problem }));
}

function buildConflictProblem(sourceId: string, conflict: Conflict): NewImportProblem {
  const { buoyId, sourceFile, sourceLine, ts } = conflict.supersededRow;
  return {
    sourceId,
    buoyId,
    kind: "conflicting_duplicate",
    path: sourceFile,
    line: sourceLine,
    rawText: conflict.description,
    ts,
  };
}

async function storeFileResults(
  db: Database,
  source: SourceRow,
  files: ParsedDownload[],
  conflicts: Conflict[],
) {
  const syncedRows = files.map((file) => buildSyncedFile(source, file));
  await insertRows(db, syncedFiles, syncedRows, [syncedFiles.sourceId, syncedFiles.path]);

  const paths = files.map((file) => file.listing.path);
  await db
    .delete(importProblems)
    .where(and(eq(importProblems.sourceId, source.id), matchAny(importProblems.path, paths)));
  await insertRows(db, importProblems, [
    ...files.flatMap((file) => listFileProblems(source.id, file)),
    ...conflicts.map((conflict) => buildConflictProblem(source.id, conflict)),
  ]);
}

/**
 * Commits the readings, problems and SyncedFile rows of `files` in one transaction. Drops the
 * files of a buoy that was deleted, moved or given another code after they were listed.
 */
export function importBatch(db: Database, source: SourceRow, files: ParsedDownload[], now: Date) {
  const buoyIds = [...new Set(files.map((file) => file.listing.buoyId))];
  return db.transaction(async (transaction) => {
    const lockedBuoys = await transaction
      .select()
      .from(buoys)
      .where(and(eq(buoys.sourceId, source.id), matchAny(buoys.id, buoyIds)))
      .for("no key update");

    const importedFiles: ParsedDownload[][] = [];
    const conflicts: Conflict[][] = [];
    for (const buoy of lockedBuoys) {
      const buoyFiles = files.filter(
        ({ listing }) => listing.buoyId === buoy.id && listing.code === buoy.code,
      );
      conflicts.push(await importReadings(transaction, buoy, buoyFiles, { source, now }));
      importedFiles.push(buoyFiles);
    }
    await storeFileResults(transaction, source, importedFiles.flat(), conflicts.flat());
  });
}
