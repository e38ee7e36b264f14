import LogScreen from "@/buoyLog/components/LogScreen";
import BuoyLoader from "@/buoys/components/BuoyLoader";

export default function LogRoute() {
  return <BuoyLoader>{(buoy) => <LogScreen buoy={buoy} />}</BuoyLoader>;
}
