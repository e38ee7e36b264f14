import { expect } from "vitest";
import { deliverAlertEvents } from "@/alerts/webhook";
import { uploadRows } from "../support/factories";
import { test as baseTest } from "../support/fixtures";
import { startWebhookReceiver } from "../support/webhookReceiver";

const test = baseTest.extend({
  receiver: async ({}, provide) => {
    const receiver = await startWebhookReceiver();
    await provide(receiver);
    receiver.stop();
  },

  /** Has an open battery alert that is not delivered yet. */
  alertingServer: async ({ createServer, receiver, ftp, buoy }, provide) => {
    const server = createServer({ ALERT_WEBHOOK_URL: receiver.url });
    uploadRows(ftp, [{ batt_v: 11 }], { code: buoy.code });
    await server.runSync();
    await server.evaluateAlerts();
    await provide(server);
  },
});

test("posts an opening once", async ({ alertingServer, receiver }) => {
  await deliverAlertEvents(alertingServer.context);
  await alertingServer.evaluateAlerts();
  await deliverAlertEvents(alertingServer.context);
  expect(receiver.payloads).toMatchObject([
    { event: "opened", alert: { kind: "battery", subjectName: "Smith Point", worstValue: 11 } },
  ]);
});

test("posts the resolution after the opening", async ({ alertingServer, receiver, ftp }) => {
  uploadRows(ftp, [{ timestamp: "2026-02-03T10:30:00Z", batt_v: 12 }]);
  await alertingServer.runSync();
  await alertingServer.evaluateAlerts();
  await deliverAlertEvents(alertingServer.context);
  expect(receiver.payloads.map((payload) => payload.event)).toEqual(["opened", "resolved"]);
});

test.for([
  ["an error status", 500],
  ["a timeout", null],
])("retries an event after %s", async ([, responseStatus], { alertingServer, receiver }) => {
  receiver.responseStatus = responseStatus;
  await expect(deliverAlertEvents(alertingServer.context)).rejects.toThrow();

  receiver.responseStatus = 200;
  await deliverAlertEvents(alertingServer.context);
  expect(receiver.payloads).toHaveLength(2);
});

test("two replicas post an event once", async ({ alertingServer, createServer, receiver }) => {
  const replicas = [alertingServer, createServer({ ALERT_WEBHOOK_URL: receiver.url })];
  await Promise.all(replicas.map((replica) => deliverAlertEvents(replica.context)));
  expect(receiver.payloads).toHaveLength(1);
});
