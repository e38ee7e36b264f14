import { and, eq, gte, isNull, or, sql, type SQL } from "drizzle-orm";
import { groupBy, isEqual, pick } from "es-toolkit";
import { advanceEpisodes, type RuleResult } from "@/alerts/episodes";
import { evaluateBuoyRules, evaluateSourceRule } from "@/alerts/rules";
import { NO_ALERT_RULES } from "@/alerts/schemas";
import type { ServerContext } from "@/context";
import type { Database } from "@/db/client";
import { alertRules, alerts, buoys, readings, sources, type AlertRow } from "@/db/schema";
import { getTeamSettings } from "@/settings/queries";

type Subject = Pick<AlertRow, "buoyId" | "sourceId">;
type SubjectRule = Subject & RuleResult;

const EPISODE_FIELDS = ["startedAt", "resolvedAt", "threshold", "worstValue", "detail"] as const;

function getRuleKey({ buoyId, sourceId, kind, param }: Subject & Pick<AlertRow, "kind" | "param">) {
  return [buoyId, sourceId, kind, param].join(" ");
}

/** A reading can be one offline threshold plus one sync interval old when it is imported. */
async function buildWindowStart(db: Database, now: Date): Promise<SQL> {
  const { syncIntervalMin } = await getTeamSettings(db);
  const windowMin = sql`(${buoys.offlineThresholdMin} + ${syncIntervalMin})`;
  return sql`${now}::timestamptz - ${windowMin} * interval '1 minute'`;
}

/** Of the readings from before a buoy was added, only its latest can be current. */
async function loadCurrentReadings(db: Database, windowStart: SQL) {
  const earliestTs = sql`greatest(${windowStart}, least(${buoys.createdAt}, ${buoys.lastRecordAt}))`;
  // Sorting inside the lateral subquery keeps the plan at one index range scan per buoy.
  const current = db
    .select()
    .from(readings)
    .where(and(eq(readings.buoyId, buoys.id), gte(readings.ts, earliestTs)))
    .orderBy(readings.ts)
    .as("current");
  const rows = await db
    .select(current._.selectedFields)
    .from(buoys)
    .crossJoinLateral(current)
    .orderBy(current.ts);
  return groupBy(rows, (row) => row.buoyId);
}

async function evaluateRules(db: Database, now: Date, windowStart: SQL): Promise<SubjectRule[]> {
  const readingsByBuoyId = await loadCurrentReadings(db, windowStart);
  const sourceRows = await db.select().from(sources);
  const activeBuoys = await db
    .select({
      buoy: pick(buoys, ["id", "lastRecordAt", "offlineThresholdMin"]),
      source: pick(sources, ["lastSyncStatus", "lastContactAt", "lastFullScanAt"]),
      rules: alertRules,
    })
    .from(buoys)
    .innerJoin(sources, eq(sources.id, buoys.sourceId))
    .leftJoin(alertRules, eq(alertRules.buoyId, buoys.id))
    .where(isNull(buoys.archivedAt));

  const buoyRules = activeBuoys.flatMap(({ buoy, source, rules }) => {
    const currentReadings = readingsByBuoyId[buoy.id] ?? [];
    const state = { buoy, source, rules: rules ?? NO_ALERT_RULES, currentReadings };
    return evaluateBuoyRules(state, now).map((rule) => ({
      ...rule,
      buoyId: buoy.id,
      sourceId: null,
    }));
  });
  const sourceRules = sourceRows.map((source) => ({
    ...evaluateSourceRule(source, now),
    buoyId: null,
    sourceId: source.id,
  }));
  return [...buoyRules, ...sourceRules];
}

/** Returns each rule's open alert, or the last one that current readings can overlap. */
async function loadLatestAlerts(db: Database, windowStart: SQL): Promise<Map<string, AlertRow>> {
  const earliestWindowStart = sql`(select min(${windowStart}) from ${buoys})`;
  const rows = await db
    .select()
    .from(alerts)
    .where(or(isNull(alerts.resolvedAt), gte(alerts.resolvedAt, earliestWindowStart)))
    .orderBy(sql`${alerts.resolvedAt} nulls last`);
  return new Map(rows.map((row) => [getRuleKey(row), row]));
}

async function storeEpisodes(db: Database, now: Date, hasWebhook: boolean): Promise<void> {
  const updateAlert = (id: string, values: Partial<AlertRow>) =>
    db
      .update(alerts)
      .set({ ...values, isResolutionPending: hasWebhook && values.resolvedAt !== null })
      .where(eq(alerts.id, id));

  const windowStart = await buildWindowStart(db, now);
  const alertsByRuleKey = await loadLatestAlerts(db, windowStart);
  for (const rule of await evaluateRules(db, now, windowStart)) {
    const latestAlert = alertsByRuleKey.get(getRuleKey(rule));
    alertsByRuleKey.delete(getRuleKey(rule));

    const latestEpisode = latestAlert && pick(latestAlert, EPISODE_FIELDS);
    const episodes = advanceEpisodes(rule, latestEpisode);
    const advancedEpisode = latestAlert && episodes.shift();
    if (advancedEpisode && !isEqual(advancedEpisode, latestEpisode)) {
      await updateAlert(latestAlert.id, advancedEpisode);
    }
    for (const episode of episodes) {
      await db.insert(alerts).values({
        ...pick(rule, ["buoyId", "sourceId", "kind", "param"]),
        ...episode,
        isOpeningPending: hasWebhook,
        isResolutionPending: hasWebhook && episode.resolvedAt !== null,
      });
    }
  }

  // The remaining alerts have lost their rule: its limit was removed or its buoy archived.
  for (const alert of alertsByRuleKey.values()) {
    if (!alert.resolvedAt) await updateAlert(alert.id, { resolvedAt: now });
  }
}

/** Opens, updates and resolves the alerts of the whole fleet. Replicas evaluate one at a time. */
export function evaluateAlerts({ db, config, getNow }: ServerContext): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('alert evaluation'))`);
    await storeEpisodes(transaction, getNow(), config.ALERT_WEBHOOK_URL !== undefined);
  });
}
