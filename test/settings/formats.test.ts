import { normalizeServerUrl } from "@/settings/serverAddress";
import { formatPosition } from "@/settings/units";

test.each([
  [" buoys.example.org/ ", "https://buoys.example.org"],
  ["10.example.org", "https://10.example.org"],
  ["192.168.1.20:3000", "http://192.168.1.20:3000"],
  ["labserver.local:3000", "http://labserver.local:3000"],
  ["https://labserver", "https://labserver"],
])("the address %j means %s", (text, expectedUrl) => {
  expect(normalizeServerUrl(text)).toBe(expectedUrl);
});

test.each([
  [{ lat: -0.5, lon: 0.25 }, "0° 30.000′ S, 0° 15.000′ E"],
  [{ lat: 37.9999999, lon: -76 }, "38° 0.000′ N, 76° 0.000′ W"],
])("%j in degrees and minutes is %s", (position, expectedText) => {
  expect(formatPosition(position, "minutes")).toBe(expectedText);
});
