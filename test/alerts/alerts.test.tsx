import { act, screen } from "@testing-library/react-native";
import { notifyNewAlerts } from "@/alerts/notifications";
import { updateDeviceSettings } from "@/settings/deviceSettings";
import { fillFields, pressButton, setSwitch, startApp } from "../support/app";
import { buildAlert, getTimeMinutesAgo } from "../support/factories";

test("the bell counts the open alerts", async () => {
  await startApp("/", {
    "GET /alerts": [buildAlert(), buildAlert({ id: "alert-2", resolvedAt: getTimeMinutesAgo(5) })],
  });
  expect(screen.getByLabelText("Alerts, 1 open")).toBeOnTheScreen();
});

test.each([
  [{ kind: "battery" }, /^Chart of Battery/],
  [{ kind: "geofence", param: null }, "Track length"],
  [{ kind: "offline", param: null }, "Position of Drifter B01"],
  [{ kind: "source_failing", param: null, buoyId: null, sourceId: "source-1" }, "Rescan all files"],
])("the row of %j leads to %s", async (overrides, expectedLabel) => {
  await startApp("/alerts", { "GET /alerts": [buildAlert(overrides)] });
  await pressButton(/Drifter B01/);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe("limits", () => {
  async function openLimits() {
    const { api } = await startApp("/buoy/B01/limits", { "PUT /buoys/*/alert-rules": {} });
    return () => api.getRequests("PUT /buoys/*/alert-rules")[0]?.body;
  }

  test("are entered in display units and saved in metric units", async () => {
    await updateDeviceSettings({ temperatureUnit: "fahrenheit" });
    const getSavedRules = await openLimits();
    await fillFields({ "Temperature Max": "86", "Dissolved oxygen Min": "2,5" });
    await pressButton("Save");
    expect(getSavedRules().limits).toEqual([
      { param: "temp_c", min: null, max: 30 },
      { param: "do_mgl", min: 2.5, max: null },
    ]);
  });

  test("must be in order", async () => {
    await openLimits();
    await fillFields({ "pH Min": "9", "pH Max": "7" });
    await pressButton("Save");
    expect(screen.getByText("The upper limit must be above the lower limit.")).toBeOnTheScreen();
  });

  test("measure the distance from the current position by default", async () => {
    const getSavedRules = await openLimits();
    await setSwitch("Alert when it drifts away", true);
    await fillFields({ "Maximum distance": "2" });
    await pressButton("Save");
    expect(getSavedRules().geofence).toEqual({ lat: 37.86012, lon: -76.14038, radiusM: 3704 });
  });
});

describe("notifications", () => {
  const SWITCH_LABEL = "Notify me of alerts";

  /** Runs the background task once for each list of alerts. Returns the notification titles. */
  async function runChecks({ api, services }, ...alertLists) {
    for (const alerts of alertLists) {
      api.replies["GET /alerts"] = alerts;
      await act(() => notifyNewAlerts(services));
    }
    return services.notifications.showNotification.mock.calls.map(([{ title }]) => title);
  }

  async function enableNotifications() {
    const app = await startApp("/alerts");
    await setSwitch(SWITCH_LABEL, true);
    return app;
  }

  test("are off until the user turns them on", async () => {
    expect(await runChecks(await startApp(), [buildAlert()])).toEqual([]);
  });

  test("report an alert once", async () => {
    const titles = await runChecks(await enableNotifications(), [buildAlert()], [buildAlert()]);
    expect(titles).toEqual(["Drifter B01: Battery low"]);
  });

  test("report a battery again when it turns critical", async () => {
    const titles = await runChecks(
      await enableNotifications(),
      [buildAlert()],
      [buildAlert({ severity: "critical" })],
    );
    expect(titles.at(-1)).toBe("Drifter B01: Battery critical");
  });

  test("combine many alerts into one", async () => {
    const alerts = Array.from({ length: 5 }, (_, index) => buildAlert({ id: `alert-${index}` }));
    expect(await runChecks(await enableNotifications(), alerts)).toEqual(["5 new alerts"]);
  });

  test("stay off when the permission is refused", async () => {
    const { services } = await startApp("/alerts");
    services.notifications.startChecks.mockResolvedValue(false);
    await setSwitch(SWITCH_LABEL, true);
    expect(screen.getByText("Notifications aren’t allowed")).toBeOnTheScreen();
  });
});
