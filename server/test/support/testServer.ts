import { noop } from "es-toolkit";
import { evaluateAlerts } from "@/alerts/evaluation";
import { createApp } from "@/app";
import { parseConfig } from "@/config";
import { createContext } from "@/context";
import { runExportJob } from "@/export/exportJob";
import { createLogger } from "@/logger";
import { syncSource } from "@/sync/syncSource";
import { listDueSourceIds } from "@/sync/syncState";
import { addMs, MINUTE_MS } from "@/time";
import { DEV_ENCRYPTION_KEY } from "../../dev/database";

const START_TIME = new Date("2026-02-03T10:30:00Z");

/** The real app on a real database, with a manual clock and no timers. */
export class TestServer {
  now = START_TIME;
  logLines = [];

  constructor(databaseUrl, environment = {}) {
    this.context = createContext({
      config: parseConfig({
        DATABASE_URL: databaseUrl,
        ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
        ...environment,
      }),
      logger: createLogger("info", { write: (line) => this.logLines.push(line) }),
      getNow: () => this.now,
      wakeSyncScheduler: noop,
      wakeAlertScheduler: noop,
      startExport: (job) => runExportJob(this.context, job),
    });
    this.db = this.context.db;
    this.app = createApp(this.context);
  }

  advanceClock(minuteCount) {
    this.now = addMs(this.now, minuteCount * MINUTE_MS);
  }

  async sendRequest(method, path, body, headers = {}) {
    const response = await this.app.request(path, {
      method,
      headers: { ...(body && { "Content-Type": "application/json" }), ...headers },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const responseBody = isJson ? await response.json() : await response.text();
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  async getBody(path, query = {}) {
    return (await this.sendRequest("GET", `${path}?${new URLSearchParams(query)}`)).body;
  }

  async postBody(path, body) {
    return (await this.sendRequest("POST", path, body)).body;
  }

  /** Runs what the scheduler would, until no source is due. */
  async syncDueSources() {
    const { signal } = new AbortController();
    let sourceIds;
    while ((sourceIds = await listDueSourceIds(this.db, this.now)).length > 0) {
      await Promise.all(sourceIds.map((sourceId) => syncSource(this.context, sourceId, signal)));
    }
  }

  async runSync(request) {
    await this.postBody("/sync", request);
    await this.syncDueSources();
  }

  async evaluateAlerts() {
    await evaluateAlerts(this.context);
    return this.getBody("/alerts");
  }

  async getBuoy({ id }) {
    return (await this.getBody("/buoys")).find((buoy) => buoy.id === id);
  }

  async getSource({ id }) {
    return (await this.getBody("/sources")).find((source) => source.id === id);
  }

  async getReadings({ id }) {
    return (await this.getBody(`/buoys/${id}/readings`, { limit: 5000 })).readings;
  }

  async getTemperatures(buoy) {
    return (await this.getReadings(buoy)).map((reading) => reading.tempC);
  }

  async getProblemGroups({ id }) {
    return (await this.getBody(`/sources/${id}/import-report`)).problemGroups;
  }
}
