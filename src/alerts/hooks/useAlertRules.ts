import { useQuery, useQueryClient } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { TRANSIENT_QUERY } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import type { AlertRules } from "@/api/types";

export function useAlertRules(buoyId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { id: buoyId } };
  const query = useQuery({
    queryKey: queryKeys.alertRules(buoyId),
    queryFn: () => readBody(api.GET("/buoys/{id}/alert-rules", { params })),
    ...TRANSIENT_QUERY,
    // A form that starts from cached rules would overwrite a teammate's changes.
    gcTime: 0,
  });

  async function saveRules(body: AlertRules) {
    await api.PUT("/buoys/{id}/alert-rules", { params, body });
    await queryClient.invalidateQueries({ queryKey: queryKeys.data });
  }
  return { query, saveRules };
}
