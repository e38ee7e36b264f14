import { skipToken, useQuery } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";
import type { Buoy } from "@/api/types";
import { resolvePeriod, type PresetKind } from "@/dateRanges/periods";
import { serializeRange } from "@/time/durations";

/**
 * The drift track that ends at the buoy's last fix. Until it has loaded, `segments` holds the
 * recent fixes from the fleet data, which are available offline.
 */
export function useTrajectory(buoy: Buoy | undefined, kind: PresetKind) {
  const api = useApi();
  const { id, lastFixAt, recentFixes = [] } = buoy ?? {};

  function fetchTrajectory(buoyId: string, endAt: string) {
    const query = serializeRange(resolvePeriod({ kind }, Date.parse(endAt)));
    return readBody(api.GET("/buoys/{id}/trajectory", { params: { path: { id: buoyId }, query } }));
  }

  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.trajectory({ id, kind }),
    queryFn: id && lastFixAt ? () => fetchTrajectory(id, lastFixAt) : skipToken,
  });
  return { segments: data?.segments ?? [recentFixes], hasFailed: isError && !data, refetch };
}
