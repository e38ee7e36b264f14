import { useLocalSearchParams } from "expo-router";
import FleetMapScreen from "@/fleetMap/components/FleetMapScreen";

export default function MapRoute() {
  const { buoyId, requestId } = useLocalSearchParams<{ buoyId?: string; requestId?: string }>();
  // The key focuses the buoy for each request, also when it is the same buoy.
  return <FleetMapScreen key={requestId} focusedBuoyId={buoyId} />;
}
