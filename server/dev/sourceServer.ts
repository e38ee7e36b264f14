import type { Config } from "@/config";
import { startServer, type RunningServer } from "@/server";

/** Starts the server from its TypeScript source, open to the web pages of `allowedOrigins`. */
export function startServerFromSource(
  config: Config,
  allowedOrigins?: string[],
): Promise<RunningServer> {
  return startServer(config, {
    allowedOrigins,
    backgroundWorkerUrl: new URL("backgroundWorkerLoader.js", import.meta.url),
  });
}
