import { expect } from "vitest";
import { buildTimestamps, FEBRUARY_3, insertReadings, uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

/** A steady northward drift of about 0.2 m/s. */
function buildDrift(count, stepMin = 20) {
  return buildTimestamps(FEBRUARY_3.from, count, stepMin).map((ts, index) => ({
    ts,
    lat: 37 + index * stepMin * 0.0001,
    lon: -76,
  }));
}

async function getSegments(server, buoy, fixes = []) {
  await insertReadings(server, buoy, fixes);
  return (await server.getBody(`/buoys/${buoy.id}/trajectory`, FEBRUARY_3)).segments;
}

test("breaks at a data gap", async ({ server, buoy }) => {
  const fixes = buildDrift(7);
  expect(await getSegments(server, buoy, fixes.toSpliced(3, 3))).toEqual([
    fixes.slice(0, 3),
    [fixes[6]],
  ]);
});

test("breaks at a deployment", async ({ server, ftp, buoy }) => {
  const rows = buildDrift(4).map(({ ts, lat }) => ({ timestamp: ts, lat }));
  uploadRows(ftp, rows.with(3, { ...rows[3], event: "DEPLOY" }));
  await server.runSync();
  expect((await getSegments(server, buoy)).map((segment) => segment.length)).toEqual([3, 1]);
});

test.for([0, 1, 3, 5, 6])("omits a GPS jump at index %d of 7", async (index, { server, buoy }) => {
  const fixes = buildDrift(7);
  const segments = await getSegments(
    server,
    buoy,
    fixes.with(index, { ...fixes[index], lon: -76.05 }),
  );
  expect(segments).toEqual([fixes.toSpliced(index, 1)]);
});

test("keeps the turning point of a tidal excursion", async ({ server, buoy }) => {
  const fixes = buildTimestamps(FEBRUARY_3.from, 24, 60).map((ts, hour) => ({
    ts,
    lat: 37 + 0.06 * Math.cos((2 * Math.PI * hour) / 12),
    lon: -76,
  }));
  expect(await getSegments(server, buoy, fixes)).toEqual([fixes]);
});

test("returns at most 1,000 fixes, ending with the newest", async ({ server, buoy }) => {
  const fixes = buildDrift(1440, 1);
  const [segment] = await getSegments(server, buoy, fixes);
  expect(segment).toHaveLength(720);
  expect(segment.at(-1)).toEqual(fixes.at(-1));
});
