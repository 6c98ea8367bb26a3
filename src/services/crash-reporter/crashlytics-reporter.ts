import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import type { CrashReporter } from "@/services/crash-reporter/types";

// A build without Firebase service files has no default app, and getCrashlytics() would throw.
const getIsConfigured = () => getApps().length > 0;

/** Sends stack traces only: it sets no user id, attribute or log. */
export const crashlyticsReporter: CrashReporter = {
  start: () => {
    // The first call installs the handlers for uncaught errors and rejections.
    if (getIsConfigured()) getCrashlytics();
  },
  recordError: (error) => {
    if (getIsConfigured()) recordError(getCrashlytics(), error);
  },
};
