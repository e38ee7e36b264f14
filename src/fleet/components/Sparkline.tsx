import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX, line } from "d3-shape";
import { zip } from "es-toolkit/array";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { Buoy } from "@/api/types";
import { getTint, useAppTheme, type ColorRole } from "@/ui/theme";
import { useLayoutSize } from "@/ui/useLayoutSize";

const HEIGHT = 42;
const DOT_RADIUS = 3.5;
const WINDOW_MIN = 24 * 60;
/** Keeps sensor noise from filling the whole height. */
const MIN_SPAN_C = 0.5;

type Props = { segments: Buoy["temperatureSparkline"]; color: ColorRole };
type Point = [x: number, y: number];

function projectSegments(segments: Props["segments"], width: number): Point[][] {
  const temperatures = segments.flatMap((segment) => segment.tempC);
  const [minC, maxC] = [Math.min(...temperatures), Math.max(...temperatures)];
  const paddingC = Math.max(0, MIN_SPAN_C - (maxC - minC)) / 2;
  const scaleX = scaleLinear([WINDOW_MIN, 0], [1, width - DOT_RADIUS]);
  const scaleY = scaleLinear([minC - paddingC, maxC + paddingC], [HEIGHT - 8, 2 * DOT_RADIUS]);
  return segments.map(({ ageMin, tempC }) => zip(ageMin.map(scaleX), tempC.map(scaleY)));
}

/** The water temperature of the 24 hours before the last record. */
export default function Sparkline({ segments, color }: Props) {
  const stroke = useAppTheme()[color];
  const [size, handleLayout] = useLayoutSize();
  const pointSegments = size ? projectSegments(segments, size.width) : [];
  const lastPoint = pointSegments.at(-1)?.at(-1);

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.container}>
      {lastPoint && (
        <Svg width="100%" height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path
            d={pointSegments.map(area().y0(HEIGHT).curve(curveMonotoneX)).join("")}
            fill={getTint(stroke)}
          />
          <Path
            d={pointSegments.map(line().curve(curveMonotoneX)).join("")}
            fill="none"
            stroke={stroke}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Circle cx={lastPoint[0]} cy={lastPoint[1]} r={DOT_RADIUS} fill={stroke} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, minWidth: 44, height: HEIGHT } });
