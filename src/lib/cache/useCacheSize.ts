import { useEffect, useState } from "react";
import { clearCache } from "@/lib/cache/clear-cache";
import { getPhotoCacheBytes } from "@/lib/cache/photo-cache";
import { getServices } from "@/services/provider";

const measureCache = async (): Promise<number> => {
  const packs = await getServices().offlineMaps.list();
  return packs.reduce((total, { byteCount }) => total + byteCount, getPhotoCacheBytes());
};

/** The size of the stored photos and map packs, and a function that clears the whole cache. */
export const useCacheSize = () => {
  const [byteCount, setByteCount] = useState(getPhotoCacheBytes);

  useEffect(() => {
    // If the packs cannot be listed, the size of the photos stays.
    measureCache().then(setByteCount, () => undefined);
  }, []);

  const clearAndMeasureCache = async (): Promise<void> => {
    await clearCache();
    setByteCount(await measureCache());
  };

  return { byteCount, clearAndMeasureCache };
};
