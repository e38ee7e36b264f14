import { sql } from "drizzle-orm";
import { describe, expect } from "vitest";
import { buildTimestamps, HEADER_WITHOUT_EVENT, uploadRows } from "../support/factories";
import { test as baseTest } from "../support/fixtures";

const test = baseTest.extend({
  /** Uploads and syncs one file. Returns the updated buoy. */
  importRows: ({ server, ftp, buoy }, provide) =>
    provide(async (rows, options) => {
      uploadRows(ftp, rows, options);
      await server.runSync();
      return server.getBuoy(buoy);
    }),
});

test("follows the greatest timestamp, not the latest import", async ({ importRows }) => {
  await importRows([{ timestamp: "2026-02-03T10:20:00Z", lat: 38, event: "START" }]);
  const buoy = await importRows([{ timestamp: "2026-02-02T08:00:00Z", lat: 37, event: "DEPLOY" }]);
  expect(buoy).toMatchObject({
    lastRecordAt: "2026-02-03T10:20:00.000Z",
    systemStartAt: "2026-02-03T10:20:00.000Z",
    lastLat: 38,
  });
});

test("a row without a fix keeps the previous position and its time", async ({ importRows }) => {
  await importRows([{ timestamp: "2026-01-30T10:00:00Z", lat: 38 }]);
  const buoy = await importRows([{ lat: 0, lon: 0 }]);
  expect(buoy).toMatchObject({ lastLat: 38, lastFixAt: "2026-01-30T10:00:00.000Z" });
});

test("a latest value has its own time", async ({ importRows }) => {
  const buoy = await importRows([{ timestamp: "2026-02-02T10:20:00Z", ph: 7.9 }, { ph: "" }]);
  expect(buoy.latestValues.ph).toEqual({ value: 7.9, ts: "2026-02-02T10:20:00.000Z" });
});

test("a value over 24 hours before the last record is not latest", async ({ importRows }) => {
  const buoy = await importRows([{ timestamp: "2026-02-02T10:19:00Z", ph: 7.9 }, { ph: "" }]);
  expect(buoy.latestValues).not.toHaveProperty("ph");
});

test("the sparkline breaks at a data gap", async ({ importRows }) => {
  const buoy = await importRows([
    { timestamp: "2026-02-03T04:20:00Z", temp_c: 10 },
    { timestamp: "2026-02-03T09:20:00Z", temp_c: 11 },
    { timestamp: "2026-02-03T10:20:00Z", temp_c: 0 },
  ]);
  expect(buoy.temperatureSparkline).toEqual([
    { ageMin: [360], tempC: [10] },
    { ageMin: [60, 0], tempC: [11, 0] },
  ]);
});

test("keeps 12 recent fixes that end with the newest", async ({ importRows }) => {
  const timestamps = buildTimestamps("2026-02-03T04:00:00Z", 361, 1);
  const buoy = await importRows(timestamps.map((timestamp) => ({ timestamp })));
  expect(buoy.recentFixes).toHaveLength(12);
  expect(buoy.recentFixes.at(-1).ts).toBe("2026-02-03T10:00:00.000Z");
});

describe("starts inferred from gaps", () => {
  const header = HEADER_WITHOUT_EVENT;
  const GAP_ROWS = [{ timestamp: "2026-02-03T08:00:00Z" }, { timestamp: "2026-02-03T09:01:00Z" }];

  test("a gap of more than three intervals is a start", async ({ importRows }) => {
    expect((await importRows(GAP_ROWS, { header })).systemStartAt).toBe("2026-02-03T09:01:00.000Z");
  });

  test("a gap of exactly three intervals is none", async ({ importRows }) => {
    const rows = [GAP_ROWS[0], { timestamp: "2026-02-03T09:00:00Z" }];
    expect((await importRows(rows, { header })).systemStartAt).toBeNull();
  });

  test("a gap in a file with an event column is none", async ({ importRows }) => {
    expect((await importRows(GAP_ROWS)).systemStartAt).toBeNull();
  });

  test("the start disappears when a backlog fills the gap", async ({ importRows }) => {
    await importRows(GAP_ROWS, { header });
    const buoy = await importRows([{ timestamp: "2026-02-03T08:30:00Z" }], { header });
    expect(buoy.systemStartAt).toBeNull();
  });

  test("a longer upload interval removes the start", async ({ importRows, server }) => {
    const buoy = await importRows(GAP_ROWS, { header });
    const { body } = await server.sendRequest("PUT", `/buoys/${buoy.id}`, {
      ...buoy,
      uploadIntervalMin: 30,
    });
    expect(body.systemStartAt).toBeNull();
  });
});

test("importing old readings leaves the buoy's row version unchanged", async ({
  server,
  ftp,
  buoy,
}) => {
  const loadRowVersion = async () =>
    (await server.db.execute(sql`select xmin from buoys where id = ${buoy.id}`)).rows;
  uploadRows(ftp, [{ event: "START" }]);
  await server.runSync();
  const expectedVersion = await loadRowVersion();

  uploadRows(ftp, [{ timestamp: "2026-01-30T10:00:00Z" }]);
  await server.runSync();
  expect(await server.getReadings(buoy)).toHaveLength(2);
  expect(await loadRowVersion()).toEqual(expectedVersion);
});
