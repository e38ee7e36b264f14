import type { MultiPolygon } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import landTopology from "world-atlas/land-10m.json";
import { getPointsPerDegree, normalizeLongitude, projectLatitude } from "@/map/mercator";
import type { MapCamera } from "@/services/mapTypes";

let landPath: Path2D | undefined;

/** Natural Earth's public-domain land polygons, in degrees of longitude and Mercator northing. */
function buildLandPath(): Path2D {
  const topology = landTopology as unknown as Topology<{
    land: GeometryCollection;
  }>;
  const rings = feature(topology, topology.objects.land).features.flatMap(({ geometry }) =>
    (geometry as MultiPolygon).coordinates.flat(),
  );

  const path = new Path2D();
  for (const ring of rings) {
    let previousLon: number | undefined;
    for (const [lon = 0, lat = 0] of ring) {
      if (previousLon === undefined) path.moveTo(lon, -projectLatitude(lat));
      // Continues past ±180° where a ring crosses the antimeridian.
      previousLon =
        previousLon === undefined ? lon : previousLon + normalizeLongitude(lon - previousLon);
      path.lineTo(previousLon, -projectLatitude(lat));
    }
  }
  return path;
}

export function drawLand(canvas: HTMLCanvasElement, camera: MapCamera, color: string): void {
  landPath ??= buildLandPath();
  canvas.width = canvas.clientWidth * devicePixelRatio;
  canvas.height = canvas.clientHeight * devicePixelRatio;
  const context = canvas.getContext("2d");
  if (!context) return;

  const scale = getPointsPerDegree(camera.zoom) * devicePixelRatio;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(scale, scale);
  context.translate(-normalizeLongitude(camera.lon), projectLatitude(camera.lat));
  context.fillStyle = color;
  context.fill(landPath, "evenodd");
}
