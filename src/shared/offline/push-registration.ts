import { type Href, router } from "expo-router";
import { registerDevice } from "@/lib/api/generated/sdk.gen";
import { getUserId, subscribeToUserChange } from "@/lib/auth/session-store";
import { i18n } from "@/lib/i18n/i18n";
import { subscribeToResume } from "@/lib/network/subscribe-to-resume";
import { pullNotifications } from "@/lib/realtime/realtime-events";
import { getServices } from "@/services/provider";
import type { PushMessage } from "@/services/push/types";
import { showToast } from "@/shared/ui/toast/toast-store";

const handleMessage = ({ body, path, isOpened }: PushMessage): void => {
  if (!getUserId()) return;
  const openTarget = () => router.push(path as Href);
  pullNotifications();
  if (isOpened) openTarget();
  else showToast(body, { action: { label: i18n.t("offline.open"), onPress: openTarget } });
};

/** Registers this device for each user who signs in, and handles their push messages. */
export const startPush = (): (() => void) => {
  const { push } = getServices();
  let isRegistered = false;

  const registerToken = async () => {
    const token = getUserId() && !isRegistered ? await push.getDeviceToken() : null;
    if (!token) return;
    await registerDevice({ body: { push_token: token } });
    await push.register(token);
    isRegistered = true;
  };
  // A failure is retried at the next reconnection or return to the foreground.
  const tryToRegister = () => void registerToken().catch(() => undefined);

  const unsubscribers = [
    push.onMessage(handleMessage),
    subscribeToResume(tryToRegister),
    subscribeToUserChange(() => {
      isRegistered = false;
      tryToRegister();
    }),
  ];
  tryToRegister();
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
};
