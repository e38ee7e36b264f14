import { useQuery } from "@tanstack/react-query";
import { useAlerts } from "@/alerts/hooks/useAlerts";
import { useAnnotations } from "@/annotations/hooks/useAnnotations";
import { readBody, useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";
import type { Alert, BuoyAnnotation, SystemStartEvent } from "@/api/types";

export type LogEntry = { id: string; ts: string } & (
  { annotation: BuoyAnnotation; isUnsent: boolean } | { alert: Alert } | { start: SystemStartEvent }
);

/** A buoy's notes, alerts and system starts, newest first. */
export function useLogEntries(buoyId: string) {
  const api = useApi();
  const { query, annotations, unsentIds } = useAnnotations(buoyId);
  const { data: alerts = [] } = useAlerts(buoyId);
  const { data: starts = [] } = useQuery({
    queryKey: queryKeys.systemStarts(buoyId),
    queryFn: () =>
      readBody(api.GET("/buoys/{id}/system-starts", { params: { path: { id: buoyId } } })),
  });

  const entries: LogEntry[] = [
    ...annotations.map((annotation) => ({
      id: annotation.id,
      ts: annotation.startAt,
      annotation,
      isUnsent: unsentIds.includes(annotation.id),
    })),
    ...alerts.map((alert) => ({ id: alert.id, ts: alert.startedAt, alert })),
    ...starts.map((start) => ({ id: start.id, ts: start.ts, start })),
  ];
  return { query, entries: entries.sort((a, b) => Date.parse(b.ts) - Date.parse(a.ts)) };
}
