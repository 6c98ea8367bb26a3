import type { Map as GlMap } from "maplibre-gl";
import { createContext } from "react";

/** `styleVersion` changes when a style has loaded, which discards the added sources; 0 is none yet. */
export const MapContext = createContext<{ map: GlMap | null; styleVersion: number }>({
  map: null,
  styleVersion: 0,
});
