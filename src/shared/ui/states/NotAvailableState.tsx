import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { goBack } from "@/shared/ui/header/go-back";
import { EmptyState } from "@/shared/ui/states/EmptyState";

export const NotAvailableState = () => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={EyeOff}
      tone="neutral"
      title={t("common.states.notAvailableTitle")}
      message={t("common.states.notAvailableMessage")}
      action={{ label: t("common.goBack"), onPress: goBack }}
    />
  );
};
