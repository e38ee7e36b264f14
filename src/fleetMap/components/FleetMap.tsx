import { useMemo, useState } from "react";
import type { Buoy } from "@/api/types";
import type { PresetKind } from "@/dateRanges/periods";
import {
  buildClusterIndex,
  getVisibleClusters,
  type BuoyCluster,
  type MappedBuoy,
} from "@/fleetMap/clusters";
import BuoyCallout from "@/fleetMap/components/BuoyCallout";
import BuoyListSheet from "@/fleetMap/components/BuoyListSheet";
import MapControls from "@/fleetMap/components/MapControls";
import TrajectoryControls from "@/fleetMap/components/TrajectoryControls";
import { useFleetCamera } from "@/fleetMap/hooks/useFleetCamera";
import { buildClusterMarker, buildPhoneMarker } from "@/fleetMap/markers";
import BaseMap from "@/map/components/BaseMap";
import type { Position } from "@/services/mapTypes";
import { computeCourse } from "@/trajectories/drift";
import { useTrajectory } from "@/trajectories/hooks/useTrajectory";
import { buildTrajectoryLines } from "@/trajectories/lines";
import { playSelectionHaptic } from "@/ui/haptics";
import { useAppTheme } from "@/ui/theme";
import type { Size } from "@/ui/useLayoutSize";

const MIN_FOCUS_ZOOM = 10;
const MAX_CLUSTER_ZOOM = 18;
/** Zooming cannot separate buoys that are this close, such as several on one deck. */
const MIN_SEPARABLE_DISTANCE_M = 25;

type Props = { buoys: MappedBuoy[]; focusedBuoyId?: string; size: Size; nowMs: number };

export default function FleetMap({ buoys, focusedBuoyId, size, nowMs }: Props) {
  const theme = useAppTheme();
  const fleetPositions = buoys.map(({ fix }) => fix);
  const focusedFix = buoys.find(({ buoy }) => buoy.id === focusedBuoyId)?.fix;
  const { bounds, liveBounds, canvasProps, fitPositions, centerPosition } = useFleetCamera(
    focusedFix ? [focusedFix] : fleetPositions,
    size,
  );
  const [selectedBuoyId, setSelectedBuoyId] = useState(focusedBuoyId);
  const [coincidentBuoys, setCoincidentBuoys] = useState<Buoy[]>([]);
  const [trajectoryKind, setTrajectoryKind] = useState<PresetKind>("24h");
  const [isSatellite, setIsSatellite] = useState(false);
  const [phonePosition, setPhonePosition] = useState<Position>();
  const selection = buoys.find(({ buoy }) => buoy.id === selectedBuoyId);
  const trajectory = useTrajectory(selection?.buoy, trajectoryKind);

  function handleClusterPress({ position, members }: BuoyCluster) {
    playSelectionHaptic();
    const fixes = members.map(({ fix }) => fix);
    if (members.length === 1) {
      setSelectedBuoyId(members[0]?.buoy.id);
      centerPosition(position, MIN_FOCUS_ZOOM);
    } else if (
      fixes.some((fix) => computeCourse(position, fix).distanceM > MIN_SEPARABLE_DISTANCE_M)
    ) {
      fitPositions(fixes, MAX_CLUSTER_ZOOM);
    } else {
      setCoincidentBuoys(members.map(({ buoy }) => buoy));
    }
  }

  function showPhonePosition(position: Position) {
    setPhonePosition(position);
    centerPosition(position, MIN_FOCUS_ZOOM);
  }

  const clusterIndex = useMemo(() => buildClusterIndex(buoys), [buoys]);
  const buoyMarkers = getVisibleClusters(clusterIndex, bounds, size.width).map((cluster) => ({
    ...buildClusterMarker(cluster, selectedBuoyId),
    onPress: () => handleClusterPress(cluster),
  }));

  return (
    <>
      <BaseMap
        {...canvasProps}
        isInteractive
        isSatellite={isSatellite}
        retryOffset={200}
        lines={buildTrajectoryLines(trajectory.segments, theme)}
        markers={phonePosition ? [buildPhoneMarker(phonePosition), ...buoyMarkers] : buoyMarkers}
        onPress={() => setSelectedBuoyId(undefined)}
      />
      {selection && (
        <BuoyCallout {...selection} liveBounds={liveBounds} mapSize={size} nowMs={nowMs} />
      )}
      {selection && (
        <TrajectoryControls
          kind={trajectoryKind}
          onChange={setTrajectoryKind}
          onRetry={trajectory.hasFailed ? trajectory.refetch : undefined}
        />
      )}
      <MapControls
        isSatellite={isSatellite}
        onSatelliteChange={setIsSatellite}
        onFitFleet={() => fitPositions(fleetPositions)}
        onLocate={showPhonePosition}
      />
      <BuoyListSheet
        title="Buoys at this position"
        buoys={coincidentBuoys}
        isOpen={coincidentBuoys.length > 0}
        onClose={() => setCoincidentBuoys([])}
      />
    </>
  );
}
