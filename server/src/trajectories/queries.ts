import { and, isNotNull } from "drizzle-orm";
import { sumBy } from "es-toolkit";
import type { Database } from "@/db/client";
import { matchReadings, readings, type BuoyRow } from "@/db/schema";
import { buildDriftSegments, type TimedFix } from "@/series/fixes";
import { getGapThresholdMs } from "@/series/gaps";
import { listDeployTimes } from "@/summaries/refresh";
import type { TimeRange } from "@/time";

const MAX_FIX_COUNT = 1000;

/** Keeps every nth fix, counted back from the newest. */
function limitFixCount(segments: TimedFix[][]): TimedFix[][] {
  let remainingCount = sumBy(segments, (segment) => segment.length);
  const stride = Math.ceil(remainingCount / MAX_FIX_COUNT);
  return segments
    .map((segment) => segment.filter(() => --remainingCount % stride === 0))
    .filter((segment) => segment.length > 0);
}

export async function getTrajectory(db: Database, buoy: BuoyRow, range: TimeRange) {
  const fixes = await db
    .select({ ts: readings.ts, lat: readings.lat, lon: readings.lon })
    .from(readings)
    .where(and(matchReadings(buoy.id, range), isNotNull(readings.lat)))
    .orderBy(readings.ts);
  const deployTimes = await listDeployTimes(db, buoy.id, range);
  const segments = buildDriftSegments(fixes, deployTimes, getGapThresholdMs(buoy));
  return { segments: limitFixCount(segments) };
}
