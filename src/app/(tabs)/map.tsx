import { useLocalSearchParams } from "expo-router";
import FleetMapScreen from "@/fleetMap/components/FleetMapScreen";

export default function MapRoute() {
  const { buoyId } = useLocalSearchParams<{ buoyId?: string }>();
  return <FleetMapScreen focusedBuoyId={buoyId} />;
}
