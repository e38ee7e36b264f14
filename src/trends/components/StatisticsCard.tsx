import { StyleSheet, View } from "react-native";
import SeriesSwatch from "@/charts/components/SeriesSwatch";
import { formatStatistics, type TrendSeries } from "@/trends/trendSeries";
import AppText from "@/ui/AppText";
import IconLabel from "@/ui/IconLabel";
import { layoutStyles } from "@/ui/layout";
import Metric from "@/ui/Metric";
import MetricRow from "@/ui/MetricRow";
import { formatCount, formatDecimal } from "@/ui/numbers";
import Section from "@/ui/Section";
import { SCREEN_MARGIN } from "@/ui/theme";

function SeriesStatistics({ series, hasTitle }: { series: TrendSeries; hasTitle: boolean }) {
  const { hypoxicHours, rejectedCount, statistics } = series.trend;
  return (
    <View style={styles.series}>
      {hasTitle && (
        <View style={layoutStyles.row}>
          <SeriesSwatch color={series.color} dashArray={series.dashArray} />
          <AppText role="heading" variant="strong" style={layoutStyles.flexible}>
            {series.label}
          </AppText>
        </View>
      )}
      <MetricRow>
        {formatStatistics(series).map((statistic) => (
          <Metric key={statistic.label} {...statistic} />
        ))}
      </MetricRow>
      {hypoxicHours !== null && statistics.count > 0 && (
        <IconLabel
          icon="clock"
          color={hypoxicHours > 0 ? "danger" : "secondaryText"}
          text={`${formatDecimal(hypoxicHours, 1)} h below 2 mg/L`}
        />
      )}
      {rejectedCount > 0 && (
        <IconLabel
          icon="warning"
          color="warning"
          text={`${formatCount(rejectedCount, "value")} left out as out of range or unreadable`}
        />
      )}
    </View>
  );
}

export default function StatisticsCard({ series }: { series: TrendSeries[] }) {
  return (
    <Section>
      {series.map((item, index) => (
        <SeriesStatistics key={index} series={item} hasTitle={series.length > 1} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ series: { gap: 8, padding: SCREEN_MARGIN } });
