import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";
import { buildTimeTicks } from "@/charts/scales";
import { getTimeRatio } from "@/charts/viewport";
import type { TimeRange } from "@/time/durations";
import AppText from "@/ui/AppText";
import { useAppTheme } from "@/ui/theme";

const TICK_WIDTH = 54;
/** A label closer to an edge than this would be cut off. */
const EDGE_CLEARANCE = 19;

type AxisProps = { viewport: DerivedValue<TimeRange>; width: number };

function TimeTick({
  timeMs,
  label,
  viewport,
  width,
}: AxisProps & { timeMs: number; label: string }) {
  const theme = useAppTheme();
  const positionStyle = useAnimatedStyle(() => {
    const x = getTimeRatio(viewport.get(), timeMs) * width;
    const isVisible = x >= EDGE_CLEARANCE && x <= width - EDGE_CLEARANCE;
    return { opacity: isVisible ? 1 : 0, transform: [{ translateX: x - TICK_WIDTH / 2 }] };
  });
  return (
    <Animated.View style={[styles.tick, positionStyle]}>
      <View style={[styles.tickLine, { backgroundColor: theme.separator }]} />
      <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
        {label}
      </AppText>
    </Animated.View>
  );
}

export default function TimeAxis({
  visibleRange,
  viewport,
  width,
}: AxisProps & { visibleRange: TimeRange }) {
  return (
    <View style={styles.axis}>
      {buildTimeTicks(visibleRange, width).map((tick) => (
        <TimeTick key={tick.timeMs} {...tick} viewport={viewport} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 24 },
  tick: { position: "absolute", top: -1, width: TICK_WIDTH, alignItems: "center", gap: 3 },
  tickLine: { width: 1, height: 5 },
});
