import { router } from "expo-router";
import { useEffect } from "react";
import { useOutboxDelivery } from "@/annotations/hooks/useOutboxDelivery";
import { useServices } from "@/services/context";
import { useRefreshAfterSync } from "@/sources/hooks/useRefreshAfterSync";

/** The effects that run whichever screen is open. */
export default function AppEffects() {
  const { notifications } = useServices();
  useRefreshAfterSync();
  useOutboxDelivery();
  useEffect(() => notifications.watchTaps(() => router.navigate("/alerts")), [notifications]);
  return null;
}
