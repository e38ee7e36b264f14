import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { queryKeys } from "@/api/queryKeys";
import { useSources } from "@/sources/hooks/useSources";

/** Refetches the fleet while an import makes progress, and all data when a sync ends. */
export function useRefreshAfterSync(): void {
  const queryClient = useQueryClient();
  const { data: sources } = useSources();
  const syncTimes = sources?.map((source) => source.lastSyncAt).join();
  const importedCounts = sources?.map((source) => source.syncProgress?.importedFileCount).join("");
  const previousSyncTimesRef = useRef(syncTimes);

  useEffect(() => {
    // The first list after start-up reports no new sync.
    if (previousSyncTimesRef.current !== undefined) {
      queryClient.invalidateQueries({ queryKey: queryKeys.data });
    }
    previousSyncTimesRef.current = syncTimes;
  }, [queryClient, syncTimes]);

  useEffect(() => {
    if (!importedCounts) return;
    queryClient.invalidateQueries({ queryKey: queryKeys.buoys }, { cancelRefetch: false });
  }, [queryClient, importedCounts]);
}
