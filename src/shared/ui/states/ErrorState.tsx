import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/shared/ui/states/EmptyState";

type ErrorStateProps = { title?: string; message?: string; onRetry: () => void };

export const ErrorState = ({ title, message, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={TriangleAlert}
      tone="neutral"
      title={title ?? t("common.states.errorTitle")}
      message={message ?? t("common.states.errorMessage")}
      action={{ label: t("common.retry"), onPress: () => onRetry() }}
    />
  );
};
