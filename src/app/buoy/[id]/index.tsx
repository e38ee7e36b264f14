import BuoyDetailScreen from "@/buoyDetail/components/BuoyDetailScreen";
import BuoyLoader from "@/buoys/components/BuoyLoader";

export default function BuoyDetailRoute() {
  return <BuoyLoader>{(buoy) => <BuoyDetailScreen buoy={buoy} />}</BuoyLoader>;
}
