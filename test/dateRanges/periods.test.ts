import {
  createDayPeriod,
  getPeriodError,
  parsePeriod,
  resolvePeriod,
  serializePeriod,
} from "@/dateRanges/periods";
import { serializeRange } from "@/time/durations";

test.each([
  ["America/New_York", "2026-03-08", "2026-03-08T05:00:00.000Z", "2026-03-09T03:59:59.999Z"],
  ["America/New_York", "2026-11-01", "2026-11-01T04:00:00.000Z", "2026-11-02T04:59:59.999Z"],
  ["America/Santiago", "2026-09-06", "2026-09-06T04:00:00.000Z", "2026-09-07T02:59:59.999Z"],
  ["Asia/Kathmandu", "2026-01-26", "2026-01-25T18:15:00.000Z", "2026-01-26T18:14:59.999Z"],
])("in %s, %s runs from %s to %s", (timeZone, day, from, to) => {
  globalThis.setTimeZone(timeZone);
  expect(serializeRange(resolvePeriod(createDayPeriod(day)))).toEqual({ from, to });
});

test("a preset is a rolling duration across a clock change", () => {
  globalThis.setTimeZone("America/New_York");
  const range = resolvePeriod({ kind: "24h" }, Date.parse("2026-03-08T16:00:00Z"));
  expect(serializeRange(range).from).toBe("2026-03-07T16:00:00.000Z");
});

test.each([
  ["2026-01-01", undefined],
  ["2027-01-01", undefined],
  ["2027-01-02", "A range can span at most 366 days."],
  ["2025-12-31", "The end date can’t come before the start date."],
])("the error of a range from 2026-01-01 to %s is %s", (lastDay, expectedError) => {
  expect(getPeriodError({ kind: "range", firstDay: "2026-01-01", lastDay })).toBe(expectedError);
});

test.each(["7d", "2026-01-26", "2026-01-26_2026-02-03"])("%s survives a round trip", (text) => {
  expect(serializePeriod(parsePeriod(text))).toBe(text);
});

test.each(["", "2026-02-30", "soon"])("%j is not a period", (text) => {
  expect(parsePeriod(text)).toBeUndefined();
});
