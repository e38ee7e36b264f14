import BuoyForm from "@/buoys/components/BuoyForm";
import BuoyLoader from "@/buoys/components/BuoyLoader";

export default function EditBuoyRoute() {
  return <BuoyLoader>{(buoy) => <BuoyForm buoy={buoy} />}</BuoyLoader>;
}
