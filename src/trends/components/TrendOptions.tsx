import { sum } from "es-toolkit/math";
import { router } from "expo-router";
import type { ReactNode } from "react";
import ExclusionSwitch from "@/annotations/components/ExclusionSwitch";
import type { ParameterName } from "@/api/types";
import { serializePeriod } from "@/dateRanges/periods";
import { serializeRange, type TimeRange } from "@/time/durations";
import type { TrendView } from "@/trends/trendView";
import { formatCount, formatInteger } from "@/ui/numbers";
import Row from "@/ui/Row";
import Section from "@/ui/Section";

type Props = {
  view: TrendView;
  param: ParameterName;
  visibleRange?: TimeRange;
  readingCount?: number;
  /** One per loaded series. Null where no exclusion overlaps the period. */
  excludedCounts: (number | null)[];
  children?: ReactNode;
};

export default function TrendOptions({
  view,
  param,
  visibleRange,
  readingCount,
  excludedCounts,
  children,
}: Props) {
  const { buoy, period, applyExclusions } = view;
  const overlappingCounts = excludedCounts.filter((count) => count !== null);
  // The switch stays when turning it on has failed to load, so that it can be turned off again.
  const hasSwitch =
    overlappingCounts.length > 0 || (excludedCounts.length === 0 && !applyExclusions);
  const exclusionText = `${formatCount(sum(overlappingCounts), "value")} ${applyExclusions ? "left out" : "included"}`;

  return (
    <Section>
      {hasSwitch && (
        <ExclusionSwitch
          subtitle={overlappingCounts.length > 0 ? exclusionText : undefined}
          applyExclusions={applyExclusions}
          onChange={view.setApplyExclusions}
        />
      )}
      {children}
      {readingCount ? (
        <Row
          title="Readings"
          value={formatInteger(readingCount + (applyExclusions ? (excludedCounts[0] ?? 0) : 0))}
          onPress={() =>
            router.push(
              `/buoy/${buoy.id}/readings?param=${param}&period=${serializePeriod(period)}`,
            )
          }
        />
      ) : null}
      {visibleRange && (
        <Row
          title="Add a note for this period"
          onPress={() =>
            router.push({
              pathname: "/buoy/[id]/note",
              params: { id: buoy.id, ...serializeRange(visibleRange) },
            })
          }
        />
      )}
    </Section>
  );
}
