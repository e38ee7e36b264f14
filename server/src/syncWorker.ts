import { parentPort, workerData } from "node:worker_threads";
import type { Config } from "@/config";
import { createContext } from "@/context";
import { createLogger } from "@/logger";
import { startSyncScheduler } from "@/sync/scheduler";
import type { SyncThreadCommand } from "@/sync/syncThread";

// The entry point of the thread that `startSyncThread` starts.
const config = workerData as Config;
const context = createContext({
  config,
  logger: createLogger(config.LOG_LEVEL),
  getNow: () => new Date(),
  wakeSyncScheduler: () => scheduler.trigger(),
  wakeAlertScheduler: () => parentPort?.postMessage("syncEnded"),
});
const scheduler = startSyncScheduler(context);

async function stopWorker() {
  await scheduler.stop();
  await context.closePools();
  parentPort?.close();
}

parentPort?.on("message", (command: SyncThreadCommand) => {
  if (command === "trigger") scheduler.trigger();
  else void stopWorker();
});
