import { PhoneMap } from "@/services/map-renderer/PhoneMap";
import { PhoneMarker } from "@/services/map-renderer/PhoneMarker";
import { PhoneSource } from "@/services/map-renderer/PhoneSource";
import type { MapRenderer } from "@/services/map-renderer/types";

export const phoneMapRenderer: MapRenderer = {
  Map: PhoneMap,
  Source: PhoneSource,
  Marker: PhoneMarker,
};
