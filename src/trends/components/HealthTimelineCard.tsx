import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import type { HealthTimeline } from "@/api/types";
import TimeAxis from "@/charts/components/TimeAxis";
import { getTimeRatio } from "@/charts/viewport";
import { getValueWarning } from "@/parameters/thresholds";
import type { TimeRange } from "@/time/durations";
import AppText from "@/ui/AppText";
import Card from "@/ui/Card";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layout";
import { formatCount } from "@/ui/numbers";
import { defineThemedStyles, useAppTheme } from "@/ui/theme";
import { useLayoutSize } from "@/ui/useLayoutSize";

const BAR_HEIGHT = 32;
/** Keeps a single reading visible. */
const MIN_SPAN_WIDTH = 2;

type RowProps = HealthTimeline["codes"][number] & { range: TimeRange; width: number };

function CodeRow({ code, count, spans, range, width }: RowProps) {
  const theme = useAppTheme();
  const styles = useThemedStyles();
  const warning = getValueWarning("health", code);
  const color = warning?.color ?? "success";
  const rectangles = spans.map(({ startAt, endAt }) => {
    const left = getTimeRatio(range, Date.parse(startAt)) * (width - MIN_SPAN_WIDTH);
    const right =
      getTimeRatio(range, Date.parse(endAt)) * (width - MIN_SPAN_WIDTH) + MIN_SPAN_WIDTH;
    return `M${left} 0H${right}V${BAR_HEIGHT}H${left}Z`;
  });

  return (
    <View accessible aria-label={`${code}, ${formatCount(count, "reading")}`} style={styles.row}>
      <View style={[layoutStyles.row, styles.title]}>
        <Icon name={warning ? "warning" : "success"} color={color} size={18} />
        <AppText variant="title" style={layoutStyles.flexible}>
          {code}
        </AppText>
        <AppText color="secondaryText">{formatCount(count, "reading")}</AppText>
      </View>
      <View style={styles.bar}>
        <Svg width={width} height={BAR_HEIGHT}>
          <Path d={rectangles.join("")} fill={theme[color]} />
        </Svg>
      </View>
    </View>
  );
}

export default function HealthTimelineCard({
  timeline,
  range,
}: {
  timeline: HealthTimeline;
  range: TimeRange;
}) {
  const styles = useThemedStyles();
  const [size, handleLayout] = useLayoutSize();
  const viewport = useDerivedValue(() => range);
  return (
    <Card style={styles.card}>
      <View onLayout={handleLayout} style={styles.rows}>
        {timeline.codes.map((entry) => (
          <CodeRow key={entry.code} {...entry} range={range} width={size?.width ?? 0} />
        ))}
      </View>
      {size && <TimeAxis visibleRange={range} viewport={viewport} width={size.width} />}
    </Card>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  card: { gap: 4, overflow: "hidden" },
  rows: { gap: 20 },
  row: { gap: 8 },
  title: { gap: 6 },
  bar: { height: BAR_HEIGHT, overflow: "hidden", borderRadius: 6, backgroundColor: theme.fill },
}));
