import { screen } from "@testing-library/react-native";
import {
  chooseOption,
  getLabels,
  pickDate,
  pressButton,
  setSwitch,
  startApp,
} from "../support/app";
import { buildBuoy, EMPTY_TREND, TREND } from "../support/factories";
import { delayUntilAborted } from "../support/fakeApi";

const TREND_ROUTE = "GET /buoys/*/trend";
const DOWNSAMPLED_TREND = { ...TREND, statistics: { ...TREND.statistics, count: 5000 } };

const openTrend = (replies, search = "") => startApp(`/buoy/B01/trend${search}`, replies);
const getLastQuery = (api) => api.getRequests(TREND_ROUTE).at(-1).query;

test("switches the parameter", async () => {
  const { api } = await openTrend();
  await chooseOption("Salinity");
  expect(getLastQuery(api).param).toBe("sal_psu");
});

test("steps to the previous day", async () => {
  const { api } = await openTrend({}, "?period=2026-01-26");
  await pressButton("Previous day");
  expect(getLastQuery(api).from).toBe("2026-01-25T00:00:00.000Z");
});

test("explains an invalid range instead of requesting it", async () => {
  const { api } = await openTrend({}, "?period=2026-01-20_2026-01-26");
  await pickDate("From", "2026-01-27T00:00");
  expect(screen.getByText("The end date can’t come before the start date.")).toBeOnTheScreen();
  expect(api.getRequests(TREND_ROUTE)).toHaveLength(1);
});

test("an empty period offers the day of the latest data", async () => {
  const { api } = await openTrend({ [TREND_ROUTE]: EMPTY_TREND }, "?period=2025-03-01");
  await pressButton("Show latest data");
  expect(getLastQuery(api).from).toBe("2026-01-26T00:00:00.000Z");
});

test("summarizes the chart for screen readers", async () => {
  await openTrend();
  expect(getLabels(/^Chart of/)).toEqual([
    "Chart of Temperature, Last 24 hours. Drifter B01 in °C: Min 10, Max 14, Avg 12.00, Count 3.",
  ]);
});

test.each([
  [{ rejectedCount: 1744 }, "1,744 values left out as out of range or unreadable"],
  [{ hypoxicHours: 5.333 }, "5.3 h below 2 mg/L"],
])("reports %j", async (overrides, expectedText) => {
  await openTrend({ [TREND_ROUTE]: { ...TREND, ...overrides } });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("Health shows a count per code", async () => {
  const codes = [
    { code: "OK", count: 70, spans: [] },
    { code: "LEAK", count: 1, spans: [] },
  ];
  await openTrend(
    { "GET /buoys/*/health-timeline": { codes, count: 71, excludedCount: null } },
    "?param=health",
  );
  expect(getLabels(/readings?$/)).toEqual(["OK, 70 readings", "LEAK, 1 reading"]);
});

test("opens the table of readings", async () => {
  const readings = [{ id: "1", ts: "2026-01-26T10:20:00Z", tempC: -1.005 }];
  await openTrend({ "GET /buoys/*/readings": { readings, nextCursor: null } });
  await pressButton(/Readings/);
  expect(screen.getByLabelText("-1.01 °C")).toBeOnTheScreen();
});

describe("zooming into a downsampled period", () => {
  test("loads the visible range", async () => {
    const { api } = await openTrend({ [TREND_ROUTE]: DOWNSAMPLED_TREND }, "?period=2026-01-26");
    await pressButton("Zoom in");
    expect(getLastQuery(api)).toMatchObject({
      from: "2026-01-26T06:00:00.000Z",
      to: "2026-01-26T18:00:00.000Z",
    });
  });

  test("keeps the chart while the detail loads", async () => {
    const { api } = await openTrend({ [TREND_ROUTE]: DOWNSAMPLED_TREND });
    api.replies[TREND_ROUTE] = delayUntilAborted;
    await pressButton("Zoom in");
    expect(screen.getByLabelText(/^Chart of/)).toBeOnTheScreen();
  });

  test("keeps the statistics of the period", async () => {
    const { api } = await openTrend({ [TREND_ROUTE]: DOWNSAMPLED_TREND });
    api.replies[TREND_ROUTE] = TREND;
    await pressButton("Zoom in");
    expect(screen.getByLabelText("Count 5,000")).toBeOnTheScreen();
  });
});

describe("comparison", () => {
  const OTHER_TREND = {
    ...TREND,
    points: [{ ts: "2026-01-26T10:10:00.000Z", value: 3 }],
    unroundedAvg: 3,
  };

  async function openComparison() {
    await openTrend({
      "GET /buoys": ["B01", "B02", "B03", "B04", "B05"].map((code) => buildBuoy({ code })),
      [TREND_ROUTE]: ({ pathname, query }) =>
        pathname.includes("B01") && query.param === "temp_c" ? TREND : OTHER_TREND,
    });
    await pressButton(/Compare with/);
  }

  test("has a statistics row for each of at most three other buoys", async () => {
    await openComparison();
    for (const code of ["B02", "B03", "B04", "B05"])
      await pressButton(`Drifter ${code}`, "checkbox");
    await pressButton("Done");
    expect(getLabels(/^Avg /)).toEqual(["Avg 12.00", "Avg 3.00", "Avg 3.00", "Avg 3.00"]);
  });

  test("reads a second parameter in its own unit", async () => {
    await openComparison();
    await chooseOption("Second parameter");
    await pressButton("Salinity", "checkbox");
    await pressButton("Done");
    expect(getLabels(/^[\d.]+ /)).toEqual(["14.00 °C", "3.00 PSU"]);
  });
});

describe("excluded periods", () => {
  const SWITCH_LABEL = "Include excluded periods";
  const REPLIES = { [TREND_ROUTE]: { ...TREND, excludedCount: 12 } };

  test("have no switch unless one overlaps", async () => {
    await openTrend();
    expect(screen.queryByLabelText(SWITCH_LABEL)).toBeNull();
  });

  test("are left out and counted by default", async () => {
    const { api } = await openTrend(REPLIES);
    expect(getLastQuery(api).applyExclusions).toBe("true");
    expect(screen.getByText("12 values left out")).toBeOnTheScreen();
  });

  test("that Trend includes are included in its export", async () => {
    const { api } = await openTrend(REPLIES, "?period=2026-01-26");
    await setSwitch(SWITCH_LABEL, true);
    await pressButton("Export CSV");

    const { param, ...trendQuery } = getLastQuery(api);
    expect(trendQuery.applyExclusions).toBe("false");
    expect(api.getRequests("GET /export/summary")[0].query).toEqual({
      ...trendQuery,
      buoy: "B01",
      params: param,
    });
  });
});
