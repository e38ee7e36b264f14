import { expect } from "@playwright/test";
import {
  chooseOption,
  exportCsv,
  fillFields,
  getVisibleText,
  pressButton,
  pullToRefresh,
  waitUntilCached,
} from "../support/actions";
import { test } from "../support/fixtures";
import { getTimeMinutesAgo } from "../support/sandbox";

const SAMPLE_ROWS = [
  { timestamp: "2026-01-26T10:00:00Z", temp_c: 10 },
  { timestamp: "2026-01-26T10:10:00Z", temp_c: 12 },
  { timestamp: "2026-01-26T10:20:00Z", temp_c: 14 },
];

/** Uploads `rows` after the buoy's first sync, so that only the pull can import them. */
async function importByPulling(page, sandbox, rows) {
  await sandbox.importFleet({ B01: [] });
  await page.goto("/");
  await expect(getVisibleText(page, "No data")).toBeVisible();
  sandbox.uploadRows("B01", rows);
  await pullToRefresh(page);
}

test("1. Empty start", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("No buoys yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "Add FTP source" })).toBeVisible();
});

test("2. Source connection test", async ({ page, sandbox }) => {
  const { host, port, username } = sandbox.ftp;
  await page.goto("/");
  await pressButton(page, "Add FTP source");
  await fillFields(page, { Host: host, Port: port, Username: username, Password: "wrong" });
  await page.getByRole("switch", { name: "Use TLS" }).click();
  await pressButton(page, "Test connection");
  await expect(page.getByText("Check credentials")).toBeVisible();

  await pressButton(page, "Save");
  await expect
    .poll(() => sandbox.callApi("/sources"))
    .toMatchObject([{ lastSyncStatus: "auth_failed" }]);
});

test("3. First sync", async ({ page, sandbox }) => {
  await importByPulling(page, sandbox, SAMPLE_ROWS);
  await expect(page.getByLabel("Water 14.00 °C")).toBeVisible();

  await pressButton(page, "Drifter B01");
  await expect(page.getByRole("button", { name: /, 26 Jan.* 10:20$/ })).toHaveCount(9);
});

test("4. Offline status", async ({ page, sandbox }) => {
  await sandbox.importFleet({ B01: [{ timestamp: getTimeMinutesAgo(41) }] });
  await page.goto("/");
  await expect(getVisibleText(page, "Offline")).toBeVisible();
});

test("5. Threshold rule", async ({ page, sandbox }) => {
  const [buoy] = await sandbox.importFleet({ B01: [] });
  await page.goto(`/buoy/${buoy.id}/edit`);
  await fillFields(page, { "Offline threshold": 15 });
  await pressButton(page, "Save");
  await expect(page.getByText("must be at least the upload interval")).toBeVisible();
  expect(await sandbox.callApi("/buoys")).toMatchObject([{ offlineThresholdMin: 40 }]);
});

test("6. Deduplication", async ({ sandbox }) => {
  const [buoy] = await sandbox.importFleet({ B01: SAMPLE_ROWS });
  await sandbox.runSync();
  expect((await sandbox.callApi(`/buoys/${buoy.id}/readings`)).readings).toHaveLength(3);
});

test("7. Trend statistics", async ({ page, sandbox }) => {
  const [buoy] = await sandbox.importFleet({ B01: SAMPLE_ROWS });
  await page.goto(`/buoy/${buoy.id}`);
  await pressButton(page, "Temperature");
  await chooseOption(page, "Day");
  await fillFields(page, { Date: "2026-01-26" });
  await expect(page.getByLabel(/^(Min|Max|Avg|Count) /)).toHaveText([
    "Min10",
    "Max14",
    "Avg12.00",
    "Count3",
  ]);
});

test("8. Empty range", async ({ page, sandbox }) => {
  const [buoy] = await sandbox.importFleet({ B01: SAMPLE_ROWS });
  await page.goto(`/buoy/${buoy.id}/trend?period=2026-01-26`);
  await chooseOption(page, "Range");
  await fillFields(page, { To: "2026-02-03", From: "2026-02-01" });
  await expect(page.getByText("No data in this period")).toBeVisible();
  await expect(getVisibleText(page, "—")).toHaveCount(4);
});

test("9. Map positions", async ({ page, sandbox }) => {
  const timestamp = getTimeMinutesAgo(5);
  await sandbox.importFleet({
    B01: [{ timestamp }],
    B02: [{ timestamp, lat: 37.5 }],
    B03: [{ timestamp, lat: 0, lon: 0 }],
  });
  await page.goto("/map");
  await expect(page.getByRole("button", { name: /, Online$/ })).toHaveCount(2);
  await expect(page.getByText("1 buoy without position")).toBeVisible();
});

test("10. System Start ticket", async ({ page, sandbox }) => {
  await importByPulling(page, sandbox, [
    { timestamp: "2026-01-26T08:14:00Z", event: "START" },
    ...SAMPLE_ROWS,
  ]);
  await pressButton(page, "Drifter B01");
  await expect(page.getByText("Last start: 26 Jan 2026 08:14, up 2 h 6 min")).toBeVisible();
});

test("11. CSV export", async ({ page, sandbox }) => {
  const [buoy] = await sandbox.importFleet({ B01: SAMPLE_ROWS });
  await page.goto(`/buoy/${buoy.id}`);
  await pressButton(page, "Export CSV");
  await pressButton(page, "Clear all");
  await page.getByRole("checkbox", { name: "pH", exact: true }).click();
  await page.getByRole("checkbox", { name: "Temperature" }).click();
  expect((await exportCsv(page)).lines).toEqual([
    "timestamp,buoy_code,temp_c,ph",
    "2026-01-26T10:00:00Z,B01,10,8.04",
    "2026-01-26T10:10:00Z,B01,12,8.04",
    "2026-01-26T10:20:00Z,B01,14,8.04",
  ]);
});

test("12. Device offline", async ({ page, sandbox }) => {
  await sandbox.importFleet({ B01: SAMPLE_ROWS });
  await page.goto("/");
  await waitUntilCached(page, "latestValues");
  await sandbox.stop();
  await page.reload();
  await expect(page.getByLabel("Water 14.00 °C")).toBeVisible();
  await expect(page.getByText(/^Offline — showing data from /)).toBeVisible();
});
