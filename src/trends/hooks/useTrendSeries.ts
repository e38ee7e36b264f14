import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { TRANSIENT_QUERY } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { resolvePeriod, type Period } from "@/dateRanges/periods";
import { getDisplayUnit } from "@/parameters/display";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { serializeRange, type TimeRange } from "@/time/durations";
import type { TrendSubject } from "@/trends/comparison";
import { buildSeriesData, mergePoints, type TrendSeries } from "@/trends/trendSeries";

type Options = {
  subjects: TrendSubject[];
  period: Period;
  applyExclusions: boolean;
  zoomRange: TimeRange | null;
};

/**
 * Loads the period, and finer points for `zoomRange` when the period is downsampled. The previous
 * data stays while new data loads, so remount the caller when `subjects` or `period` change.
 */
export function useTrendSeries({ subjects, period, applyExclusions, zoomRange }: Options) {
  const api = useApi();
  const settings = useDeviceSettings();
  const request = {
    series: subjects.map(({ buoyId, param }) => ({ buoyId, param })),
    applyExclusions,
  };

  async function fetchTrends(range: TimeRange) {
    const calls = request.series.map(({ buoyId, param }) => {
      const query = {
        ...serializeRange(range),
        param,
        applyExclusions: `${applyExclusions}` as const,
      };
      return readBody(api.GET("/buoys/{id}/trend", { params: { path: { id: buoyId }, query } }));
    });
    return { range, trends: await Promise.all(calls) };
  }

  const query = useQuery({
    queryKey: queryKeys.trend({ ...request, period }),
    queryFn: () => fetchTrends(resolvePeriod(period)),
    placeholderData: keepPreviousData,
  });
  const trends = query.data?.trends;
  const isDownsampled = trends?.some(({ points, statistics }) => points.length < statistics.count);
  const { data: detail } = useQuery({
    queryKey: queryKeys.trendDetail({ ...request, zoomRange }),
    queryFn: zoomRange && isDownsampled ? () => fetchTrends(zoomRange) : skipToken,
    placeholderData: zoomRange && isDownsampled ? keepPreviousData : undefined,
    ...TRANSIENT_QUERY,
  });

  const series = subjects.flatMap((subject, index): TrendSeries[] => {
    const trend = trends?.[index];
    if (!trend) return [];
    const detailPoints = detail?.trends[index]?.points;
    const points = detailPoints
      ? mergePoints(trend.points, detailPoints, detail.range)
      : trend.points;
    const unit = getDisplayUnit(subject.param, settings);
    return [{ ...subject, trend, unit, data: buildSeriesData(points, unit) }];
  });
  return { query, series, range: query.data?.range };
}
