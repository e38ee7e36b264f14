import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import SeriesSwatch from "@/charts/components/SeriesSwatch";
import { findNearestPoint, snapToReading } from "@/charts/series";
import { getCursorToleranceMs } from "@/charts/viewport";
import type { TimeRange } from "@/time/durations";
import { formatZonedTime } from "@/time/formatting";
import type { TrendSeries } from "@/trends/trendSeries";
import AppText from "@/ui/AppText";
import { layoutStyles } from "@/ui/layout";
import Metric from "@/ui/Metric";
import { formatDecimal } from "@/ui/numbers";

type Props = {
  series: TrendSeries[];
  cursorMs: number | null;
  visibleRange: TimeRange;
  /** Placed at the end of the first line. */
  children: ReactNode;
};

/** The values at the crosshair, or without one at the newest visible reading. */
export default function ChartReadout({ series, cursorMs, visibleRange, children }: Props) {
  const timeMs =
    cursorMs ??
    snapToReading(
      series.map(({ data }) => data),
      visibleRange.toMs,
    ) ??
    visibleRange.toMs;
  const getMetricProps = ({ data, unit }: TrendSeries) => ({
    value: formatDecimal(findNearestPoint(data, timeMs, getCursorToleranceMs(visibleRange))?.value),
    unit: unit.symbol,
  });
  const [firstSeries] = series;

  if (firstSeries && series.length === 1) {
    return (
      <View>
        <View style={layoutStyles.row}>
          <Metric variant="hero" {...getMetricProps(firstSeries)} style={layoutStyles.flexible} />
          {children}
        </View>
        <AppText color="secondaryText">{formatZonedTime(timeMs)}</AppText>
      </View>
    );
  }
  return (
    <View style={styles.comparison}>
      <View style={layoutStyles.row}>
        <AppText color="secondaryText" style={layoutStyles.flexible}>
          {formatZonedTime(timeMs)}
        </AppText>
        {children}
      </View>
      {series.map((item, index) => (
        <View key={index} style={layoutStyles.row}>
          <SeriesSwatch color={item.color} dashArray={item.dashArray} />
          <AppText numberOfLines={1} style={layoutStyles.flexible}>
            {item.label}
          </AppText>
          <Metric {...getMetricProps(item)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ comparison: { marginTop: -10 } });
