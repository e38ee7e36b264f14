import { parseDateMs } from "@/parser/dates";
import type { ParseResult } from "@/parser/result";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/time";

const DATE_PATTERN = String.raw`(?<date>.{5,20}?)`;
const TIME_PATTERN = String.raw`(?<hour>\d{1,2}):(?<minute>\d{2})(:(?<second>\d{2}([.,]\d+)?))?`;
const MERIDIEM_PATTERN = String.raw`((?<meridiem>[AP])\.?M\.?)?`;
const OFFSET_PATTERN = String.raw`(?<sign>[+-])(?<offsetHour>\d{1,2})(:?(?<offsetMinute>\d{2}))?`;
const ZONE_PATTERN = String.raw`(?<zone>Z|(UTC|GMT)?(${OFFSET_PATTERN})?)`;
const TIMESTAMP_PATTERN = new RegExp(
  String.raw`^${DATE_PATTERN}(T|,?\s+)${TIME_PATTERN}\s?${MERIDIEM_PATTERN}\s?${ZONE_PATTERN}$`,
  "i",
);
const ISO_BASIC_FORMAT_PATTERN = /^(\d{4})(\d{2})(\d{2})T(\d{2})(\d{2})(\d{2})/;

/** A logger whose clock was reset writes 1970 or 2000. */
const EARLIEST_TIMESTAMP_MS = Date.UTC(2001, 0, 1);
const MAX_CLOCK_LEAD_MS = HOUR_MS;

type Groups = Record<string, string | undefined>;

export type TimestampOptions = {
  fileDateMs: number;
  /** Applies to a timestamp that states no offset. */
  utcOffsetMin: number;
  now: Date;
};

export type ParsedTimestamp = {
  ts: Date;
  /** `TimestampOptions.utcOffsetMin` where it applied, otherwise null. */
  utcOffsetMin: number | null;
};

function getHourOfDay({ hour, meridiem }: Groups): number {
  if (meridiem === undefined) return Number(hour);
  if (Number(hour) < 1 || Number(hour) > 12) return NaN;
  return (Number(hour) % 12) + (meridiem.toUpperCase() === "P" ? 12 : 0);
}

function getTimeOfDayMs(groups: Groups): number | null {
  const minute = Number(groups.minute);
  const second = Number(groups.second?.replace(",", ".") ?? 0);
  const timeMs = getHourOfDay(groups) * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS;
  // 24:00:00 is valid: Campbell Scientific loggers write it for the end of a day.
  return minute < 60 && second < 60 && timeMs <= DAY_MS ? Math.round(timeMs) : null;
}

function getStatedOffsetMin({ sign, offsetHour = "0", offsetMinute = "0" }: Groups): number | null {
  if (Number(offsetHour) > 14 || Number(offsetMinute) > 59) return null;
  return (sign === "-" ? -1 : 1) * (Number(offsetHour) * 60 + Number(offsetMinute));
}

export function parseTimestamp(
  text: string,
  options: TimestampOptions,
): ParseResult<ParsedTimestamp> {
  const extendedText = text.replace(ISO_BASIC_FORMAT_PATTERN, "$1-$2-$3T$4:$5:$6");
  const groups = TIMESTAMP_PATTERN.exec(extendedText)?.groups;
  if (!groups?.date) return { problem: "invalid_timestamp" };

  const timeOfDayMs = getTimeOfDayMs(groups);
  const offsetMin = groups.zone ? getStatedOffsetMin(groups) : options.utcOffsetMin;
  if (timeOfDayMs === null || offsetMin === null) return { problem: "invalid_timestamp" };

  const date = parseDateMs(groups.date, options.fileDateMs);
  if (date.problem) return date;

  const epochMs = date.value + timeOfDayMs - offsetMin * MINUTE_MS;
  if (epochMs < EARLIEST_TIMESTAMP_MS || epochMs > options.now.getTime() + MAX_CLOCK_LEAD_MS) {
    return { problem: "implausible_timestamp" };
  }
  return { value: { ts: new Date(epochMs), utcOffsetMin: groups.zone ? null : offsetMin } };
}
