import { removeCredit } from "@/lib/api/generated/sdk.gen";
import { refetchOperations } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

export const removeCreditAction: OutboxAction<{ muralId: string; title: string }> = {
  name: "remove_credit",
  kind: "toggle",
  getEntityKey: ({ muralId }) => `credit:${muralId}`,
  send: ({ muralId }) => removeCredit({ path: { mural_id: muralId } }),
  onSuccess: () =>
    refetchOperations(
      "getMural",
      "getProfile",
      "getUnreadCount",
      "listNotifications",
      "listProfileMurals",
    ),
  describe: ({ title }, t) => ({ label: t("notification.removeCredit"), subject: title }),
};
