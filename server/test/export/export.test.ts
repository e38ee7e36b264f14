import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  buildBuoyInput,
  FEBRUARY_3,
  insertReadings,
  insertSeries,
  YEAR_2026,
} from "../support/factories";
import { test } from "../support/fixtures";

async function exportLines(server, query) {
  const csv = await server.getBody("/export.csv", { ...FEBRUARY_3, buoy: "all", ...query });
  return csv.trimEnd().split("\n");
}

test("orders the columns as in the upload header", async ({ server }) => {
  expect(await exportLines(server, { params: "health,ph,lon,lat,temp_c" })).toEqual([
    "timestamp,buoy_code,lat,lon,temp_c,ph,health",
  ]);
});

test("merges all buoys by time, then code", async ({ server, source, buoy }) => {
  const otherBuoy = await server.postBody("/buoys", buildBuoyInput(source, { code: "A01" }));
  await insertSeries(server, buoy, "tempC", [1, 2]);
  await insertSeries(server, otherBuoy, "tempC", [3, null]);
  expect(await exportLines(server, { params: "temp_c" })).toEqual([
    "timestamp,buoy_code,temp_c",
    "2026-02-03T00:00:00Z,A01,3",
    "2026-02-03T00:00:00Z,B01,1",
    "2026-02-03T00:20:00Z,A01,",
    "2026-02-03T00:20:00Z,B01,2",
  ]);
});

test("exports each of many readings once, in order", async ({ server, buoy }) => {
  const values = Array.from({ length: 12_000 }, (_, index) => index);
  await insertSeries(server, buoy, "tempC", values, 7);
  const [, ...lines] = await exportLines(server, { ...YEAR_2026, params: "temp_c" });
  expect(lines.map((line) => Number(line.split(",")[2]))).toEqual(values);
});

test("includes both bounds of the range", async ({ server, buoy }) => {
  await insertSeries(server, buoy, "tempC", [1, 2, 3, 4], 10);
  const range = { from: "2026-02-03T00:10:00Z", to: "2026-02-03T00:20:00Z" };
  expect(await exportLines(server, { ...range, params: "temp_c" })).toEqual([
    "timestamp,buoy_code,temp_c",
    "2026-02-03T00:10:00Z,B01,2",
    "2026-02-03T00:20:00Z,B01,3",
  ]);
});

test("exports only the chosen buoy", async ({ server, source, buoy }) => {
  const otherBuoy = await server.postBody("/buoys", buildBuoyInput(source, { code: "A01" }));
  await insertSeries(server, otherBuoy, "tempC", [3]);
  expect(await exportLines(server, { buoy: buoy.id })).toHaveLength(1);
});

test.for([-3.933758, 0.0002586727, 0])(
  "keeps the precision of %d",
  async (value, { server, buoy }) => {
    await insertSeries(server, buoy, "tempC", [value]);
    expect((await exportLines(server, { params: "temp_c" }))[1]).toBe(
      `2026-02-03T00:00:00Z,B01,${value}`,
    );
  },
);

test("keeps the milliseconds of a timestamp", async ({ server, buoy }) => {
  await insertReadings(server, buoy, [{ ts: "2026-02-03T00:00:00.250Z" }]);
  expect((await exportLines(server, { params: "ph" }))[1]).toBe("2026-02-03T00:00:00.250Z,B01,");
});

test.for([
  ["=1+1", "'=1+1"],
  ["@SUM(A1)", "'@SUM(A1)"],
  ["-2+3", "'-2+3"],
  ["-5", "-5"],
  ["=A1,B1", `"'=A1,B1"`],
  ['LOW,"BATT"', '"LOW,""BATT"""'],
])("writes the health code %s as %s", async ([code, expectedCell], { server, buoy }) => {
  await insertSeries(server, buoy, "healthCode", [code]);
  const [, line] = await exportLines(server, { params: "health" });
  expect(line).toBe(`2026-02-03T00:00:00Z,B01,${expectedCell}`);
});

test("keeps a buoy code that looks like a formula as text", async ({ server, source }) => {
  const buoy = await server.postBody("/buoys", buildBuoyInput(source, { code: "-A1" }));
  await insertSeries(server, buoy, "ph", [8]);
  expect((await exportLines(server, { params: "ph" }))[1]).toBe("2026-02-03T00:00:00Z,'-A1,8");
});

test("the summary counts the rows", async ({ server, buoy }) => {
  await insertSeries(server, buoy, "tempC", [1, 2, 3]);
  expect((await server.getBody("/export/summary", FEBRUARY_3)).rowCount).toBe(3);
});

test("answers 404 for an unknown buoy", async ({ server }) => {
  const error = await server.getBody("/export.csv", { ...FEBRUARY_3, buoy: randomUUID() });
  expect(error.code).toBe("not_found");
});
