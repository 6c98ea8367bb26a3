import { useRef, useState } from "react";
import type { RendererMapProps } from "@/services/map-renderer/types";

type StyleLoadOptions = Pick<RendererMapProps, "mapStyle" | "onStyleLoad" | "onStyleError">;

/** Tracks whether the native map has loaded `mapStyle`, and reports only a failure to load it. */
export const useStyleLoad = ({ mapStyle, onStyleLoad, onStyleError }: StyleLoadOptions) => {
  const [loadedStyle, setLoadedStyle] = useState<typeof mapStyle>();
  // Both events can arrive before the next render.
  const settledStyleRef = useRef<typeof mapStyle>(undefined);

  const handleStyleLoad = () => {
    settledStyleRef.current = mapStyle;
    setLoadedStyle(mapStyle);
    onStyleLoad();
  };

  const handleStyleError = () => {
    // Offline, an expired style loads from the cache and then fails its revalidation.
    if (settledStyleRef.current === mapStyle) return;
    settledStyleRef.current = mapStyle;
    setLoadedStyle(undefined);
    onStyleError();
  };

  return { isStyleLoaded: loadedStyle === mapStyle, handleStyleLoad, handleStyleError };
};
