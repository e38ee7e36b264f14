import { useEffect, useState } from "react";
import FailureNotice from "@/connection/FailureNotice";
import { useServices } from "@/services/context";
import { useSources } from "@/sources/hooks/useSources";
import { useSyncRequest } from "@/sources/hooks/useSyncRequest";
import { isSyncing } from "@/sources/syncStatus";
import { useAppTheme } from "@/ui/theme";

/** A long import continues without the spinner; the screens show its progress. */
const MAX_SPINNER_DURATION_MS = 10_000;

/** Returns a scroll view's `refreshControl`, and the notice for a sync that could not start. */
export function usePullToSync() {
  const { RefreshControl } = useServices();
  const theme = useAppTheme();
  const { data: sources = [] } = useSources();
  const syncRequest = useSyncRequest();
  const [isPullRecent, setIsPullRecent] = useState(false);

  useEffect(() => {
    if (!isPullRecent) return;
    const timer = setTimeout(() => setIsPullRecent(false), MAX_SPINNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPullRecent]);

  function startSync() {
    setIsPullRecent(true);
    syncRequest.mutate({});
  }

  return {
    refreshControl: (
      <RefreshControl
        refreshing={syncRequest.isPending || (isPullRecent && sources.some(isSyncing))}
        onRefresh={startSync}
        tintColor={theme.secondaryText}
        colors={[theme.accent]}
        progressBackgroundColor={theme.surface}
      />
    ),
    failureNotice: (
      <FailureNotice title="Couldn’t sync" error={syncRequest.error} onRetry={startSync} />
    ),
  };
}
