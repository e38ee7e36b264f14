import { StyleSheet, View } from "react-native";
import type { Buoy } from "@/api/types";
import { formatDateTime, formatTimeSpan } from "@/time/formatting";
import AppText from "@/ui/AppText";
import Card from "@/ui/Card";
import IconBadge from "@/ui/IconBadge";
import { layoutStyles } from "@/ui/layout";
import { RADII } from "@/ui/theme";

type Props = { buoy: Buoy; isOnline: boolean; nowMs: number };

function describeStart({ buoy: { systemStartAt, lastRecordAt }, isOnline, nowMs }: Props): string {
  if (!systemStartAt || !lastRecordAt) return "No start recorded";
  // Nothing shows that a silent buoy has stayed up since its last record.
  const uptimeMs = (isOnline ? nowMs : Date.parse(lastRecordAt)) - Date.parse(systemStartAt);
  return `Last start: ${formatDateTime(systemStartAt)}, up ${formatTimeSpan(uptimeMs)}`;
}

export default function SystemStartTicket(props: Props) {
  return (
    <Card accessible style={[layoutStyles.row, styles.ticket]}>
      <IconBadge icon="power" color="accent" />
      <View style={layoutStyles.textColumn}>
        <AppText variant="caption" color="secondaryText">
          System Start
        </AppText>
        <AppText variant="strong" style={styles.text}>
          {describeStart(props)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { gap: 10, padding: 10, borderRadius: RADII.tile },
  text: { letterSpacing: -0.45 },
});
