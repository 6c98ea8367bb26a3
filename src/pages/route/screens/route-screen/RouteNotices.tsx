import EyeOff from "lucide-react-native/icons/eye-off";
import PaintRoller from "lucide-react-native/icons/paint-roller";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { ApproximateNotice } from "@/pages/route/components/notice/ApproximateNotice";
import { Notice } from "@/pages/route/components/notice/Notice";

export const RouteNotices = ({
  route,
  hasChanged,
}: {
  route: RouteDetail;
  hasChanged: boolean;
}) => {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const goneCount = route.stops.filter(({ is_gone }) => is_gone).length;

  return (
    <>
      {route.status === "hidden" && (
        <Notice isWarning icon={EyeOff} message={t("route.detail.underReview")} />
      )}
      {route.is_incomplete && (
        <Notice
          isWarning
          icon={TriangleAlert}
          message={t(`route.detail.${route.can_edit ? "incompleteOwn" : "incompleteOther"}`)}
        />
      )}
      {route.is_approximate && !route.is_incomplete && <ApproximateNotice />}
      {hasChanged && (
        <Notice
          icon={RefreshCw}
          message={t("route.detail.changed", { timeAgo: formatTimeAgo(route.updated_at) })}
        />
      )}
      {goneCount > 0 && (
        <Notice icon={PaintRoller} message={t("route.detail.goneStops", { count: goneCount })} />
      )}
    </>
  );
};
