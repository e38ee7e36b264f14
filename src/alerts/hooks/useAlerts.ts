import { useQuery } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { POLL_INTERVAL_MS } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";

/** The alerts of the fleet, or of the buoy with `buoyId`. */
export function useAlerts(buoyId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.alerts(buoyId),
    queryFn: () => readBody(api.GET("/alerts", { params: { query: { buoyId } } })),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
