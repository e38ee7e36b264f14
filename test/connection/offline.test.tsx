import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { advanceTime, chooseOption, flushUpdates, pullToRefresh, startApp } from "../support/app";
import { delayUntilAborted } from "../support/fakeApi";

const HOUR_MS = 3_600_000;
const CACHED_VALUE = "Water 14.00 °C";
const BANNER = /^Offline — showing data from/;

async function setAirplaneMode(api, isOn) {
  api.isReachable = !isOn;
  act(() => addNetworkStateListener.mock.lastCall[0]({ isConnected: !isOn }));
  await flushUpdates();
}

async function restartOffline(viewedPath, nextPath = viewedPath, downtimeMs = 0) {
  const app = await startApp(viewedPath);
  app.api.isReachable = false;
  await app.restartApp(nextPath, downtimeMs);
  return app;
}

test("a cold start shows the cache without waiting for the network", async () => {
  const { api, restartApp } = await startApp();
  api.replies["GET /buoys"] = delayUntilAborted;
  await restartApp();
  expect(screen.getByLabelText(CACHED_VALUE)).toBeOnTheScreen();
});

test("the banner keeps the real time of the data over weeks of restarts", async () => {
  const { restartApp } = await restartOffline("/");
  await restartApp("/", 21 * 24 * HOUR_MS);
  expect(screen.getByText("Offline — showing data from 26 Jan 10:32")).toBeOnTheScreen();
});

test.each([
  "/map",
  "/sources",
  "/alerts",
  "/export",
  "/buoy/B01",
  "/buoy/B01/trend",
  "/buoy/B01/log",
  "/source/source-1",
])("%s works from the cache, with the banner", async (path) => {
  await restartOffline(path);
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.queryByText("No connection")).toBeNull();
});

test("Find estimates the position of a buoy that was never opened", async () => {
  await restartOffline("/", "/buoy/B01/find", HOUR_MS);
  expect(screen.getByLabelText(/^Estimated now/)).toBeOnTheScreen();
});

test("a buoy that only the cache makes look silent says so", async () => {
  await restartOffline("/", "/", 2 * HOUR_MS);
  expect(screen.getByText("Was online when this phone last connected")).toBeOnTheScreen();
});

test("an uncached range offers a retry", async () => {
  await restartOffline("/buoy/B01/trend");
  await chooseOption("30 d");
  expect(screen.getByText("No connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("a sync fails visibly", async () => {
  await restartOffline("/");
  await pullToRefresh();
  expect(screen.getByText("Couldn’t sync")).toBeOnTheScreen();
});

test("airplane mode shows the banner at once", async () => {
  const { api } = await startApp();
  await setAirplaneMode(api, true);
  expect(screen.getByText("This phone has no connection.")).toBeOnTheScreen();
});

test("leaving airplane mode refreshes the data", async () => {
  const { api } = await startApp();
  await setAirplaneMode(api, true);
  await advanceTime(30_000);
  await setAirplaneMode(api, false);
  expect(screen.queryByText(BANNER)).toBeNull();
});

test("a trend refreshes by itself when the server comes back", async () => {
  const { api } = await restartOffline("/buoy/B01/trend");
  api.isReachable = true;
  await advanceTime(30_000);
  expect(screen.queryByText(BANNER)).toBeNull();
});

test.each(["query-cache", "device-settings", "annotation-outbox", "recent-exports"])(
  "a corrupt %s entry does not prevent start-up",
  async (storageKey) => {
    await AsyncStorage.setItem(storageKey, '{"entries":[');
    await startApp();
    expect(screen.getByLabelText(CACHED_VALUE)).toBeOnTheScreen();
  },
);
