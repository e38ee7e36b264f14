import { router } from "expo-router";
import ConnectionBanner from "@/connection/ConnectionBanner";
import QueryFallback from "@/connection/QueryFallback";
import FailingSourceNotices from "@/sources/components/FailingSourceNotices";
import { useSources } from "@/sources/hooks/useSources";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";

export default function EmptyFleet() {
  const query = useSources();
  if (!query.data) return <QueryFallback error={query.error} />;

  return (
    <>
      <ConnectionBanner query={query} />
      <FailingSourceNotices />
      {query.data.length === 0 ? (
        <EmptyState
          title="No buoys yet"
          message="Start with the FTP server that your buoys upload to."
        >
          <Button icon="add" label="Add FTP source" onPress={() => router.push("/source/new")} />
        </EmptyState>
      ) : (
        <EmptyState
          title="No buoys yet"
          message="Add your first buoy, and Neritic imports everything it has uploaded."
        >
          <Button icon="add" label="Add buoy" onPress={() => router.push("/buoy/new")} />
        </EmptyState>
      )}
    </>
  );
}
