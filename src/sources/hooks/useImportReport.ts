import { useQuery } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";

export function useImportReport(sourceId: string, buoyId?: string) {
  const api = useApi();
  const params = { path: { id: sourceId }, query: { buoyId } };
  return useQuery({
    queryKey: queryKeys.importReport(params),
    queryFn: () => readBody(api.GET("/sources/{id}/import-report", { params })),
  });
}
