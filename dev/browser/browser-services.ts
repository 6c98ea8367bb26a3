import { BrowserDatePicker } from "@dev/browser/BrowserDatePicker";
import { browserConnectivity } from "@dev/browser/browser-connectivity";
import { browserShareSheet } from "@dev/browser/browser-share-sheet";
import {
  browserRecordStorage,
  browserTokenStorage,
  createBrowserFileStorage,
} from "@dev/browser/browser-storage";
import { browserSystemSettings } from "@dev/browser/browser-system-settings";
import { browserMapRenderer } from "@dev/browser/map/browser-map-renderer";
import { createMemoryOfflineMaps } from "@dev/fakes/memory-offline-maps";
import type { Services } from "@/services/types";

/** Replacements for the phone services whose native modules a browser lacks. */
export const browserServices = {
  connectivity: browserConnectivity,
  tokenStorage: browserTokenStorage,
  recordStorage: browserRecordStorage,
  documentFiles: createBrowserFileStorage("document"),
  cacheFiles: createBrowserFileStorage("cache"),
  offlineMaps: createMemoryOfflineMaps(),
  DatePicker: BrowserDatePicker,
  mapRenderer: browserMapRenderer,
  compass: { watchHeading: () => () => {} },
  shareSheet: browserShareSheet,
  systemSettings: browserSystemSettings,
} satisfies Partial<Services>;
