import type { OfflineMaps } from "@/services/offline-maps/types";

/** Records pack names and stores no tiles. A browser has only its HTTP cache for those. */
export const createMemoryOfflineMaps = (): OfflineMaps => {
  const names = new Set<string>();
  return {
    download: async ({ name }) => void names.add(name),
    list: async () => [...names].map((name) => ({ name, byteCount: 0, isComplete: true })),
    remove: async (name) => void names.delete(name),
  };
};
