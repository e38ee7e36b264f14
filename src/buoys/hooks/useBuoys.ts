import { useQuery } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { POLL_INTERVAL_MS } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";

export function useBuoys() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.buoys,
    queryFn: () => readBody(api.GET("/buoys")),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
