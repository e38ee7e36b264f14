import Supercluster from "supercluster";
import type { Buoy, Fix } from "@/api/types";
import type { BuoyStatus } from "@/buoys/status";
import { getZoom } from "@/map/mercator";
import type { MapBounds, Position } from "@/services/mapTypes";

const CLUSTER_RADIUS_POINTS = 40;
const MAX_MAP_ZOOM = 22;
const STATUSES_BY_SEVERITY: BuoyStatus[] = ["offline", "unconfirmed"];

export type MappedBuoy = { buoy: Buoy; fix: Fix; status: BuoyStatus };

/** One marker: a single buoy, or several with the worst of their statuses. */
export type BuoyCluster = { position: Position; status: BuoyStatus; members: MappedBuoy[] };

export function buildClusterIndex(buoys: MappedBuoy[]) {
  const options = { radius: CLUSTER_RADIUS_POINTS, extent: 256, maxZoom: MAX_MAP_ZOOM };
  return new Supercluster<MappedBuoy>(options).load(
    buoys.map((properties) => ({
      type: "Feature",
      properties,
      geometry: { type: "Point", coordinates: [properties.fix.lon, properties.fix.lat] },
    })),
  );
}

export function getVisibleClusters(
  index: ReturnType<typeof buildClusterIndex>,
  { west, south, east, north }: MapBounds,
  mapWidth: number,
): BuoyCluster[] {
  const zoom = Math.round(getZoom(mapWidth / (east - west)));
  return index.getClusters([west, south, east, north], zoom).map(({ properties, geometry }) => {
    if (!("cluster_id" in properties)) {
      return { position: properties.fix, status: properties.status, members: [properties] };
    }
    const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    const [lon = 0, lat = 0] = geometry.coordinates;
    const worstStatus = STATUSES_BY_SEVERITY.find((status) =>
      members.some((member) => member.status === status),
    );
    return { position: { lat, lon }, status: worstStatus ?? "online", members };
  });
}
