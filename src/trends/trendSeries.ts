import type { Trend, TrendPoint } from "@/api/types";
import type { ChartSeries } from "@/charts/series";
import type { DisplayUnit } from "@/parameters/display";
import type { TimeRange } from "@/time/durations";
import type { TrendSubject } from "@/trends/comparison";
import { formatDecimal, formatInteger, formatTrimmedDecimal, MISSING_VALUE } from "@/ui/numbers";

export type TrendSeries = TrendSubject & ChartSeries & { trend: Trend; unit: DisplayUnit };

/** Replaces the overview points within `detailRange` with the finer `detailPoints`. */
export function mergePoints(
  overviewPoints: TrendPoint[],
  detailPoints: TrendPoint[],
  detailRange: TimeRange,
): TrendPoint[] {
  const earlierPoints = overviewPoints.filter(({ ts }) => Date.parse(ts) < detailRange.fromMs);
  const laterPoints = overviewPoints.filter(({ ts }) => Date.parse(ts) > detailRange.toMs);
  // Only the overview knows whether a gap precedes the first detail point.
  const isAfterGap = overviewPoints[earlierPoints.length]?.isAfterGap;
  const joinedPoints = detailPoints.map((point, index) =>
    index === 0 ? { ...point, isAfterGap } : point,
  );
  return [...earlierPoints, ...joinedPoints, ...laterPoints];
}

export function buildSeriesData(points: TrendPoint[], unit: DisplayUnit): ChartSeries["data"] {
  return {
    times: points.map((point) => Date.parse(point.ts)),
    values: points.map((point) => unit.convertToDisplay(point.value)),
    isAfterGap: points.map((point) => point.isAfterGap ?? false),
  };
}

export function formatStatistics({ trend, unit }: Pick<TrendSeries, "trend" | "unit">) {
  const { min, max, count } = trend.statistics;
  const convertValue = (value: number | null) =>
    value === null ? null : unit.convertToDisplay(value);
  return [
    { label: "Min", value: formatTrimmedDecimal(convertValue(min)) },
    { label: "Max", value: formatTrimmedDecimal(convertValue(max)) },
    { label: "Avg", value: formatDecimal(convertValue(trend.unroundedAvg)) },
    { label: "Count", value: count > 0 ? formatInteger(count) : MISSING_VALUE },
  ];
}

export function summarizeChart(title: string, series: TrendSeries[]): string {
  const descriptions = series.map((item) => {
    const statistics = formatStatistics(item).map(({ label, value }) => `${label} ${value}`);
    return `${item.label}${item.unit.symbol && ` in ${item.unit.symbol}`}: ${statistics.join(", ")}.`;
  });
  return [`Chart of ${title}.`, ...descriptions].join(" ");
}
