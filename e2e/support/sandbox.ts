import { expect } from "@playwright/test";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";

const DEFAULT_CELLS = {
  timestamp: "",
  lat: 37.86012,
  lon: -76.14038,
  temp_c: 12.5,
  sal_psu: 16.08,
  ph: 8.04,
  do_mgl: 6.71,
  turb_fnu: 4.35,
  chl_ugl: 11.2,
  bga_ugl: 1.84,
  batt_v: 12.94,
  health: "OK",
  event: "",
};

export function getTimeMinutesAgo(minuteCount) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

/** Starts the real server with its own PostgreSQL database and FTP server. */
export async function startSandbox(args) {
  const child = spawn(process.execPath, ["--import", "tsx", "dev/sandbox.ts", ...args], {
    cwd: "server",
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const [firstLine] = await Promise.race([once(createInterface(child.stdout), "line"), exit]);
  if (child.exitCode !== null) throw new Error(`The sandbox exited with status ${child.exitCode}`);
  const { apiUrl, directory, ftp } = JSON.parse(firstLine);

  return {
    apiUrl,
    ftp,

    async callApi(path, body, method = body ? "POST" : "GET") {
      const headers = { "Content-Type": "application/json" };
      const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
      const text = await response.text();
      expect(response.ok, text).toBe(true);
      return JSON.parse(text || "null");
    },

    /** Writes one file, named after the last row's timestamp. */
    uploadRows(code, rows) {
      const [year, month, day, hour, minute] = rows.at(-1).timestamp.split(/\D/);
      const dayDirectory = join(directory, year, month, day);
      const lines = rows.map((row) => Object.values({ ...DEFAULT_CELLS, ...row }));
      mkdirSync(dayDirectory, { recursive: true });
      writeFileSync(
        join(dayDirectory, `${code}_${year}${month}${day}_${hour}${minute}.csv`),
        [Object.keys(DEFAULT_CELLS), ...lines, ""].join("\n"),
      );
    },

    async runSync() {
      await this.callApi("/sync", {});
      const isIdle = async () =>
        (await this.callApi("/sources")).every((source) => !source.syncProgress);
      await expect.poll(isIdle, { intervals: [100], timeout: 60_000 }).toBe(true);
    },

    addSource(overrides) {
      return this.callApi("/sources", { label: "Lab server", useTls: false, ...ftp, ...overrides });
    },

    /** Adds a source, and a buoy for each code with that code's rows imported. */
    async importFleet(rowsByCode) {
      const source = await this.addSource();
      const buoys = [];
      for (const [code, rows] of Object.entries(rowsByCode)) {
        if (rows.length > 0) this.uploadRows(code, rows);
        buoys.push(
          await this.callApi("/buoys", { name: `Drifter ${code}`, code, sourceId: source.id }),
        );
      }
      await this.runSync();
      return buoys;
    },

    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}

/** The browser storage of an app that is set up for the server at `serverUrl`. */
export function buildStorageState(origin, serverUrl) {
  const localStorage = [{ name: "device-settings", value: JSON.stringify({ serverUrl }) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
