import { useInfiniteQuery } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { TRANSIENT_QUERY } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import type { ProblemGroup } from "@/api/types";

export function useImportProblems(sourceId: string, { kind, buoyId, column, count }: ProblemGroup) {
  const api = useApi();
  const filter = { kind, buoyId: buoyId ?? undefined, column: column ?? undefined };
  return useInfiniteQuery({
    queryKey: queryKeys.importProblems({ sourceId, ...filter }),
    queryFn: ({ pageParam: offset }) =>
      readBody(
        api.GET("/sources/{id}/import-problems", {
          params: { path: { id: sourceId }, query: { ...filter, offset } },
        }),
      ),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length > 0 && offset + page.length < count ? offset + page.length : null,
    ...TRANSIENT_QUERY,
  });
}
