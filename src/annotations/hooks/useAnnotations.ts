import { useQuery } from "@tanstack/react-query";
import { useSnapshot } from "valtio";
import { applyChange, outboxState, type OutboxEntry } from "@/annotations/outbox";
import { readBody, useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";

/** A buoy's notes on the server, with this phone's unsent changes applied. */
export function useAnnotations(buoyId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.annotations(buoyId),
    queryFn: () =>
      readBody(api.GET("/buoys/{id}/annotations", { params: { path: { id: buoyId } } })),
  });
  const entries = useSnapshot(outboxState).entries as OutboxEntry[];
  const unsentEntries = entries.filter(({ annotation }) => annotation.buoyId === buoyId);

  return {
    query,
    annotations: unsentEntries.reduce(applyChange, query.data ?? []),
    unsentIds: unsentEntries.map(({ annotation }) => annotation.id),
  };
}
