import type { FileInfo } from "basic-ftp";
import { addMs, DAY_MS, MINUTE_MS, SECOND_MS } from "@/time";

/** The modification lies within `precisionMs` after `date`. */
export type ModifiedTime = { date: Date; precisionMs: number };

const UNKNOWN_TIME: ModifiedTime = { date: new Date(0), precisionMs: DAY_MS };

function parseListText(text: string, now: Date): ModifiedTime {
  const [, monthAndDay, timeOfDay] = /^(.+?)\s+(\d{1,2}:\d{2})$/.exec(text) ?? [];
  // Unix, within six months: "Jul 12 00:14". A date after tomorrow belongs to the previous year.
  if (monthAndDay && /[a-z]/i.test(monthAndDay)) {
    const tomorrow = addMs(now, DAY_MS);
    const buildDate = (year: number) => new Date(`${monthAndDay} ${year} ${timeOfDay} UTC`);
    const year = tomorrow.getUTCFullYear();
    const date = buildDate(year) <= tomorrow ? buildDate(year) : buildDate(year - 1);
    return { date, precisionMs: MINUTE_MS };
  }
  // Unix, older: "Jul 12 2026". DOS: "07-12-26 12:14AM".
  const date = new Date(`${text.replace(/([AP]M)$/, " $1")} UTC`);
  return { date, precisionMs: text.includes(":") ? MINUTE_MS : DAY_MS };
}

/** MLSD gives exact times. LIST gives text, which is read as UTC. */
export function getListedTime(entry: FileInfo, now: Date): ModifiedTime {
  const time = entry.modifiedAt
    ? { date: entry.modifiedAt, precisionMs: SECOND_MS }
    : parseListText(entry.rawModifiedAt, now);
  return Number.isNaN(time.date.getTime()) ? UNKNOWN_TIME : time;
}

/** Compares at the precision of `time`, which decreases when a LIST entry is six months old. */
export function matchesModifiedTime(storedDate: Date, time: ModifiedTime): boolean {
  const truncateDate = (date: Date) => Math.floor(date.getTime() / time.precisionMs);
  return truncateDate(storedDate) === truncateDate(time.date);
}
