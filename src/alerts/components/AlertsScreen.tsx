import { SectionList, StyleSheet, View } from "react-native";
import AlertRow from "@/alerts/components/AlertRow";
import { useAlerts } from "@/alerts/hooks/useAlerts";
import ConnectionBanner from "@/connection/ConnectionBanner";
import QueryFallback from "@/connection/QueryFallback";
import NotificationSection from "@/settings/components/NotificationSection";
import { useNow } from "@/time/useNow";
import EmptyState from "@/ui/EmptyState";
import GroupItem from "@/ui/GroupItem";
import { useScrollContentStyle } from "@/ui/layout";
import SectionTitle from "@/ui/SectionTitle";
import { GAP } from "@/ui/theme";

export default function AlertsScreen() {
  const query = useAlerts();
  const nowMs = useNow();
  const alerts = query.data ?? [];
  const openAlerts = alerts.filter((alert) => !alert.resolvedAt);
  const sections = [
    { title: "Open", data: openAlerts },
    { title: "Recent", data: alerts.filter((alert) => alert.resolvedAt) },
  ];

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[useScrollContentStyle(), styles.content]}
      ListHeaderComponent={
        <View>
          <ConnectionBanner query={query} />
          {!query.data && <QueryFallback error={query.error} />}
          {query.data && openAlerts.length === 0 && (
            <EmptyState
              icon="bell"
              title="No open alerts"
              message="Neritic watches for silent buoys, low batteries, health warnings and your own limits."
            />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <NotificationSection />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionTitle}>
          <SectionTitle title={section.title} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <GroupItem index={index} itemCount={section.data.length}>
          <AlertRow alert={item} nowMs={nowMs} hasSubjectName />
        </GroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  sectionTitle: { paddingVertical: 8 },
  footer: { gap: GAP, marginTop: GAP },
});
