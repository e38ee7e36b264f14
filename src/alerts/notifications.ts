import { z } from "zod";
import { describeAlert } from "@/alerts/descriptions";
import { createApiClient, readBody } from "@/api/client";
import type { Alert } from "@/api/types";
import type { Services } from "@/services/types";
import { deviceSettingsState, loadDeviceSettings } from "@/settings/deviceSettings";
import { loadServerAddress, serverAddressState } from "@/settings/serverAddress";
import { createStoredState } from "@/storage/storedState";

const MAX_SEPARATE_NOTIFICATION_COUNT = 4;

const notifiedAlerts = createStoredState(
  "notified-alerts",
  z.object({ keys: z.array(z.string()).default([]) }),
);

/** Includes the severity, so that a battery that turns critical is reported again. */
function getNotificationKey({ id, severity }: Alert): string {
  return `${id} ${severity}`;
}

function buildNotifications(alerts: Alert[]) {
  if (alerts.length > MAX_SEPARATE_NOTIFICATION_COUNT) {
    const subjectNames = new Set(alerts.map((alert) => alert.subjectName));
    return [{ title: `${alerts.length} new alerts`, body: [...subjectNames].join(", ") }];
  }
  return alerts.map((alert) => {
    const { title, message } = describeAlert(alert, deviceSettingsState);
    return { title: `${alert.subjectName}: ${title}`, body: message };
  });
}

/** The body of the background task. It can run without the app, so it loads its own state. */
export async function notifyNewAlerts(services: Services): Promise<void> {
  await Promise.all([loadDeviceSettings(), notifiedAlerts.load()]);
  if (!deviceSettingsState.areNotificationsEnabled) return;
  await loadServerAddress(services);

  const alerts = await readBody(createApiClient(serverAddressState, services.fetch).GET("/alerts"));
  const openAlerts = alerts.filter((alert) => !alert.resolvedAt);
  const newAlerts = openAlerts.filter(
    (alert) => !notifiedAlerts.state.keys.includes(getNotificationKey(alert)),
  );
  for (const notification of buildNotifications(newAlerts)) {
    await services.notifications.showNotification(notification);
  }
  await notifiedAlerts.update({ keys: openAlerts.map(getNotificationKey) });
}
