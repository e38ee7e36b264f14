import { setMaxListeners } from "node:events";
import { retry } from "es-toolkit";
import { MAX_CONCURRENT_SYNC_COUNT, type ServerContext } from "@/context";
import { startPeriodicTask, type PeriodicTask } from "@/periodicTask";
import { storeInternalFailure } from "@/sync/syncResult";
import { syncSource } from "@/sync/syncSource";
import { listDueSourceIds } from "@/sync/syncState";
import { SECOND_MS } from "@/time";

const POLL_INTERVAL_MS = SECOND_MS;
const RETRY_OPTIONS = { retries: 3, delay: SECOND_MS };

/** Syncs each due source independently of the others. */
export function startSyncScheduler(context: ServerContext): PeriodicTask {
  const { db, logger, getNow } = context;
  const runningSyncs = new Map<string, Promise<void>>();
  const shutdown = new AbortController();
  setMaxListeners(MAX_CONCURRENT_SYNC_COUNT, shutdown.signal);

  async function syncWhileDue(sourceId: string) {
    while (!shutdown.signal.aborted && (await syncSource(context, sourceId, shutdown.signal))) {
      context.wakeAlertScheduler();
    }
  }

  async function syncWithRetries(sourceId: string) {
    const logError = (err: unknown) => logger.error({ err, sourceId }, "Sync failed");
    try {
      await retry(() => syncWhileDue(sourceId), RETRY_OPTIONS);
    } catch (error) {
      logError(error);
      await storeInternalFailure(db, sourceId, getNow()).catch(logError);
    } finally {
      runningSyncs.delete(sourceId);
    }
  }

  async function startDueSyncs() {
    for (const sourceId of await listDueSourceIds(db, getNow())) {
      if (runningSyncs.has(sourceId) || runningSyncs.size >= MAX_CONCURRENT_SYNC_COUNT) continue;
      runningSyncs.set(sourceId, syncWithRetries(sourceId));
    }
  }

  const poller = startPeriodicTask(POLL_INTERVAL_MS, startDueSyncs, (err) =>
    logger.error({ err }, "Listing the due sources failed"),
  );
  return {
    trigger: poller.trigger,
    async stop() {
      shutdown.abort();
      await poller.stop();
      await Promise.all(runningSyncs.values());
    },
  };
}
