import { useLocalSearchParams } from "expo-router";
import { parsePeriod } from "@/dateRanges/periods";
import ExportScreen from "@/export/components/ExportScreen";
import { findParameterName } from "@/parameters/definitions";

type Params = { buoyId?: string; param?: string; period?: string; applyExclusions?: string };

export default function ExportRoute() {
  const { buoyId, param, period, applyExclusions } = useLocalSearchParams<Params>();
  return (
    <ExportScreen
      initial={{
        buoyId,
        param: findParameterName(param),
        period: parsePeriod(period),
        applyExclusions: applyExclusions !== "false",
      }}
    />
  );
}
