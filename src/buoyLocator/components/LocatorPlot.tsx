import { StyleSheet, View } from "react-native";
import Svg, { Circle, ClipPath, Defs, G, Line, Polyline, Text } from "react-native-svg";
import type { Fix } from "@/api/types";
import PlotGrid from "@/buoyLocator/components/PlotGrid";
import { buildPlotScale, OUTER_RING_RADIUS } from "@/buoyLocator/plotScale";
import type { Position } from "@/services/mapTypes";
import { formatLength, useDistanceUnit } from "@/settings/units";
import type { PositionEstimate } from "@/trajectories/drift";
import Card from "@/ui/Card";
import { FONTS } from "@/ui/fonts";
import { useAppTheme, type ColorRole } from "@/ui/theme";

type Props = {
  phonePosition: Position | null;
  fixes: Fix[];
  lastFix: Fix;
  fixColor: ColorRole;
  estimate: PositionEstimate | null;
};

/** A north-up plot around the phone, or around the last fix without the phone's position. */
export default function LocatorPlot({ phonePosition, fixes, lastFix, fixColor, estimate }: Props) {
  const theme = useAppTheme();
  const unit = useDistanceUnit();
  const target = estimate ?? lastFix;
  // Around the phone, the scale ignores the track, so the plot zooms in as the boat approaches.
  const scale = phonePosition
    ? buildPlotScale(phonePosition, [lastFix, target], unit)
    : buildPlotScale(lastFix, [...fixes, target], unit);
  const fixPoint = scale.projectPosition(lastFix);
  const targetPoint = scale.projectPosition(target);
  const drawnPoint = phonePosition ? targetPoint : scale.projectPosition(fixes[0] ?? lastFix);
  const labelDirection = drawnPoint.y > 0 ? -1 : 1;
  const driftPoints = fixes
    .map(scale.projectPosition)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);

  return (
    <Card accessible role="img" aria-label="North-up plot of the buoy’s recent drift">
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox="-155 -155 310 310">
          <Defs>
            <ClipPath id="outer-ring">
              <Circle r={OUTER_RING_RADIUS} />
            </ClipPath>
          </Defs>
          <PlotGrid
            labelDirection={labelDirection}
            innerRingLabel={formatLength(scale.rangeM / 2, unit)}
          />
          {phonePosition && (
            <Line x2={targetPoint.x} y2={targetPoint.y} stroke={theme.text} strokeWidth={1.5} />
          )}
          <G
            fill="none"
            stroke={theme.accent}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Polyline clipPath="url(#outer-ring)" points={driftPoints.join(" ")} />
            <Line
              x1={fixPoint.x}
              y1={fixPoint.y}
              x2={targetPoint.x}
              y2={targetPoint.y}
              strokeDasharray="1 6"
            />
          </G>
          {estimate && (
            <Circle
              cx={targetPoint.x}
              cy={targetPoint.y}
              r={scale.scaleLength(estimate.radiusM)}
              fill={theme.accent}
              opacity={0.16}
            />
          )}
          <G stroke={theme.markerRing} strokeWidth={2.5}>
            <Circle cx={fixPoint.x} cy={fixPoint.y} r={7.5} fill={theme[fixColor]} />
            {phonePosition && <Circle r={7.5} fill={theme.secondaryText} />}
          </G>
          {estimate && <Circle cx={targetPoint.x} cy={targetPoint.y} r={5} fill={theme.accent} />}
          {phonePosition && (
            <Text
              y={labelDirection * 21 + 4}
              fill={theme.secondaryText}
              fontFamily={FONTS.regular}
              fontSize={12}
              textAnchor="middle"
            >
              You
            </Text>
          )}
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { width: "100%", maxWidth: 460, aspectRatio: 1, alignSelf: "center" },
});
