import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { MAX_CONCURRENT_SYNC_COUNT, type ServerContext } from "@/context";
import { startPeriodicTask, type PeriodicTask } from "@/periodicTask";
import { syncSource } from "@/sync/syncSource";
import { listDueSourceIds } from "@/sync/syncState";
import { SECOND_MS } from "@/time";

const POLL_INTERVAL_MS = SECOND_MS;
const ERROR_BACKOFF_MS = 2 * SECOND_MS;

/** Syncs each due source independently of the others. */
export function startSyncScheduler(context: ServerContext): PeriodicTask {
  const { db, logger, getNow } = context;
  const runningSyncs = new Map<string, Promise<void>>();
  const shutdown = new AbortController();
  setMaxListeners(MAX_CONCURRENT_SYNC_COUNT, shutdown.signal);

  async function syncWhileDue(sourceId: string) {
    try {
      while (!shutdown.signal.aborted && (await syncSource(context, sourceId, shutdown.signal))) {
        context.wakeAlertScheduler();
      }
    } catch (err) {
      logger.error({ err, sourceId }, "Sync failed");
      await sleep(ERROR_BACKOFF_MS);
    } finally {
      runningSyncs.delete(sourceId);
    }
  }

  async function startDueSyncs() {
    for (const sourceId of await listDueSourceIds(db, getNow())) {
      if (runningSyncs.has(sourceId) || runningSyncs.size >= MAX_CONCURRENT_SYNC_COUNT) continue;
      runningSyncs.set(sourceId, syncWhileDue(sourceId));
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
