import { range } from "es-toolkit/math";
import { Circle, G, Path, Text } from "react-native-svg";
import { getPolarPoint, OUTER_RING_RADIUS } from "@/buoyLocator/plotScale";
import { FONTS } from "@/ui/fonts";
import { useAppTheme } from "@/ui/theme";

const DIAL_RADIUS = 150;
const LABEL_RADIUS = 126;

const DIAL_PATH = range(0, 360, 5)
  .map((bearingDeg) => {
    const outer = getPolarPoint(DIAL_RADIUS, bearingDeg);
    const inner = getPolarPoint(DIAL_RADIUS - (bearingDeg % 30 === 0 ? 11 : 4), bearingDeg);
    return `M${outer.x.toFixed(1)} ${outer.y.toFixed(1)}L${inner.x.toFixed(1)} ${inner.y.toFixed(1)}`;
  })
  .join("");

type Props = {
  innerRingLabel: string;
  /** 1 places the label below the center, -1 above it. */
  labelDirection: number;
};

/** The compass dial and the two distance rings. */
export default function PlotGrid({ innerRingLabel, labelDirection }: Props) {
  const theme = useAppTheme();
  return (
    <G fill={theme.secondaryText}>
      <Path d={DIAL_PATH} stroke={theme.secondaryText} opacity={0.6} />
      <Circle r={OUTER_RING_RADIUS} fill="none" stroke={theme.separator} />
      <Circle r={OUTER_RING_RADIUS / 2} fill="none" stroke={theme.separator} />
      {["N", "E", "S", "W"].map((label, index) => {
        const { x, y } = getPolarPoint(LABEL_RADIUS, index * 90);
        return (
          <Text
            key={label}
            x={Math.round(x)}
            y={Math.round(y) + 5}
            fontFamily={FONTS.semibold}
            fontSize={14}
            textAnchor="middle"
          >
            {label}
          </Text>
        );
      })}
      <Text
        y={labelDirection * (OUTER_RING_RADIUS / 2 + 11) + 4}
        fontFamily={FONTS.regular}
        fontSize={12}
        textAnchor="middle"
      >
        {innerRingLabel}
      </Text>
    </G>
  );
}
