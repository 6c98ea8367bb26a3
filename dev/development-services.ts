import { getDevelopmentApiUrl } from "@dev/development-api-url";
import { createDevelopmentPush, createDevelopmentSocket } from "@dev/development-realtime";
import type { Services } from "@/services/types";

/** Stand-ins shared by the phone development build and the browser preview. */
export const developmentServices = {
  apiUrl: getDevelopmentApiUrl(),
  realtimeSocket: createDevelopmentSocket(),
  push: createDevelopmentPush(),
} satisfies Partial<Services>;
