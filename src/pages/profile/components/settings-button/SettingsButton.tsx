import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/ui/icon-button/IconButton";

export const SettingsButton = () => {
  const { t } = useTranslation();

  return (
    <IconButton
      isCompact
      icon={Settings}
      label={t("settings.title")}
      onPress={() => router.push("/settings")}
    />
  );
};
