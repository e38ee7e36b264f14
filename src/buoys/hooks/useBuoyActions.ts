import { useQueryClient } from "@tanstack/react-query";
import { useApi } from "@/api/client";
import type { BuoyInput } from "@/api/types";

export function useBuoyActions() {
  const api = useApi();
  const queryClient = useQueryClient();

  return {
    async saveBuoy(body: BuoyInput, id?: string) {
      if (id) await api.PUT("/buoys/{id}", { params: { path: { id } }, body });
      else await api.POST("/buoys", { body });
      await queryClient.invalidateQueries();
    },
    async setArchived(id: string, isArchived: boolean) {
      await api.PUT("/buoys/{id}/archive", { params: { path: { id } }, body: { isArchived } });
      await queryClient.invalidateQueries();
    },
    async deleteBuoy(id: string) {
      await api.DELETE("/buoys/{id}", { params: { path: { id } } });
      // Not awaited: the form must close before its buoy leaves the list.
      queryClient.invalidateQueries();
    },
  };
}
