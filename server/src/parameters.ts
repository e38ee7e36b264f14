/** The numeric parameters by CSV column name, in the order of the upload header. */
export const NUMERIC_PARAMETER_NAMES = [
  "temp_c",
  "sal_psu",
  "ph",
  "do_mgl",
  "turb_fnu",
  "chl_ugl",
  "bga_ugl",
  "batt_v",
] as const;

export const PARAMETER_NAMES = [...NUMERIC_PARAMETER_NAMES, "health"] as const;
export const COLUMN_NAMES = ["lat", "lon", ...PARAMETER_NAMES] as const;

export type NumericParameterName = (typeof NUMERIC_PARAMETER_NAMES)[number];
export type ParameterName = (typeof PARAMETER_NAMES)[number];
export type ColumnName = (typeof COLUMN_NAMES)[number];
export type NumericColumnName = Exclude<ColumnName, "health">;

/** Each CSV column's field in a reading, and its inclusive valid range. */
export const COLUMNS = {
  lat: { field: "lat", min: -90, max: 90 },
  lon: { field: "lon", min: -180, max: 180 },
  temp_c: { field: "tempC", min: -5, max: 45 },
  sal_psu: { field: "salinityPsu", min: 0, max: 45 },
  ph: { field: "ph", min: 0, max: 14 },
  do_mgl: { field: "doMgL", min: 0, max: 25 },
  turb_fnu: { field: "turbidityFnu", min: 0, max: 4000 },
  chl_ugl: { field: "chlUgL", min: 0, max: 400 },
  bga_ugl: { field: "bgaUgL", min: 0, max: 400 },
  batt_v: { field: "batteryV", min: 0, max: 30 },
  health: { field: "healthCode" },
} as const;

export const HEALTH_OK = "OK";
export const BATTERY_LOW_V = 11.5;
export const BATTERY_CRITICAL_V = 10.8;
export const HYPOXIA_LIMIT_MG_L = 2;
