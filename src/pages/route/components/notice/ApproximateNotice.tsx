import Waypoints from "lucide-react-native/icons/waypoints";
import { useTranslation } from "react-i18next";
import { Notice } from "@/pages/route/components/notice/Notice";

export const ApproximateNotice = () => {
  const { t } = useTranslation();
  return <Notice isWarning icon={Waypoints} message={t("route.approximateNote")} />;
};
