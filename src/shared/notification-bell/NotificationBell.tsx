import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useUnreadCount } from "@/shared/notification-bell/useUnreadCount";
import { IconButton } from "@/shared/ui/icon-button/IconButton";

type NotificationBellProps = Pick<
  ComponentProps<typeof IconButton>,
  "variant" | "isCompact" | "style"
>;

export const NotificationBell = (props: NotificationBellProps) => {
  const { t } = useTranslation();
  const count = useUnreadCount();

  return (
    <IconButton
      {...props}
      icon={Bell}
      label={count > 0 ? t("notification.unread", { count }) : t("notification.title")}
      badgeCount={count}
      onPress={() => router.push("/notifications")}
    />
  );
};
