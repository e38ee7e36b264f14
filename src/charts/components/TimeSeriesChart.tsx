import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import Crosshair from "@/charts/components/Crosshair";
import SeriesLine from "@/charts/components/SeriesLine";
import TimeAxis from "@/charts/components/TimeAxis";
import TimeMark, { type ChartMark } from "@/charts/components/TimeMark";
import ValueGrid from "@/charts/components/ValueGrid";
import ValueLabels, { VALUE_LABEL_WIDTH } from "@/charts/components/ValueLabels";
import { useChartGestures, type ChartInteraction } from "@/charts/hooks/useChartGestures";
import { buildValueAxis } from "@/charts/scales";
import type { ChartSeries } from "@/charts/series";
import type { ReferenceBand } from "@/parameters/thresholds";

export const MIN_PLOT_HEIGHT = 240;

type Props = ChartInteraction & {
  width: number;
  series: ChartSeries[];
  bands: ReferenceBand[];
  marks: ChartMark[];
  /** Read by screen readers in place of the drawing. */
  summary: string;
};

export default function TimeSeriesChart({
  width,
  series,
  bands,
  marks,
  summary,
  ...interaction
}: Props) {
  const { visibleRange } = interaction;
  const secondarySeries = series.find(({ hasOwnAxis }) => hasOwnAxis);
  const primaryData = series.filter(({ hasOwnAxis }) => !hasOwnAxis).map(({ data }) => data);
  const primaryAxis = buildValueAxis(primaryData, visibleRange, bands);
  const secondaryAxis = buildValueAxis(secondarySeries ? [secondarySeries.data] : [], visibleRange);
  const plottedSeries = series.map((item) => ({
    ...item,
    axis: item.hasOwnAxis ? secondaryAxis : primaryAxis,
  }));

  const plot = {
    width: width - VALUE_LABEL_WIDTH * (secondarySeries ? 2 : 1),
    height: Math.max(MIN_PLOT_HEIGHT, Math.round(width * 0.6)),
  };
  const { gesture, viewport, cursorMs } = useChartGestures(
    series.map(({ data }) => data),
    plot.width,
    interaction,
  );

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {secondarySeries && (
        <ValueLabels
          axis={secondaryAxis}
          height={plot.height}
          side="left"
          color={secondarySeries.color}
        />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={[styles.plot, { width: plot.width }]}>
          <ValueGrid axis={primaryAxis} bands={bands} height={plot.height} />
          {marks.map((mark) => (
            <TimeMark key={mark.id} mark={mark} viewport={viewport} plot={plot} />
          ))}
          <View>
            <Svg width={plot.width} height={plot.height + 2}>
              {plottedSeries.map((item, index) => (
                <SeriesLine
                  key={index}
                  {...item}
                  hasArea={series.length === 1}
                  viewport={viewport}
                  plot={plot}
                />
              ))}
            </Svg>
          </View>
          <TimeAxis visibleRange={visibleRange} viewport={viewport} width={plot.width} />
          <Crosshair series={plottedSeries} cursorMs={cursorMs} viewport={viewport} plot={plot} />
        </View>
      </GestureDetector>
      <ValueLabels
        axis={primaryAxis}
        height={plot.height}
        side="right"
        color={secondarySeries && series[0]?.color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", paddingTop: 8 },
  plot: { overflow: "hidden" },
});
