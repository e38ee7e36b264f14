import { parseConfig } from "@/config";
import { runEntryPoint, waitForShutdownSignal } from "@/lifecycle";
import { createLogger } from "@/logger";
import { startServer } from "@/server";

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const server = await startServer(config, createLogger(config.LOG_LEVEL));
  await waitForShutdownSignal();
  await server.stop();
});
