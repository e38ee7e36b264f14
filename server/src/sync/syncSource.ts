import { eq } from "drizzle-orm";
import type { ServerContext } from "@/context";
import { runWithAdvisoryLock } from "@/db/advisoryLock";
import type { Database } from "@/db/client";
import { buoys, type SourceRow } from "@/db/schema";
import { openFtpConnection } from "@/ftp/connection";
import { FtpConnectionPool } from "@/ftp/connectionPool";
import { decryptPassword } from "@/ftp/passwords";
import { SourceError } from "@/ftp/sourceError";
import { importBatch } from "@/sync/batchImport";
import { BatchWriter } from "@/sync/batchWriter";
import { parseDownloads } from "@/sync/fileReader";
import { SyncMonitor } from "@/sync/syncMonitor";
import { storeCompletedSync, storeFailedSync } from "@/sync/syncResult";
import { claimSource, loadScanScope } from "@/sync/syncState";
import { importTree, type SyncRun } from "@/sync/treeImport";
import { TreeScanner } from "@/sync/treeScanner";

async function loadBuoyIdsByCode(db: Database, sourceId: string): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: buoys.id, code: buoys.code })
    .from(buoys)
    .where(eq(buoys.sourceId, sourceId));
  return new Map(rows.map((buoy) => [buoy.code, buoy.id]));
}

function createConnectionPool({ config }: ServerContext, source: SourceRow): FtpConnectionPool {
  return new FtpConnectionPool(config.FTP_MAX_CONNECTIONS, () => {
    const password = decryptPassword(source.passwordRef, config.ENCRYPTION_KEY);
    return openFtpConnection({ ...source, password, timeoutMs: config.FTP_TIMEOUT_MS });
  });
}

/** An interrupted sync stores no result, so its source stays due and the next sync resumes it. */
async function runSync(
  context: ServerContext,
  db: Database,
  source: SourceRow,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const logger = context.logger.child({ sourceId: source.id });
  const startedAt = context.getNow();
  const scope = await loadScanScope(db, source, startedAt);
  const pool = createConnectionPool(context, source);
  const scanner = new TreeScanner(pool, await loadBuoyIdsByCode(db, source.id));
  const monitor = new SyncMonitor(context, source, shutdownSignal);
  const writer = new BatchWriter({
    parseBatch: (files) => parseDownloads(files, source.utcOffsetMin, context.getNow()),
    async writeBatch(files) {
      await importBatch(db, source, files, context.getNow());
      monitor.importedFileCount += files.length;
    },
  });
  const run: SyncRun = { context, source, startedAt, pool, scanner, writer, monitor };

  const closePool = () => pool.close();
  shutdownSignal.addEventListener("abort", closePool);
  let sourceError: SourceError | undefined;
  try {
    await importTree(run, scope);
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    sourceError = error;
  } finally {
    shutdownSignal.removeEventListener("abort", closePool);
    closePool();
    await monitor.stop();
    await writer.flush();
  }

  if (monitor.isInterrupted) return;
  if (sourceError) await storeFailedSync(db, run, sourceError);
  else await storeCompletedSync(db, run, scope);
  logger.info({ fileCount: monitor.importedFileCount, failure: sourceError?.reason }, "Sync ended");
}

/** Syncs the source if it is due and no other replica is syncing it. Returns whether it did. */
export async function syncSource(
  context: ServerContext,
  sourceId: string,
  shutdownSignal: AbortSignal,
): Promise<boolean> {
  let hasSynced = false;
  await runWithAdvisoryLock(context.lockPool, `sync ${sourceId}`, async (db) => {
    const source = await claimSource(db, sourceId, context.getNow());
    if (!source) return;
    await runSync(context, db, source, shutdownSignal);
    hasSynced = true;
  });
  return hasSynced;
}
