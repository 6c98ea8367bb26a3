import { markNotificationsRead } from "@/lib/api/generated/sdk.gen";
import { refetchOperations } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

/** `until` is the `created_at` of the newest notification that the user has seen. */
export const markReadAction: OutboxAction<{ until: string }> = {
  name: "mark_notifications_read",
  kind: "toggle",
  getEntityKey: () => "notifications",
  send: (body) => markNotificationsRead({ body }),
  onSuccess: () => refetchOperations("listNotifications", "getUnreadCount"),
  describe: (_payload, t) => ({
    label: t("notification.markRead"),
    subject: t("notification.title"),
  }),
};
