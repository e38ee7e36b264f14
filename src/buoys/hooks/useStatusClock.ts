import { POLL_INTERVAL_MS } from "@/api/queryClient";
import type { Buoy } from "@/api/types";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import { getBuoyStatus } from "@/buoys/status";
import { useNow } from "@/time/useNow";

/** The current time, and each buoy's status at that time. */
export function useStatusClock() {
  const { dataUpdatedAt, isError } = useBuoys();
  // A response can be newer than the last tick of the clock.
  const nowMs = Math.max(useNow(), dataUpdatedAt);
  const isCached = isError || nowMs - dataUpdatedAt > 2 * POLL_INTERVAL_MS;
  const cachedAtMs = isCached ? dataUpdatedAt : null;
  return { nowMs, getStatus: (buoy: Buoy) => getBuoyStatus(buoy, nowMs, cachedAtMs) };
}
