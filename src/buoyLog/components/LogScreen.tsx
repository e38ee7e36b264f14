import { router, Stack } from "expo-router";
import type { Buoy } from "@/api/types";
import LogEntryRow from "@/buoyLog/components/LogEntryRow";
import { useLogEntries } from "@/buoyLog/hooks/useLogEntries";
import ConnectionBanner from "@/connection/ConnectionBanner";
import QueryFallback from "@/connection/QueryFallback";
import { useNow } from "@/time/useNow";
import AppText from "@/ui/AppText";
import EmptyState from "@/ui/EmptyState";
import HeaderButton from "@/ui/HeaderButton";
import ListScreen from "@/ui/ListScreen";

export default function LogScreen({ buoy }: { buoy: Buoy }) {
  const { query, entries } = useLogEntries(buoy.id);
  const nowMs = useNow();

  return (
    <>
      <Stack.Screen
        options={{
          headerRight: () => (
            <HeaderButton
              isIconOnly
              icon="add"
              label="Add note"
              onPress={() => router.push(`/buoy/${buoy.id}/note`)}
            />
          ),
        }}
      />
      <ListScreen
        header={
          <>
            <ConnectionBanner query={query} />
            <AppText role="heading" variant="heading">
              {buoy.name}
            </AppText>
          </>
        }
        placeholder={
          query.data ? (
            <EmptyState
              icon="note"
              title="Nothing logged yet"
              message="System starts, alerts and your team’s notes appear here."
            />
          ) : (
            <QueryFallback error={query.error} />
          )
        }
        items={entries}
        getKey={(entry) => entry.id}
        renderRow={(entry) => <LogEntryRow entry={entry} nowMs={nowMs} />}
      />
    </>
  );
}
