import { StyleSheet, View } from "react-native";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import { useStatusClock } from "@/buoys/hooks/useStatusClock";
import { getLastFix } from "@/buoys/status";
import QueryFallback from "@/connection/QueryFallback";
import FleetMap from "@/fleetMap/components/FleetMap";
import MapBanners from "@/fleetMap/components/MapBanners";
import { useLayoutSize } from "@/ui/useLayoutSize";

export default function FleetMapScreen({ focusedBuoyId }: { focusedBuoyId?: string }) {
  const query = useBuoys();
  const { nowMs, getStatus } = useStatusClock();
  const [size, handleLayout] = useLayoutSize();
  if (!query.data) return <QueryFallback error={query.error} />;

  const activeBuoys = query.data.filter((buoy) => !buoy.archivedAt);
  const mappedBuoys = activeBuoys.flatMap((buoy) => {
    const fix = getLastFix(buoy);
    return fix ? { buoy, fix, status: getStatus(buoy) } : [];
  });

  return (
    <View onLayout={handleLayout} style={styles.screen}>
      {/* The key fits the camera again when the first position arrives. */}
      {size && (
        <FleetMap
          key={String(mappedBuoys.length > 0)}
          focusedBuoyId={focusedBuoyId}
          buoys={mappedBuoys}
          size={size}
          nowMs={nowMs}
        />
      )}
      <MapBanners query={query} buoys={activeBuoys} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
