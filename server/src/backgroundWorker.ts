import { parentPort, workerData } from "node:worker_threads";
import type { BackgroundCommand } from "@/backgroundThread";
import type { Config } from "@/config";
import { createContext } from "@/context";
import { runExportJob } from "@/export/exportJob";
import { createLogger } from "@/logger";
import { startSyncScheduler } from "@/sync/scheduler";

// The entry point of the thread that `startBackgroundThread` starts.
const config = workerData as Config;
const context = createContext({
  config,
  logger: createLogger(config.LOG_LEVEL),
  getNow: () => new Date(),
  wakeSyncScheduler: () => scheduler.trigger(),
  wakeAlertScheduler: () => parentPort?.postMessage("syncEnded"),
  startExport: (job) => void runExportJob(context, job),
});
const scheduler = startSyncScheduler(context);

async function stopWorker() {
  await scheduler.stop();
  await context.closePools();
  parentPort?.close();
}

parentPort?.on("message", (command: BackgroundCommand) => {
  switch (command.name) {
    case "wakeSyncScheduler":
      return context.wakeSyncScheduler();
    case "startExport":
      return context.startExport(command.job);
    case "stop":
      return void stopWorker();
  }
});
