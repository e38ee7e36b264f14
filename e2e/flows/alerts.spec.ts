import { expect } from "@playwright/test";
import { getVisibleText, pressButton } from "../support/actions";
import { test } from "../support/fixtures";
import { getTimeMinutesAgo } from "../support/sandbox";

test("a buoy that stops and resumes is one alert and one webhook call per change", async ({
  page,
  sandbox,
  webhook,
}) => {
  const getEvents = () => webhook.payloads.map(({ event, alert }) => `${alert.kind} ${event}`);
  // The last upload is six seconds short of the offline threshold.
  await sandbox.importFleet({ B01: [{ timestamp: getTimeMinutesAgo(39.9) }] });
  await expect.poll(() => sandbox.runSync().then(getEvents)).toEqual(["offline opened"]);
  await page.goto("/");
  await pressButton(page, "Alerts, 1 open");
  await expect(getVisibleText(page, "Buoy offline")).toHaveCount(1);

  sandbox.uploadRows("B01", [{ timestamp: getTimeMinutesAgo(0) }]);
  await sandbox.runSync();
  await expect.poll(getEvents).toEqual(["offline opened", "offline resolved"]);
  await page.reload();
  await expect(page.getByRole("button", { name: /Buoy offline.*resolved/ })).toHaveCount(1);
});
