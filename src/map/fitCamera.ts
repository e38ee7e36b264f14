import { getZoom, normalizeLongitude, projectLatitude, unprojectLatitude } from "@/map/mercator";
import type { MapCamera, Position } from "@/services/mapTypes";
import type { Size } from "@/ui/useLayoutSize";

const WORLD_CAMERA: MapCamera = { lat: 25, lon: -40, zoom: 2 };

/** The narrowest span is the complement of the widest gap, which may cross the antimeridian. */
function findLongitudeSpan(positions: Position[]): { west: number; widthDeg: number } {
  const longitudes = positions.map(({ lon }) => lon).sort((a, b) => a - b);
  const spans = longitudes.map((west, index) => {
    const east = longitudes.at(index - 1) ?? west;
    return { west, widthDeg: index === 0 ? east - west : east - west + 360 };
  });
  return spans.reduce((narrowest, span) => (span.widthDeg < narrowest.widthDeg ? span : narrowest));
}

/** Returns the closest camera that shows all `positions` with `padding` points around them. */
export function fitCamera(
  positions: Position[],
  size: Size,
  { padding, maxZoom }: { padding: number; maxZoom: number },
): MapCamera {
  if (positions.length === 0) return WORLD_CAMERA;
  const { west, widthDeg } = findLongitudeSpan(positions);
  const northings = positions.map(({ lat }) => projectLatitude(lat));
  const [bottom, top] = [Math.min(...northings), Math.max(...northings)];
  const pointsPerDegree = Math.min(
    (size.width - 2 * padding) / widthDeg,
    (size.height - 2 * padding) / (top - bottom),
  );
  return {
    lat: unprojectLatitude((bottom + top) / 2),
    lon: normalizeLongitude(west + widthDeg / 2),
    zoom: Math.min(maxZoom, getZoom(pointsPerDegree)),
  };
}
