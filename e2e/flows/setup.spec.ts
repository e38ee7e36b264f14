import { expect } from "@playwright/test";
import {
  chooseOption,
  fillFields,
  getVisibleText,
  pressButton,
  pullToRefresh,
} from "../support/actions";
import { test } from "../support/fixtures";
import { getTimeMinutesAgo } from "../support/sandbox";

test("a new team gets from an empty app to live readings", async ({ page, sandbox }) => {
  const { host, port, username, password } = sandbox.ftp;
  sandbox.uploadRows("B01", [{ timestamp: getTimeMinutesAgo(5) }]);
  await page.goto("/");

  await pressButton(page, "Add FTP source");
  await fillFields(page, { Host: host, Port: port, Username: username, Password: password });
  await page.getByRole("switch", { name: "Use TLS" }).click();
  await pressButton(page, "Save");
  await pressButton(page, "Add buoy");
  await fillFields(page, { Name: "Smith Point" });
  await chooseOption(page, "B01");
  await pressButton(page, "Save");

  await expect(page.getByLabel("Water 12.50 °C")).toBeVisible();
});

test("a refresh of an unchanged fleet succeeds without a body", async ({ page, sandbox }) => {
  await sandbox.importFleet({ B01: [] });
  await page.goto("/");
  await expect(page.getByText("Drifter B01")).toBeVisible();
  const [response] = await Promise.all([page.waitForResponse(/\/buoys$/), pullToRefresh(page)]);
  expect(response.status()).toBe(304);
});

test("a corrected password ends the warning on Fleet", async ({ page, sandbox }) => {
  await sandbox.addSource({ password: "wrong" });
  await page.goto("/");
  await pressButton(page, "Fix");
  await pressButton(page, "Edit");
  await fillFields(page, { Password: sandbox.ftp.password });
  await pressButton(page, "Save");
  await expect(getVisibleText(page, "Synced just now · 0 buoys")).toBeVisible();
  await expect(page.getByText("isn’t syncing")).toHaveCount(0);
});

test("a source can be deleted once its buoy is", async ({ page, sandbox }) => {
  await sandbox.importFleet({ B01: [] });
  await page.goto("/");
  for (const name of ["Drifter B01", "Edit", "Delete buoy"]) await pressButton(page, name);
  await page.getByRole("tab", { name: "Sources" }).click();
  for (const name of ["Lab server", "Edit", "Delete source"]) await pressButton(page, name);
  await expect(page.getByText("No sources yet")).toBeVisible();
});
