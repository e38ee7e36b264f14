import { dehydrate, QueryClient } from "@tanstack/react-query";
import { serializeCache } from "@/api/persistence";
import { queryKeys } from "@/api/queryKeys";
import { buildBuoy, getTimeMinutesAgo, NOW } from "../support/factories";

const ANDROID_ENTRY_LIMIT_BYTES = 2 * 1024 * 1024;

const buildList = (length, buildItem) => Array.from({ length }, (_, index) => buildItem(index));

/** 500 buoys of the largest size that the server sends, then 40 year-long trends. */
function serializeLargeCache() {
  const queryClient = new QueryClient();
  const buoys = buildList(500, (index) =>
    buildBuoy({
      code: `B${index}`,
      // Takes the space of the UUIDs and of `latestReading`.
      notes: "x".repeat(500),
      temperatureSparkline: [
        { ageMin: buildList(49, (step) => step * 30), tempC: buildList(49, () => 24.62) },
      ],
      recentFixes: buildList(12, (step) => ({
        ts: getTimeMinutesAgo(step),
        lat: 37.86012,
        lon: -76.14038,
      })),
    }),
  );
  queryClient.setQueryData(queryKeys.buoys, buoys, { updatedAt: NOW });
  const points = buildList(2000, (index) => ({ ts: getTimeMinutesAgo(index), value: 12.345 }));
  for (let index = 1; index <= 40; index++) {
    queryClient.setQueryData(queryKeys.trend({ index }), { points }, { updatedAt: NOW + index });
  }
  return serializeCache({ buster: "", timestamp: NOW, clientState: dehydrate(queryClient) });
}

test("the stored cache stays below Android's entry limit", () => {
  expect(Buffer.byteLength(serializeLargeCache())).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

test("the fleet is kept first, then the newest trends", () => {
  const { queries } = JSON.parse(serializeLargeCache()).clientState;
  expect(queries.slice(0, 3).map((query) => query.queryKey)).toEqual([
    queryKeys.buoys,
    queryKeys.trend({ index: 40 }),
    queryKeys.trend({ index: 39 }),
  ]);
});
