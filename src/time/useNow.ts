import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { MINUTE_MS } from "@/time/durations";

/** The time in epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const updateTime = () => setNowMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
