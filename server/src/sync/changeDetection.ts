import type { FileInfo } from "basic-ftp";
import { and, eq } from "drizzle-orm";
import { matchAny } from "@/db/bulk";
import type { Database } from "@/db/client";
import { syncedFiles, type SourceRow } from "@/db/schema";
import { getListedTime, matchesModifiedTime, type ModifiedTime } from "@/ftp/modifiedTimes";
import type { FileNameParts } from "@/parser/fileName";
import { getElapsedMs, MINUTE_MS } from "@/time";

/** The minute that LIST shows, plus one for the difference between the two servers' clocks. */
const AMBIGUOUS_TIME_WINDOW_MS = 2 * MINUTE_MS;

export type ListedFile = FileNameParts & { buoyId: string; path: string; entry: FileInfo };

export type PendingFile = FileNameParts & {
  buoyId: string;
  path: string;
  size: number;
  listedTime: ModifiedTime;
  needsExactTime: boolean;
  /** Set when the file is unchanged unless its exact time differs from this date. */
  syncedModifiedAt: Date | null;
};

async function loadSyncedFiles(db: Database, sourceId: string, paths: string[]) {
  const { path, buoyId, size, modifiedAt, readGeneration } = syncedFiles;
  const rows = await db
    .select({ path, buoyId, size, modifiedAt, readGeneration })
    .from(syncedFiles)
    .where(and(eq(syncedFiles.sourceId, sourceId), matchAny(path, paths)));
  return new Map(rows.map((row) => [row.path, row]));
}

/** LIST shows minutes, which hides a second write in the minute in which a sync read the file. */
function isAmbiguousTime(time: ModifiedTime, syncStartAt: Date): boolean {
  const ageMs = getElapsedMs(time.date, syncStartAt);
  return time.precisionMs === MINUTE_MS && ageMs < AMBIGUOUS_TIME_WINDOW_MS;
}

/** Returns the files that are new or changed, and those that only MDTM can prove unchanged. */
export async function findPendingFiles(
  db: Database,
  source: SourceRow,
  files: ListedFile[],
  startedAt: Date,
): Promise<PendingFile[]> {
  if (files.length === 0) return [];
  const syncedFilesByPath = await loadSyncedFiles(
    db,
    source.id,
    files.map((file) => file.path),
  );

  return files.flatMap(({ entry, buoyId, path, code, dateMs }) => {
    const synced = syncedFilesByPath.get(path);
    const listedTime = getListedTime(entry, startedAt);
    const matchesListing =
      synced?.buoyId === buoyId &&
      synced.readGeneration === source.readGeneration &&
      synced.size === entry.size &&
      matchesModifiedTime(synced.modifiedAt, listedTime);
    const readingSyncStartAt = (matchesListing && source.lastContactAt) || startedAt;
    const needsExactTime = isAmbiguousTime(listedTime, readingSyncStartAt);
    if (matchesListing && !needsExactTime) return [];

    return {
      buoyId,
      path,
      code,
      dateMs,
      size: entry.size,
      listedTime,
      needsExactTime,
      syncedModifiedAt: matchesListing ? synced.modifiedAt : null,
    };
  });
}
