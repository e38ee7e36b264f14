import type { Buoy, Fix } from "@/api/types";
import { MINUTE_MS } from "@/time/durations";
import type { IconName } from "@/ui/icons";
import type { ColorRole } from "@/ui/theme";

/** "unconfirmed" is offline by the clock, but was online when the phone last reached the server. */
export type BuoyStatus = "online" | "offline" | "unconfirmed" | "noData" | "archived";

type StatusAppearance = { label: string; icon: IconName; color: ColorRole };

export const STATUS_APPEARANCES: Record<BuoyStatus, StatusAppearance> = {
  online: { label: "Online", icon: "success", color: "success" },
  offline: { label: "Offline", icon: "error", color: "danger" },
  unconfirmed: { label: "Offline", icon: "disconnected", color: "secondaryText" },
  noData: { label: "No data", icon: "noData", color: "secondaryText" },
  archived: { label: "Archived", icon: "archive", color: "secondaryText" },
};

/** `cachedAtMs` is the time of the fleet data while it cannot be refreshed, otherwise null. */
export function getBuoyStatus(buoy: Buoy, nowMs: number, cachedAtMs: number | null): BuoyStatus {
  if (buoy.archivedAt) return "archived";
  if (!buoy.lastRecordAt) return "noData";
  const offlineAfterMs = Date.parse(buoy.lastRecordAt) + buoy.offlineThresholdMin * MINUTE_MS;
  if (nowMs <= offlineAfterMs) return "online";
  return cachedAtMs !== null && cachedAtMs <= offlineAfterMs ? "unconfirmed" : "offline";
}

/** A healthy buoy's last record can be one upload interval plus one sync interval old. */
export function canAppearOffline(
  buoy: Pick<Buoy, "uploadIntervalMin" | "offlineThresholdMin">,
  syncIntervalMin: number,
): boolean {
  return buoy.uploadIntervalMin + syncIntervalMin > buoy.offlineThresholdMin;
}

export function getLastFix({ lastLat, lastLon, lastFixAt }: Buoy): Fix | null {
  if (lastLat === null || lastLon === null || lastFixAt === null) return null;
  return { lat: lastLat, lon: lastLon, ts: lastFixAt };
}
