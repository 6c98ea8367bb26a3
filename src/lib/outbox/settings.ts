import { getUserId } from "@/lib/auth/session-store";
import { getLanguage } from "@/lib/i18n/language-store";
import { type SettingChange, settingAction } from "@/lib/outbox/actions/setting-action";
import { enqueueAndReport } from "@/lib/outbox/outbox";

/** Needs a session. `useMe` shows the change before it is sent. */
export const enqueueSetting = (change: SettingChange): void =>
  enqueueAndReport(settingAction, change);

/** Copies the app's language to the account, if a user is signed in. */
export const enqueueAccountLanguage = (): void => {
  if (getUserId()) enqueueSetting({ locale: getLanguage() });
};
