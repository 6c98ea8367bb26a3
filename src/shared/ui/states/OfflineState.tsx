import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/ui/states/EmptyState";

export const OfflineState = ({ onRetry }: { onRetry: () => void }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title={t("common.states.offlineTitle")}
      message={t("common.states.offlineMessage")}
      action={{ label: t("common.retry"), onPress: () => onRetry() }}
    />
  );
};
