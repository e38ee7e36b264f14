import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  selectionAsync();
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success);
}

export function playWarningHaptic(): void {
  notificationAsync(NotificationFeedbackType.Warning);
}
