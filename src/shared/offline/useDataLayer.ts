import { useEffect, useState } from "react";
import { startDataLayer } from "@/lib/data-layer/start-data-layer";
import { startRealtime } from "@/lib/realtime/realtime-client";
import { startDataNotices } from "@/shared/offline/data-notices";
import { startFavouritesSync } from "@/shared/offline/favourites-sync";
import { startPush } from "@/shared/offline/push-registration";

/** Restores the stored data, then runs the background tasks for as long as the app is mounted. */
export const useDataLayer = (): { isReady: boolean } => {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    startDataLayer().finally(() => setIsReady(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    const stopFunctions = [startDataNotices(), startRealtime(), startPush(), startFavouritesSync()];
    return () => {
      for (const stopTask of stopFunctions) stopTask();
    };
  }, [isReady]);

  return { isReady };
};
