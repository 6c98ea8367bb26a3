import type { TFunction } from "i18next";
import { updateMe } from "@/lib/api/generated/sdk.gen";
import type { Me } from "@/lib/api/generated/types.gen";
import { invalidateOperations, patchCachedEntity } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

/** The fields of one setting. Each setting is its own entity, so a refusal drops no other. */
export type SettingChange =
  | Pick<Me, "disabled_notification_types">
  | Pick<Me, "home_city" | "home_lat" | "home_lng">
  | Pick<Me, "locale">
  | Pick<Me, "profile_public">
  | Pick<Me, "show_location">;

const getSettingName = (change: SettingChange, t: TFunction): string => {
  if ("home_city" in change) return t("settings.homeCity.label");
  if ("locale" in change) return t("settings.app.language");
  if ("profile_public" in change) return t("settings.privacy.publicProfile");
  if ("show_location" in change) return t("settings.privacy.showLocation");
  return t("notification.title");
};

export const settingAction: OutboxAction<SettingChange, Me> = {
  name: "setting",
  kind: "toggle",
  getEntityKey: (change) => `setting:${Object.keys(change).sort()}`,
  send: async (body) => (await updateMe({ body })).data,
  onSuccess: ({ id }, change) => {
    // The response's other fields may predate a concurrent change of another setting.
    patchCachedEntity<Me>(id, change);
    invalidateOperations("getProfile");
  },
  describe: (change, t) => ({ label: t("settings.title"), subject: getSettingName(change, t) }),
};
