import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import {
  advanceTime,
  chooseOption,
  fillFields,
  flushUpdates,
  getTexts,
  pressButton,
  startApp,
} from "../support/app";
import { buildBuoy, buildSource, getTimeMinutesAgo, NO_DATA, NOW } from "../support/factories";
import { delayUntilAborted } from "../support/fakeApi";

const getCardNames = () => getTexts(/^Drifter /).map((name) => name.replace("Drifter ", ""));
const startWithBuoys = (...buoys) => startApp("/", { "GET /buoys": buoys.map(buildBuoy) });

test("an empty fleet with a source offers to add a buoy", async () => {
  await startWithBuoys();
  expect(screen.getByRole("button", { name: "Add buoy" })).toBeOnTheScreen();
});

test("lists the buoys that need attention first", async () => {
  await startWithBuoys(
    { code: "B1", ...NO_DATA },
    { code: "B2" },
    { code: "B3", values: { health: "LEAK" } },
    { code: "B4", values: { batt_v: 10.7 } },
    { code: "B5", ageMin: 90 },
  );
  expect(getCardNames()).toEqual(["B5", "B4", "B3", "B2", "B1"]);
});

test.each([
  ["All 2", ["B2", "B1"]],
  ["Offline 1", ["B2"]],
  ["Archived 1", ["B3"]],
])("the filter %s shows %j", async (filterLabel, expectedCodes) => {
  await startWithBuoys(
    { code: "B1" },
    { code: "B2", ageMin: 90 },
    { code: "B3", archivedAt: getTimeMinutesAgo(1) },
  );
  await chooseOption(filterLabel);
  expect(getCardNames()).toEqual(expectedCodes);
});

test("a small fleet has no search field", async () => {
  await startApp();
  expect(screen.queryByLabelText("Search buoys")).toBeNull();
});

test("a large fleet can be searched", async () => {
  await startWithBuoys(...Array.from({ length: 9 }, (_, index) => ({ code: `B${index}` })));
  await fillFields({ "Search buoys": "b7" });
  expect(getCardNames()).toEqual(["B7"]);
});

test("the status changes as time passes", async () => {
  await startWithBuoys({ ageMin: 39 });
  await advanceTime(2 * 60_000);
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("the status is recomputed on return to the foreground", async () => {
  const { api } = await startApp();
  api.replies["GET /buoys"] = delayUntilAborted;
  jest.setSystemTime(NOW + 3_600_000);
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
  await flushUpdates();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("a new reading appears without a pull", async () => {
  const { api } = await startApp();
  api.replies["GET /buoys"] = [buildBuoy({ values: { temp_c: 0 } })];
  await advanceTime(30_000);
  expect(screen.getByLabelText("Water 0.00 °C")).toBeOnTheScreen();
});

test("warns when a source is failing", async () => {
  await startApp("/", { "GET /sources": [buildSource({ lastSyncStatus: "auth_failed" })] });
  expect(screen.getByText("Lab server isn’t syncing")).toBeOnTheScreen();
});

test("a slow call shows a spinner", async () => {
  await startApp("/", { "GET /buoys": delayUntilAborted });
  await advanceTime(14_000);
  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

test("a slow call can be retried after 15 seconds", async () => {
  const { api } = await startApp("/", { "GET /buoys": delayUntilAborted });
  await advanceTime(15_000);
  api.replies["GET /buoys"] = [buildBuoy()];
  await pressButton("Retry");
  expect(getCardNames()).toEqual(["B01"]);
});
