import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { Connectivity } from "@/services/connectivity/types";

export const phoneConnectivity: Connectivity = {
  subscribe: (listener) => {
    // The default reachability check polls a Google host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(({ isConnected, type }) =>
      listener({ isOnline: isConnected !== false, isCellular: type === NetInfoStateType.cellular }),
    );
    // iOS sends no event for a change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
