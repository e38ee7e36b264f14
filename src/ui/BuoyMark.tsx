import Svg, { Circle, G, Path } from "react-native-svg";
import { MARK_PATHS, MARK_SIZE, MARK_STROKE_WIDTH } from "@/ui/markPaths";
import { getTint, useAppTheme } from "@/ui/theme";

const CENTER = MARK_SIZE / 2;

export default function BuoyMark({ size }: { size: number }) {
  const { accent } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={getTint(accent)} />
      <Path d={MARK_PATHS.body} fill={accent} />
      <G fill="none" stroke={accent} strokeWidth={MARK_STROKE_WIDTH} strokeLinecap="round">
        <Path d={MARK_PATHS.lines} />
        <Path d={MARK_PATHS.reflection} opacity={0.45} />
      </G>
    </Svg>
  );
}
