import { union } from "es-toolkit";
import type { ServerContext } from "@/context";
import type { SourceRow } from "@/db/schema";
import type { FtpConnectionPool } from "@/ftp/connectionPool";
import { compareFilePaths } from "@/parser/fileName";
import type { BatchWriter } from "@/sync/batchWriter";
import { findPendingFiles, type PendingFile } from "@/sync/changeDetection";
import { downloadPendingFile } from "@/sync/fileReader";
import { buildRecentScope, isInScope, type ScanScope } from "@/sync/scanScope";
import type { SyncMonitor } from "@/sync/syncMonitor";
import type { TreeScanner } from "@/sync/treeScanner";

/** Listing pauses at this queue length, which bounds memory use for an archive of any size. */
const MAX_QUEUED_FILE_COUNT = 30_000;

export type SyncRun = {
  context: ServerContext;
  source: SourceRow;
  startedAt: Date;
  pool: FtpConnectionPool;
  scanner: TreeScanner;
  writer: BatchWriter;
  monitor: SyncMonitor;
};

function enqueuePendingFiles(run: SyncRun, directories: string[], files: PendingFile[]) {
  const { context, source, startedAt, scanner, monitor } = run;
  return scanner.listBuoyFiles(
    directories.sort(),
    async (listedFiles) => {
      const pendingFiles = await findPendingFiles(context.db, source, listedFiles, startedAt);
      for (const file of pendingFiles) files.push(file);
      monitor.totalFileCount = monitor.importedFileCount + files.length;
    },
    () => files.length >= MAX_QUEUED_FILE_COUNT,
  );
}

async function importQueuedFiles(run: SyncRun, files: PendingFile[]) {
  const { context, source, pool, scanner, writer, monitor } = run;
  await pool.drainQueue({
    queue: files.sort((first, second) => compareFilePaths(first.path, second.path)),
    shouldPause: monitor.startDownloadPhase(),
    transferItem: downloadPendingFile,
    onSuccess: async (_file, downloadedFile) => {
      if (downloadedFile) await writer.add(downloadedFile);
      else monitor.totalFileCount--;
    },
    onFailure: ({ path, buoyId }, err) => {
      context.logger.warn({ err, sourceId: source.id, path }, "Download failed");
      scanner.reportProblem({ kind: "download_failed", path, buoyId });
    },
  });
  await writer.flush();
}

/**
 * Imports the new and changed files of `scope`, newest first. A long import pauses regularly to
 * list the recent dates again, so that fresh uploads do not wait for it.
 */
export async function importTree(run: SyncRun, scope: ScanScope): Promise<void> {
  const { context, scanner, monitor } = run;
  let directories = await scanner.findDayDirectories((path) => isInScope(scope, path));
  let files: PendingFile[] = [];

  while (!monitor.isInterrupted) {
    await enqueuePendingFiles(run, directories, files);
    await importQueuedFiles(run, files);
    if (directories.length === 0 && files.length === 0) return;

    await monitor.consumeSyncRequest();
    const recentScope = buildRecentScope(context.getNow());
    const isRecent = (path: string) => isInScope(recentScope, path);
    directories = union(directories, await scanner.findDayDirectories(isRecent));
    files = files.filter((file) => !isRecent(file.path));
  }
}
