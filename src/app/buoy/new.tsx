import { useLocalSearchParams } from "expo-router";
import NewBuoyScreen from "@/buoys/components/NewBuoyScreen";

export default function NewBuoyRoute() {
  const { code, sourceId } = useLocalSearchParams<{ code?: string; sourceId?: string }>();
  return <NewBuoyScreen code={code} sourceId={sourceId} />;
}
