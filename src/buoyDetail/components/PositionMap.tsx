import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { Buoy, Fix } from "@/api/types";
import StatusMarker from "@/buoys/components/StatusMarker";
import type { BuoyStatus } from "@/buoys/status";
import BaseMap from "@/map/components/BaseMap";
import { fitCamera } from "@/map/fitCamera";
import type { MapCanvasHandle } from "@/services/mapTypes";
import { useTrajectory } from "@/trajectories/hooks/useTrajectory";
import { buildTrajectoryLines } from "@/trajectories/lines";
import { GAP, useAppTheme } from "@/ui/theme";
import { useLayoutSize } from "@/ui/useLayoutSize";

const FIT_OPTIONS = { padding: 28, maxZoom: 10 };

type Props = { buoy: Buoy; fix: Fix; status: BuoyStatus };

export default function PositionMap({ buoy, fix, status }: Props) {
  const theme = useAppTheme();
  const mapRef = useRef<MapCanvasHandle>(null);
  const [size, handleLayout] = useLayoutSize();
  const { segments } = useTrajectory(buoy, "24h");
  const camera = size && fitCamera([fix, ...segments.flat()], size, FIT_OPTIONS);

  useEffect(() => {
    if (camera) mapRef.current?.moveCamera(camera, 0);
  }, [camera]);

  return (
    <View onLayout={handleLayout} style={styles.container}>
      {camera && (
        <BaseMap
          ref={mapRef}
          initialCamera={camera}
          isInteractive={false}
          retryOffset={GAP}
          lines={buildTrajectoryLines(segments, theme)}
          markers={[
            {
              key: status,
              position: fix,
              label: `Position of ${buoy.name}`,
              view: <StatusMarker status={status} />,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { aspectRatio: 2.1 } });
