import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { startAlertScheduler } from "@/alerts/scheduler";
import { createApp } from "@/app";
import { startBackgroundThread } from "@/backgroundThread";
import type { Config } from "@/config";
import { createContext } from "@/context";
import { createLogger } from "@/logger";
import { assertMigrated } from "@/migrations";
import { MINUTE_MS, SECOND_MS } from "@/time";

const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;
/** Frees the buffers of an export whose client has stopped reading. */
const SOCKET_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

type ServerOptions = { backgroundWorkerUrl: URL; allowedOrigins?: string[] };

export type RunningServer = { port: number; stop: () => Promise<void> };

async function closeHttpServer(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  server.close();
  await once(server, "close");
  clearTimeout(deadline);
}

/** Starts the API, the alert scheduler and the background thread. */
export async function startServer(
  config: Config,
  { backgroundWorkerUrl, allowedOrigins }: ServerOptions,
): Promise<RunningServer> {
  await assertMigrated(config.DATABASE_URL);
  const logger = createLogger(config.LOG_LEVEL);
  const context = createContext({
    config,
    logger,
    getNow: () => new Date(),
    wakeSyncScheduler: () => backgroundThread.wakeSyncScheduler(),
    wakeAlertScheduler: () => alertScheduler.trigger(),
    startExport: (job) => backgroundThread.startExport(job),
  });

  const handleRequest = getRequestListener(createApp(context, allowedOrigins).fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(config.PORT, config.HOST), "listening");
  const { port } = server.address() as AddressInfo;
  logger.info({ host: config.HOST, port }, "Server listening");

  const alertScheduler = startAlertScheduler(context);
  const backgroundThread = startBackgroundThread(
    backgroundWorkerUrl,
    config,
    alertScheduler.trigger,
  );
  backgroundThread.wakeSyncScheduler();

  return {
    port,
    async stop() {
      // An open export needs the background thread.
      await closeHttpServer(server);
      await Promise.all([backgroundThread.stop(), alertScheduler.stop()]);
      await context.closePools();
      logger.info("Server stopped");
    },
  };
}
