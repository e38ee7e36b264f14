import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

export const POLL_INTERVAL_MS = 30_000;

/** Options for a query that is of no use offline. It is not stored on the device. */
export const TRANSIENT_QUERY = { gcTime: 60_000, meta: { isTransient: true } };

export function createQueryClient(): QueryClient {
  // With networkMode "always", a call without a connection fails with a retry instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: "always",
        retry: false,
        // A server that comes back raises no network event, so a failed query keeps polling.
        refetchInterval: ({ state }) => (state.error ? POLL_INTERVAL_MS : false),
        staleTime: 10_000,
        gcTime: Infinity,
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** Reports foreground and network changes to React Query. Returns the cleanup function. */
export function watchDeviceState(): () => void {
  // isInternetReachable would be false on a lab network that reaches only the server.
  const setNetworkState = ({ isConnected }: NetworkState) =>
    onlineManager.setOnline(isConnected !== false);
  getNetworkStateAsync().then(setNetworkState);

  const subscriptions = [
    addNetworkStateListener(setNetworkState),
    AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active")),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
