import { expect, test } from "vitest";
import { getListedTime, matchesModifiedTime } from "@/ftp/modifiedTimes";

const NOW = new Date("2027-01-09T12:00:00Z");

test.for([
  ["Jan 09 11:14", "2027-01-09T11:14:00Z"],
  ["Dec 31 23:59", "2026-12-31T23:59:00Z"],
  ["Jul 02 2026", "2026-07-02T00:00:00Z"],
  ["07-12-26 01:14PM", "2026-07-12T13:14:00Z"],
])("reads the LIST time %s", ([rawModifiedAt, expectedTime]) => {
  expect(getListedTime({ rawModifiedAt }, NOW).date).toEqual(new Date(expectedTime));
});

test("a file is unchanged when its LIST time loses the time of day after six months", () => {
  const listedTime = getListedTime({ rawModifiedAt: "Jul 02 2026" }, NOW);
  expect(matchesModifiedTime(new Date("2026-07-02T00:14:09Z"), listedTime)).toBe(true);
});

test("a file is changed when its LIST time is a minute later", () => {
  const listedTime = getListedTime({ rawModifiedAt: "Jan 09 11:15" }, NOW);
  expect(matchesModifiedTime(new Date("2027-01-09T11:14:59Z"), listedTime)).toBe(false);
});
