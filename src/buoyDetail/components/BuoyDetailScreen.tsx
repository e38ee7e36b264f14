import { router, Stack } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import type { Buoy } from "@/api/types";
import BuoyLinks from "@/buoyDetail/components/BuoyLinks";
import ParameterGrid from "@/buoyDetail/components/ParameterGrid";
import PositionCard from "@/buoyDetail/components/PositionCard";
import SystemStartTicket from "@/buoyDetail/components/SystemStartTicket";
import StatusChip from "@/buoys/components/StatusChip";
import UnconfirmedStatusNote from "@/buoys/components/UnconfirmedStatusNote";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import { useStatusClock } from "@/buoys/hooks/useStatusClock";
import ConnectionBanner from "@/connection/ConnectionBanner";
import { updateDeviceSettings } from "@/settings/deviceSettings";
import FailingSourceNotices from "@/sources/components/FailingSourceNotices";
import { formatAge } from "@/time/formatting";
import AppText from "@/ui/AppText";
import HeaderButton from "@/ui/HeaderButton";
import { layoutStyles } from "@/ui/layout";
import ScrollScreen from "@/ui/ScrollScreen";

const MAX_LARGE_TITLE_LENGTH = 24;

export default function BuoyDetailScreen({ buoy }: { buoy: Buoy }) {
  const query = useBuoys();
  const { nowMs, getStatus } = useStatusClock();
  const status = getStatus(buoy);

  useEffect(() => {
    updateDeviceSettings({ lastViewedBuoyId: buoy.id });
  }, [buoy.id]);

  const headerActions = (
    <View style={styles.actions}>
      <HeaderButton
        icon="share"
        label="Export CSV"
        onPress={() => router.push(`/export?buoyId=${buoy.id}`)}
      />
      <HeaderButton label="Edit" onPress={() => router.push(`/buoy/${buoy.id}/edit`)} />
    </View>
  );

  return (
    <ScrollScreen>
      <Stack.Screen options={{ headerRight: () => headerActions }} />
      <View style={styles.heading}>
        <View style={[layoutStyles.wrappingRow, styles.titleLine]}>
          <AppText
            role="heading"
            variant={buoy.name.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "largeTitle"}
            style={layoutStyles.shrinkable}
          >
            {buoy.name}
          </AppText>
          <StatusChip status={status} />
        </View>
        <AppText color="secondaryText">
          {buoy.code} ·{" "}
          {buoy.lastRecordAt
            ? `last record ${formatAge(buoy.lastRecordAt, nowMs)}`
            : "no records yet"}
        </AppText>
        {status === "unconfirmed" && <UnconfirmedStatusNote />}
      </View>
      <ConnectionBanner query={query} />
      <FailingSourceNotices sourceId={buoy.sourceId} />
      <SystemStartTicket buoy={buoy} isOnline={status === "online"} nowMs={nowMs} />
      <ParameterGrid buoy={buoy} nowMs={nowMs} />
      <PositionCard buoy={buoy} status={status} nowMs={nowMs} />
      <BuoyLinks buoy={buoy} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: 8 },
  heading: { gap: 2 },
  titleLine: { justifyContent: "space-between", rowGap: 4 },
});
