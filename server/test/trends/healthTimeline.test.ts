import { expect } from "vitest";
import { FEBRUARY_3, insertSeries } from "../support/factories";
import { test } from "../support/fixtures";

async function getTimeline(server, buoy, codes) {
  await insertSeries(server, buoy, "healthCode", codes);
  return server.getBody(`/buoys/${buoy.id}/health-timeline`, FEBRUARY_3);
}

test("counts each code and ignores missing health", async ({ server, buoy }) => {
  expect(await getTimeline(server, buoy, ["OK", "LEAK", null, "OK"])).toMatchObject({
    count: 3,
    codes: [
      { code: "OK", count: 2 },
      { code: "LEAK", count: 1 },
    ],
  });
});

test("another code ends a span", async ({ server, buoy }) => {
  const { codes } = await getTimeline(server, buoy, ["OK", "OK", "LEAK", "OK"]);
  expect(codes[0].spans).toEqual([
    { startAt: "2026-02-03T00:00:00.000Z", endAt: "2026-02-03T00:20:00.000Z" },
    { startAt: "2026-02-03T01:00:00.000Z", endAt: "2026-02-03T01:00:00.000Z" },
  ]);
});

test("a data gap ends a span", async ({ server, buoy }) => {
  const { codes } = await getTimeline(server, buoy, ["OK", null, null, null, "OK"]);
  expect(codes[0].spans).toHaveLength(2);
});

test("a data gap that is shorter than the upload interval ends a span", async ({
  server,
  buoy,
}) => {
  const schedule = { uploadIntervalMin: 360, offlineThresholdMin: 720 };
  await server.sendRequest("PUT", `/buoys/${buoy.id}`, { ...buoy, ...schedule });
  const { codes } = await getTimeline(server, buoy, ["OK", null, null, null, "OK"]);
  expect(codes[0].spans).toHaveLength(2);
});

test("lists 20 codes and counts the readings of all", async ({ server, buoy }) => {
  const distinctCodes = Array.from({ length: 25 }, (_, index) => `E${index}`);
  const { codes, count } = await getTimeline(server, buoy, distinctCodes);
  expect([codes.length, count]).toEqual([20, 25]);
});
