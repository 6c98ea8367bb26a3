import "maplibre-gl/dist/maplibre-gl.css";
import { BrowserMap } from "@dev/browser/map/BrowserMap";
import { BrowserMarker } from "@dev/browser/map/BrowserMarker";
import { BrowserSource } from "@dev/browser/map/BrowserSource";
import type { MapRenderer } from "@/services/map-renderer/types";

export const browserMapRenderer: MapRenderer = {
  Map: BrowserMap,
  Source: BrowserSource,
  Marker: BrowserMarker,
};
