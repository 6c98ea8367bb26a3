import { AppState } from "react-native";
import { useConnectionStore } from "@/lib/network/connection-store";

/** Calls `listener` when the device reconnects or changes network, and on each foreground. */
export const subscribeToResume = (listener: () => void): (() => void) => {
  const unsubscribe = useConnectionStore.subscribe((current, previous) => {
    const isNewConnection = !previous.isOnline || current.isCellular !== previous.isCellular;
    if (current.isOnline && isNewConnection) listener();
  });
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
};
