import { useQuery } from "@tanstack/react-query";
import { readBody, useApi } from "@/api/client";
import { queryKeys } from "@/api/queryKeys";
import ConnectionBanner from "@/connection/ConnectionBanner";
import { resolvePeriod } from "@/dateRanges/periods";
import { serializeRange } from "@/time/durations";
import ChartPlaceholder from "@/trends/components/ChartPlaceholder";
import HealthTimelineCard from "@/trends/components/HealthTimelineCard";
import TrendOptions from "@/trends/components/TrendOptions";
import type { TrendView } from "@/trends/trendView";

function useHealthTimeline({ buoy: { id }, period, applyExclusions }: TrendView) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.healthTimeline({ id, period, applyExclusions }),
    async queryFn() {
      const range = resolvePeriod(period);
      const query = { ...serializeRange(range), applyExclusions: `${applyExclusions}` as const };
      const timeline = await readBody(
        api.GET("/buoys/{id}/health-timeline", { params: { path: { id }, query } }),
      );
      return { range, timeline };
    },
  });
}

export default function HealthTrend({ view }: { view: TrendView }) {
  const query = useHealthTimeline(view);
  const { data } = query;
  return (
    <>
      <ConnectionBanner query={query} />
      {data?.timeline.count ? (
        <HealthTimelineCard {...data} />
      ) : (
        <ChartPlaceholder view={view} param="health" query={query} />
      )}
      <TrendOptions
        view={view}
        param="health"
        visibleRange={data?.range}
        readingCount={data?.timeline.count}
        excludedCounts={data ? [data.timeline.excludedCount] : []}
      />
    </>
  );
}
