import NetInfo from "@react-native-community/netinfo";
import { create } from "zustand";
import { onForeground } from "./appState";
import { serverUrl } from "./config";
import { toast } from "./toast";

export const OFFLINE_WRITE = "You’re offline. Reconnect to make changes.";

/** Whether our own server can be reached. Outside React: `useOnline.getState()` and `useOnline.subscribe()`. */
export const useOnline = create(() => true);

export const checkConnectivity = () => NetInfo.refresh();

/** False, after showing the toast, when a write has to wait for the connection. */
export function ensureOnline() {
  const online = useOnline.getState();
  if (!online) toast(OFFLINE_WRITE);
  return online;
}

export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3_000,
    reachabilityRequestTimeout: 8_000,
    useNativeReachability: false,
  });
  const stopListening = NetInfo.addEventListener(({ isInternetReachable }) => {
    // Not a boolean while a probe is under way.
    if (typeof isInternetReachable === "boolean") useOnline.setState(isInternetReachable);
  });
  const stopChecking = onForeground(checkConnectivity);
  return () => {
    stopListening();
    stopChecking();
  };
}
