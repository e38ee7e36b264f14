import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";
import type { SourceInput } from "@/api/types";

export function useSourceActions() {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshSources = () => queryClient.invalidateQueries({ queryKey: queryKeys.sources });

  return {
    async saveSource(body: SourceInput, id?: string) {
      if (id) await api.PUT("/sources/{id}", { params: { path: { id } }, body });
      else await api.POST("/sources", { body });
      await refreshSources();
    },
    async deleteSource(id: string) {
      await api.DELETE("/sources/{id}", { params: { path: { id } } });
      // Not awaited: the form must close before its source leaves the list.
      refreshSources();
    },
  };
}
