import { router } from "expo-router";
import { useEffect } from "react";
import { useOutboxDelivery } from "@/annotations/hooks/useOutboxDelivery";
import { useServices } from "@/services/context";
import { useRefreshAfterSync } from "@/sources/hooks/useRefreshAfterSync";

function openAlerts() {
  // A screen that is pushed above a sheet would have no back button.
  if (router.canDismiss()) router.dismissAll();
  router.push("/alerts");
}

/** The effects that run whichever screen is open. */
export default function AppEffects() {
  const { notifications } = useServices();
  useRefreshAfterSync();
  useOutboxDelivery();
  useEffect(() => notifications.watchTaps(openAlerts), [notifications]);
  return null;
}
