import { readFile } from "node:fs/promises";

export function pressButton(page, name) {
  return page.getByRole("button", { name }).click();
}

export function chooseOption(page, name) {
  return page.getByRole("radio", { name }).click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(String(value));
  }
}

/** Screens below the top one stay in the document, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.mouse.up();
}

export function pullToRefresh(page) {
  return dragMouse(page, { x: 200, y: 300 }, { x: 200, y: 500 });
}

/** Returns the position at `widthRatio` of the chart's plot area. */
export async function getChartPoint(page, widthRatio) {
  const box = await page
    .getByRole("img", { name: /^Chart of/ })
    .locator("svg")
    .boundingBox();
  return { x: box.x + box.width * widthRatio, y: box.y + box.height / 2 };
}

export async function exportCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Export and share"),
  ]);
  const lines = (await readFile(await download.path(), "utf8")).trimEnd().split("\n");
  return { fileName: download.suggestedFilename(), lines };
}

/** Waits until the stored query cache contains `text`. It is written once a second at most. */
export function waitUntilCached(page, text) {
  return page.waitForFunction(
    (expected) => localStorage.getItem("query-cache")?.includes(expected),
    text,
  );
}
