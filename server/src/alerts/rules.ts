import { round } from "es-toolkit";
import { getDistance } from "geolib";
import type { Observation, RuleResult } from "@/alerts/episodes";
import type { AlertRules } from "@/alerts/schemas";
import {
  isFailureStatus,
  type BuoyRow,
  type Geofence,
  type ParameterLimit,
  type ReadingRow,
  type SourceRow,
} from "@/db/schema";
import { BATTERY_LOW_V, COLUMNS, HEALTH_OK, type NumericParameterName } from "@/parameters";
import { addMs, getElapsedMs, MINUTE_MS } from "@/time";

/** How far a value must be back within its limit to resolve an episode. */
const RESOLUTION_MARGINS: Record<NumericParameterName, number> = {
  temp_c: 0.5,
  sal_psu: 0.5,
  ph: 0.1,
  do_mgl: 0.3,
  turb_fnu: 2,
  chl_ugl: 1,
  bga_ugl: 0.5,
  batt_v: 0.2,
};
const GEOFENCE_MARGIN_RATIO = 0.1;

export type BuoyState = {
  buoy: Pick<BuoyRow, "lastRecordAt" | "offlineThresholdMin">;
  source: Pick<SourceRow, "lastSyncStatus" | "lastContactAt" | "lastFullScanAt">;
  rules: AlertRules;
  /** The recent readings, without imported history, oldest first. */
  currentReadings: ReadingRow[];
};

/** `excess` is positive past the limit. Rounding removes the error of binary subtraction. */
function classifyExcess(excess: number, margin: number): Observation["state"] {
  if (excess > 0) return "violated";
  return round(-excess, 9) >= margin ? "clear" : "marginal";
}

function evaluateLimit(
  kind: "battery" | "below_limit" | "above_limit",
  param: NumericParameterName,
  threshold: number,
  readings: ReadingRow[],
): RuleResult {
  const { field, min, max } = COLUMNS[param];
  const isLowerWorse = kind !== "above_limit";
  // A limit near the end of the valid range leaves less room than the full margin.
  const margin = Math.min(
    RESOLUTION_MARGINS[param],
    (isLowerWorse ? max - threshold : threshold - min) / 2,
  );
  const observations = readings.flatMap(({ ts, [field]: value }) => {
    if (value === null) return [];
    const excess = isLowerWorse ? threshold - value : value - threshold;
    return { at: ts, value, state: classifyExcess(excess, margin) };
  });
  return { kind, param, threshold, isLowerWorse, observations };
}

function evaluateParameterLimit({ param, min, max }: ParameterLimit, readings: ReadingRow[]) {
  return [
    ...(min === null ? [] : [evaluateLimit("below_limit", param, min, readings)]),
    ...(max === null ? [] : [evaluateLimit("above_limit", param, max, readings)]),
  ];
}

function evaluateHealth(readings: ReadingRow[]): RuleResult {
  const observations = readings.flatMap(({ ts, healthCode }): Observation[] => {
    if (healthCode === null) return [];
    return [{ at: ts, detail: healthCode, state: healthCode === HEALTH_OK ? "clear" : "violated" }];
  });
  return { kind: "health", param: "health", threshold: null, isLowerWorse: false, observations };
}

function evaluateGeofence({ radiusM, ...center }: Geofence, readings: ReadingRow[]): RuleResult {
  const observations = readings.flatMap(({ ts, lat, lon }) => {
    if (lat === null || lon === null) return [];
    const value = getDistance(center, { lat, lon });
    return {
      at: ts,
      value,
      state: classifyExcess(value - radiusM, radiusM * GEOFENCE_MARGIN_RATIO),
    };
  });
  return { kind: "geofence", param: null, threshold: radiusM, isLowerWorse: false, observations };
}

/** The value of the observation is the confirmed silence in minutes. */
function observeOfflineState({ buoy, source }: BuoyState, now: Date): Observation[] {
  if (!buoy.lastRecordAt) return [];
  const offlineAt = addMs(buoy.lastRecordAt, buoy.offlineThresholdMin * MINUTE_MS);
  if (now <= offlineAt) return [{ at: now, state: "clear" }];

  const { lastContactAt, lastSyncStatus, lastFullScanAt } = source;
  const hasSeenAllUploads = !isFailureStatus(lastSyncStatus) && lastFullScanAt !== null;
  if (!hasSeenAllUploads || !lastContactAt || lastContactAt <= offlineAt) return [];
  const value = Math.floor(getElapsedMs(buoy.lastRecordAt, lastContactAt) / MINUTE_MS);
  return [{ at: now, state: "violated", value }];
}

export function evaluateBuoyRules(state: BuoyState, now: Date): RuleResult[] {
  const { buoy, rules, currentReadings } = state;
  return [
    {
      kind: "offline",
      param: null,
      threshold: buoy.offlineThresholdMin,
      isLowerWorse: false,
      observations: observeOfflineState(state, now),
    },
    evaluateLimit("battery", "batt_v", BATTERY_LOW_V, currentReadings),
    evaluateHealth(currentReadings),
    ...rules.limits.flatMap((limit) => evaluateParameterLimit(limit, currentReadings)),
    ...(rules.geofence ? [evaluateGeofence(rules.geofence, currentReadings)] : []),
  ];
}

export function evaluateSourceRule(
  { lastSyncStatus, lastError }: Pick<SourceRow, "lastSyncStatus" | "lastError">,
  now: Date,
): RuleResult {
  const state = isFailureStatus(lastSyncStatus) ? "violated" : "clear";
  return {
    kind: "source_failing",
    param: null,
    threshold: null,
    isLowerWorse: false,
    observations: [{ at: now, state, detail: lastError ?? undefined }],
  };
}
