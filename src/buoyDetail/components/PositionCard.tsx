import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import type { Buoy } from "@/api/types";
import PositionMap from "@/buoyDetail/components/PositionMap";
import { getLastFix, type BuoyStatus } from "@/buoys/status";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { formatPosition, useDistanceUnit } from "@/settings/units";
import { formatRecentTime } from "@/time/formatting";
import { computeDrift, describeDrift } from "@/trajectories/drift";
import AppText from "@/ui/AppText";
import Button from "@/ui/Button";
import Card from "@/ui/Card";
import { layoutStyles } from "@/ui/layout";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { GAP, SCREEN_MARGIN } from "@/ui/theme";

type Props = { buoy: Buoy; status: BuoyStatus; nowMs: number };

export default function PositionCard({ buoy, status, nowMs }: Props) {
  const { coordinateFormat } = useDeviceSettings();
  const distanceUnit = useDistanceUnit();
  const fix = getLastFix(buoy);
  const drift = computeDrift(buoy.recentFixes);

  if (!fix) {
    return (
      <Section>
        <Row
          badge={{ icon: "noPosition", color: "secondaryText" }}
          title="No position"
          subtitle="This buoy hasn’t reported a GPS fix."
        />
      </Section>
    );
  }
  return (
    <Card style={styles.card}>
      <PositionMap buoy={buoy} fix={fix} status={status} />
      <View style={[layoutStyles.row, styles.caption]}>
        <View style={layoutStyles.textColumn}>
          <AppText variant="title" selectable>
            {formatPosition(fix, coordinateFormat)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Fix {formatRecentTime(fix.ts, nowMs)}
            {drift && ` · ${describeDrift(drift, distanceUnit)}`}
          </AppText>
        </View>
        <Button
          isCompact
          variant="tinted"
          icon="navigate"
          label="Find"
          onPress={() => router.push(`/buoy/${buoy.id}/find`)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  caption: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: GAP },
});
