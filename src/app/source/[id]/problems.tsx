import { useLocalSearchParams } from "expo-router";
import ProblemListScreen from "@/importReports/components/ProblemListScreen";
import SourceLoader from "@/sources/components/SourceLoader";

export default function ProblemListRoute() {
  const { group } = useLocalSearchParams<{ group?: string }>();
  return (
    <SourceLoader>
      {(source) => <ProblemListScreen sourceId={source.id} groupKey={group} />}
    </SourceLoader>
  );
}
