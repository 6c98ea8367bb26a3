import type { LucideIcon } from "lucide-react-native";
import { useTranslation } from "react-i18next";
import { getServices } from "@/services/provider";
import { EmptyState, type StateAction } from "@/shared/ui/states/EmptyState";

type PermissionDeniedStateProps = {
  icon: LucideIcon;
  title: string;
  /** Why the app needs the permission. */
  message: string;
  /** The way to continue without it. */
  alternative?: StateAction;
};

export const PermissionDeniedState = ({ alternative, ...props }: PermissionDeniedStateProps) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      {...props}
      tone="neutral"
      action={{
        label: t("common.openSettings"),
        onPress: () => getServices().systemSettings.openAppSettings(),
      }}
      secondaryAction={alternative}
    />
  );
};
