import { computeCourse, computeDrift, estimatePosition } from "@/trajectories/drift";
import { getTimeMinutesAgo, NOW } from "../support/factories";

const HOUR_MS = 3_600_000;
const buildFix = (ageMin, lat, lon = 10) => ({ ts: getTimeMinutesAgo(ageMin), lat, lon });

// WGS 84 arc lengths, and the Flinders Peak to Buninyong geodesic. A sphere is within 0.5% of them.
test.each([
  [{ lat: 0, lon: 0 }, { lat: 0, lon: 1 }, 111_319, 90],
  [{ lat: 45.5, lon: 7 }, { lat: 44.5, lon: 7 }, 111_132, 180],
  [{ lat: 0, lon: -179.5 }, { lat: 0, lon: 179.5 }, 111_319, 270],
  [{ lat: -37.951033, lon: 144.424868 }, { lat: -37.652821, lon: 143.926496 }, 54_972, 306.87],
])("the course from %j to %j is %d m at %d°", (from, to, expectedDistanceM, expectedBearingDeg) => {
  const { distanceM, bearingDeg } = computeCourse(from, to);
  expect(distanceM / expectedDistanceM).toBeCloseTo(1, 2);
  expect(bearingDeg).toBeCloseTo(expectedBearingDeg, 0);
});

test("the drift is measured over the last 20 minutes", () => {
  const drift = computeDrift([
    buildFix(60, 54.1, 10.1),
    buildFix(20, 54),
    buildFix(10, 54.009),
    buildFix(0, 54.01),
  ]);
  expect(drift).toEqual({ speedMps: expect.closeTo(0.928), bearingDeg: 0 });
});

test("a single fix gives no estimate", () => {
  expect(estimatePosition([buildFix(0, 54)], NOW)).toBeNull();
});

test.each([
  [1, 54.04, 450],
  [2, 54.07, 1200],
  [3, 54.1, 2200],
])("after %d h the estimate is at latitude %d within %d m", (hourCount, expectedLat, radiusM) => {
  const estimate = estimatePosition(
    [buildFix(20, 54), buildFix(0, 54.01)],
    NOW + hourCount * HOUR_MS,
  );
  expect(estimate).toEqual({
    lat: expect.closeTo(expectedLat, 3),
    lon: expect.closeTo(10),
    radiusM,
  });
});
