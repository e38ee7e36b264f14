import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { subscribe } from "valtio";
import { applyChange, flushOutbox, outboxState, type OutboxEntry } from "@/annotations/outbox";
import { useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";
import type { BuoyAnnotation } from "@/api/types";
import { useBuoys } from "@/buoys/hooks/useBuoys";

/** Flushes the outbox when it changes, and whenever a fleet poll shows that the server answers. */
export function useOutboxDelivery(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: buoys, dataUpdatedAt: lastContactMs } = useBuoys();

  useEffect(() => {
    function updateCache(entry: OutboxEntry) {
      queryClient.setQueryData<BuoyAnnotation[]>(
        queryKeys.annotations(entry.annotation.buoyId),
        (annotations = []) => applyChange(annotations, entry),
      );
      queryClient.invalidateQueries({ queryKey: queryKeys.data });
    }

    function flushEntries() {
      const buoyIds = buoys?.map((buoy) => buoy.id) ?? [];
      // A failed entry stays in the outbox, and the Log marks it as not sent.
      flushOutbox(api, buoyIds, updateCache).catch(() => {});
    }

    flushEntries();
    return subscribe(outboxState, flushEntries);
  }, [api, queryClient, buoys, lastContactMs]);
}
