import { and, desc, eq, isNotNull, isNull, sql } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import { NO_ALERT_RULES, type Alert, type AlertRules } from "@/alerts/schemas";
import type { Database } from "@/db/client";
import { alertRules, alerts, buoys, sources, type AlertRow } from "@/db/schema";
import { BATTERY_CRITICAL_V } from "@/parameters";

const MAX_RESOLVED_ALERT_COUNT = 100;

function getSeverity({ kind, worstValue }: AlertRow): Alert["severity"] {
  const isBatteryCritical =
    kind === "battery" && worstValue !== null && worstValue < BATTERY_CRITICAL_V;
  return isBatteryCritical || kind === "offline" || kind === "source_failing"
    ? "critical"
    : "warning";
}

export function selectAlerts(db: Database) {
  return db
    .select({ alert: alerts, subjectName: sql<string>`coalesce(${buoys.name}, ${sources.label})` })
    .from(alerts)
    .leftJoin(buoys, eq(buoys.id, alerts.buoyId))
    .leftJoin(sources, eq(sources.id, alerts.sourceId));
}

export function serializeAlert(row: { alert: AlertRow; subjectName: string }): Alert {
  const { isOpeningPending, isResolutionPending, ...fields } = row.alert;
  return { ...fields, subjectName: row.subjectName, severity: getSeverity(row.alert) };
}

export async function listAlerts(db: Database, buoyId?: string): Promise<Alert[]> {
  const isOfBuoy = buoyId ? eq(alerts.buoyId, buoyId) : undefined;
  const openRows = await selectAlerts(db)
    .where(and(isOfBuoy, isNull(alerts.resolvedAt)))
    .orderBy(desc(alerts.startedAt), alerts.id);
  const resolvedRows = await selectAlerts(db)
    .where(and(isOfBuoy, isNotNull(alerts.resolvedAt)))
    .orderBy(desc(alerts.resolvedAt), alerts.id)
    .limit(MAX_RESOLVED_ALERT_COUNT);
  // An alert that resolves between the two queries is in both results.
  return uniqBy([...openRows, ...resolvedRows], (row) => row.alert.id).map(serializeAlert);
}

export async function getAlertRules(db: Database, buoyId: string): Promise<AlertRules> {
  const [rules] = await db
    .select({ limits: alertRules.limits, geofence: alertRules.geofence })
    .from(alertRules)
    .where(eq(alertRules.buoyId, buoyId));
  return rules ?? NO_ALERT_RULES;
}

export async function saveAlertRules(db: Database, buoyId: string, rules: AlertRules) {
  await db
    .insert(alertRules)
    .values({ buoyId, ...rules })
    .onConflictDoUpdate({ target: alertRules.buoyId, set: rules });
}
