import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import type { NotificationService } from "@/services/types";

const TASK_NAME = "alert-check";
const CHANNEL_ID = "alerts";
/** The shortest interval that Android allows. */
const CHECK_INTERVAL_MIN = 15;

/** Must be called at module scope of the entry point. */
export function defineAlertCheckTask(checkAlerts: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    checkAlerts().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const notificationService: NotificationService = {
  async startChecks() {
    if (Platform.OS === "android") {
      // Android 13 shows the permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Buoy alerts",
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    if (granted) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: CHECK_INTERVAL_MIN });
    }
    return granted;
  },

  stopChecks: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),

  async showNotification(content) {
    await Notifications.scheduleNotificationAsync({
      content: { ...content, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  watchTaps(listener) {
    function handleTap() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) handleTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
