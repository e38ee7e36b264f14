import { expect, vi } from "vitest";
import { startAlertScheduler } from "@/alerts/scheduler";
import { uploadRows } from "../support/factories";
import { test } from "../support/fixtures";

test("evaluates the alerts after a minute without a trigger", async ({ server, ftp, buoy }) => {
  uploadRows(ftp, [{ batt_v: 11 }]);
  await server.runSync();

  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const scheduler = startAlertScheduler(server.context);
  await vi.advanceTimersByTimeAsync(60_000);
  await scheduler.stop();
  vi.useRealTimers();

  expect(await server.getBody("/alerts")).toMatchObject([{ kind: "battery", buoyId: buoy.id }]);
});
