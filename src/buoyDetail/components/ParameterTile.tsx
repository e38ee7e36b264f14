import dayjs from "dayjs";
import { router } from "expo-router";
import { View } from "react-native";
import type { Buoy, ParameterName } from "@/api/types";
import { PARAMETERS } from "@/parameters/definitions";
import { formatStoredValue, formatValueWithUnit, getDisplayUnit } from "@/parameters/display";
import { getValueWarning } from "@/parameters/thresholds";
import { useDeviceSettings } from "@/settings/deviceSettings";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import { defineThemedStyles, RADII } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

/** Longer text is set in smaller type. Capital letters are wider than digits. */
const MAX_LARGE_NUMBER_LENGTH = 6;
const MAX_LARGE_CODE_LENGTH = 5;

type Props = { buoy: Buoy; name: ParameterName; nowMs: number };

export default function ParameterTile({ buoy, name, nowMs }: Props) {
  const styles = useThemedStyles();
  const { label, shortLabel, icon, color } = PARAMETERS[name];
  const unit = getDisplayUnit(name, useDeviceSettings());
  const { value, ts } = buoy.latestValues[name] ?? {};
  const warning = getValueWarning(name, value);

  const valueText = formatStoredValue(value, unit);
  const maxLargeLength = name === "health" ? MAX_LARGE_CODE_LENGTH : MAX_LARGE_NUMBER_LENGTH;
  const hasDate = ts !== undefined && !dayjs(ts).isSame(nowMs, "day");
  const timeText = ts && dayjs(ts).format(hasDate ? "D MMM HH:mm" : "HH:mm");
  const spokenParts = ts
    ? [formatValueWithUnit(value, unit), warning?.label, timeText]
    : ["no value"];

  return (
    <Touchable
      aria-label={[label, ...spokenParts].filter(Boolean).join(", ")}
      accessibilityHint="Opens the trend"
      onPress={() => router.push(`/buoy/${buoy.id}/trend?param=${name}`)}
      style={styles.tile}
    >
      <View style={styles.header}>
        <Icon name={warning ? "warning" : icon} color={warning?.color ?? color} size={16} />
        <AppText variant="strongCaption">{shortLabel}</AppText>
      </View>
      <View style={styles.value}>
        <AppText
          variant={valueText.length > maxLargeLength ? "title" : "value"}
          color={warning?.color ?? (ts ? "text" : "secondaryText")}
          numberOfLines={1}
        >
          {valueText}
        </AppText>
      </View>
      <View style={!hasDate && styles.inlineFooter}>
        <AppText variant="strongCaption" color="secondaryText" style={styles.unit}>
          {unit.symbol}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {timeText}
        </AppText>
      </View>
    </Touchable>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  tile: { flex: 1, gap: 5, padding: 10, borderRadius: RADII.tile, backgroundColor: theme.surface },
  header: { flexDirection: "row", alignItems: "center", gap: 4, marginRight: -8 },
  value: { minHeight: 29, justifyContent: "center" },
  inlineFooter: { flexDirection: "row", justifyContent: "space-between" },
  unit: { minHeight: 16 },
}));
