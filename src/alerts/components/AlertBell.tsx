import { router } from "expo-router";
import { useAlerts } from "@/alerts/hooks/useAlerts";
import IconButton from "@/ui/IconButton";

export default function AlertBell() {
  const { data: alerts = [] } = useAlerts();
  const openCount = alerts.filter((alert) => !alert.resolvedAt).length;
  return (
    <IconButton
      icon="bell"
      label={`Alerts, ${openCount} open`}
      badgeCount={openCount}
      onPress={() => router.push("/alerts")}
    />
  );
}
