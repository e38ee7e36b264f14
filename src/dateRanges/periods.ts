import dayjs from "dayjs";
import { DAY_MS, type TimeRange } from "@/time/durations";
import { formatDateRange } from "@/time/formatting";

const MAX_DAY_COUNT = 366;

const PRESETS = {
  "24h": { label: "24 h", description: "Last 24 hours", durationMs: DAY_MS },
  "7d": { label: "7 d", description: "Last 7 days", durationMs: 7 * DAY_MS },
  "30d": { label: "30 d", description: "Last 30 days", durationMs: 30 * DAY_MS },
};

export type PresetKind = keyof typeof PRESETS;

/** Days are "YYYY-MM-DD" in the device's time zone. Both are equal for the kind "day". */
export type CalendarPeriod = { kind: "day" | "range"; firstDay: string; lastDay: string };
export type Period = { kind: PresetKind } | CalendarPeriod;

export const PRESET_OPTIONS = (Object.keys(PRESETS) as PresetKind[]).map((value) => ({
  value,
  label: PRESETS[value].label,
}));

function isCalendarPeriod(period: Period): period is CalendarPeriod {
  return period.kind === "day" || period.kind === "range";
}

export function formatDay(instant: dayjs.ConfigType): string {
  return dayjs(instant).format("YYYY-MM-DD");
}

export function createDayPeriod(instant: dayjs.ConfigType): CalendarPeriod {
  return { kind: "day", firstDay: formatDay(instant), lastDay: formatDay(instant) };
}

/** A preset ends at `nowMs`. Days run from local midnight to local midnight. */
export function resolvePeriod(period: Period, nowMs = Date.now()): TimeRange {
  if (!isCalendarPeriod(period))
    return { fromMs: nowMs - PRESETS[period.kind].durationMs, toMs: nowMs };
  return {
    fromMs: dayjs(period.firstDay).valueOf(),
    toMs: dayjs(period.lastDay).add(1, "day").startOf("day").valueOf() - 1,
  };
}

/** Switches `period` to `kind`, keeping its dates for a day or a range. */
export function changePeriodKind(period: Period, kind: Period["kind"], nowMs: number): Period {
  const { fromMs, toMs } = resolvePeriod(period, nowMs);
  if (kind === "day") return createDayPeriod(toMs);
  if (kind === "range") return { kind, firstDay: formatDay(fromMs), lastDay: formatDay(toMs) };
  return { kind };
}

export function getPeriodError(period: Period): string | undefined {
  if (!isCalendarPeriod(period)) return undefined;
  // Date.parse reads a bare date as UTC, where every day has 24 hours.
  const dayCount = (Date.parse(period.lastDay) - Date.parse(period.firstDay)) / DAY_MS + 1;
  if (dayCount < 1) return "The end date can’t come before the start date.";
  return dayCount > MAX_DAY_COUNT ? `A range can span at most ${MAX_DAY_COUNT} days.` : undefined;
}

export function describePeriod(period: Period): string {
  if (!isCalendarPeriod(period)) return PRESETS[period.kind].description;
  return formatDateRange(period.firstDay, period.lastDay);
}

/** The form of a period in a route: "7d", "2026-01-26" or "2026-01-26_2026-02-03". */
export function serializePeriod(period: Period): string {
  if (!isCalendarPeriod(period)) return period.kind;
  return period.kind === "day" ? period.firstDay : `${period.firstDay}_${period.lastDay}`;
}

export function parsePeriod(text = ""): Period | undefined {
  const preset = PRESET_OPTIONS.find((option) => option.value === text);
  if (preset) return { kind: preset.value };

  const [firstDay, lastDay] = text.split("_").filter((day) => formatDay(day) === day);
  if (!firstDay) return undefined;
  return lastDay ? { kind: "range", firstDay, lastDay } : createDayPeriod(firstDay);
}
