import { router } from "expo-router";
import { View } from "react-native";
import type { Buoy, ParameterName } from "@/api/types";
import { PARAMETERS } from "@/parameters/definitions";
import { formatStoredValue, formatValueWithUnit, getDisplayUnit } from "@/parameters/display";
import { getValueWarning } from "@/parameters/thresholds";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { formatRecentTime } from "@/time/formatting";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layout";
import { defineThemedStyles, RADII } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

/** A longer health code is set in smaller type. */
const MAX_LARGE_CODE_LENGTH = 5;

type Props = { buoy: Buoy; name: ParameterName; nowMs: number };

export default function ParameterTile({ buoy, name, nowMs }: Props) {
  const styles = useStyles();
  const { label, shortLabel, icon, color } = PARAMETERS[name];
  const unit = getDisplayUnit(name, useDeviceSettings());
  const { value, ts } = buoy.latestValues[name] ?? {};
  const warning = getValueWarning(name, value);
  const timeText = ts && formatRecentTime(ts, nowMs);
  const isLongCode = typeof value === "string" && value.length > MAX_LARGE_CODE_LENGTH;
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
      <AppText
        variant={isLongCode ? "strong" : "value"}
        color={warning?.color ?? (ts ? "text" : "secondaryText")}
      >
        {formatStoredValue(value, unit)}
      </AppText>
      <View style={[layoutStyles.wrappingRow, styles.footer]}>
        <AppText variant="strongCaption" color="secondaryText">
          {unit.symbol}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={layoutStyles.shrinkable}>
          {timeText}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineThemedStyles((theme) => ({
  tile: { flex: 1, gap: 5, padding: 11, borderRadius: RADII.tile, backgroundColor: theme.surface },
  header: { flexDirection: "row", alignItems: "center", gap: 4, marginRight: -8 },
  footer: { minHeight: 16, justifyContent: "space-between", columnGap: 4 },
}));
