import { useEffect, useEffectEvent, useState } from "react";
import {
  type OfflineRoute,
  type OfflineRouteStatus,
  storeRouteOffline,
} from "@/lib/cache/offline-routes";
import { useConnectionStore } from "@/lib/network/connection-store";
import { getOfflineStyleUrls } from "@/shared/offline/offline-style-urls";

/** Stores a route for offline use, again whenever its stops or the connection change. */
export const useOfflineRoute = (route: OfflineRoute): OfflineRouteStatus => {
  const { isOnline, isCellular } = useConnectionStore();
  const [status, setStatus] = useState<OfflineRouteStatus>("storing");
  const storeRoute = useEffectEvent(() => storeRouteOffline(route, getOfflineStyleUrls()));
  const stopIds = route.stops.map(({ id }) => id).join();

  // biome-ignore lint/correctness/useExhaustiveDependencies: these values decide what is stored.
  useEffect(() => {
    let isCurrent = true;
    void storeRoute().then((result) => isCurrent && setStatus(result));
    return () => {
      isCurrent = false;
    };
  }, [route.id, route.is_saved, stopIds, isOnline, isCellular]);

  return status;
};
