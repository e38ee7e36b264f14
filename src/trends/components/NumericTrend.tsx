import { useState } from "react";
import type { NumericParameterName } from "@/api/types";
import { isZoomedIn } from "@/charts/viewport";
import ConnectionBanner from "@/connection/ConnectionBanner";
import type { TimeRange } from "@/time/durations";
import type { TrendSubject } from "@/trends/comparison";
import ChartCard from "@/trends/components/ChartCard";
import ChartPlaceholder from "@/trends/components/ChartPlaceholder";
import StatisticsCard from "@/trends/components/StatisticsCard";
import TrendOptions from "@/trends/components/TrendOptions";
import { useTrendSeries } from "@/trends/hooks/useTrendSeries";
import type { TrendView } from "@/trends/trendView";
import Row from "@/ui/Row";

type Props = {
  view: TrendView;
  param: NumericParameterName;
  subjects: TrendSubject[];
  onCompare: () => void;
};

export default function NumericTrend({ view, param, subjects, onCompare }: Props) {
  const { period, applyExclusions } = view;
  const [zoomRange, setZoomRange] = useState<TimeRange | null>(null);
  const { query, series, range } = useTrendSeries({ subjects, period, applyExclusions, zoomRange });
  const hasValues = series.some(({ trend }) => trend.statistics.count > 0);
  const comparedLabels = subjects.slice(1).map((subject) => subject.label);

  return (
    <>
      <ConnectionBanner query={query} />
      {range && hasValues ? (
        <ChartCard
          view={view}
          param={param}
          series={series}
          range={range}
          visibleRange={zoomRange ?? range}
          onVisibleRangeChange={(next) => setZoomRange(isZoomedIn(next, range) ? next : null)}
        />
      ) : (
        <ChartPlaceholder view={view} param={param} query={query} />
      )}
      {range && <StatisticsCard series={series} />}
      <TrendOptions
        view={view}
        param={param}
        visibleRange={zoomRange ?? range}
        readingCount={series[0]?.trend.statistics.count}
        excludedCounts={series.map(({ trend }) => trend.excludedCount)}
      >
        <Row title="Compare with" value={comparedLabels.join(", ") || "None"} onPress={onCompare} />
      </TrendOptions>
    </>
  );
}
