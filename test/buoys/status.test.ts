import { getBuoyStatus } from "@/buoys/status";
import { buildBuoy, NO_DATA, NOW } from "../support/factories";

test.each([
  [{ ageMin: 40 }, "online"],
  [{ ageMin: 40.01 }, "offline"],
  [NO_DATA, "noData"],
  [{ ageMin: 90, archivedAt: "2026-01-26T00:00:00Z" }, "archived"],
])("%j is %s", (overrides, expectedStatus) => {
  expect(getBuoyStatus(buildBuoy(overrides), NOW, null)).toBe(expectedStatus);
});

test.each([
  [130, "unconfirmed"],
  [170, "offline"],
])("a record %d minutes old in data cached 120 minutes ago is %s", (ageMin, expectedStatus) => {
  expect(getBuoyStatus(buildBuoy({ ageMin }), NOW, NOW - 120 * 60_000)).toBe(expectedStatus);
});
