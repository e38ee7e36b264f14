import { test as baseTest } from "@playwright/test";
import { buildStorageState, startSandbox } from "../support/sandbox";
import { extendSimulatedFleet } from "./fleetData";
import { DATA_SCREENS, EMPTY_SCREENS, SCENES } from "./scenes";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
];
const LOAD_DELAY_MS = 2000;
const LAYOUT_DELAY_MS = 400;

const FAILURE_HANDLERS = {
  loading: () => {},
  error: (route) =>
    route.fulfill({
      status: 500,
      json: { code: "internal", message: "Something went wrong on the server. Try again." },
    }),
  "no-connection": (route) => route.abort(),
};

// Playwright's runner provides the browser and the parallelism. These jobs assert nothing.
const captureJob = baseTest.extend({
  fleet: [
    async ({}, provide, { project }) => {
      const sandbox = await startSandbox(["--origin", project.use.baseURL, "--simulate"]);
      await provide({ ...sandbox, paths: await extendSimulatedFleet(sandbox) });
      await sandbox.stop();
    },
    { scope: "worker" },
  ],
  storageState: ({ baseURL, fleet }, provide) => provide(buildStorageState(baseURL, fleet.apiUrl)),
});

function measureOverflow() {
  const scrollViews = [...document.querySelectorAll("div")].filter(
    (element) => getComputedStyle(element).overflowY === "auto",
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

/** Saves each width in both color schemes, with a ".full" image for content that scrolls. */
async function captureVariants(page, name) {
  async function captureSchemes(viewport, fileName) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${fileName}` });
    }
  }

  await page.waitForTimeout(LOAD_DELAY_MS);
  for (const { width, height } of VIEWPORTS) {
    await captureSchemes({ width, height }, `${name}.png`);
    const overflow = await page.evaluate(measureOverflow);
    if (overflow > 0)
      await captureSchemes(
        { width, height: Math.min(height + overflow, 1600) },
        `${name}.full.png`,
      );
  }
  await page.unrouteAll({ behavior: "ignoreErrors" });
}

function routeApi(page, { apiUrl }, pathPattern, handler) {
  return page.route((url) => url.origin === apiUrl && pathPattern.test(url.pathname), handler);
}

function defineCapture(name, openScene) {
  captureJob(name, async ({ page, fleet }) => {
    await openScene(page, fleet);
    await captureVariants(page, name);
  });
}

for (const [name, openScene] of Object.entries(SCENES)) defineCapture(name, openScene);

for (const [name, path] of Object.entries(EMPTY_SCREENS)) {
  defineCapture(`${name}-empty`, async (page, fleet) => {
    await routeApi(page, fleet, /^\/(buoys|sources|alerts)$/, (route) =>
      route.fulfill({ json: [] }),
    );
    await routeApi(page, fleet, /summary/, (route) => route.fulfill({ json: { rowCount: 0 } }));
    await page.goto(path);
  });
}

for (const [name, { getPath, request }] of Object.entries(DATA_SCREENS)) {
  defineCapture(name, (page, { paths }) => page.goto(getPath(paths)));

  for (const [state, handler] of Object.entries(FAILURE_HANDLERS)) {
    defineCapture(`${name}-${state}`, async (page, fleet) => {
      await routeApi(page, fleet, request, handler);
      await page.goto(getPath(fleet.paths));
    });
  }

  defineCapture(`${name}-cached`, async (page, fleet) => {
    await page.goto(getPath(fleet.paths));
    await page.waitForTimeout(2 * LOAD_DELAY_MS);
    await routeApi(page, fleet, /./, FAILURE_HANDLERS["no-connection"]);
    await page.reload();
  });
}
