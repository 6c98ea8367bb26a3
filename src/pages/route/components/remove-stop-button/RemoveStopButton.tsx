import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/ui/icon-button/IconButton";

export const RemoveStopButton = ({ title, onPress }: { title: string; onPress: () => void }) => {
  const { t } = useTranslation();

  return (
    <IconButton
      variant="plain"
      icon={X}
      color="textSecondary"
      label={t("route.removeStop", { title })}
      onPress={onPress}
    />
  );
};
