import { useLocalSearchParams } from "expo-router";
import BuoyLoader from "@/buoys/components/BuoyLoader";
import { parsePeriod } from "@/dateRanges/periods";
import { findParameterName } from "@/parameters/definitions";
import TrendScreen from "@/trends/components/TrendScreen";

export default function TrendRoute() {
  const { param, period } = useLocalSearchParams<{ param?: string; period?: string }>();
  return (
    <BuoyLoader>
      {(buoy) => (
        <TrendScreen
          buoy={buoy}
          initialParam={findParameterName(param)}
          initialPeriod={parsePeriod(period)}
        />
      )}
    </BuoyLoader>
  );
}
