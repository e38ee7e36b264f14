import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Config } from "@/config";
import type { PeriodicTask } from "@/periodicTask";

export type SyncThreadCommand = "trigger" | "stop";

/** Runs the sync scheduler in a worker thread, so that parsing and importing delay no request. */
export function startSyncThread(
  workerUrl: URL,
  config: Config,
  onSyncEnd: () => void,
): PeriodicTask {
  const worker = new Worker(workerUrl, { workerData: config });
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
