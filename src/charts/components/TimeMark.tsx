import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { getTimeRatio } from "@/charts/viewport";
import type { TimeRange } from "@/time/durations";
import Icon from "@/ui/Icon";
import { defineThemedStyles, getTint } from "@/ui/theme";
import type { Size } from "@/ui/useLayoutSize";

const ICON_SIZE = 15;

export type ChartMark = TimeRange & { id: string; isShaded: boolean };

type Props = { mark: ChartMark; viewport: SharedValue<TimeRange>; plot: Size };

/** A note's time or period. */
export default function TimeMark({ mark, viewport, plot }: Props) {
  const styles = useThemedStyles();

  function projectTime(timeMs: number, currentViewport: TimeRange) {
    "worklet";
    const x = getTimeRatio(currentViewport, timeMs) * plot.width;
    return Math.max(-ICON_SIZE, Math.min(plot.width + 1, x));
  }

  const periodStyle = useAnimatedStyle(() => {
    const left = projectTime(mark.fromMs, viewport.get());
    return {
      width: projectTime(mark.toMs, viewport.get()) - left,
      transform: [{ translateX: left }],
    };
  });
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: projectTime(mark.fromMs, viewport.get()) }],
  }));

  return (
    <>
      <Animated.View
        style={[
          styles.period,
          mark.isShaded && styles.shaded,
          { height: plot.height },
          periodStyle,
        ]}
      />
      <Animated.View style={[styles.icon, iconStyle]}>
        <Icon name="note" size={ICON_SIZE} color="secondaryText" />
      </Animated.View>
    </>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  period: {
    position: "absolute",
    borderTopWidth: 2,
    borderLeftWidth: 1,
    borderColor: theme.secondaryText,
  },
  shaded: { backgroundColor: getTint(theme.secondaryText) },
  icon: { position: "absolute", top: 4, left: 1 },
}));
