import type { Buoy, ExportQuery, ParameterName } from "@/api/types";
import { changePeriodKind, formatDay, resolvePeriod, type Period } from "@/dateRanges/periods";
import { PARAMETER_OPTIONS } from "@/parameters/definitions";
import { serializeRange, type TimeRange } from "@/time/durations";

/** A timestamp and a buoy code, with their delimiters. */
const ROW_PREFIX_BYTES = 26;
const TYPICAL_CELL_BYTES = 6;

export type ExportField = ParameterName | "position";

export const FIELD_OPTIONS: { value: ExportField; label: string }[] = [
  ...PARAMETER_OPTIONS,
  { value: "position", label: "Position" },
];

export type ExportSelection = {
  /** Undefined exports every buoy. */
  buoy: Buoy | undefined;
  period: Period;
  fields: ExportField[];
  applyExclusions: boolean;
};

/** The last seven days, or the last seven days with data when `buoys` have been silent longer. */
export function getDefaultPeriod(buoys: Buoy[], nowMs: number): Period {
  const lastWeek: Period = { kind: "7d" };
  const recordTimes = buoys.flatMap((buoy) => buoy.lastRecordAt ?? []).map(Date.parse);
  const lastRecordMs = recordTimes.length > 0 ? Math.max(...recordTimes) : nowMs;
  const hasRecentData = lastRecordMs >= resolvePeriod(lastWeek, nowMs).fromMs;
  return hasRecentData ? lastWeek : changePeriodKind(lastWeek, "range", lastRecordMs);
}

function listColumns(fields: ExportField[]): string[] {
  return fields.flatMap((field) => (field === "position" ? ["lat", "lon"] : field));
}

export function buildExportQuery(
  { buoy, period, fields, applyExclusions }: ExportSelection,
  nowMs: number,
): ExportQuery {
  return {
    buoy: buoy?.id ?? "all",
    ...serializeRange(resolvePeriod(period, nowMs)),
    params: listColumns(fields).join(","),
    applyExclusions: `${applyExclusions}`,
  };
}

/** "B01_2026-01-26.csv" or "all-buoys_2026-01-01_2026-01-26.csv" */
export function buildFileName(buoy: Buoy | undefined, { fromMs, toMs }: TimeRange): string {
  const days = new Set([formatDay(fromMs), formatDay(toMs)]);
  return `${[buoy?.code ?? "all-buoys", ...days].join("_")}.csv`;
}

/** A streamed response has no Content-Length, so the progress bar uses this estimate. */
export function estimateByteCount({ fields }: ExportSelection, rowCount: number): number {
  return rowCount * (ROW_PREFIX_BYTES + listColumns(fields).length * TYPICAL_CELL_BYTES);
}
