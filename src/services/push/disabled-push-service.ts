import type { PushService } from "@/services/push/types";

/** For builds without a push provider: notifications arrive over the socket only. */
export const disabledPushService: PushService = {
  getDeviceToken: async () => null,
  register: async () => undefined,
  onMessage: () => () => undefined,
};
