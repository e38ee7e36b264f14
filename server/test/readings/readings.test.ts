import { expect } from "vitest";
import { insertSeries } from "../support/factories";
import { test } from "../support/fixtures";

const getPage = (server, buoy, query) => server.getBody(`/buoys/${buoy.id}/readings`, query);
const getTemperatures = (page) => page.readings.map((reading) => reading.tempC);

test("includes both bounds of the range", async ({ server, buoy }) => {
  await insertSeries(server, buoy, "tempC", [1, 2, 3, 4]);
  const range = { from: "2026-02-03T00:20:00Z", to: "2026-02-03T00:40:00Z" };
  expect(getTemperatures(await getPage(server, buoy, range))).toEqual([2, 3]);
});

test("returns the requested parameters only", async ({ server, buoy }) => {
  await insertSeries(server, buoy, "tempC", [1]);
  const { readings } = await getPage(server, buoy, { params: "ph,temp_c" });
  expect(Object.keys(readings[0])).toEqual(["id", "buoyId", "ts", "tempC", "ph", "sourceFile"]);
});

test.for([
  ["asc", [3]],
  ["desc", [1]],
])("continues from the cursor in %s order", async ([order, expected], { server, buoy }) => {
  await insertSeries(server, buoy, "tempC", [1, 2, 3]);
  const { nextCursor } = await getPage(server, buoy, { order, limit: 2 });
  const lastPage = await getPage(server, buoy, { order, limit: 2, cursor: nextCursor });

  expect(getTemperatures(lastPage)).toEqual(expected);
  expect(lastPage.nextCursor).toBeNull();
});

test("can omit readings without a value", async ({ server, buoy }) => {
  await insertSeries(server, buoy, "tempC", [0, null, 3]);
  const page = await getPage(server, buoy, { params: "temp_c", omitEmpty: true });
  expect(getTemperatures(page)).toEqual([0, 3]);
});

test("names the valid parameters when one is unknown", async ({ server, buoy }) => {
  expect((await getPage(server, buoy, { params: "depth" })).message).toContain("temp_c, sal_psu");
});
