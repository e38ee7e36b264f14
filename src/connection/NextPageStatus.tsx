import { ActivityIndicator } from "react-native";
import FailureNotice from "@/connection/FailureNotice";
import { loadNextPage, type PagedQueryState } from "@/connection/queryState";

/** The footer of a paged list. */
export default function NextPageStatus({ query }: { query: PagedQueryState }) {
  if (query.isFetchingNextPage) return <ActivityIndicator aria-label="Loading more" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <FailureNotice
      title="Couldn’t load more"
      error={query.error}
      onRetry={() => loadNextPage(query)}
    />
  );
}
