import { Stack } from "expo-router";
import type { Buoy } from "@/api/types";
import CoordinateRow from "@/buoyLocator/components/CoordinateRow";
import CourseCard from "@/buoyLocator/components/CourseCard";
import LocatorPlot from "@/buoyLocator/components/LocatorPlot";
import { usePhonePosition } from "@/buoyLocator/hooks/usePhonePosition";
import { useBuoys } from "@/buoys/hooks/useBuoys";
import { useStatusClock } from "@/buoys/hooks/useStatusClock";
import { getLastFix, STATUS_APPEARANCES } from "@/buoys/status";
import ConnectionBanner from "@/connection/ConnectionBanner";
import { useServices } from "@/services/context";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { formatLength, formatPosition, useDistanceUnit } from "@/settings/units";
import { formatAge, formatRecentTime, formatZonedTime } from "@/time/formatting";
import { useNow } from "@/time/useNow";
import { estimatePosition, MAX_ESTIMATE_AGE_MS } from "@/trajectories/drift";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import HeaderButton from "@/ui/HeaderButton";
import ScrollScreen from "@/ui/ScrollScreen";
import Section from "@/ui/Section";

const ESTIMATE_INTERVAL_MS = 5000;

function explainEstimate(hasEstimate: boolean, fixAgeMs: number): string {
  if (hasEstimate)
    return "The estimate continues the buoy’s most recent drift. Wind and tide can change it.";
  return fixAgeMs > MAX_ESTIMATE_AGE_MS
    ? "No estimate: the last fix is more than 3 hours old, and the tide may have turned since."
    : "No estimate: it takes two recent fixes to measure the drift.";
}

export default function FindScreen({ buoy }: { buoy: Buoy }) {
  const { shareText, openChartApp } = useServices();
  const query = useBuoys();
  const { getStatus } = useStatusClock();
  const { coordinateFormat } = useDeviceSettings();
  const distanceUnit = useDistanceUnit();
  const nowMs = useNow(ESTIMATE_INTERVAL_MS);
  const phone = usePhonePosition();

  // Unlike the buoy's own last fix, the recent fixes exclude GPS jumps.
  const lastFix = buoy.recentFixes.at(-1) ?? getLastFix(buoy);
  if (!lastFix) {
    return (
      <EmptyState
        icon="noPosition"
        title="No position"
        message="This buoy hasn’t reported a GPS fix."
      />
    );
  }
  const estimate = estimatePosition(buoy.recentFixes, nowMs);
  const target = estimate ?? lastFix;
  const targetName = estimate ? "estimate" : "last fix";
  const title = `${buoy.name}, ${targetName}`;
  const sharedText = `${title}: ${formatPosition(target, coordinateFormat)} (${formatZonedTime(estimate ? nowMs : lastFix.ts)})`;
  const fixColor = STATUS_APPEARANCES[getStatus(buoy)].color;

  return (
    <ScrollScreen>
      <Stack.Screen
        options={{
          title: `Find ${buoy.name}`,
          headerRight: () => (
            <HeaderButton
              isIconOnly
              icon="share"
              label="Share position"
              onPress={() => shareText(sharedText)}
            />
          ),
        }}
      />
      <ConnectionBanner query={query} />
      <CourseCard phone={phone} target={target} targetName={targetName} />
      <LocatorPlot
        phonePosition={phone.position}
        fixes={buoy.recentFixes}
        lastFix={lastFix}
        fixColor={fixColor}
        estimate={estimate}
      />
      <Section footer={explainEstimate(estimate !== null, nowMs - Date.parse(lastFix.ts))}>
        {estimate && (
          <CoordinateRow
            name="estimate"
            color="accent"
            caption={`Estimated now, within about ${formatLength(estimate.radiusM, distanceUnit)}`}
            position={estimate}
          />
        )}
        <CoordinateRow
          name="last fix"
          color={fixColor}
          caption={`Last fix ${formatRecentTime(lastFix.ts, nowMs)}, ${formatAge(lastFix.ts, nowMs)}`}
          position={lastFix}
        />
      </Section>
      <Button
        variant="tinted"
        icon="map"
        label="Open in a chart app"
        onPress={() => openChartApp(target, title)}
      />
    </ScrollScreen>
  );
}
