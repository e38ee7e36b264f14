import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getAnnotationRange } from "@/annotations/formatting";
import { useAnnotations } from "@/annotations/hooks/useAnnotations";
import type { NumericParameterName } from "@/api/types";
import TimeSeriesChart, { MIN_PLOT_HEIGHT } from "@/charts/components/TimeSeriesChart";
import type { ChartInteraction } from "@/charts/hooks/useChartGestures";
import { getSpanMs, getTimeRatio, zoomViewport } from "@/charts/viewport";
import { describePeriod } from "@/dateRanges/periods";
import { PARAMETERS } from "@/parameters/definitions";
import { REFERENCE_BANDS } from "@/parameters/thresholds";
import ChartReadout from "@/trends/components/ChartReadout";
import { summarizeChart, type TrendSeries } from "@/trends/trendSeries";
import type { TrendView } from "@/trends/trendView";
import Card from "@/ui/Card";
import IconButton from "@/ui/IconButton";
import IconLabel from "@/ui/IconLabel";
import { useLayoutSize } from "@/ui/useLayoutSize";

const ZOOM_STEP = 2;
/** A note's text shows while the crosshair is within this part of the chart's width from it. */
const NOTE_PROXIMITY_RATIO = 0.03;

type Props = Omit<ChartInteraction, "onCursorChange"> & {
  view: TrendView;
  param: NumericParameterName;
  series: TrendSeries[];
};

export default function ChartCard({
  view,
  param,
  series,
  range,
  visibleRange,
  onVisibleRangeChange,
}: Props) {
  const [size, handleLayout] = useLayoutSize();
  const [cursorMs, setCursorMs] = useState<number | null>(null);
  const { annotations } = useAnnotations(view.buoy.id);

  const marks = annotations
    .map((note) => ({
      id: note.id,
      text: note.text,
      isShaded: note.excludedParams.includes(param),
      ...getAnnotationRange(note),
    }))
    .filter((mark) => mark.fromMs <= range.toMs && mark.toMs >= range.fromMs);
  const proximityMs = getSpanMs(visibleRange) * NOTE_PROXIMITY_RATIO;
  const marksAtCursor = marks.filter(
    (mark) =>
      cursorMs !== null &&
      cursorMs >= mark.fromMs - proximityMs &&
      cursorMs <= mark.toMs + proximityMs,
  );

  function zoomAroundCursor(scale: number) {
    const cursorRatio = cursorMs === null ? -1 : getTimeRatio(visibleRange, cursorMs);
    const focalRatio = cursorRatio >= 0 && cursorRatio <= 1 ? cursorRatio : 0.5;
    onVisibleRangeChange(zoomViewport(visibleRange, scale, focalRatio, range));
  }

  return (
    <Card>
      <ChartReadout series={series} cursorMs={cursorMs} visibleRange={visibleRange}>
        <View style={styles.zoomButtons}>
          {visibleRange !== range && (
            <IconButton
              isPlain
              icon="zoomOut"
              label="Zoom out"
              onPress={() => zoomAroundCursor(1 / ZOOM_STEP)}
            />
          )}
          <IconButton
            isPlain
            icon="zoomIn"
            label="Zoom in"
            onPress={() => zoomAroundCursor(ZOOM_STEP)}
          />
        </View>
      </ChartReadout>
      <View onLayout={handleLayout} style={styles.chart}>
        {size && (
          <TimeSeriesChart
            width={size.width}
            series={series}
            bands={REFERENCE_BANDS[param] ?? []}
            marks={marks}
            summary={summarizeChart(
              `${PARAMETERS[param].label}, ${describePeriod(view.period)}`,
              series,
            )}
            range={range}
            visibleRange={visibleRange}
            onVisibleRangeChange={onVisibleRangeChange}
            onCursorChange={setCursorMs}
          />
        )}
      </View>
      {marksAtCursor.map((mark) => (
        <IconLabel key={mark.id} icon="note" color="secondaryText" text={mark.text} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { flexDirection: "row", marginRight: -8 },
  chart: { minHeight: MIN_PLOT_HEIGHT, marginRight: -6 },
});
