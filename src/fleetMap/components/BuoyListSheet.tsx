import { router } from "expo-router";
import type { Buoy } from "@/api/types";
import StatusChip from "@/buoys/components/StatusChip";
import { useStatusClock } from "@/buoys/hooks/useStatusClock";
import BottomSheet from "@/ui/BottomSheet";
import Row from "@/ui/Row";

type Props = { title: string; buoys: Buoy[]; isOpen: boolean; onClose: () => void };

export default function BuoyListSheet({ buoys, ...sheetProps }: Props) {
  const { getStatus } = useStatusClock();

  function openBuoy(buoy: Buoy) {
    sheetProps.onClose();
    router.push(`/buoy/${buoy.id}`);
  }

  return (
    <BottomSheet
      {...sheetProps}
      items={buoys}
      renderRow={(buoy) => (
        <Row
          title={buoy.name}
          subtitle={buoy.code}
          accessory={<StatusChip status={getStatus(buoy)} />}
          onPress={() => openBuoy(buoy)}
        />
      )}
    />
  );
}
