import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { Buoy } from "@/api/types";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import MissingResource from "@/connection/MissingResource";

type Props = { children: (buoy: Buoy) => ReactNode };

/** Renders `children` with the buoy that the route's `id` parameter names. */
export default function BuoyLoader({ children }: Props) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBuoys();
  const buoy = query.data?.find((candidate) => candidate.id === id);
  if (buoy) return children(buoy);
  return <MissingResource query={query} resourceName="buoy" listName="Fleet" listHref="/" />;
}
