import { router } from "expo-router";
import BuoyForm from "@/buoys/components/BuoyForm";
import QueryFallback from "@/connection/QueryFallback";
import { useSources } from "@/sources/hooks/useSources";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import ScrollScreen from "@/ui/ScrollScreen";

type Props = { code?: string; sourceId?: string };

export default function NewBuoyScreen({ code, sourceId }: Props) {
  const { data: sources, error } = useSources();
  const defaultSource =
    sources?.find((source) => source.unassignedCodes.length > 0) ?? sources?.at(-1);
  if (defaultSource) return <BuoyForm buoy={{ code, sourceId: sourceId ?? defaultSource.id }} />;

  return (
    <ScrollScreen>
      {sources ? (
        <EmptyState
          icon="server"
          title="Add a source first"
          message="A buoy needs the FTP server that it uploads to."
        >
          <Button icon="add" label="Add FTP source" onPress={() => router.replace("/source/new")} />
        </EmptyState>
      ) : (
        <QueryFallback error={error} />
      )}
    </ScrollScreen>
  );
}
