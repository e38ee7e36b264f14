import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { readings } from "@/db/schema";
import {
  buildTimestamps,
  FEBRUARY_3,
  insertReadings,
  insertSeries,
  uploadRows,
  YEAR_2026,
} from "../support/factories";
import { test } from "../support/fixtures";

const getTrend = (server, buoy, query) =>
  server.getBody(`/buoys/${buoy.id}/trend`, { param: "temp_c", ...FEBRUARY_3, ...query });

describe("statistics", () => {
  test.for([
    ["three values", [10, 12, 14], { min: 10, max: 14, avg: 12, count: 3 }],
    ["zero and negative values", [-2, 0, 0, 1], { min: -2, max: 1, avg: -0.25, count: 4 }],
    ["missing values", [null, 4, null], { min: 4, max: 4, avg: 4, count: 1 }],
    ["a constant series", [7, 7, 7], { min: 7, max: 7, avg: 7, count: 3 }],
    ["no values", [], { min: null, max: null, avg: null, count: 0 }],
  ])("of %s", async ([, values, expected], { server, buoy }) => {
    await insertSeries(server, buoy, "tempC", values);
    expect((await getTrend(server, buoy)).statistics).toEqual(expected);
  });

  test.for([
    [[1, 1.01], 1, 1.01],
    [[-1, -1.01], 1, -1.01],
    [[1, 1.01], 1500, 1.01],
  ])(
    "round the mean of %j × %d half away from zero",
    async ([pair, count, expected], { server, buoy }) => {
      await insertSeries(server, buoy, "tempC", Array(count).fill(pair).flat());
      expect((await getTrend(server, buoy, YEAR_2026)).statistics.avg).toBe(expected);
    },
  );

  test("count the cells that were rejected on import", async ({ server, ftp, buoy }) => {
    uploadRows(ftp, [
      { timestamp: "2026-02-03T10:00:00Z", temp_c: 99 },
      { timestamp: "2026-02-03T10:10:00Z", temp_c: "" },
      { timestamp: "2026-02-03T10:20:00Z", temp_c: 99 },
      { timestamp: "2026-02-03T10:20:00Z", temp_c: 12 },
    ]);
    await server.runSync();
    expect((await getTrend(server, buoy)).rejectedCount).toBe(1);
  });
});

describe("points", () => {
  test("are not downsampled up to 2,000", async ({ server, buoy }) => {
    await insertSeries(server, buoy, "tempC", Array(2000).fill(5));
    expect((await getTrend(server, buoy, YEAR_2026)).points).toHaveLength(2000);
  });

  test("are not downsampled when only 2,000 of more readings have a value", async ({
    server,
    buoy,
  }) => {
    await insertSeries(server, buoy, "tempC", [...Array(2000).fill(5), null]);
    expect((await getTrend(server, buoy, YEAR_2026)).points).toHaveLength(2000);
  });

  test("mark the end of a data gap in a downsampled series", async ({ server, buoy }) => {
    await insertSeries(server, buoy, "tempC", Array(8000).fill(5).fill(null, 3600, 4320));
    const { points } = await getTrend(server, buoy, YEAR_2026);
    expect(points.filter((point) => point.isAfterGap)).toMatchObject([
      { ts: "2026-04-04T00:00:00.000Z" },
    ]);
  });

  test("mark the end of a data gap", async ({ server, buoy }) => {
    await insertSeries(server, buoy, "tempC", [1, null, null, 2, null, null, null, 3]);
    const { points } = await getTrend(server, buoy);
    expect(points.map((point) => point.isAfterGap)).toEqual([undefined, undefined, true]);
  });

  test("keep a one-sample peak in the year view", async ({ server, buoy }) => {
    await insertSeries(server, buoy, "tempC", Array(20_000).fill(5).with(7201, 30));
    const { points } = await getTrend(server, buoy, YEAR_2026);
    expect(points).toContainEqual({ ts: "2026-05-14T00:20:00.000Z", value: 30 });
  });
});

describe("downsampling of arbitrary series", () => {
  async function checkSeries(server, buoy, assertTrend) {
    const values = fc.array(fc.integer({ min: -500, max: 4500 }), {
      minLength: 2001,
      maxLength: 5000,
      size: "max",
    });
    const property = fc.asyncProperty(
      values,
      fc.integer({ min: 1, max: 60 }),
      async (hundredths, stepMin) => {
        const rows = buildTimestamps(YEAR_2026.from, hundredths.length, stepMin).map(
          (ts, index) => ({
            ts,
            tempC: hundredths[index] / 100,
          }),
        );
        await server.db.delete(readings);
        await insertReadings(server, buoy, rows);
        assertTrend(await getTrend(server, buoy, YEAR_2026), rows);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true });
  }

  test("returns at most 2,000 true readings in time order", ({ server, buoy }) =>
    checkSeries(server, buoy, ({ points }, rows) => {
      const times = new Set(points.map((point) => point.ts));
      expect(points.length).toBeLessThanOrEqual(2000);
      expect(points.map(({ ts, value }) => ({ ts, tempC: value }))).toEqual(
        rows.filter((row) => times.has(row.ts)),
      );
    }));

  test("keeps the extremes", ({ server, buoy }) =>
    checkSeries(server, buoy, ({ points }, rows) => {
      const values = rows.map((row) => row.tempC);
      expect(points.map((point) => point.value)).toEqual(
        expect.arrayContaining([Math.min(...values), Math.max(...values)]),
      );
    }));

  test("counts every value", ({ server, buoy }) =>
    checkSeries(server, buoy, ({ statistics }, rows) => {
      expect(statistics.count).toBe(rows.length);
    }));
});

describe("range", () => {
  test.for([
    ["366 days and the extra hour of a clock change", "2027-01-02T00:59:59.999Z", undefined],
    ["367 days", "2027-01-02T23:59:59.999Z", "A range can span at most 366 days."],
    [
      "a negative duration",
      "2025-12-31T00:00:00Z",
      "The end date can’t come before the start date.",
    ],
  ])("of %s", async ([, to, expectedMessage], { server, buoy }) => {
    expect((await getTrend(server, buoy, { from: YEAR_2026.from, to })).message).toBe(
      expectedMessage,
    );
  });

  test("with an invalid bound is a client error", async ({ server, buoy }) => {
    expect((await getTrend(server, buoy, { from: "yesterday" })).code).toBe("invalid_request");
  });
});

test("answers 404 for an unknown buoy", async ({ server }) => {
  expect((await getTrend(server, { id: randomUUID() })).code).toBe("not_found");
});

describe("hypoxic hours", () => {
  test("add up the time below 2 mg/L", async ({ server, buoy }) => {
    await insertSeries(server, buoy, "doMgL", [5, 1.9, 1, 0, 2, 5]);
    expect((await getTrend(server, buoy, { param: "do_mgl" })).hypoxicHours).toBe(1);
  });

  test("include every episode of a downsampled series", async ({ server, buoy }) => {
    const values = Array(8000).fill(5).fill(1, 101, 104).fill(1, 7003, 7009);
    await insertSeries(server, buoy, "doMgL", values);
    expect((await getTrend(server, buoy, { param: "do_mgl", ...YEAR_2026 })).hypoxicHours).toBe(3);
  });

  test.for([20, 360])(
    "do not count a data gap at uploads every %d minutes",
    async (uploadIntervalMin, { server, buoy }) => {
      await server.sendRequest("PUT", `/buoys/${buoy.id}`, {
        ...buoy,
        uploadIntervalMin,
        offlineThresholdMin: 720,
      });
      await insertReadings(server, buoy, [
        { ts: "2026-02-03T00:00:00Z", doMgL: 1 },
        { ts: "2026-02-03T00:30:00Z", doMgL: 1 },
        { ts: "2026-02-03T09:00:00Z", doMgL: 1 },
      ]);
      expect((await getTrend(server, buoy, { param: "do_mgl" })).hypoxicHours).toBe(0.5);
    },
  );
});
