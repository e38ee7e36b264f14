import { StyleSheet } from "react-native";
import type { LocationAccess, usePhonePosition } from "@/buoyLocator/hooks/usePhonePosition";
import type { Position } from "@/services/mapTypes";
import { useDistanceUnit } from "@/settings/units";
import { computeCourse } from "@/trajectories/drift";
import AppText from "@/ui/AppText";
import Button from "@/ui/Button";
import Card from "@/ui/Card";
import Metric from "@/ui/Metric";
import MetricRow from "@/ui/MetricRow";
import { formatDecimal } from "@/ui/numbers";

const MESSAGES: Record<LocationAccess, string> = {
  notRequested:
    "See the distance and bearing from where you are. Your location stays on this phone.",
  granted: "Waiting for this phone’s GPS…",
  unavailable:
    "Location is off for Neritic. Turn it on in your phone’s settings for the distance and bearing.",
};

type Props = { phone: ReturnType<typeof usePhonePosition>; target: Position; targetName: string };

export default function CourseCard({ phone, target, targetName }: Props) {
  const unit = useDistanceUnit();
  if (!phone.position) {
    return (
      <Card>
        <AppText color="secondaryText">{MESSAGES[phone.access]}</AppText>
        <Button
          isCompact
          icon="locate"
          label="Use my location"
          isBusy={phone.access === "granted"}
          onPress={phone.requestAccess}
        />
      </Card>
    );
  }

  const { distanceM, bearingDeg } = computeCourse(phone.position, target);
  const bearingText = `${String(Math.round(bearingDeg) % 360).padStart(3, "0")}°`;
  return (
    <Card>
      <MetricRow>
        <Metric
          variant="hero"
          label={`Distance to ${targetName}`}
          value={formatDecimal(distanceM / unit.meters)}
          unit={unit.symbol}
          style={styles.metric}
        />
        <Metric
          variant="hero"
          label="Bearing"
          value={bearingText}
          unit="true"
          style={styles.metric}
        />
      </MetricRow>
    </Card>
  );
}

const styles = StyleSheet.create({ metric: { flexGrow: 1 } });
