import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { ConnectionError, hasErrorCode } from "@/api/errors";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import LoadingState from "@/ui/LoadingState";

/** The loading or error state of a query that has no data. */
export default function QueryFallback({ error }: { error: Error | null }) {
  const queryClient = useQueryClient();
  if (!error) return <LoadingState />;

  if (hasErrorCode(error, "unauthorized")) {
    return (
      <EmptyState icon="key" title="Access token needed" message={error.message}>
        <Button label="Enter token" onPress={() => router.push("/server")} />
      </EmptyState>
    );
  }
  const isOffline = error instanceof ConnectionError;
  return (
    <EmptyState
      icon={isOffline ? "disconnected" : "warning"}
      title={isOffline ? "No connection" : "Couldn’t load this"}
      message={error.message}
    >
      <Button label="Retry" onPress={() => queryClient.invalidateQueries()} />
    </EmptyState>
  );
}
