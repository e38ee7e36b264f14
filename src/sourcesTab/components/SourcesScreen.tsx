import { router } from "expo-router";
import ConnectionBanner from "@/connection/ConnectionBanner";
import QueryFallback from "@/connection/QueryFallback";
import DisplaySections from "@/settings/components/DisplaySections";
import NotificationSection from "@/settings/components/NotificationSection";
import SourceStatusRow from "@/sources/components/SourceStatusRow";
import { usePullToSync } from "@/sources/hooks/usePullToSync";
import { useSources } from "@/sources/hooks/useSources";
import SyncSection from "@/sourcesTab/components/SyncSection";
import IconButton from "@/ui/IconButton";
import Row from "@/ui/Row";
import ScrollScreen from "@/ui/ScrollScreen";
import Section from "@/ui/Section";
import TabScreen from "@/ui/TabScreen";

function openNewSourceForm() {
  router.push("/source/new");
}

export default function SourcesScreen() {
  const query = useSources();
  const { refreshControl, failureNotice } = usePullToSync();

  return (
    <TabScreen
      title="Sources"
      actions={<IconButton icon="add" label="New FTP source" onPress={openNewSourceForm} />}
    >
      <ScrollScreen refreshControl={refreshControl}>
        <ConnectionBanner query={query} />
        {failureNotice}
        <Section>
          {!query.data && <QueryFallback error={query.error} />}
          {query.data?.length === 0 && (
            <Row
              badge={{ icon: "add", color: "accent" }}
              title="No sources yet"
              subtitle="Add the FTP server that your buoys upload to."
              onPress={openNewSourceForm}
            />
          )}
          {query.data?.map((source) => (
            <SourceStatusRow
              key={source.id}
              source={source}
              onPress={() => router.push(`/source/${source.id}`)}
            />
          ))}
        </Section>
        <SyncSection />
        <DisplaySections />
        <NotificationSection />
        <Section>
          <Row title="Export CSV" onPress={() => router.push("/export")} />
          <Row title="About and privacy" onPress={() => router.push("/about")} />
        </Section>
      </ScrollScreen>
    </TabScreen>
  );
}
