import { router, Stack, type Href } from "expo-router";
import QueryFallback from "@/connection/QueryFallback";
import type { QueryState } from "@/connection/queryState";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import ScrollScreen from "@/ui/ScrollScreen";

type Props = { query: QueryState; resourceName: string; listName: string; listHref: Href };

/** The screen for a resource that is not in the list of `query`, or not yet. */
export default function MissingResource({ query, resourceName, listName, listHref }: Props) {
  return (
    <ScrollScreen>
      <Stack.Screen options={{ headerRight: undefined }} />
      {query.data && !query.error && !query.isFetching ? (
        <EmptyState
          icon="noData"
          title={`This ${resourceName} was deleted`}
          message="Someone on your team removed it."
        >
          <Button label={`Back to ${listName}`} onPress={() => router.dismissTo(listHref)} />
        </EmptyState>
      ) : (
        <QueryFallback error={query.error} />
      )}
    </ScrollScreen>
  );
}
