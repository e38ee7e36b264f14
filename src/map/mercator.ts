import type { MapBounds, MapCamera, Position } from "@/services/mapTypes";
import type { Size } from "@/ui/useLayoutSize";

const TILE_SIZE = 256;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Web Mercator northing, scaled like degrees of longitude. */
export function projectLatitude(lat: number): number {
  "worklet";
  const boundedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return Math.asinh(Math.tan(boundedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function unprojectLatitude(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the equivalent longitude from -180 up to 180. */
export function normalizeLongitude(lon: number): number {
  "worklet";
  return lon - 360 * Math.round(lon / 360);
}

export function getPointsPerDegree(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

export function getZoom(pointsPerDegree: number): number {
  return Math.log2((pointsPerDegree * 360) / TILE_SIZE);
}

export function getCameraBounds(camera: MapCamera, size: Size): MapBounds {
  const halfWidthDeg = size.width / 2 / getPointsPerDegree(camera.zoom);
  const halfHeightDeg = size.height / 2 / getPointsPerDegree(camera.zoom);
  return {
    west: camera.lon - halfWidthDeg,
    east: camera.lon + halfWidthDeg,
    south: unprojectLatitude(projectLatitude(camera.lat) - halfHeightDeg),
    north: unprojectLatitude(projectLatitude(camera.lat) + halfHeightDeg),
  };
}

export function getBoundsCamera({ west, south, east, north }: MapBounds, width: number): MapCamera {
  return {
    lat: unprojectLatitude((projectLatitude(south) + projectLatitude(north)) / 2),
    lon: normalizeLongitude((west + east) / 2),
    zoom: getZoom(width / (east - west)),
  };
}

/** Returns the offset of `position` from the top left corner of a map that shows `bounds`. */
export function projectToScreen(position: Position, bounds: MapBounds, size: Size) {
  "worklet";
  const pointsPerDegree = size.width / (bounds.east - bounds.west);
  const eastingDeg = normalizeLongitude(position.lon - (bounds.west + bounds.east) / 2);
  return {
    x: size.width / 2 + eastingDeg * pointsPerDegree,
    y: (projectLatitude(bounds.north) - projectLatitude(position.lat)) * pointsPerDegree,
  };
}
