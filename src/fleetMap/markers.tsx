import StatusMarker from "@/buoys/components/StatusMarker";
import { STATUS_APPEARANCES } from "@/buoys/status";
import type { BuoyCluster } from "@/fleetMap/clusters";
import MarkerDot from "@/map/components/MarkerDot";
import type { MapMarker, Position } from "@/services/mapTypes";

export function buildClusterMarker(
  { position, status, members }: BuoyCluster,
  selectedBuoyId?: string,
): MapMarker {
  const { label, color } = STATUS_APPEARANCES[status];
  const firstBuoy = members[0]?.buoy;
  const isSelected = firstBuoy?.id === selectedBuoyId;
  const key = [firstBuoy?.id, members.length, status, isSelected].join();

  if (members.length > 1) {
    const view = <MarkerDot color={color} size={42} count={members.length} />;
    return { key, position, view, label: `${members.length} buoys, worst status ${label}` };
  }
  const view = <StatusMarker status={status} isSelected={isSelected} />;
  return { key, position, view, label: `${firstBuoy?.name}, ${label}` };
}

export function buildPhoneMarker(position: Position): MapMarker {
  return {
    key: "phone",
    position,
    label: "Your position",
    view: <MarkerDot color="accent" size={20} />,
  };
}
