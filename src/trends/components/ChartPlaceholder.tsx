import { StyleSheet } from "react-native";
import type { ParameterName } from "@/api/types";
import QueryFallback from "@/connection/QueryFallback";
import type { QueryState } from "@/connection/queryState";
import { createDayPeriod, resolvePeriod } from "@/dateRanges/periods";
import { formatDate } from "@/time/formatting";
import type { TrendView } from "@/trends/trendView";
import Button from "@/ui/Button";
import Card from "@/ui/Card";
import EmptyState from "@/ui/EmptyState";

const EMPTY_TITLE = "No data in this period";

type Props = { view: TrendView; param: ParameterName; query: QueryState };

function EmptyPeriod({ view: { buoy, period, setPeriod }, param, query }: Props) {
  const latestAt = buoy.latestValues[param]?.ts ?? buoy.lastRecordAt;
  if (!latestAt)
    return <EmptyState icon="chart" title={EMPTY_TITLE} message="This buoy hasn’t reported yet." />;

  const { fromMs, toMs } = resolvePeriod(period, query.dataUpdatedAt);
  if (Date.parse(latestAt) >= fromMs && Date.parse(latestAt) <= toMs) {
    return (
      <EmptyState
        icon="chart"
        title={EMPTY_TITLE}
        message="The buoy reported, but without a usable value from this sensor."
      />
    );
  }
  return (
    <EmptyState
      icon="chart"
      title={EMPTY_TITLE}
      message={`The latest record is from ${formatDate(latestAt)}.`}
    >
      <Button
        isCompact
        variant="tinted"
        label="Show latest data"
        onPress={() => setPeriod(createDayPeriod(latestAt))}
      />
    </EmptyState>
  );
}

/** The loading, error and empty states, at the height of the chart's card. */
export default function ChartPlaceholder(props: Props) {
  return (
    <Card style={styles.card}>
      {props.query.data ? <EmptyPeriod {...props} /> : <QueryFallback error={props.query.error} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 388 } });
