import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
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

  async function fetchTrajectory(buoyId: string, endAt: string) {
    const query = serializeRange(resolvePeriod({ kind }, Date.parse(endAt)));
    const params = { path: { id: buoyId }, query };
    return { endAt, ...(await readBody(api.GET("/buoys/{id}/trajectory", { params }))) };
  }

  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.trajectory({ id, kind }),
    queryFn: id && lastFixAt ? () => fetchTrajectory(id, lastFixAt) : skipToken,
  });
  // `lastFixAt` is not part of the key, which keeps one cache entry per buoy and length.
  const isOutdated = data !== undefined && lastFixAt && data.endAt !== lastFixAt;
  useEffect(() => {
    if (isOutdated) refetch();
  }, [isOutdated, lastFixAt, refetch]);

  return { segments: data?.segments ?? [recentFixes], hasFailed: isError && !data, refetch };
}
