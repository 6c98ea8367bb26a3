import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { configureApiClient } from "@/lib/api/configure-client";
import { getUserId, subscribeToUserChange } from "@/lib/auth/session-store";
import { restoreSession } from "@/lib/auth/stored-session";
import { clearViewerCache } from "@/lib/cache/clear-cache";
import { restorePhotoCache } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { persistQueries, restoreQueries } from "@/lib/cache/query-persistence";
import { useConnectionStore } from "@/lib/network/connection-store";
import { subscribeToResume } from "@/lib/network/subscribe-to-resume";
import { enqueueGuestVisits } from "@/lib/outbox/guest-visits";
import { readStoredWrites, resumeWrites } from "@/lib/outbox/load-outbox";
import { flushOutbox } from "@/lib/outbox/outbox";
import { unloadWrites } from "@/lib/outbox/outbox-sender";
import { reportStorageFull } from "@/lib/storage/storage-errors";
import { getServices } from "@/services/provider";

let startup: Promise<void> | undefined;
const cleanups: (() => void)[] = [];

const trackConnection = () =>
  getServices().connectivity.subscribe((connection) => {
    useConnectionStore.setState(connection);
    onlineManager.setOnline(connection.isOnline);
  });

const trackFocus = () => {
  const subscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );
  return () => subscription.remove();
};

const handleUserChange = (userId: string | null, previousUserId: string | null) => {
  unloadWrites();
  // A guest's cache is public, so it stays on screen while it reloads for the user.
  if (previousUserId) clearViewerCache();
  else void queryClient.invalidateQueries();
  if (userId) enqueueGuestVisits().catch(reportStorageFull);
};

const restoreAndSubscribe = async (): Promise<void> => {
  configureApiClient();
  cleanups.push(trackConnection(), trackFocus());
  await restoreSession();
  await Promise.all([restoreQueries(), restorePhotoCache()]);
  cleanups.push(
    persistQueries(),
    subscribeToUserChange(handleUserChange),
    subscribeToResume(flushOutbox),
  );
  const userId = getUserId();
  if (userId) resumeWrites(await readStoredWrites(userId));
};

/** Restores the session, the caches and the outbox, once. It waits for no network request. */
export const startDataLayer = (): Promise<void> => {
  startup ??= restoreAndSubscribe();
  return startup;
};

/** Drops everything in memory and keeps everything on disk, as the end of the process does. */
export const stopDataLayer = (): void => {
  for (const cleanup of cleanups.splice(0)) cleanup();
  unloadWrites();
  queryClient.clear();
  startup = undefined;
};
