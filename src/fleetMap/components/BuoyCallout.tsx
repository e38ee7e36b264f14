import { upperFirst } from "es-toolkit/string";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import StatusChip from "@/buoys/components/StatusChip";
import type { MappedBuoy } from "@/fleetMap/clusters";
import { projectToScreen } from "@/map/mercator";
import type { MapBounds } from "@/services/mapTypes";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { formatPosition, useDistanceUnit } from "@/settings/units";
import { formatAge, formatRecentTime } from "@/time/formatting";
import { computeDrift, describeDrift } from "@/trajectories/drift";
import AppText from "@/ui/AppText";
import Card from "@/ui/Card";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layout";
import { FADE_DURATION_MS, FLOATING_SHADOW } from "@/ui/theme";
import Touchable from "@/ui/Touchable";
import type { Size } from "@/ui/useLayoutSize";

const WIDTH = 288;
const MARKER_CLEARANCE = 26;

type Props = MappedBuoy & { liveBounds: SharedValue<MapBounds>; mapSize: Size; nowMs: number };

/** Drawn above the map, because the callouts of Google Maps cannot hold a pressable view. */
export default function BuoyCallout({ buoy, fix, status, liveBounds, mapSize, nowMs }: Props) {
  const { coordinateFormat } = useDeviceSettings();
  const distanceUnit = useDistanceUnit();
  const drift = computeDrift(buoy.recentFixes);
  const anchorStyle = useAnimatedStyle(() => {
    const { x, y } = projectToScreen(fix, liveBounds.get(), mapSize);
    return { transform: [{ translateX: x - WIDTH / 2 }, { translateY: y - mapSize.height }] };
  });

  return (
    <Animated.View style={[styles.anchor, anchorStyle]}>
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)}>
        <Touchable
          accessibilityHint="Opens the buoy"
          onPress={() => router.push(`/buoy/${buoy.id}`)}
        >
          <Card style={styles.card}>
            <View style={layoutStyles.row}>
              <AppText variant="title" numberOfLines={2} style={layoutStyles.flexible}>
                {buoy.name}
              </AppText>
              <StatusChip status={status} />
            </View>
            <View style={layoutStyles.row}>
              <View style={layoutStyles.textColumn}>
                <AppText variant="strong">{formatPosition(fix, coordinateFormat)}</AppText>
                <AppText color="secondaryText">
                  Fix {formatRecentTime(fix.ts, nowMs)}, {formatAge(fix.ts, nowMs)}
                </AppText>
                {drift && (
                  <AppText color="secondaryText">
                    {upperFirst(describeDrift(drift, distanceUnit))}
                  </AppText>
                )}
              </View>
              <Icon name="next" color="accent" />
            </View>
          </Card>
        </Touchable>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: 0, bottom: MARKER_CLEARANCE, width: WIDTH },
  card: { gap: 4, paddingVertical: 14, boxShadow: FLOATING_SHADOW },
});
