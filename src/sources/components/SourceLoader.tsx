import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { Source } from "@/api/types";
import MissingResource from "@/connection/MissingResource";
import { useSources } from "@/sources/hooks/useSources";

type Props = { children: (source: Source) => ReactNode };

/** Renders `children` with the source that the route's `id` parameter names. */
export default function SourceLoader({ children }: Props) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSources();
  const source = query.data?.find((candidate) => candidate.id === id);
  if (source) return children(source);
  return (
    <MissingResource query={query} resourceName="source" listName="Sources" listHref="/sources" />
  );
}
