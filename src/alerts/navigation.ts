import { router } from "expo-router";
import type { Alert } from "@/api/types";
import { formatDay, serializePeriod, type Period } from "@/dateRanges/periods";
import { DAY_MS } from "@/time/durations";

const MAX_PERIOD_MS = 364 * DAY_MS;

function getEpisodePeriod({ startedAt, resolvedAt }: Alert): Period {
  if (Date.now() - Date.parse(startedAt) < DAY_MS) return { kind: "24h" };
  const endMs = resolvedAt ? Date.parse(resolvedAt) : Date.now();
  const startMs = Math.max(Date.parse(startedAt), endMs - MAX_PERIOD_MS);
  return { kind: "range", firstDay: formatDay(startMs), lastDay: formatDay(endMs) };
}

/** Opens the source, trend, map position or buoy that explains `alert`. */
export function openAlertSubject(alert: Alert): void {
  const { kind, buoyId, sourceId, param } = alert;
  if (sourceId) router.push(`/source/${sourceId}`);
  else if (param)
    router.push(
      `/buoy/${buoyId}/trend?param=${param}&period=${serializePeriod(getEpisodePeriod(alert))}`,
    );
  else if (kind === "geofence") router.dismissTo(`/map?buoyId=${buoyId}&requestId=${Date.now()}`);
  else router.navigate(`/buoy/${buoyId}`);
}
