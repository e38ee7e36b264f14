/** Everything that a sync or a note can change starts with "data", so one call invalidates it. */
export const queryKeys = {
  sources: ["sources"],
  teamSettings: ["teamSettings"],
  alertRules: (buoyId: string) => ["alertRules", buoyId],

  data: ["data"],
  buoys: ["data", "buoys"],
  alerts: (buoyId?: string) => ["data", "alerts", buoyId ?? "all"],
  annotations: (buoyId: string) => ["data", "annotations", buoyId],
  systemStarts: (buoyId: string) => ["data", "systemStarts", buoyId],
  trajectory: (request: object) => ["data", "trajectory", request],
  trend: (request: object) => ["data", "trend", request],
  trendDetail: (request: object) => ["data", "trendDetail", request],
  healthTimeline: (request: object) => ["data", "healthTimeline", request],
  readings: (request: object) => ["data", "readings", request],
  exportSummary: (request: object) => ["data", "exportSummary", request],
  importReport: (request: object) => ["data", "importReport", request],
  importProblems: (request: object) => ["data", "importProblems", request],
};
