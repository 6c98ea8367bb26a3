import { clearPhotoCache } from "@/lib/cache/photo-cache";
import { queryClient } from "@/lib/cache/query-client";
import { reportStorageFull } from "@/lib/storage/storage-errors";
import { getServices } from "@/services/provider";

const removeMapPacks = async (): Promise<void> => {
  const { offlineMaps } = getServices();
  for (const { name } of await offlineMaps.list()) await offlineMaps.remove(name);
};

/** Removes every stored read, photo and map pack. Mounted queries and the outbox are kept. */
export const clearCache = async (): Promise<void> => {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  await Promise.all([getServices().recordStorage.clear(), clearPhotoCache(), removeMapPacks()]);
};

/** Also empties the mounted queries, which then load again for the next viewer. */
export const clearViewerCache = (): void => {
  clearCache().catch(reportStorageFull);
  void queryClient.resetQueries();
};
