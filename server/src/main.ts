import { parseConfig } from "@/config";
import { runEntryPoint, waitForShutdownSignal } from "@/lifecycle";
import { startServer } from "@/server";

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const server = await startServer(config, {
    backgroundWorkerUrl: new URL("backgroundWorker.js", import.meta.url),
  });
  await waitForShutdownSignal();
  await server.stop();
});
