import type { Connectivity } from "@/services/connectivity/types";

export const browserConnectivity: Connectivity = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const notify = () => listener({ isOnline: navigator.onLine, isCellular: false });
    window.addEventListener("online", notify, controller);
    window.addEventListener("offline", notify, controller);
    notify();
    return () => controller.abort();
  },
};
