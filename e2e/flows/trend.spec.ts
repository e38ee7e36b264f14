import { expect } from "@playwright/test";
import { dragMouse, exportCsv, fillFields, getChartPoint, pressButton } from "../support/actions";
import { test } from "../support/fixtures";

/** One reading an hour on 26 January, whose temperature is its hour. */
const HOURLY_ROWS = Array.from({ length: 24 }, (_, hour) => ({
  timestamp: new Date(Date.UTC(2026, 0, 26, hour)).toISOString(),
  temp_c: hour,
}));

test.use({ hasTouch: true });

test.beforeEach(async ({ page, sandbox }) => {
  const [buoy] = await sandbox.importFleet({ B01: HOURLY_ROWS });
  await page.goto(`/buoy/${buoy.id}/trend?period=2026-01-26`);
});

const getReadout = (page) => page.getByLabel(/^[\d.]+ °C$/);

async function tapChart(page, widthRatio) {
  const { x, y } = await getChartPoint(page, widthRatio);
  await page.mouse.click(x, y);
}

async function spreadFingers(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset, id) => ({ x: x + offset, y, id })),
    });
  await sendTouches("touchStart", [-10, 10]);
  for (let offset = 12; offset <= 60; offset += 2)
    await sendTouches("touchMove", [-offset, offset]);
  await sendTouches("touchEnd", []);
}

test("a drag moves the crosshair to the nearest reading", async ({ page }) => {
  await dragMouse(page, await getChartPoint(page, 0.1), await getChartPoint(page, 0.51));
  await expect(getReadout(page)).toHaveText("12.00°C");
  await expect(page.getByText("Mon 26 Jan 2026, 12:00 UTC")).toBeVisible();
});

test("a pinch zooms around its focal point", async ({ page }) => {
  await spreadFingers(page, await getChartPoint(page, 0.25));
  await expect(page.getByLabel("Zoom out")).toBeVisible();
  await tapChart(page, 0.25);
  await expect(getReadout(page)).toHaveText("6.00°C");
});

test("a drag pans the zoomed chart", async ({ page }) => {
  await pressButton(page, "Zoom in");
  await dragMouse(page, await getChartPoint(page, 0.1), await getChartPoint(page, 0.9));
  await tapChart(page, 0.5);
  await expect(getReadout(page)).toHaveText("6.00°C");
});

test("a double tap resets the zoom", async ({ page }) => {
  await pressButton(page, "Zoom in");
  await expect(getReadout(page)).toHaveText("18.00°C");
  const { x, y } = await getChartPoint(page, 0.5);
  await page.mouse.dblclick(x, y);
  await expect(getReadout(page)).toHaveText("23.00°C");
});

test("Trend and its export leave out the same period", async ({ page }) => {
  await pressButton(page, "Add a note");
  await fillFields(page, { Note: "On deck", From: "2026-01-26T03:00" });
  await pressButton(page, "Select all");
  await pressButton(page, "Save");
  await expect(page.getByLabel(/^(Min|Max|Avg|Count) /)).toHaveText([
    "Min0",
    "Max2",
    "Avg1.00",
    "Count3",
  ]);

  await pressButton(page, "Export CSV");
  const { lines } = await exportCsv(page);
  expect(lines.map((line) => line.split(",")[2]).filter(Boolean)).toEqual([
    "temp_c",
    "0",
    "1",
    "2",
  ]);
});
