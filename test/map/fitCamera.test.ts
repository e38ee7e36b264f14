import { fitCamera } from "@/map/fitCamera";
import { getCameraBounds, projectToScreen } from "@/map/mercator";

const SIZE = { width: 400, height: 800 };
const OPTIONS = { padding: 50, maxZoom: 12 };

test.each([
  ["in one bay", -76.5, -76],
  ["across the antimeridian", 179, -178],
])("fits two positions %s inside the padding", (_name, westLon, eastLon) => {
  const positions = [westLon, eastLon].map((lon) => ({ lat: -17, lon }));
  const bounds = getCameraBounds(fitCamera(positions, SIZE, OPTIONS), SIZE);
  expect(
    positions.map((position) => Math.round(projectToScreen(position, bounds, SIZE).x)),
  ).toEqual([50, 350]);
});

test("uses the maximum zoom for a single position", () => {
  expect(fitCamera([{ lat: 54, lon: 10 }], SIZE, OPTIONS)).toEqual({
    lat: expect.closeTo(54),
    lon: 10,
    zoom: 12,
  });
});
