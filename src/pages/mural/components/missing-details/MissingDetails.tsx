import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/lib/api/error-messages";
import { isConnectionError } from "@/lib/api/errors";
import { Notice } from "@/pages/mural/components/notice/Notice";
import { ParagraphSkeleton } from "@/pages/mural/components/paragraph-skeleton/ParagraphSkeleton";
import { Button } from "@/shared/ui/button/Button";
import type { QueryStatus } from "@/shared/ui/query-state/QueryPlaceholder";

/** The placeholder for the description and comments while only a list row of the mural is known. */
export const MissingDetails = ({ query }: { query: QueryStatus }) => {
  const { t } = useTranslation();
  if (!query.error || query.fetchStatus !== "idle") return <ParagraphSkeleton />;
  const isOffline = isConnectionError(query.error);

  return (
    <Notice
      icon={isOffline ? WifiOff : TriangleAlert}
      title={t("mural.missingDetails")}
      message={isOffline ? t("common.states.offlineMessage") : getErrorMessage(query.error)}
    >
      <Button isCompact label={t("common.retry")} onPress={() => query.refetch()} />
    </Notice>
  );
};
