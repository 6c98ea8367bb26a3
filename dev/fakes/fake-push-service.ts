import type { PushMessage, PushService } from "@/services/push/types";

/** Delivers what `emit` is given, once a token is registered. */
export const createFakePushService = (deviceToken: string | null) => {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;

  const service: PushService = {
    getDeviceToken: async () => deviceToken,
    register: async () => {
      isRegistered = true;
    },
    onMessage: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...service,
    emit: (message: PushMessage) => {
      if (isRegistered) for (const listener of listeners) listener(message);
    },
  };
};
