import { useQuery } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { POLL_INTERVAL_MS } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { isSyncing } from "@/sources/syncStatus";

const PROGRESS_POLL_INTERVAL_MS = 1000;

export function useSources() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.sources,
    queryFn: () => readBody(api.GET("/sources")),
    refetchInterval: ({ state }) =>
      !state.error && state.data?.some(isSyncing) ? PROGRESS_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  });
}
