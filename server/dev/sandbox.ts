import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { parseConfig } from "@/config";
import { runEntryPoint } from "@/lifecycle";
import { waitUntilSynced } from "./apiClient";
import { createTemporaryDatabase, DEV_ENCRYPTION_KEY, dropDatabase } from "./database";
import { FTP_LOGIN, startFtpStandIn } from "./ftpStandIn";
import { findFreePort, LOOPBACK_HOST } from "./network";
import { advanceSimulation, registerSimulatedFleet } from "./simulator/simulation";
import { startServerFromSource } from "./sourceServer";

// The end-to-end tests' server, with a temporary database and FTP directory. It prints its
// addresses as one line of JSON and runs until its standard input closes.
await runEntryPoint(async () => {
  const { values: options } = parseArgs({
    options: {
      origin: { type: "string", multiple: true },
      webhook: { type: "string" },
      simulate: { type: "boolean" },
    },
  });
  const config = parseConfig({
    DATABASE_URL: await createTemporaryDatabase(),
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
    ALERT_WEBHOOK_URL: options.webhook,
    PORT: "0",
    LOG_LEVEL: "error",
  });
  const directory = await mkdtemp(join(tmpdir(), "neritic-sandbox-"));
  const ftp = await startFtpStandIn(directory, await findFreePort());
  const server = await startServerFromSource(config, options.origin);
  const apiUrl = `http://${LOOPBACK_HOST}:${server.port}`;

  if (options.simulate) {
    await advanceSimulation(directory);
    await registerSimulatedFleet(apiUrl, ftp.port);
    await waitUntilSynced(apiUrl);
  }
  console.log(
    JSON.stringify({
      apiUrl,
      directory,
      ftp: { host: LOOPBACK_HOST, port: ftp.port, ...FTP_LOGIN },
    }),
  );

  await once(process.stdin.resume(), "end");
  await server.stop();
  await ftp.stop();
  await dropDatabase(config.DATABASE_URL);
  await rm(directory, { recursive: true });
  // ftp-srv leaves the timers of its passive sockets running.
  process.exit(0);
});
