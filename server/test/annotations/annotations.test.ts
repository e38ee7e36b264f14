import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { buildBuoyInput, FEBRUARY_3, insertReadings, insertSeries } from "../support/factories";
import { test } from "../support/fixtures";

const PERIOD = { startAt: "2026-02-03T00:20:00Z", endAt: "2026-02-03T00:40:00Z" };

function addNote(server, buoy, overrides) {
  const note = { id: randomUUID(), text: "Cleaned the sonde", ...PERIOD, ...overrides };
  return server.postBody(`/buoys/${buoy.id}/annotations`, note);
}

const listNotes = (server, buoy) => server.getBody(`/buoys/${buoy.id}/annotations`);

test("repeating a request stores one note", async ({ server, buoy }) => {
  const note = await addNote(server, buoy);
  await addNote(server, buoy, { id: note.id });
  expect(await listNotes(server, buoy)).toEqual([note]);
});

test("a repeated request does not revert an edit", async ({ server, buoy }) => {
  const note = await addNote(server, buoy);
  await server.sendRequest("PUT", `/buoys/${buoy.id}/annotations/${note.id}`, {
    ...note,
    text: "Edited",
  });
  await addNote(server, buoy, { id: note.id });
  expect(await listNotes(server, buoy)).toMatchObject([{ text: "Edited" }]);
});

test("deletes a note", async ({ server, buoy }) => {
  const note = await addNote(server, buoy);
  await server.sendRequest("DELETE", `/buoys/${buoy.id}/annotations/${note.id}`);
  expect(await listNotes(server, buoy)).toEqual([]);
});

test.for([
  ["text", { text: " " }],
  ["endAt", { endAt: "2026-02-01T00:00:00Z" }],
  ["excludedParams", { endAt: null, excludedParams: ["ph"] }],
])("rejects an invalid %s", async ([field, overrides], { server, buoy }) => {
  expect(Object.keys((await addNote(server, buoy, overrides)).fieldErrors)).toEqual([field]);
});

describe("exclusions", () => {
  const getTrend = (server, buoy, applyExclusions) =>
    server.getBody(`/buoys/${buoy.id}/trend`, { ...FEBRUARY_3, param: "temp_c", applyExclusions });
  const exportCsv = (server, query) =>
    server.getBody("/export.csv", { ...FEBRUARY_3, params: "temp_c,ph", ...query });

  test.for([
    [true, { min: 10, max: 12, avg: 11, count: 2 }],
    [false, { min: 10, max: 40, avg: 23, count: 4 }],
  ])(
    "with applyExclusions=%s the statistics are %j",
    async ([applies, statistics], { server, buoy }) => {
      await insertSeries(server, buoy, "tempC", [10, 30, 40, 12]);
      await addNote(server, buoy, { excludedParams: ["temp_c"] });
      expect(await getTrend(server, buoy, applies)).toMatchObject({ statistics, excludedCount: 2 });
    },
  );

  test("overlapping periods count a value once", async ({ server, buoy }) => {
    await insertSeries(server, buoy, "tempC", [10, 30, 40, 12]);
    await addNote(server, buoy, { excludedParams: ["temp_c"] });
    await addNote(server, buoy, { excludedParams: ["temp_c"] });
    expect((await getTrend(server, buoy, true)).excludedCount).toBe(2);
  });

  test("another parameter's exclusion does not affect the trend", async ({ server, buoy }) => {
    await addNote(server, buoy, { excludedParams: ["ph"] });
    expect((await getTrend(server, buoy, true)).excludedCount).toBeNull();
  });

  test("the export blanks the excluded parameter of that buoy only", async ({
    server,
    source,
    buoy,
  }) => {
    const otherBuoy = await server.postBody("/buoys", buildBuoyInput(source, { code: "B02" }));
    const rows = [{ ts: PERIOD.endAt, tempC: 30, ph: 8 }];
    await insertReadings(server, buoy, rows);
    await insertReadings(server, otherBuoy, rows);
    await addNote(server, buoy, { excludedParams: ["temp_c"] });

    expect(await exportCsv(server, { applyExclusions: true })).toBe(
      "timestamp,buoy_code,temp_c,ph\n2026-02-03T00:40:00Z,B01,,8\n2026-02-03T00:40:00Z,B02,30,8\n",
    );
  });

  test("the export keeps excluded values by default", async ({ server, buoy }) => {
    await insertReadings(server, buoy, [{ ts: PERIOD.endAt, tempC: 30, ph: 8 }]);
    await addNote(server, buoy, { excludedParams: ["temp_c"] });
    expect(await exportCsv(server)).toContain("B01,30,8");
  });

  test.for([
    ["temp_c", true],
    ["ph", false],
  ])(
    "the export summary for %s has hasExclusions=%s",
    async ([params, expected], { server, buoy }) => {
      await addNote(server, buoy, { excludedParams: ["temp_c"] });
      const summary = await server.getBody("/export/summary", { ...FEBRUARY_3, params });
      expect(summary.hasExclusions).toBe(expected);
    },
  );
});
