import type { ParseResult } from "@/parser/result";
import { DAY_MS } from "@/time";

const MONTH_NAMES = [
  "january",
  "february",
  "march",
  "april",
  "may",
  "june",
  "july",
  "august",
  "september",
  "october",
  "november",
  "december",
];

type DateFields = [year: string, month: string, day: string];

/** Returns -1 for text that is neither a month number nor a month name or its abbreviation. */
function parseMonthIndex(text: string): number {
  if (/^\d{1,2}$/.test(text)) return Number(text) - 1;
  if (text.length < 3) return -1;
  return MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase()));
}

/** Returns UTC midnight, or null when the fields name no calendar date. */
function buildDateMs([year, month, day]: DateFields): number | null {
  if (!/^(\d{2}|\d{4})$/.test(year) || !/^\d{1,2}$/.test(day)) return null;
  const monthIndex = parseMonthIndex(month);
  const date = new Date(Date.UTC(Number(year.padStart(4, "20")), monthIndex, Number(day)));
  return date.getUTCMonth() === monthIndex ? date.getTime() : null;
}

function listFieldOrders(text: string): DateFields[] {
  const [first, second, third, ...rest] = text.split(/[-/., ]+/);
  if (!first || !second || !third || rest.length > 0) return [];
  if (/^\d{4}$/.test(first)) return [[first, second, third]];
  return [
    [third, second, first],
    [third, first, second],
  ];
}

/**
 * Parses a date to its UTC midnight. Where the day-first and the month-first order are both
 * valid, the one within a day of `fileDateMs` is taken.
 */
export function parseDateMs(text: string, fileDateMs: number): ParseResult<number> {
  const datesMs = listFieldOrders(text).map(buildDateMs);
  const candidates = [...new Set(datesMs)].filter((dateMs) => dateMs !== null);
  if (candidates.length === 0) return { problem: "invalid_timestamp" };

  const value =
    candidates.length === 1
      ? candidates[0]
      : candidates.find((dateMs) => Math.abs(dateMs - fileDateMs) <= DAY_MS);
  return value === undefined ? { problem: "ambiguous_date" } : { value };
}
