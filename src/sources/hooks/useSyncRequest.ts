import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useApi } from "@/api/client";
import type { SyncRequest } from "@/api/types";

export function useSyncRequest() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: SyncRequest) => api.POST("/sync", { body }),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
