import FindScreen from "@/buoyLocator/components/FindScreen";
import BuoyLoader from "@/buoys/components/BuoyLoader";

export default function FindRoute() {
  return <BuoyLoader>{(buoy) => <FindScreen buoy={buoy} />}</BuoyLoader>;
}
