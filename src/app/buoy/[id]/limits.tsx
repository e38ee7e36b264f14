import AlertRulesScreen from "@/alerts/components/AlertRulesScreen";
import BuoyLoader from "@/buoys/components/BuoyLoader";

export default function AlertRulesRoute() {
  return <BuoyLoader>{(buoy) => <AlertRulesScreen buoy={buoy} />}</BuoyLoader>;
}
