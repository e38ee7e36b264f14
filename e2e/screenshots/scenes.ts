import { chooseOption, fillFields, getChartPoint, pressButton } from "../support/actions";

/** Captured with data, loading, after an error, without a connection, and from the cache. */
export const DATA_SCREENS = {
  fleet: { getPath: () => "/", request: /\/buoys$/ },
  map: { getPath: () => "/map", request: /\/buoys$/ },
  sources: { getPath: () => "/sources", request: /\/sources$/ },
  alerts: { getPath: () => "/alerts", request: /\/alerts/ },
  export: { getPath: () => "/export", request: /\/export\/summary/ },
  detail: { getPath: (paths) => paths.buoy, request: /\/buoys$/ },
  find: { getPath: (paths) => `${paths.offlineBuoy}/find`, request: /\/buoys$/ },
  trend: { getPath: (paths) => `${paths.buoy}/trend?param=do_mgl&period=7d`, request: /\/trend/ },
  readings: { getPath: (paths) => `${paths.buoy}/readings?param=do_mgl`, request: /\/readings/ },
  log: { getPath: (paths) => `${paths.buoy}/log`, request: /\/(annotations|system-starts)/ },
  limits: { getPath: (paths) => `${paths.buoy}/limits`, request: /\/alert-rules/ },
  report: { getPath: (paths) => paths.source, request: /\/import-report/ },
  problems: {
    getPath: (paths) => `${paths.source}/problems?group=out_of_range.HARBOR_NORTH_002.bga_ugl`,
    request: /\/import-problems/,
  },
};

/** Captured against a server without data. */
export const EMPTY_SCREENS = {
  fleet: "/",
  map: "/map",
  sources: "/sources",
  alerts: "/alerts",
  export: "/export",
  "buoy-form": "/buoy/new",
};

function overrideSources(page, changesByIndex) {
  return page.route(/:\d+\/sources$/, async (route) => {
    if (route.request().isNavigationRequest()) return route.fallback();
    const response = await route.fetch();
    const json = (await response.json()).map((source, index) => ({
      ...source,
      ...changesByIndex[index],
    }));
    await route.fulfill({ response, json });
  });
}

const AUTH_FAILURE = {
  lastSyncStatus: "auth_failed",
  lastError: "The server refused this username or password.",
};

/** Every other state. Each function opens it. */
export const SCENES = {
  "fleet-archived": async (page) => {
    await page.goto("/");
    await chooseOption(page, "Archived");
  },
  "fleet-failing-source": async (page) => {
    await overrideSources(page, [AUTH_FAILURE]);
    await page.goto("/");
  },
  "sources-importing": async (page) => {
    await overrideSources(page, [
      { syncProgress: { importedFileCount: 8420, totalFileCount: 26_280 } },
      AUTH_FAILURE,
    ]);
    await page.goto("/sources");
  },
  "sources-auto-sync": async (page) => {
    await page.goto("/sources");
    await pressButton(page, "Auto-sync");
  },
  "source-form-test": async (page, { ftp }) => {
    await page.goto("/source/new");
    await fillFields(page, {
      Label: "Harbor station",
      Host: ftp.host,
      Port: ftp.port,
      Username: "harbor",
      Password: "wrong",
    });
    await page.getByRole("switch").click();
    await pressButton(page, "Test connection");
    await page.getByRole("alert").waitFor();
  },
  "source-form-edit": (page, { paths }) => page.goto(`${paths.source}/edit`),
  "buoy-form-errors": async (page) => {
    await page.goto("/buoy/new");
    await pressButton(page, "Save");
  },
  "buoy-form-edit": (page, { paths }) => page.goto(`${paths.buoy}/edit`),
  "detail-buoy-offline": (page, { paths }) => page.goto(paths.offlineBuoy),
  "detail-empty": (page, { paths }) => page.goto(paths.emptyBuoy),
  "detail-long-name": (page, { paths }) => page.goto(paths.longNameBuoy),
  "detail-deleted": (page, { paths }) => page.goto(paths.deletedBuoy),
  "map-selection": async (page) => {
    await page.goto("/map");
    await pressButton(page, "Smith Point");
  },
  "map-without-position": async (page) => {
    await page.goto("/map");
    await pressButton(page, "without position");
  },
  "find-with-location": async (page, { paths }) => {
    await page.context().grantPermissions(["geolocation"]);
    await page.context().setGeolocation({ latitude: 37.69, longitude: -76.02 });
    await page.goto(`${paths.offlineBuoy}/find`);
  },
  "find-old-fix": (page, { paths }) => page.goto(`${paths.longNameBuoy}/find`),
  "trend-crosshair": async (page, { paths }) => {
    await page.goto(`${paths.buoy}/trend?param=do_mgl&period=7d`);
    const { x, y } = await getChartPoint(page, 0.7);
    await page.mouse.click(x, y);
  },
  "trend-battery": (page, { paths }) =>
    page.goto(`${paths.offlineBuoy}/trend?param=batt_v&period=30d`),
  "trend-exclusion": (page, { paths }) =>
    page.goto(`${paths.buoy}/trend?param=turb_fnu&period=30d`),
  "trend-health": (page, { paths }) => page.goto(`${paths.warningBuoy}/trend?param=health`),
  "trend-empty": (page, { paths }) => page.goto(`${paths.buoy}/trend?period=2024-02-01`),
  "trend-invalid-range": (page, { paths }) =>
    page.goto(`${paths.buoy}/trend?period=2026-02-03_2026-02-01`),
  "trend-compare-sheet": async (page, { paths }) => {
    await page.goto(`${paths.buoy}/trend?param=sal_psu&period=7d`);
    await pressButton(page, "Compare with");
    await page.getByRole("checkbox", { name: "Potomac Mouth" }).click();
    await page.getByRole("checkbox", { name: "Windmill Point" }).click();
  },
  "trend-compare-buoys": async (page, fleet) => {
    await SCENES["trend-compare-sheet"](page, fleet);
    await pressButton(page, "Done");
  },
  "trend-compare-parameter": async (page, { paths }) => {
    await page.goto(`${paths.buoy}/trend`);
    await pressButton(page, "Compare with");
    await chooseOption(page, "Second parameter");
    await page.getByRole("checkbox", { name: "Salinity" }).click();
    await pressButton(page, "Done");
  },
  "export-progress": async (page) => {
    await page.route(/export\.csv/, () => {});
    await page.goto("/export?period=30d");
    await pressButton(page, "Export and share");
  },
  "export-recent": async (page) => {
    await page.goto("/export?param=ph");
    await chooseOption(page, "Range");
    await pressButton(page, "Export and share");
  },
  "log-empty": (page, { paths }) => page.goto(`${paths.emptyBuoy}/log`),
  "note-new": (page, { paths }) => page.goto(`${paths.buoy}/note`),
  "note-edit": async (page, { paths }) => {
    await page.goto(`${paths.buoy}/log`);
    await pressButton(page, "Weed on");
  },
  connect: async (page) => {
    await page.addInitScript(() => localStorage.setItem("device-settings", '{"serverUrl":""}'));
    await page.goto("/");
  },
  crash: async (page) => {
    await page.route(/\/buoys$/, (route) => route.fulfill({ json: [{ id: "incomplete" }] }));
    await page.goto("/");
  },
  server: (page) => page.goto("/server"),
  about: (page) => page.goto("/about"),
  "not-found": (page) => page.goto("/unknown"),
};
