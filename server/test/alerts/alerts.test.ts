import { describe, expect } from "vitest";
import { buildBuoyInput, FEBRUARY_3, uploadRows } from "../support/factories";
import { test as baseTest } from "../support/fixtures";

const test = baseTest.extend({
  /** Uploads one reading every 20 minutes, and evaluates after each sync. Returns the alerts. */
  reportReadings: ({ server, ftp, buoy }, provide) =>
    provide(async (...rows) => {
      let alerts;
      for (const cells of rows) {
        server.advanceClock(20);
        uploadRows(ftp, [{ timestamp: server.now.toISOString(), ...cells }], { code: buoy.code });
        await server.syncDueSources();
        alerts = await server.evaluateAlerts();
      }
      return alerts;
    }),

  saveRules: ({ server, buoy }, provide) =>
    provide((rules) =>
      server.sendRequest("PUT", `/buoys/${buoy.id}/alert-rules`, {
        limits: [],
        geofence: null,
        ...rules,
      }),
    ),
});

const buildBatteryRows = (...voltages) => voltages.map((voltage) => ({ batt_v: voltage }));

describe("without set-up", () => {
  test("a healthy buoy has no alerts", async ({ reportReadings }) => {
    expect(await reportReadings({ batt_v: 11.5 })).toEqual([]);
  });

  test.for([
    [11.49, "warning"],
    [10.79, "critical"],
  ])("a battery of %d V opens a %s", async ([voltage, severity], { reportReadings }) => {
    expect(await reportReadings({ batt_v: voltage })).toMatchObject([
      { kind: "battery", severity, subjectName: "Smith Point", resolvedAt: null },
    ]);
  });

  test("a health warning opens an alert with its code", async ({ reportReadings }) => {
    expect(await reportReadings({ health: "LEAK" })).toMatchObject([
      { kind: "health", detail: "LEAK" },
    ]);
  });

  test("missing health does not resolve a warning", async ({ reportReadings }) => {
    expect(await reportReadings({ health: "LEAK" }, { health: "" })).toMatchObject([
      { resolvedAt: null },
    ]);
  });
});

describe("episodes", () => {
  test("a hovering value is one episode with a start, a worst value and an end", async ({
    reportReadings,
  }) => {
    expect(await reportReadings(...buildBatteryRows(11.4, 11.6, 11.2, 11.69, 11.7))).toMatchObject([
      {
        startedAt: "2026-02-03T10:50:00.000Z",
        worstValue: 11.2,
        resolvedAt: "2026-02-03T12:10:00.000Z",
      },
    ]);
  });

  test("a relapse after the resolution is a second episode", async ({ reportReadings }) => {
    expect(await reportReadings(...buildBatteryRows(11.4, 12, 11.3))).toHaveLength(2);
  });

  test("a dip between two syncs is an episode", async ({ server, ftp, buoy }) => {
    const rows = [
      { timestamp: "2026-02-03T10:40:00Z", batt_v: 11 },
      { timestamp: "2026-02-03T11:20:00Z" },
    ];
    uploadRows(ftp, rows, { code: buoy.code });
    server.advanceClock(60);
    await server.runSync();
    expect(await server.evaluateAlerts()).toMatchObject([
      { worstValue: 11, resolvedAt: expect.any(String) },
    ]);
  });

  test("a restarted server repeats no alert", async ({ reportReadings, server, createServer }) => {
    const alerts = await reportReadings(...buildBatteryRows(11.4, 12, 11.3));
    const restartedServer = createServer();
    restartedServer.now = server.now;
    expect(await restartedServer.evaluateAlerts()).toEqual(alerts);
  });

  test("two replicas open one alert", async ({ server, createServer, ftp, buoy }) => {
    uploadRows(ftp, [{ batt_v: 11 }], { code: buoy.code });
    await server.runSync();
    await Promise.all([server.evaluateAlerts(), createServer().evaluateAlerts()]);
    expect(await server.getBody("/alerts")).toHaveLength(1);
  });

  test.for(["2026-02-01T10:00:00Z", "2026-02-03T10:29:00Z"])(
    "imported history from %s opens none",
    async (timestamp, { reportReadings, ftp }) => {
      uploadRows(ftp, [{ timestamp, batt_v: 10, health: "LEAK" }]);
      expect(await reportReadings({})).toEqual([]);
    },
  );
});

describe("offline", () => {
  test("does not open before a sync has confirmed the silence", async ({
    reportReadings,
    server,
  }) => {
    await reportReadings({});
    server.advanceClock(41);
    expect(await server.evaluateAlerts()).toEqual([]);
  });

  test("opens when a sync has confirmed the silence", async ({ reportReadings, server }) => {
    await reportReadings({});
    server.advanceClock(41);
    await server.syncDueSources();
    expect(await server.evaluateAlerts()).toMatchObject([{ kind: "offline", worstValue: 41 }]);
  });

  test("resolves when the buoy reports again", async ({ reportReadings, server }) => {
    await reportReadings({});
    server.advanceClock(41);
    await server.syncDueSources();
    await server.evaluateAlerts();
    expect(await reportReadings({})).toMatchObject([{ resolvedAt: server.now.toISOString() }]);
  });

  test("a failing source is one alert, not one per buoy", async ({
    reportReadings,
    server,
    ftp,
    source,
  }) => {
    await server.postBody("/buoys", buildBuoyInput(source, { code: "B02" }));
    uploadRows(ftp, [{}], { code: "B02" });
    await reportReadings({});
    ftp.stop();
    server.advanceClock(120);
    await server.syncDueSources();
    expect(await server.evaluateAlerts()).toMatchObject([
      { kind: "source_failing", sourceId: source.id },
    ]);
  });
});

describe("optional rules", () => {
  const OXYGEN_LIMITS = { limits: [{ param: "do_mgl", min: 2, max: 15 }] };

  test.for([
    [1.9, "below_limit", 2],
    [15.1, "above_limit", 15],
  ])("a value of %d is %s %d", async ([value, kind, threshold], { saveRules, reportReadings }) => {
    await saveRules(OXYGEN_LIMITS);
    expect(await reportReadings({ do_mgl: value })).toMatchObject([
      { kind, param: "do_mgl", threshold, worstValue: value },
    ]);
  });

  test("leaving the area opens an alert with the distance", async ({
    saveRules,
    reportReadings,
  }) => {
    await saveRules({ geofence: { lat: 37.86, lon: -76.14, radiusM: 1000 } });
    expect(await reportReadings({ lat: 37.865 }, { lat: 37.87 })).toMatchObject([
      { kind: "geofence", worstValue: expect.closeTo(1112, -1) },
    ]);
  });

  test("an open alert follows its edited limit", async ({ saveRules, reportReadings, server }) => {
    await saveRules({ limits: [{ param: "do_mgl", min: 5, max: null }] });
    await reportReadings({ do_mgl: 1 });
    await saveRules(OXYGEN_LIMITS);
    expect(await server.evaluateAlerts()).toMatchObject([{ threshold: 2 }]);
  });

  test("removing a limit resolves its alert", async ({ saveRules, reportReadings, server }) => {
    await saveRules(OXYGEN_LIMITS);
    await reportReadings({ do_mgl: 1 });
    await saveRules({});
    expect(await server.evaluateAlerts()).toMatchObject([{ resolvedAt: server.now.toISOString() }]);
  });

  test("rejects a lower limit above the upper limit", async ({ saveRules }) => {
    expect((await saveRules({ limits: [{ param: "ph", min: 9, max: 7 }] })).status).toBe(400);
  });
});

describe("an archived buoy", () => {
  const archiveBuoy = (server, buoy) =>
    server.sendRequest("PUT", `/buoys/${buoy.id}/archive`, { isArchived: true });

  test("raises no alerts", async ({ reportReadings, server, buoy }) => {
    await archiveBuoy(server, buoy);
    expect(await reportReadings({ batt_v: 10 })).toEqual([]);
  });

  test("has its open alerts resolved", async ({ reportReadings, server, buoy }) => {
    await reportReadings({ batt_v: 10 });
    await archiveBuoy(server, buoy);
    expect(await server.evaluateAlerts()).toMatchObject([{ resolvedAt: server.now.toISOString() }]);
  });

  test("stays exportable", async ({ reportReadings, server, buoy }) => {
    await reportReadings({});
    await archiveBuoy(server, buoy);
    expect(await server.getBody("/export.csv", { ...FEBRUARY_3, params: "ph" })).toContain(
      "B01,8.04",
    );
  });
});
