import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";
import type { Connectivity } from "@/services/connectivity/types";

export const phoneConnectivity: Connectivity = {
  subscribe: (listener) => {
    // The default reachability check polls a Google host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected, type }) =>
      listener({ isOnline: isConnected !== false, isCellular: type === NetInfoStateType.cellular }),
    );
  },
};
