import { router } from "expo-router";
import AlertRow from "@/alerts/components/AlertRow";
import { describeExclusion } from "@/annotations/formatting";
import type { LogEntry } from "@/buoyLog/hooks/useLogEntries";
import { formatTimeRange } from "@/time/formatting";
import AppText from "@/ui/AppText";
import IconLabel from "@/ui/IconLabel";
import Row from "@/ui/Row";

type Props = { entry: LogEntry; nowMs: number };

export default function LogEntryRow({ entry, nowMs }: Props) {
  if ("alert" in entry) return <AlertRow alert={entry.alert} nowMs={nowMs} />;

  const endAt = "annotation" in entry ? entry.annotation.endAt : null;
  const timeText = (
    <AppText variant="caption" color="secondaryText">
      {formatTimeRange(entry.ts, endAt, nowMs)}
    </AppText>
  );

  if ("start" in entry) {
    return (
      <Row
        badge={{ icon: "power", color: "accent" }}
        title={entry.start.kind === "deploy" ? "Deployed" : "System start"}
        subtitle={entry.start.isInferred ? "Inferred from a gap in the data" : undefined}
      >
        {timeText}
      </Row>
    );
  }

  const { annotation } = entry;
  return (
    <Row
      badge={{ icon: "note", color: "ph" }}
      title={annotation.text}
      subtitle={describeExclusion(annotation)}
      onPress={() => router.push(`/buoy/${annotation.buoyId}/note?noteId=${annotation.id}`)}
    >
      {timeText}
      {entry.isUnsent && (
        <IconLabel icon="clock" color="warning" text="Saved on this phone, not sent yet" />
      )}
    </Row>
  );
}
