import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/chromium";

const PREVIEW_PORT = 8090;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
  },
  projects: [
    { name: "e2e", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
    { name: "bench", testDir: "e2e/bench" },
  ],
});
