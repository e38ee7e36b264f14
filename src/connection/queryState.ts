import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";

/** The part of a React Query result that the connection components read. */
export type QueryState = Pick<UseQueryResult, "data" | "dataUpdatedAt" | "error" | "isFetching">;

export type PagedQueryState = UseInfiniteQueryResult;

export function loadNextPage(query: PagedQueryState): void {
  if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
}
