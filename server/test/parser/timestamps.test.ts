import { expect, test } from "vitest";
import { parseTimestamp } from "@/parser/timestamps";

const OPTIONS = {
  fileDateMs: Date.UTC(2026, 1, 3),
  utcOffsetMin: 0,
  now: new Date("2026-12-01T12:00:00Z"),
};

test.for([
  "2026-02-03T14:20:00Z",
  "2026-02-03 14:20",
  "2026-02-03T14:20:00.000Z",
  "2026-02-03 14:20:00 UTC",
  "2026-02-03T06:20:00-08:00",
  "2026-02-03 20:05:00+0545",
  "20260203T142000Z",
  "2026/02/03 14:20:00",
  "03/02/2026 14:20:00",
  "2/3/2026 2:20 PM",
  "2/3/26 14:20",
  "03.02.2026 14:20",
  "03-Feb-2026 14:20:00",
  "February 3, 2026 2:20:00 pm",
])("reads %s", (text) => {
  expect(parseTimestamp(text, OPTIONS).value.ts).toEqual(new Date("2026-02-03T14:20:00Z"));
});

test.for(["2/4/2026 12:00 AM", "2026-02-03 24:00:00"])("reads %s as midnight", (text) => {
  expect(parseTimestamp(text, OPTIONS).value.ts).toEqual(new Date("2026-02-04T00:00:00Z"));
});

test.for([
  "",
  "2026-02-03",
  "2026-02-30T10:00:00Z",
  "2026-13-01T10:00:00Z",
  "2026-02-03T25:00:00Z",
  "2026-02-03T10:61:00Z",
  "2026-02-03 13:00 PM",
  "2026-02-03 10:00 EST",
  "2026-02-03T10:00:00+25:00",
  "03-Foo-2026 10:00",
])("rejects %j", (text) => {
  expect(parseTimestamp(text, OPTIONS)).toEqual({ problem: "invalid_timestamp" });
});

test("applies the source's offset to a timestamp without one", () => {
  const { value } = parseTimestamp("2026-02-03 05:00", { ...OPTIONS, utcOffsetMin: -300 });
  expect(value).toEqual({ ts: new Date("2026-02-03T10:00:00Z"), utcOffsetMin: -300 });
});

test("prefers a stated offset to the source's", () => {
  const { value } = parseTimestamp("2026-02-03T05:00Z", { ...OPTIONS, utcOffsetMin: -300 });
  expect(value).toEqual({ ts: new Date("2026-02-03T05:00:00Z"), utcOffsetMin: null });
});

test("rejects a date whose two orders are both far from the file's date", () => {
  expect(parseTimestamp("05/06/2026 10:00", OPTIONS)).toEqual({ problem: "ambiguous_date" });
});

test("accepts a date far from the file's date when only one order is valid", () => {
  expect(parseTimestamp("25/01/2026 10:00", OPTIONS).value.ts).toEqual(
    new Date("2026-01-25T10:00Z"),
  );
});

test.for(["2000-12-31T23:59:59Z", "2026-12-01T13:00:01Z", "2049-02-03T10:00:00Z"])(
  "attributes %s to the logger clock",
  (text) => {
    expect(parseTimestamp(text, OPTIONS)).toEqual({ problem: "implausible_timestamp" });
  },
);

test("accepts a logger clock that is exactly one hour ahead", () => {
  expect(parseTimestamp("2026-12-01T13:00:00Z", OPTIONS).problem).toBeUndefined();
});
