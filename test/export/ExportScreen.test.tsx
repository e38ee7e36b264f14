import { screen } from "@testing-library/react-native";
import { pressButton, startApp } from "../support/app";
import { delayUntilAborted } from "../support/fakeApi";

test.each([
  ["buoyId=B01&period=2026-01-26", "B01_2026-01-26.csv"],
  ["period=7d", "all-buoys_2026-01-19_2026-01-26.csv"],
])("an export of %s is named %s", async (search, expectedName) => {
  const { services } = await startApp(`/export?${search}`);
  await pressButton("Export and share");
  expect(services.files.shareFile.mock.lastCall[0].split("/").at(-1)).toBe(expectedName);
});

test("preselects the last viewed buoy after a restart", async () => {
  const { restartApp } = await startApp("/buoy/B01");
  await restartApp("/export");
  expect(screen.getByRole("button", { name: /^Buoy/ })).toHaveTextContent(/Drifter B01/);
});

test("an empty result cannot be shared", async () => {
  await startApp("/export", { "GET /export/summary": { rowCount: 0, hasExclusions: false } });
  expect(screen.getByText("No readings in this period")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export and share" })).toBeDisabled();
});

test("a failed download shares nothing and offers a retry", async () => {
  const { services } = await startApp("/export");
  services.files.downloadFile.mockRejectedValue(new Error("unexpected end of stream"));
  await pressButton("Export and share");
  expect(services.files.shareFile).not.toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("Cancel aborts the download without an error", async () => {
  const { services } = await startApp("/export");
  services.files.downloadFile.mockImplementation(delayUntilAborted);
  await pressButton("Export and share");
  await pressButton("Cancel");
  expect(services.files.downloadFile.mock.lastCall[0].signal.aborted).toBe(true);
  expect(screen.queryByText("Couldn’t export")).toBeNull();
});

test("a recent export can be shared again without a connection", async () => {
  const { api, services, restartApp } = await startApp("/export");
  await pressButton("Export and share");
  api.isReachable = false;
  await restartApp("/export");
  await pressButton(/saved 26 Jan/);

  const [[firstPath], [secondPath]] = services.files.shareFile.mock.calls;
  expect(secondPath).toBe(firstPath);
});

test("a sixth export deletes the oldest file", async () => {
  const { services } = await startApp("/export");
  for (let count = 0; count < 6; count++) await pressButton("Export and share");
  expect(services.files.deleteFile.mock.calls).toEqual([services.files.shareFile.mock.calls[0]]);
});
