import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { buildSeriesPaths } from "@/charts/paths";
import type { ValueAxis } from "@/charts/scales";
import type { ChartSeries } from "@/charts/series";
import type { TimeRange } from "@/time/durations";
import { useAppTheme } from "@/ui/theme";
import type { Size } from "@/ui/useLayoutSize";

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Props = ChartSeries & {
  axis: ValueAxis;
  hasArea: boolean;
  viewport: SharedValue<TimeRange>;
  plot: Size;
};

export default function SeriesLine({
  data,
  color,
  dashArray,
  axis,
  hasArea,
  viewport,
  plot,
}: Props) {
  const stroke = useAppTheme()[color];
  const paths = useDerivedValue(() => buildSeriesPaths(data, viewport.get(), axis, plot));
  const lineProps = useAnimatedProps(() => ({ d: paths.get().line }));
  const areaProps = useAnimatedProps(() => ({ d: paths.get().area }));
  const gradientId = `area-${color}`;

  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={plot.height}
        >
          <Stop offset={0} stopColor={stroke} stopOpacity={0.28} />
          <Stop offset={1} stopColor={stroke} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {hasArea && <AnimatedPath animatedProps={areaProps} fill={`url(#${gradientId})`} />}
      <AnimatedPath
        animatedProps={lineProps}
        fill="none"
        stroke={stroke}
        strokeWidth={2}
        strokeDasharray={dashArray}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
