import { fileURLToPath } from "node:url";
import { parseConfig } from "@/config";
import { runEntryPoint, waitForShutdownSignal } from "@/lifecycle";
import { startPeriodicTask } from "@/periodicTask";
import { SECOND_MS } from "@/time";
import { requestJson } from "./apiClient";
import {
  DEV_ENCRYPTION_KEY,
  dropDatabase,
  getDatabaseName,
  getDevDatabaseUrl,
  prepareDatabase,
  replaceDatabaseName,
} from "./database";
import { FTP_LOGIN, startFtpStandIn } from "./ftpStandIn";
import { LOOPBACK_HOST } from "./network";
import {
  advanceSimulation,
  registerSimulatedFleet,
  SIMULATION_BASE_PATH,
} from "./simulator/simulation";
import { startServerFromSource } from "./sourceServer";

const FTP_PORT = 2121;
const FTP_DIRECTORY = fileURLToPath(new URL(".data", import.meta.url));
const PREVIEW_ORIGINS = ["http://localhost:8082", "http://127.0.0.1:8082"];

/** `--empty` uses a database of its own, so that it never deletes the data of `DATABASE_URL`. */
async function selectDatabase(isEmptyStart: boolean): Promise<string> {
  const databaseUrl = getDevDatabaseUrl();
  if (!isEmptyStart) return databaseUrl;
  const emptyUrl = replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_empty`);
  await dropDatabase(emptyUrl);
  return emptyUrl;
}

await runEntryPoint(async () => {
  const isEmptyStart = process.argv.includes("--empty");
  const config = parseConfig({
    HOST: "0.0.0.0",
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
    LOG_LEVEL: "warn",
    ...process.env,
    DATABASE_URL: await selectDatabase(isEmptyStart),
  });
  await prepareDatabase(config.DATABASE_URL);

  const ftp = await startFtpStandIn(FTP_DIRECTORY, FTP_PORT);
  const server = await startServerFromSource(config, PREVIEW_ORIGINS);
  const apiUrl = `http://${LOOPBACK_HOST}:${server.port}`;

  async function uploadAndSync() {
    if (await advanceSimulation(FTP_DIRECTORY)) await requestJson(`${apiUrl}/sync`, {});
  }
  await uploadAndSync();
  if (!isEmptyStart) await registerSimulatedFleet(apiUrl, ftp.port);
  const simulator = startPeriodicTask(10 * SECOND_MS, uploadAndSync, console.error);

  console.log(`API ready at ${apiUrl}`);
  console.log(
    `FTP stand-in: host ${LOOPBACK_HOST}, port ${ftp.port}, base path ${SIMULATION_BASE_PATH}, ` +
      `username ${FTP_LOGIN.username}, password ${FTP_LOGIN.password}, TLS off`,
  );

  await waitForShutdownSignal();
  await simulator.stop();
  await Promise.all([server.stop(), ftp.stop()]);
});
