import { router, Stack } from "expo-router";
import type { Source } from "@/api/types";
import ConnectionBanner from "@/connection/ConnectionBanner";
import FailureNotice from "@/connection/FailureNotice";
import ImportResults from "@/importReports/components/ImportResults";
import SourceStatusRow from "@/sources/components/SourceStatusRow";
import { useSources } from "@/sources/hooks/useSources";
import { useSyncRequest } from "@/sources/hooks/useSyncRequest";
import { getSourceFailure } from "@/sources/syncStatus";
import { formatDateTime } from "@/time/formatting";
import Button from "@/ui/Button";
import Footnote from "@/ui/Footnote";
import HeaderButton from "@/ui/HeaderButton";
import Notice from "@/ui/Notice";
import Row from "@/ui/Row";
import ScrollScreen from "@/ui/ScrollScreen";
import Section from "@/ui/Section";

type Props = {
  source: Source;
  /** Restricts the totals and problems to one buoy. */
  buoyId?: string;
};

export default function ImportReportScreen({ source, buoyId }: Props) {
  const query = useSources();
  const sync = useSyncRequest();
  const failure = getSourceFailure(source);
  const editSource = () => router.push(`/source/${source.id}/edit`);

  return (
    <ScrollScreen>
      <Stack.Screen
        options={{ headerRight: () => <HeaderButton label="Edit" onPress={editSource} /> }}
      />
      <ConnectionBanner query={query} />
      <Section>
        <SourceStatusRow source={source} />
        {source.lastSyncAt && (
          <Row
            title={failure ? "Last attempt" : "Last sync"}
            value={formatDateTime(source.lastSyncAt)}
          />
        )}
      </Section>
      {failure && source.lastError && (
        <Notice
          color="danger"
          icon="error"
          title={source.lastError}
          action={{ label: "Fix", onPress: editSource }}
        />
      )}
      {!buoyId && source.unassignedCodes.length > 0 && (
        <Section
          title="Codes without a buoy"
          footer="Their files are imported once you add the buoy."
        >
          {source.unassignedCodes.map((code) => (
            <Row
              key={code}
              title={code}
              value="Add buoy"
              onPress={() => router.push(`/buoy/new?code=${code}&sourceId=${source.id}`)}
            />
          ))}
        </Section>
      )}
      <ImportResults sourceId={source.id} buoyId={buoyId} />
      <Button
        icon="sync"
        label="Sync now"
        isBusy={sync.isPending || source.syncProgress !== null}
        onPress={() => sync.mutate({ sourceId: source.id })}
      />
      <Button
        variant="tinted"
        label="Rescan all files"
        isDisabled={sync.isPending}
        onPress={() => sync.mutate({ sourceId: source.id, rescan: true })}
      />
      <FailureNotice
        title="Couldn’t sync"
        error={sync.error}
        onRetry={() => sync.mutate({ ...sync.variables })}
      />
      <Footnote>A rescan reads every file again, whatever its date. It deletes nothing.</Footnote>
    </ScrollScreen>
  );
}
