import { describeAlert } from "@/alerts/descriptions";
import { openAlertSubject } from "@/alerts/navigation";
import type { Alert } from "@/api/types";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { formatTimeRange } from "@/time/formatting";
import AppText from "@/ui/AppText";
import Row from "@/ui/Row";

const SEVERITY_COLORS = { warning: "warning", critical: "danger" } as const;

type Props = { alert: Alert; nowMs: number; hasSubjectName?: boolean };

export default function AlertRow({ alert, nowMs, hasSubjectName }: Props) {
  const { icon, title, message } = describeAlert(alert, useDeviceSettings());
  const timeText = formatTimeRange(alert.startedAt, alert.resolvedAt, nowMs);
  return (
    <Row
      badge={{ icon, color: alert.resolvedAt ? "secondaryText" : SEVERITY_COLORS[alert.severity] }}
      title={title}
      subtitle={hasSubjectName ? `${alert.subjectName} · ${message}` : message}
      onPress={() => openAlertSubject(alert)}
    >
      <AppText variant="caption" color="secondaryText">
        {alert.resolvedAt ? `${timeText} · resolved` : `Since ${timeText}`}
      </AppText>
    </Row>
  );
}
