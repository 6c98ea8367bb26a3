import { getDevelopmentApiUrl } from "@dev/development-api-url";
import { createDevelopmentPush, createDevelopmentSocket } from "@dev/development-realtime";
import { consoleCrashReporter } from "@dev/fakes/console-crash-reporter";
import { testLoginProvider } from "@dev/test-logins";
import { createVendorProviders } from "@/pages/auth/providers/vendor-providers";
import type { Services } from "@/services/types";

/** Stand-ins shared by the phone development build and the browser preview. */
export const developmentServices = {
  apiUrl: getDevelopmentApiUrl(),
  realtimeSocket: createDevelopmentSocket(),
  push: createDevelopmentPush(),
  crashReporter: consoleCrashReporter,
  signInProviders: [...createVendorProviders(), testLoginProvider],
} satisfies Partial<Services>;
