import type { Connectivity } from "@/services/connectivity/types";

export const browserConnectivity: Connectivity = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const notifyListener = () => listener({ isOnline: navigator.onLine, isCellular: false });
    window.addEventListener("online", notifyListener, controller);
    window.addEventListener("offline", notifyListener, controller);
    notifyListener();
    return () => controller.abort();
  },
};
