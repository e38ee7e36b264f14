import { useLocalSearchParams } from "expo-router";
import ImportReportScreen from "@/importReports/components/ImportReportScreen";
import SourceLoader from "@/sources/components/SourceLoader";

export default function ImportReportRoute() {
  const { buoyId } = useLocalSearchParams<{ buoyId?: string }>();
  return (
    <SourceLoader>
      {(source) => <ImportReportScreen source={source} buoyId={buoyId} />}
    </SourceLoader>
  );
}
