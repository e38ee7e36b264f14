import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Source } from "@/sources/schemas";
import { requestJson } from "../apiClient";
import { FTP_LOGIN } from "../ftpStandIn";
import { LOOPBACK_HOST } from "../network";
import { SIMULATED_FLEET } from "./fleet";
import { HISTORY_MS, SAMPLE_INTERVAL_MS } from "./samples";
import { floorToSampleTime, uploadSamples } from "./uploads";

export const SIMULATION_BASE_PATH = "/buoys";

type SimulationState = { startMs: number; nextSampleMs: number };

async function readState(statePath: string, latestSampleMs: number): Promise<SimulationState> {
  if (!existsSync(statePath)) {
    return { startMs: latestSampleMs, nextSampleMs: latestSampleMs - HISTORY_MS };
  }
  return JSON.parse(await readFile(statePath, "utf8")) as SimulationState;
}

/**
 * Uploads the samples that are due, beginning with 30 days of history. The state file in
 * `ftpDirectory` lets a restarted process continue. Returns whether anything was uploaded.
 */
export async function advanceSimulation(ftpDirectory: string): Promise<boolean> {
  const statePath = join(ftpDirectory, "simulation.json");
  const toMs = floorToSampleTime(Date.now());
  const { startMs, nextSampleMs: fromMs } = await readState(statePath, toMs);
  if (fromMs > toMs) return false;

  for (const buoy of SIMULATED_FLEET) {
    await uploadSamples(join(ftpDirectory, SIMULATION_BASE_PATH), buoy, { fromMs, toMs, startMs });
  }
  await writeFile(statePath, JSON.stringify({ startMs, nextSampleMs: toMs + SAMPLE_INTERVAL_MS }));
  return true;
}

/** Adds the simulated source and its buoys through the API, unless a source exists. */
export async function registerSimulatedFleet(apiUrl: string, ftpPort: number): Promise<void> {
  const sources = await requestJson<Source[]>(`${apiUrl}/sources`);
  if (sources.length > 0) return;

  const source = await requestJson<Source>(`${apiUrl}/sources`, {
    label: "Chesapeake Bay",
    host: LOOPBACK_HOST,
    port: ftpPort,
    basePath: SIMULATION_BASE_PATH,
    useTls: false,
    ...FTP_LOGIN,
  });
  for (const { name, code } of SIMULATED_FLEET) {
    await requestJson(`${apiUrl}/buoys`, { name, code, sourceId: source.id });
  }
}
