import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import StatusChip from "@/buoys/components/StatusChip";
import UnconfirmedStatusNote from "@/buoys/components/UnconfirmedStatusNote";
import Sparkline from "@/fleet/components/Sparkline";
import type { FleetEntry } from "@/fleet/fleetList";
import { formatStoredValue, getDisplayUnit } from "@/parameters/display";
import { getValueWarning } from "@/parameters/thresholds";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { formatAge } from "@/time/formatting";
import AppText from "@/ui/AppText";
import Card from "@/ui/Card";
import IconLabel from "@/ui/IconLabel";
import { layoutStyles } from "@/ui/layout";
import Metric from "@/ui/Metric";
import { formatDecimal } from "@/ui/numbers";
import Touchable from "@/ui/Touchable";

type Props = FleetEntry & { nowMs: number };

export default function BuoyCard({ buoy, status, nowMs }: Props) {
  const temperatureUnit = getDisplayUnit("temp_c", useDeviceSettings());
  const { temp_c: temperature, batt_v: battery, health } = buoy.latestValues;
  const batteryWarning = getValueWarning("batt_v", battery?.value);
  const isOnline = status === "online";
  const valueColor = isOnline ? "text" : "secondaryText";

  return (
    <Touchable onPress={() => router.push(`/buoy/${buoy.id}`)}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={layoutStyles.textColumn}>
            <AppText variant="title">{buoy.name}</AppText>
            <AppText color="secondaryText">
              {buoy.code} ·{" "}
              {buoy.lastRecordAt ? formatAge(buoy.lastRecordAt, nowMs) : "no records yet"}
            </AppText>
          </View>
          <StatusChip status={status} />
        </View>
        <View style={styles.values}>
          <Metric
            label="Water"
            value={formatStoredValue(temperature?.value, temperatureUnit)}
            unit={temperatureUnit.symbol}
            color={valueColor}
            style={styles.metric}
          />
          <Metric
            label={batteryWarning ? `Battery ${batteryWarning.label.toLowerCase()}` : "Battery"}
            value={formatDecimal(battery?.value)}
            unit="V"
            color={batteryWarning?.color ?? valueColor}
            style={styles.metric}
          />
          <Sparkline
            segments={buoy.temperatureSparkline}
            color={isOnline ? "accent" : "secondaryText"}
          />
        </View>
        {getValueWarning("health", health?.value) && (
          <IconLabel icon="warning" color="warning" text={`Health warning: ${health?.value}`} />
        )}
        {status === "unconfirmed" && <UnconfirmedStatusNote />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  values: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: 8 },
  metric: { minWidth: 94 },
});
