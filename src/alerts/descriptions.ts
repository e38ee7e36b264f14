import type { Alert } from "@/api/types";
import { PARAMETERS } from "@/parameters/definitions";
import { formatValueWithUnit, getDisplayUnit } from "@/parameters/display";
import type { DeviceSettings } from "@/settings/deviceSettings";
import { DISTANCE_UNITS, formatLength } from "@/settings/units";
import { MINUTE_MS } from "@/time/durations";
import { formatTimeSpan } from "@/time/formatting";
import type { IconName } from "@/ui/icons";

type AlertDescription = { icon: IconName; title: string; message: string };

export function describeAlert(alert: Alert, settings: DeviceSettings): AlertDescription {
  const { worstValue, threshold, detail } = alert;
  const param = alert.param ?? "health";
  const { label, icon } = PARAMETERS[param];
  const formatValue = (value: number | null) =>
    formatValueWithUnit(value, getDisplayUnit(param, settings));
  const formatMeters = (value: number | null) =>
    formatLength(value ?? 0, DISTANCE_UNITS[settings.distanceUnit]);

  switch (alert.kind) {
    case "source_failing":
      return { icon: "server", title: "Source failing", message: detail ?? "" };
    case "offline":
      return {
        icon: "error",
        title: "Buoy offline",
        message: `Silent for ${formatTimeSpan((worstValue ?? 0) * MINUTE_MS)}`,
      };
    case "battery":
      return {
        icon,
        title: alert.severity === "critical" ? "Battery critical" : "Battery low",
        message: `Lowest ${formatValue(worstValue)}`,
      };
    case "health":
      return { icon, title: "Health warning", message: `Code ${detail}` };
    case "below_limit":
      return {
        icon,
        title: `${label} below ${formatValue(threshold)}`,
        message: `Lowest ${formatValue(worstValue)}`,
      };
    case "above_limit":
      return {
        icon,
        title: `${label} above ${formatValue(threshold)}`,
        message: `Highest ${formatValue(worstValue)}`,
      };
    case "geofence":
      return {
        icon: "navigate",
        title: "Left its area",
        message: `Up to ${formatMeters(worstValue)} away, limit ${formatMeters(threshold)}`,
      };
  }
}
