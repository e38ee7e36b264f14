import { STATUS_APPEARANCES, type BuoyStatus } from "@/buoys/status";
import MarkerDot from "@/map/components/MarkerDot";

type Props = { status: BuoyStatus; isSelected?: boolean };

export default function StatusMarker({ status, isSelected }: Props) {
  return (
    <MarkerDot
      color={STATUS_APPEARANCES[status].color}
      icon={status === "offline" ? "exclamation" : undefined}
      size={isSelected ? 31 : 24}
    />
  );
}
