import { getDisplayUnit } from "@/parameters/display";
import { formatStatistics, mergePoints } from "@/trends/trendSeries";
import { TREND } from "../support/factories";

const buildPoint = (timeMs, isAfterGap) => ({
  ts: new Date(timeMs).toISOString(),
  value: 1,
  isAfterGap,
});
const DETAIL_RANGE = { fromMs: 15, toMs: 25 };

test("detail points replace the overview points of their range", () => {
  const [first, middle, last] = [buildPoint(10), buildPoint(20), buildPoint(30)];
  const detailPoints = [buildPoint(18), buildPoint(22)];
  expect(mergePoints([first, middle, last], detailPoints, DETAIL_RANGE)).toEqual([
    first,
    ...detailPoints,
    last,
  ]);
});

test("a gap before the detail range stays a gap", () => {
  const points = mergePoints(
    [buildPoint(10), buildPoint(20, true)],
    [buildPoint(18)],
    DETAIL_RANGE,
  );
  expect(points).toEqual([buildPoint(10), buildPoint(18, true)]);
});

test("the Fahrenheit average is rounded once", () => {
  const unit = getDisplayUnit("temp_c", { temperatureUnit: "fahrenheit" });
  const statistics = formatStatistics({ trend: { ...TREND, unroundedAvg: 12.004 }, unit });
  expect(statistics.map(({ value }) => value)).toEqual(["50", "57.2", "53.61", "3"]);
});
