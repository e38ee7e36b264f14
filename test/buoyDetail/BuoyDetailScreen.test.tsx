import { screen } from "@testing-library/react-native";
import { THEMES } from "@/ui/theme";
import { advanceTime, pressButton, startApp } from "../support/app";
import { buildBuoy, getTimeMinutesAgo } from "../support/factories";

const openDetail = (overrides) => startApp("/buoy/B01", { "GET /buoys": [buildBuoy(overrides)] });

test.each([
  [{ batt_v: 11.5 }, "11.50", "text"],
  [{ batt_v: 11.49 }, "11.49", "warning"],
  [{ batt_v: 10.8 }, "10.80", "warning"],
  [{ batt_v: 10.79 }, "10.79", "danger"],
  [{ health: "LEAK" }, "LEAK", "warning"],
])("%j is shown as %s in the %s color", async (values, text, colorRole) => {
  await openDetail({ values });
  expect(screen.getByText(text)).toHaveStyle({ color: THEMES.light[colorRole] });
});

test("missing health is not shown as OK", async () => {
  await openDetail({ values: { health: undefined } });
  expect(screen.getByLabelText("Health, no value")).toHaveTextContent(/—/);
});

test("uptime stops at the last record while the buoy is offline", async () => {
  await openDetail({ ageMin: 120, systemStartAt: getTimeMinutesAgo(150) });
  expect(screen.getByText(/, up 30 min$/)).toBeOnTheScreen();
});

test("shows the position with its time and drift", async () => {
  await openDetail();
  expect(screen.getByText("37.86012, -76.14038")).toBeOnTheScreen();
  expect(screen.getByText("Fix 10:20 · drifting 0.4 kn north")).toBeOnTheScreen();
});

test("archives the buoy", async () => {
  const { api } = await startApp("/buoy/B01", { "PUT /buoys/*/archive": {} });
  await pressButton("Archive buoy");
  expect(api.getRequests("PUT /buoys/*/archive")).toMatchObject([{ body: { isArchived: true } }]);
});

test("says when a teammate has deleted the buoy", async () => {
  const { api } = await openDetail();
  api.replies["GET /buoys"] = [];
  await advanceTime(30_000);
  expect(screen.getByText("This buoy was deleted")).toBeOnTheScreen();
});
