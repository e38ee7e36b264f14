import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { projectValue, type ValueAxis } from "@/charts/scales";
import { findNearestPoint, type ChartSeries } from "@/charts/series";
import { getCursorToleranceMs, getTimeRatio } from "@/charts/viewport";
import type { TimeRange } from "@/time/durations";
import { defineThemedStyles, useAppTheme } from "@/ui/theme";
import type { Size } from "@/ui/useLayoutSize";

const DOT_SIZE = 14;

type PlottedSeries = ChartSeries & { axis: ValueAxis };
type CursorProps = {
  cursorMs: SharedValue<number | null>;
  viewport: SharedValue<TimeRange>;
  plot: Size;
};

function CursorDot({ data, axis, color, cursorMs, viewport, plot }: PlottedSeries & CursorProps) {
  const styles = useThemedStyles();
  const backgroundColor = useAppTheme()[color];
  const positionStyle = useAnimatedStyle(() => {
    const timeMs = cursorMs.get();
    const point =
      timeMs === null ? null : findNearestPoint(data, timeMs, getCursorToleranceMs(viewport.get()));
    if (!point) return { opacity: 0 };
    const translateX = getTimeRatio(viewport.get(), point.timeMs) * plot.width;
    const translateY = projectValue(axis, point.value, plot.height);
    return { opacity: 1, transform: [{ translateX }, { translateY }] };
  });
  return <Animated.View style={[styles.dot, { backgroundColor }, positionStyle]} />;
}

export default function Crosshair({
  series,
  cursorMs,
  viewport,
  plot,
}: CursorProps & { series: PlottedSeries[] }) {
  const styles = useThemedStyles();
  const lineStyle = useAnimatedStyle(() => {
    const timeMs = cursorMs.get();
    if (timeMs === null) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [{ translateX: getTimeRatio(viewport.get(), timeMs) * plot.width }],
    };
  });
  return (
    <>
      <Animated.View style={[styles.line, { height: plot.height }, lineStyle]} />
      {series.map((item, index) => (
        <CursorDot key={index} {...item} cursorMs={cursorMs} viewport={viewport} plot={plot} />
      ))}
    </>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  line: { position: "absolute", top: 0, left: -0.5, width: 1, backgroundColor: theme.text },
  dot: {
    position: "absolute",
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: theme.surface,
  },
}));
