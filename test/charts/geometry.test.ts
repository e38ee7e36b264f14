import { buildSeriesPaths } from "@/charts/paths";
import { buildTimeTicks, buildValueAxis } from "@/charts/scales";
import { findNearestPoint, snapToReading } from "@/charts/series";
import { panViewport, zoomViewport } from "@/charts/viewport";
import { REFERENCE_BANDS } from "@/parameters/thresholds";

const HOUR_MS = 3_600_000;
const buildRange = (fromHour, toHour) => ({ fromMs: fromHour * HOUR_MS, toMs: toHour * HOUR_MS });
const PERIOD = buildRange(0, 10);

function buildData(values, hours = values.map((_, index) => index), gapIndexes = []) {
  return {
    values,
    times: hours.map((hour) => hour * HOUR_MS),
    isAfterGap: values.map((_, index) => gapIndexes.includes(index)),
  };
}

describe("viewport", () => {
  test("a pinch keeps the focal time in place", () => {
    expect(zoomViewport(PERIOD, 2, 0.8, PERIOD)).toEqual(buildRange(4, 9));
  });

  test("zooming out stops at the period", () => {
    expect(zoomViewport(buildRange(4, 9), 0.1, 0.5, PERIOD)).toEqual(PERIOD);
  });

  test("a pan stops at the end of the period", () => {
    expect(panViewport(buildRange(4, 9), 0.5, PERIOD)).toEqual(buildRange(5, 10));
  });
});

describe("value axis", () => {
  test.each([
    ["a constant series", [7, 7, 7], { min: 6, max: 8 }],
    ["a single zero", [0], { min: 0, max: 1 }],
    ["negative values", [-3.9, 1.5], { min: -5, max: 2 }],
  ])("encloses %s", (_name, values, expected) => {
    expect(buildValueAxis([buildData(values)], PERIOD)).toMatchObject(expected);
  });

  test.each([
    [[3, 8], true],
    [[7, 9], false],
  ])("for oxygen of %j, showing the hypoxia band is %s", (values, expected) => {
    expect(buildValueAxis([buildData(values)], PERIOD, REFERENCE_BANDS.do_mgl).min < 2).toBe(
      expected,
    );
  });
});

test("time ticks are at round local times", () => {
  globalThis.setTimeZone("Asia/Kathmandu");
  const ticks = buildTimeTicks(
    { fromMs: Date.parse("2026-01-26T00:00Z"), toMs: Date.parse("2026-01-27T00:00Z") },
    290,
  );
  expect(ticks.slice(0, 4).map((tick) => tick.label)).toEqual([
    "06:00",
    "12:00",
    "18:00",
    "26 Jan",
  ]);
});

describe("line", () => {
  const buildLine = (data) =>
    buildSeriesPaths(data, PERIOD, { min: 0, max: 10 }, { width: 100, height: 10 }).line;

  test("places points by their time, not their index", () => {
    expect(buildLine(buildData([0, 5, 10], [0, 1, 10]))).toBe("M0 10L10 5L100 0");
  });

  test("breaks at a gap", () => {
    expect(buildLine(buildData([1, 1, 1, 1], [0, 1, 8, 9], [2]))).toBe("M0 9L10 9M80 9L90 9");
  });

  test("draws an isolated point as a dot", () => {
    expect(buildLine(buildData([5], [5]))).toMatch(/^M50 5m-1 0a1 1/);
  });
});

describe("crosshair", () => {
  test("snaps to the nearest reading of any series", () => {
    expect(snapToReading([buildData([1, 1], [0, 8]), buildData([1], [5])], 6 * HOUR_MS)).toBe(
      5 * HOUR_MS,
    );
  });

  test("reads no value from a series that has a gap there", () => {
    expect(findNearestPoint(buildData([1, 1], [0, 8]), 5 * HOUR_MS, HOUR_MS)).toBeNull();
  });
});
