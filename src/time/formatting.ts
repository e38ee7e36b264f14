import dayjs from "dayjs";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/time/durations";

/** An ISO 8601 string, epoch milliseconds or a date. Every formatter uses the device's zone. */
type Instant = string | number | Date;

/** "26 Jan 2026" */
export function formatDate(instant: Instant): string {
  return dayjs(instant).format("D MMM YYYY");
}

/** "26 Jan 2026 to 3 Feb 2026", or one date when both are on the same day. */
export function formatDateRange(start: Instant, end: Instant): string {
  return [...new Set([start, end].map(formatDate))].join(" to ");
}

/** "26 Jan 2026 08:14" */
export function formatDateTime(instant: Instant): string {
  return dayjs(instant).format("D MMM YYYY HH:mm");
}

/** Like `formatDateTime`, without the date for today and without the year for this year. */
export function formatRecentTime(instant: Instant, nowMs: number): string {
  const time = dayjs(instant);
  if (time.isSame(nowMs, "day")) return time.format("HH:mm");
  return time.isSame(nowMs, "year") ? time.format("D MMM HH:mm") : formatDateTime(instant);
}

export function formatTimeRange(start: Instant, end: Instant | null, nowMs: number): string {
  const startText = formatRecentTime(start, nowMs);
  if (end === null || dayjs(end).isSame(start, "minute")) return startText;
  // The end omits the parts of its date that the start already gives.
  return `${startText} – ${formatRecentTime(end, dayjs(start).valueOf())}`;
}

/** The two largest units: "12 min", "3 h 12 min" or "3 d 2 h". */
export function formatTimeSpan(durationMs: number): string {
  const spanMs = Math.max(0, durationMs);
  const dayCount = Math.floor(spanMs / DAY_MS);
  const hourCount = Math.floor((spanMs % DAY_MS) / HOUR_MS);
  const minuteCount = Math.floor((spanMs % HOUR_MS) / MINUTE_MS);
  if (dayCount > 0) return `${dayCount} d ${hourCount} h`;
  return hourCount > 0 ? `${hourCount} h ${minuteCount} min` : `${minuteCount} min`;
}

export function formatAge(instant: Instant, nowMs: number): string {
  const ageMs = nowMs - dayjs(instant).valueOf();
  if (ageMs >= 10 * DAY_MS) return `${Math.floor(ageMs / DAY_MS)} d ago`;
  return ageMs < MINUTE_MS ? "just now" : `${formatTimeSpan(ageMs)} ago`;
}

/** "UTC", "UTC−5" or "UTC+5:45" */
export function formatUtcOffset(offsetMin: number): string {
  if (offsetMin === 0) return "UTC";
  const hourCount = Math.floor(Math.abs(offsetMin) / 60);
  const minuteCount = Math.abs(offsetMin) % 60;
  const minuteText = minuteCount > 0 ? `:${String(minuteCount).padStart(2, "0")}` : "";
  return `UTC${offsetMin < 0 ? "−" : "+"}${hourCount}${minuteText}`;
}

/** "Mon 27 Jul 2026, 01:00 UTC−4" */
export function formatZonedTime(instant: Instant): string {
  const time = dayjs(instant);
  return `${time.format("ddd D MMM YYYY, HH:mm")} ${formatUtcOffset(time.utcOffset())}`;
}
