import { useInfiniteQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { readBody, useApi } from "@/api/client";
import { TRANSIENT_QUERY } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import type { Buoy, ParameterName } from "@/api/types";
import ConnectionBanner from "@/connection/ConnectionBanner";
import NextPageStatus from "@/connection/NextPageStatus";
import QueryFallback from "@/connection/QueryFallback";
import { loadNextPage } from "@/connection/queryState";
import { describePeriod, resolvePeriod, type Period } from "@/dateRanges/periods";
import { PARAMETERS, READING_FIELDS } from "@/parameters/definitions";
import { formatStoredValue, getDisplayUnit } from "@/parameters/display";
import { getValueWarning } from "@/parameters/thresholds";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { serializeRange } from "@/time/durations";
import { formatDateTime } from "@/time/formatting";
import EmptyState from "@/ui/EmptyState";
import Footnote from "@/ui/Footnote";
import ListScreen from "@/ui/ListScreen";
import Metric from "@/ui/Metric";
import Row from "@/ui/Row";

const PAGE_SIZE = 100;

type Props = { buoy: Buoy; param: ParameterName; period: Period };

function useReadings({ buoy: { id }, param, period }: Props) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.readings({ id, param, period }),
    queryFn({ pageParam: cursor }) {
      const range = serializeRange(resolvePeriod(period));
      const query = {
        ...range,
        params: param,
        omitEmpty: "true",
        order: "desc",
        limit: PAGE_SIZE,
        cursor,
      } as const;
      return readBody(api.GET("/buoys/{id}/readings", { params: { path: { id }, query } }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...TRANSIENT_QUERY,
  });
}

export default function ReadingsScreen({ buoy, param, period }: Props) {
  const query = useReadings({ buoy, param, period });
  const unit = getDisplayUnit(param, useDeviceSettings());

  return (
    <>
      <Stack.Screen options={{ title: PARAMETERS[param].label }} />
      <ListScreen
        header={
          <>
            <ConnectionBanner query={query} />
            <Footnote>
              {buoy.name} · {describePeriod(period)} · local time
            </Footnote>
          </>
        }
        footer={<NextPageStatus query={query} />}
        placeholder={
          query.data ? (
            <EmptyState
              icon="chart"
              title="No data in this period"
              message="Go back and choose another period."
            />
          ) : (
            <QueryFallback error={query.error} />
          )
        }
        items={query.data?.pages.flatMap((page) => page.readings) ?? []}
        getKey={(reading) => reading.id}
        onEndReached={() => loadNextPage(query)}
        renderRow={(reading) => {
          const value = reading[READING_FIELDS[param]];
          const color = getValueWarning(param, value)?.color;
          return (
            <Row
              title={formatDateTime(reading.ts)}
              accessory={
                <Metric
                  variant="title"
                  value={formatStoredValue(value, unit)}
                  unit={unit.symbol}
                  color={color}
                />
              }
            />
          );
        }}
      />
    </>
  );
}
