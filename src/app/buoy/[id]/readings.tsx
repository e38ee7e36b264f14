import { useLocalSearchParams } from "expo-router";
import BuoyLoader from "@/buoys/components/BuoyLoader";
import { parsePeriod } from "@/dateRanges/periods";
import { findParameterName } from "@/parameters/definitions";
import ReadingsScreen from "@/trends/components/ReadingsScreen";

export default function ReadingsRoute() {
  const params = useLocalSearchParams<{ param?: string; period?: string }>();
  const param = findParameterName(params.param) ?? "temp_c";
  const period = parsePeriod(params.period) ?? { kind: "24h" };
  return (
    <BuoyLoader>
      {(buoy) => <ReadingsScreen buoy={buoy} param={param} period={period} />}
    </BuoyLoader>
  );
}
