export const NOW = Date.parse("2026-01-26T10:32:00Z");

export function getTimeMinutesAgo(minuteCount) {
  return new Date(NOW - minuteCount * 60_000).toISOString();
}

export function buildSource(overrides) {
  return {
    id: "source-1",
    label: "Lab server",
    host: "ftp.example.org",
    port: 21,
    basePath: "/",
    username: "lab",
    useTls: true,
    utcOffsetMin: 0,
    lastSyncAt: getTimeMinutesAgo(2),
    lastSyncStatus: "ok",
    lastError: null,
    syncProgress: null,
    buoyCount: 1,
    unassignedCodes: [],
    ...overrides,
  };
}

const DEFAULT_VALUES = {
  temp_c: 14,
  sal_psu: 16.08,
  ph: 8.04,
  do_mgl: 6.71,
  turb_fnu: 4.35,
  chl_ugl: 11.2,
  bga_ugl: 1.84,
  batt_v: 12.94,
  health: "OK",
};

export const NO_FIX = { lastLat: null, lastLon: null, lastFixAt: null, recentFixes: [] };
export const NO_DATA = {
  ...NO_FIX,
  lastRecordAt: null,
  latestValues: {},
  temperatureSparkline: [],
};

/** A buoy that last reported `values` `ageMin` ago, drifting north at 0.36 knots. */
export function buildBuoy({
  code = "B01",
  ageMin = 12,
  lat = 37.86012,
  lon = -76.14038,
  values,
  ...overrides
} = {}) {
  const ts = getTimeMinutesAgo(ageMin);
  const latestValues = Object.entries({ ...DEFAULT_VALUES, ...values })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, { value, ts }]);
  return {
    id: code,
    code,
    name: `Drifter ${code}`,
    sourceId: "source-1",
    uploadIntervalMin: 20,
    offlineThresholdMin: 40,
    notes: "",
    createdAt: "2026-01-01T00:00:00.000Z",
    archivedAt: null,
    lastRecordAt: ts,
    lastLat: lat,
    lastLon: lon,
    lastFixAt: ts,
    systemStartAt: null,
    latestReading: null,
    latestValues: Object.fromEntries(latestValues),
    temperatureSparkline: [{ ageMin: [60, 30, 0], tempC: [10, 12, 14] }],
    recentFixes: [
      { ts: getTimeMinutesAgo(ageMin + 20), lat: lat - 0.002, lon },
      { ts, lat, lon },
    ],
    ...overrides,
  };
}

export const TREND = {
  points: [
    { ts: "2026-01-26T09:40:00.000Z", value: 10 },
    { ts: "2026-01-26T10:00:00.000Z", value: 12 },
    { ts: "2026-01-26T10:20:00.000Z", value: 14 },
  ],
  statistics: { min: 10, max: 14, avg: 12, count: 3 },
  unroundedAvg: 12,
  rejectedCount: 0,
  excludedCount: null,
  hypoxicHours: null,
};

export const EMPTY_TREND = {
  ...TREND,
  points: [],
  statistics: { min: null, max: null, avg: null, count: 0 },
  unroundedAvg: null,
};

export function buildAlert(overrides) {
  return {
    id: "alert-1",
    kind: "battery",
    severity: "warning",
    buoyId: "B01",
    sourceId: null,
    subjectName: "Drifter B01",
    param: "batt_v",
    startedAt: getTimeMinutesAgo(60),
    resolvedAt: null,
    threshold: 11.5,
    worstValue: 11.2,
    detail: null,
    ...overrides,
  };
}

export function buildAnnotation(overrides) {
  return {
    id: "note-1",
    buoyId: "B01",
    startAt: getTimeMinutesAgo(30),
    endAt: null,
    text: "Cleaned the sonde",
    excludedParams: [],
    ...overrides,
  };
}
