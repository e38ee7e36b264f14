import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import type { Buoy } from "@/api/types";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import { useStatusClock } from "@/buoys/hooks/useStatusClock";
import ConnectionBanner from "@/connection/ConnectionBanner";
import BuoyCard from "@/fleet/components/BuoyCard";
import SearchField from "@/fleet/components/SearchField";
import { buildFilterOptions, selectEntries, type FleetFilter } from "@/fleet/fleetList";
import FailingSourceNotices from "@/sources/components/FailingSourceNotices";
import { usePullToSync } from "@/sources/hooks/usePullToSync";
import ChipBar from "@/ui/ChipBar";
import EmptyState from "@/ui/EmptyState";
import { useScrollContentStyle } from "@/ui/layout";
import { GAP } from "@/ui/theme";

const MAX_BUOY_COUNT_WITHOUT_SEARCH = 8;

export default function FleetList({ buoys }: { buoys: Buoy[] }) {
  const query = useBuoys();
  const { nowMs, getStatus } = useStatusClock();
  const { refreshControl, failureNotice } = usePullToSync();
  const [filter, setFilter] = useState<FleetFilter>("all");
  const [searchText, setSearchText] = useState("");
  const entries = buoys.map((buoy) => ({ buoy, status: getStatus(buoy) }));
  const hasSearch = buoys.length > MAX_BUOY_COUNT_WITHOUT_SEARCH || searchText !== "";

  return (
    <FlatList
      data={selectEntries(entries, filter, searchText)}
      keyExtractor={({ buoy }) => buoy.id}
      renderItem={({ item }) => <BuoyCard buoy={item.buoy} status={item.status} nowMs={nowMs} />}
      initialNumToRender={8}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useScrollContentStyle()}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionBanner query={query} />
          {failureNotice}
          <FailingSourceNotices />
          {hasSearch && <SearchField value={searchText} onChange={setSearchText} />}
          <ChipBar
            label="Status filter"
            options={buildFilterOptions(entries, filter)}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No matching buoys"
          message="Try another name, code or filter."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: GAP } });
