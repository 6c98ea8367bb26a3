import { AppState } from "react-native";
import { useConnectionStore } from "@/lib/network/connection-store";

/** Calls `listener` when the device reconnects or the app returns to the foreground. */
export const subscribeToResume = (listener: () => void): (() => void) => {
  const unsubscribe = useConnectionStore.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) listener();
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
};
