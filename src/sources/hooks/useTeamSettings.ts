import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";
import type { TeamSettings } from "@/api/types";

export function useTeamSettings() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.teamSettings,
    queryFn: () => readBody(api.GET("/settings")),
  });
}

export function useSaveTeamSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: TeamSettings) => readBody(api.PUT("/settings", { body })),
    onSuccess: (settings) => queryClient.setQueryData(queryKeys.teamSettings, settings),
  });
}
