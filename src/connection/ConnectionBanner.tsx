import { useQueryClient } from "@tanstack/react-query";
import { ApiError } from "@/api/errors";
import type { QueryState } from "@/connection/queryState";
import { useIsPhoneOnline } from "@/connection/useIsPhoneOnline";
import { formatRecentTime } from "@/time/formatting";
import { useNow } from "@/time/useNow";
import Notice from "@/ui/Notice";

/** Says how old the data of `query` is while it cannot be refreshed. */
export default function ConnectionBanner({ query }: { query: QueryState }) {
  const queryClient = useQueryClient();
  const isPhoneOnline = useIsPhoneOnline();
  const nowMs = useNow();
  if (query.data === undefined || (isPhoneOnline && !query.error)) return null;

  const serverError = isPhoneOnline && query.error instanceof ApiError ? query.error : null;
  const cause = isPhoneOnline
    ? "This phone can’t reach the server."
    : "This phone has no connection.";
  const dataTime = formatRecentTime(query.dataUpdatedAt, nowMs);
  return (
    <Notice
      color="warning"
      icon="disconnected"
      title={`${serverError ? "Can’t refresh" : "Offline"} — showing data from ${dataTime}`}
      message={serverError?.message ?? cause}
      action={{
        label: "Retry",
        isBusy: query.isFetching,
        onPress: () => queryClient.invalidateQueries(),
      }}
    />
  );
}
