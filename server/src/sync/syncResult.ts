import { and, eq, gt, gte, inArray, ne } from "drizzle-orm";
import { union } from "es-toolkit";
import { insertRows, matchAny } from "@/db/bulk";
import type { Database } from "@/db/client";
import { buoys, importProblems, sources, syncedFiles, type SourceRow } from "@/db/schema";
import type { SourceError } from "@/ftp/sourceError";
import { compareFilePaths } from "@/parser/fileName";
import { ACCESS_PROBLEM_KINDS, type ProblemKind } from "@/problemKinds";
import { buildRecentScope, FULL_SCOPE, isInScope, type ScanScope } from "@/sync/scanScope";
import { matchRevision } from "@/sync/syncState";
import type { SyncRun } from "@/sync/treeImport";
import type { ScanProblem } from "@/sync/treeScanner";

const SCAN_PROBLEM_KINDS: ProblemKind[] = [...ACCESS_PROBLEM_KINDS, "unrecognized_file_name"];

const IDLE_STATE = { isSyncRunning: false, importedFileCount: 0, totalFileCount: 0 };

type SyncOutcome = Pick<SourceRow, "lastSyncStatus" | "lastError">;

/** Replaces the source's stored problems of `kinds` within `scope`. */
async function replaceProblems(
  db: Database,
  sourceId: string,
  { scope, kinds, problems }: { scope: ScanScope; kinds: ProblemKind[]; problems: ScanProblem[] },
) {
  const storedProblems = await db
    .select({ id: importProblems.id, path: importProblems.path })
    .from(importProblems)
    .where(and(eq(importProblems.sourceId, sourceId), inArray(importProblems.kind, kinds)));
  const obsoleteIds = storedProblems
    .filter(({ path }) => isInScope(scope, path))
    .map(({ id }) => id);
  await db.delete(importProblems).where(matchAny(importProblems.id, obsoleteIds));
  await insertRows(
    db,
    importProblems,
    problems.map((problem) => ({ sourceId, ...problem })),
  );
}

/** After a full scan, a file that still has a previous offset could not be read again. */
async function reportOutdatedFiles(db: Database, source: SourceRow) {
  const files = await db
    .select({ path: syncedFiles.path, buoyId: syncedFiles.buoyId })
    .from(syncedFiles)
    .where(
      and(
        eq(syncedFiles.sourceId, source.id),
        ne(syncedFiles.utcOffsetMin, source.utcOffsetMin),
        gt(syncedFiles.rowsImported, 0),
      ),
    );
  await replaceProblems(db, source.id, {
    scope: FULL_SCOPE,
    kinds: ["outdated_time_zone"],
    problems: files.map((file) => ({ kind: "outdated_time_zone", ...file })),
  });
}

/** True when a failed download is newer than the file of its buoy's latest reading. */
async function hasUnreadUpload(db: Database, problems: ScanProblem[]): Promise<boolean> {
  const buoyIds = problems.flatMap((problem) => problem.buoyId ?? []);
  const buoyRows = await db.select().from(buoys).where(matchAny(buoys.id, buoyIds));
  return buoyRows.some(({ id, summary }) => {
    const latestPath = summary?.latestReading?.sourceFile ?? "";
    return problems.some(
      ({ buoyId, path }) => buoyId === id && compareFilePaths(path, latestPath) > 0,
    );
  });
}

async function getOutcome(db: Database, run: SyncRun, scope: ScanScope): Promise<SyncOutcome> {
  const accessProblems = [...run.scanner.problemsByPath.values()].filter(
    (problem) => problem.kind !== "unrecognized_file_name",
  );
  // An incomplete recent listing can hide fresh uploads, so buoy statuses are unreliable.
  const recentScope = buildRecentScope(run.startedAt);
  const incompleteDirectory = accessProblems.find(
    ({ kind, path }) => kind !== "download_failed" && isInScope(recentScope, path),
  );
  if (incompleteDirectory) {
    return {
      lastSyncStatus: "unreachable",
      lastError: `The server didn’t list all of the folder ${incompleteDirectory.path}. New files may be missing.`,
    };
  }

  if (await hasUnreadUpload(db, accessProblems)) {
    return {
      lastSyncStatus: "unreachable",
      lastError: "The newest files can’t be downloaded. Check their permissions on the server.",
    };
  }

  const parseErrorCount = await db.$count(
    syncedFiles,
    and(
      eq(syncedFiles.sourceId, run.source.id),
      eq(syncedFiles.hasParseErrors, true),
      gte(syncedFiles.path, scope.oldestDay),
    ),
  );
  return parseErrorCount + accessProblems.length > 0
    ? { lastSyncStatus: "parse_errors", lastError: "Some files couldn’t be read in full." }
    : { lastSyncStatus: "ok", lastError: null };
}

async function finishSync(db: Database, { context, source }: SyncRun, values: Partial<SourceRow>) {
  await db
    .update(sources)
    .set({
      lastSyncAt: context.getNow(),
      ...IDLE_STATE,
      ...values,
    })
    .where(matchRevision(source));
}

export function storeFailedSync(db: Database, run: SyncRun, error: SourceError): Promise<void> {
  return finishSync(db, run, { lastSyncStatus: error.status, lastError: error.message });
}

/** Ends a sync that keeps failing for a reason other than FTP. The next interval retries it. */
export async function storeInternalFailure(db: Database, sourceId: string, now: Date) {
  await db
    .update(sources)
    .set({
      ...IDLE_STATE,
      lastSyncAt: now,
      lastSyncStatus: "unreachable",
      lastError: "The Neritic server couldn’t store the readings. Its log has the cause.",
    })
    .where(eq(sources.id, sourceId));
}

export function storeCompletedSync(db: Database, run: SyncRun, scope: ScanScope): Promise<void> {
  const { source, scanner, startedAt } = run;
  const isFullScan = scope === FULL_SCOPE;
  const previousCodes = isFullScan ? [] : source.discoveredCodes;

  return db.transaction(async (transaction) => {
    const problems = [...scanner.problemsByPath.values()];
    await replaceProblems(transaction, source.id, { scope, kinds: SCAN_PROBLEM_KINDS, problems });
    if (isFullScan) await reportOutdatedFiles(transaction, source);

    const outcome = await getOutcome(transaction, run, scope);
    await finishSync(transaction, run, {
      ...outcome,
      lastContactAt: outcome.lastSyncStatus === "unreachable" ? source.lastContactAt : startedAt,
      lastFullScanAt: isFullScan ? startedAt : source.lastFullScanAt,
      discoveredCodes: union(previousCodes, [...scanner.discoveredCodes]).sort(),
    });
  });
}
