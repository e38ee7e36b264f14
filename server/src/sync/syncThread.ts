import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Config } from "@/config";
import type { PeriodicTask } from "@/periodicTask";

/** By default, an import grows the young generation to 48 MB. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 12 };

export type SyncThreadCommand = "trigger" | "stop";

/** Runs the sync scheduler in a worker thread, so that parsing and importing delay no request. */
export function startSyncThread(
  workerUrl: URL,
  config: Config,
  onSyncEnd: () => void,
): PeriodicTask {
  const worker = new Worker(workerUrl, { workerData: config, resourceLimits: RESOURCE_LIMITS });
  const sendCommand = (command: SyncThreadCommand) => worker.postMessage(command);
  worker.on("message", onSyncEnd);
  return {
    trigger: () => sendCommand("trigger"),
    async stop() {
      sendCommand("stop");
      await once(worker, "exit");
    },
  };
}
