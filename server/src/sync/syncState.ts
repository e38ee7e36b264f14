import { and, eq, inArray, isNull, lt, lte, max, or } from "drizzle-orm";
import { getOnlyRow, type Database } from "@/db/client";
import { importProblems, sources, syncedFiles, type SourceRow } from "@/db/schema";
import { formatDayDirectory } from "@/ftp/dateTree";
import { ACCESS_PROBLEM_KINDS } from "@/problemKinds";
import { getTeamSettings } from "@/settings/queries";
import { buildRecentScope, extendScope, FULL_SCOPE, type ScanScope } from "@/sync/scanScope";
import { addMs, DAY_MS, getElapsedMs, MINUTE_MS } from "@/time";

const FULL_SCAN_INTERVAL_MS = DAY_MS;

/** Matches the row of `source` unless it has been invalidated since it was loaded. */
export function matchRevision(source: SourceRow) {
  return and(eq(sources.id, source.id), eq(sources.revision, source.revision));
}

/** A running sync is due too: if its advisory lock is free, its process has crashed. */
async function buildDueCondition(db: Database, now: Date) {
  const { syncIntervalMin } = await getTeamSettings(db);
  return or(
    eq(sources.isSyncRequested, true),
    eq(sources.isSyncRunning, true),
    isNull(sources.lastSyncAt),
    lte(sources.lastSyncAt, addMs(now, -syncIntervalMin * MINUTE_MS)),
  );
}

export async function listDueSourceIds(db: Database, now: Date): Promise<string[]> {
  const rows = await db
    .select({ id: sources.id })
    .from(sources)
    .where(await buildDueCondition(db, now));
  return rows.map((row) => row.id);
}

/** Call with the source's lock held. Returns undefined when another replica has just synced it. */
export async function claimSource(db: Database, sourceId: string, now: Date) {
  const [source] = await db
    .update(sources)
    .set({ isSyncRequested: false, isSyncRunning: true })
    .where(and(eq(sources.id, sourceId), await buildDueCondition(db, now)))
    .returning();
  return source;
}

export async function loadScanScope(
  db: Database,
  source: SourceRow,
  now: Date,
): Promise<ScanScope> {
  if (!source.lastFullScanAt || getElapsedMs(source.lastFullScanAt, now) >= FULL_SCAN_INTERVAL_MS) {
    return FULL_SCOPE;
  }
  // A directory that a wrong logger clock dated in the future is not the newest synced date.
  const tomorrow = formatDayDirectory(addMs(now, DAY_MS));
  const newestFiles = await db
    .select({ path: max(syncedFiles.path) })
    .from(syncedFiles)
    .where(and(eq(syncedFiles.sourceId, source.id), lt(syncedFiles.path, tomorrow)));
  const newestPath = getOnlyRow(newestFiles).path;
  if (newestPath === null) return FULL_SCOPE;

  const failures = await db
    .select({ path: importProblems.path })
    .from(importProblems)
    .where(
      and(
        eq(importProblems.sourceId, source.id),
        inArray(importProblems.kind, ACCESS_PROBLEM_KINDS),
      ),
    );
  const failedPaths = failures.map((failure) => failure.path);
  return extendScope(buildRecentScope(now), newestPath, failedPaths);
}
