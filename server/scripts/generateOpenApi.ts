import { writeFile } from "node:fs/promises";
import { noop } from "es-toolkit";
import { createApp } from "@/app";
import { parseConfig } from "@/config";
import { createContext } from "@/context";
import { createLogger } from "@/logger";
import packageJson from "../package.json";

// No request is handled, so nothing connects to this address or uses this key.
const config = parseConfig({ DATABASE_URL: "postgres://unused", ENCRYPTION_KEY: "0".repeat(64) });
const app = createApp(
  createContext({
    config,
    logger: createLogger("silent"),
    getNow: () => new Date(),
    wakeSyncScheduler: noop,
    wakeAlertScheduler: noop,
    startExport: noop,
  }),
);

app.openAPIRegistry.registerComponent("securitySchemes", "apiToken", {
  type: "http",
  scheme: "bearer",
  description: "Required when the server sets API_TOKEN.",
});
const document = app.getOpenAPI31Document({
  openapi: "3.1.0",
  info: { title: "Neritic API", version: packageJson.version },
  security: [{}, { apiToken: [] }],
});
await writeFile(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
