import { and, between, desc, eq, isNotNull, max, or, type SQL } from "drizzle-orm";
import { isEqual } from "es-toolkit";
import { getOnlyRow, type Database } from "@/db/client";
import { buoys, matchReadings, readings, systemStartEvents, type BuoyRow } from "@/db/schema";
import { getGapThresholdMs } from "@/series/gaps";
import { refreshInferredStarts } from "@/summaries/inferredStarts";
import { buildSummary, FIX_WINDOW_MS, VALUE_WINDOW_MS } from "@/summaries/summary";
import { addMs, type TimeRange } from "@/time";

export type ReadingChange = {
  /** Encloses every inserted, updated and deleted reading. */
  range: TimeRange;
  hasNewFix: boolean;
};

export async function listDeployTimes(db: Database, buoyId: string, range: TimeRange) {
  const events = await db
    .select({ ts: systemStartEvents.ts })
    .from(systemStartEvents)
    .where(
      and(
        eq(systemStartEvents.buoyId, buoyId),
        eq(systemStartEvents.kind, "deploy"),
        between(systemStartEvents.ts, range.from, range.to),
      ),
    );
  return events.map((event) => event.ts);
}

/** Before the table is first analyzed, `max(ts)` would read every row of the buoy. */
async function findLastReading(db: Database, buoyId: string, condition?: SQL) {
  const [reading] = await db
    .select({ ts: readings.ts, lat: readings.lat, lon: readings.lon })
    .from(readings)
    .where(and(eq(readings.buoyId, buoyId), condition))
    .orderBy(desc(readings.ts))
    .limit(1);
  return reading;
}

async function findLastStartTime(db: Database, buoyId: string): Promise<Date | null> {
  const rows = await db
    .select({ ts: max(systemStartEvents.ts) })
    .from(systemStartEvents)
    .where(eq(systemStartEvents.buoyId, buoyId));
  return getOnlyRow(rows).ts;
}

async function loadSummary(
  db: Database,
  buoy: BuoyRow,
  { lastRecordAt, lastFixAt, changedAt }: Record<"lastRecordAt" | "lastFixAt" | "changedAt", Date>,
) {
  const valueWindow = { from: addMs(lastRecordAt, -VALUE_WINDOW_MS), to: lastRecordAt };
  const fixWindow = { from: addMs(lastFixAt, -FIX_WINDOW_MS), to: lastFixAt };
  const isOlderThanSummary = changedAt < valueWindow.from && changedAt < fixWindow.from;
  if (isOlderThanSummary) return buoy.summary;
  const rows = await db
    .select()
    .from(readings)
    .where(or(matchReadings(buoy.id, valueWindow), matchReadings(buoy.id, fixWindow)))
    .orderBy(readings.ts);
  const deployTimes = await listDeployTimes(db, buoy.id, fixWindow);
  return buildSummary(rows, deployTimes, getGapThresholdMs(buoy));
}

/** Recomputes the derived columns of `buoy`. The caller's transaction holds its row lock. */
export async function refreshBuoyState(
  db: Database,
  buoy: BuoyRow,
  change: ReadingChange,
): Promise<void> {
  await refreshInferredStarts(db, buoy, change.range);
  const lastRecordAt = (await findLastReading(db, buoy.id))?.ts;
  if (!lastRecordAt) return;

  // For a buoy without GPS, the search for a fix would scan its whole history.
  const hasAnyFix = change.hasNewFix || buoy.lastFixAt !== null;
  const lastFix = hasAnyFix
    ? await findLastReading(db, buoy.id, isNotNull(readings.lat))
    : undefined;
  const summary = await loadSummary(db, buoy, {
    lastRecordAt,
    lastFixAt: lastFix?.ts ?? lastRecordAt,
    changedAt: change.range.to,
  });

  const state = {
    lastRecordAt,
    lastFixAt: lastFix?.ts ?? null,
    lastLat: lastFix?.lat ?? null,
    lastLon: lastFix?.lon ?? null,
    systemStartAt: await findLastStartTime(db, buoy.id),
    summary,
  };
  // Older readings rarely change the state, and any update invalidates the `GET /buoys` cache.
  if (isEqual({ ...buoy, ...state }, buoy)) return;
  await db.update(buoys).set(state).where(eq(buoys.id, buoy.id));
}
