import type { Compass } from "@/services/compass/types";
import type { Connectivity } from "@/services/connectivity/types";
import type { CrashReporter } from "@/services/crash-reporter/types";
import type { DatePicker } from "@/services/date-picker/types";
import type { FileStorage } from "@/services/file-storage/types";
import type { MapRenderer } from "@/services/map-renderer/types";
import type { OfflineMaps } from "@/services/offline-maps/types";
import type { PushService } from "@/services/push/types";
import type { RealtimeSocket } from "@/services/realtime-socket/types";
import type { RecordStorage } from "@/services/record-storage/types";
import type { ShareSheet } from "@/services/share-sheet/types";
import type { SignInProvider } from "@/services/sign-in-provider/types";
import type { SystemSettings } from "@/services/system-settings/types";
import type { TokenStorage } from "@/services/token-storage/types";

/** Every capability that has more than one implementation. */
export type Services = {
  apiUrl: string;
  connectivity: Connectivity;
  realtimeSocket: RealtimeSocket;
  push: PushService;
  tokenStorage: TokenStorage;
  recordStorage: RecordStorage;
  /** Kept until the app removes them. */
  documentFiles: FileStorage;
  /** The system may purge these. */
  cacheFiles: FileStorage;
  offlineMaps: OfflineMaps;
  DatePicker: DatePicker;
  mapRenderer: MapRenderer;
  compass: Compass;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  crashReporter: CrashReporter;
  signInProviders: SignInProvider[];
};
