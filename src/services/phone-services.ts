import { phoneCompass } from "@/services/compass/phone-compass";
import { phoneConnectivity } from "@/services/connectivity/phone-connectivity";
import { PhoneDatePicker } from "@/services/date-picker/PhoneDatePicker";
import { createPhoneFileStorage } from "@/services/file-storage/phone-file-storage";
import { phoneMapRenderer } from "@/services/map-renderer/phone-map-renderer";
import { mapLibreOfflineMaps } from "@/services/offline-maps/maplibre-offline-maps";
import { disabledPushService } from "@/services/push/disabled-push-service";
import { webSocket } from "@/services/realtime-socket/web-socket";
import { createSqliteRecordStorage } from "@/services/record-storage/sqlite-record-storage";
import { phoneShareSheet } from "@/services/share-sheet/phone-share-sheet";
import { phoneSystemSettings } from "@/services/system-settings/phone-system-settings";
import { secureTokenStorage } from "@/services/token-storage/secure-token-storage";
import type { Services } from "@/services/types";

/** The services that release and development builds share. */
export const phoneServices: Omit<Services, "crashReporter" | "signInProviders"> = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "",
  connectivity: phoneConnectivity,
  realtimeSocket: webSocket,
  push: disabledPushService,
  tokenStorage: secureTokenStorage,
  recordStorage: createSqliteRecordStorage(),
  documentFiles: createPhoneFileStorage("document"),
  cacheFiles: createPhoneFileStorage("cache"),
  offlineMaps: mapLibreOfflineMaps,
  DatePicker: PhoneDatePicker,
  mapRenderer: phoneMapRenderer,
  compass: phoneCompass,
  shareSheet: phoneShareSheet,
  systemSettings: phoneSystemSettings,
};
