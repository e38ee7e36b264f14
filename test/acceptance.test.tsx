import { screen } from "@testing-library/react-native";
import {
  chooseOption,
  fillFields,
  getLabels,
  pickDate,
  pressButton,
  pullToRefresh,
  startApp,
} from "./support/app";
import { buildBuoy, EMPTY_TREND, NO_DATA, NO_FIX, TREND } from "./support/factories";

// The app's half of each check. The end-to-end tests run them against the real server.

const STATISTIC_LABEL = /^(Min|Max|Avg|Count) /;

function replyToRange(from, to, matchingTrend, otherTrend) {
  return ({ query }) => (query.from === from && query.to === to ? matchingTrend : otherTrend);
}

/** Starts with a buoy without data, which a sync turns into `syncedBuoy`. */
async function startBeforeSync(syncedBuoy) {
  const { api } = await startApp("/", { "GET /buoys": [buildBuoy(NO_DATA)] });
  api.replies["POST /sync"] = () => (api.replies["GET /buoys"] = [syncedBuoy]);
}

test("1. Empty start", async () => {
  await startApp("/", { "GET /buoys": [], "GET /sources": [] });
  expect(screen.getByText("No buoys yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add FTP source" })).toBeOnTheScreen();
});

test("2. Source connection test", async () => {
  await startApp("/source/new", {
    "POST /sources/test": { status: "auth_failed", message: "Refused.", codes: [] },
  });
  await fillFields({ Host: "ftp.example.org", Username: "lab", Password: "wrong" });
  await pressButton("Test connection");
  expect(screen.getByText("Check credentials")).toBeOnTheScreen();
});

test("3. First sync", async () => {
  await startBeforeSync(buildBuoy());
  await pullToRefresh();
  expect(getLabels(/^(Water|Battery) /)).toEqual(["Water 14.00 °C", "Battery 12.94 V"]);

  await pressButton(/Drifter B01/);
  expect(getLabels(/, 10:20$/)).toEqual([
    "Temperature, 14.00 °C, 10:20",
    "Salinity, 16.08 PSU, 10:20",
    "pH, 8.04, 10:20",
    "Dissolved oxygen, 6.71 mg/L, 10:20",
    "Turbidity, 4.35 FNU, 10:20",
    "Chlorophyll, 11.20 µg/L, 10:20",
    "Blue-green algae, 1.84 µg/L, 10:20",
    "Battery, 12.94 V, 10:20",
    "Health, OK, 10:20",
  ]);
});

test("4. Offline status", async () => {
  await startApp("/", { "GET /buoys": [buildBuoy({ ageMin: 41 })] });
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("5. Threshold rule", async () => {
  const { api } = await startApp("/buoy/B01/edit");
  await fillFields({ "Offline threshold": "15" });
  await pressButton("Save");
  expect(
    screen.getByText("The offline threshold must be at least the upload interval."),
  ).toBeOnTheScreen();
  expect(api.getRequests("PUT /buoys/*")).toEqual([]);
});

test("6. Deduplication", async () => {
  await startApp();
  await pullToRefresh();
  await pullToRefresh();
  await pressButton(/Drifter B01/);
  await pressButton(/^Temperature/);
  expect(screen.getByLabelText("Count 3")).toBeOnTheScreen();
});

test("7. Trend statistics", async () => {
  await startApp("/buoy/B01/trend?param=temp_c", {
    "GET /buoys/*/trend": replyToRange(
      "2026-01-26T00:00:00.000Z",
      "2026-01-26T23:59:59.999Z",
      TREND,
      EMPTY_TREND,
    ),
  });
  await chooseOption("Day");
  expect(getLabels(STATISTIC_LABEL)).toEqual(["Min 10", "Max 14", "Avg 12.00", "Count 3"]);
});

test("8. Empty range", async () => {
  await startApp("/buoy/B01/trend", {
    "GET /buoys/*/trend": replyToRange(
      "2026-02-01T00:00:00.000Z",
      "2026-02-03T23:59:59.999Z",
      EMPTY_TREND,
      TREND,
    ),
  });
  await chooseOption("Range");
  await pickDate("From", "2026-02-01T00:00");
  await pickDate("To", "2026-02-03T00:00");
  expect(screen.getByText("No data in this period")).toBeOnTheScreen();
  expect(screen.getAllByText("—")).toHaveLength(4);
});

test("9. Map positions", async () => {
  const buoys = [
    buildBuoy(),
    buildBuoy({ code: "B02", lat: 37.5 }),
    buildBuoy({ code: "B03", ...NO_FIX }),
  ];
  await startApp("/map", { "GET /buoys": buoys });
  expect(screen.getAllByTestId("marker")).toHaveLength(2);
  expect(screen.getByText("1 buoy without position")).toBeOnTheScreen();
});

test("10. System Start ticket", async () => {
  await startBeforeSync(buildBuoy({ systemStartAt: "2026-01-23T08:14:00Z" }));
  await pullToRefresh();
  await pressButton(/Drifter B01/);
  expect(screen.getByText("Last start: 23 Jan 2026 08:14, up 3 d 2 h")).toBeOnTheScreen();
});

test("11. CSV export", async () => {
  const { services } = await startApp("/export?buoyId=B01");
  await pressButton("Clear all");
  await pressButton("Temperature", "checkbox");
  await pressButton("pH", "checkbox");
  await pressButton("Export and share");

  const [{ url, path }] = services.files.downloadFile.mock.lastCall;
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    buoy: "B01",
    params: "temp_c,ph",
  });
  expect(services.files.shareFile).toHaveBeenCalledWith(path);
});

test("12. Device offline", async () => {
  const { api, restartApp } = await startApp();
  api.isReachable = false;
  await restartApp();
  expect(screen.getByLabelText("Water 14.00 °C")).toBeOnTheScreen();
  expect(screen.getByText("Offline — showing data from 10:32")).toBeOnTheScreen();
});
