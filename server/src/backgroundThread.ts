import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Config } from "@/config";
import type { ExportJob } from "@/export/exportJob";

/** By default, an import or an export grows the young generation to 48 MB. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 24 };

export type BackgroundCommand =
  { name: "wakeSyncScheduler" } | { name: "startExport"; job: ExportJob } | { name: "stop" };

/** Runs syncs and exports in a worker thread, so that they do not block the API's event loop. */
export function startBackgroundThread(workerUrl: URL, config: Config, onSyncEnd: () => void) {
  const worker = new Worker(workerUrl, { workerData: config, resourceLimits: RESOURCE_LIMITS });
  const sendCommand = (command: BackgroundCommand, transferList?: WritableStream[]) =>
    worker.postMessage(command, transferList);
  worker.on("message", onSyncEnd);
  return {
    wakeSyncScheduler: () => sendCommand({ name: "wakeSyncScheduler" }),
    startExport: (job: ExportJob) => sendCommand({ name: "startExport", job }, [job.destination]),
    async stop() {
      sendCommand({ name: "stop" });
      await once(worker, "exit");
    },
  };
}
