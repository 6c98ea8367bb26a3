import { router } from "expo-router";
import Footprints from "lucide-react-native/icons/footprints";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { openRouteEditor } from "@/pages/route/screens/route-screen/route-menu";
import { useResumeLabel } from "@/pages/route/walk/useResumeLabel";
import { Button } from "@/shared/ui/button/Button";
import { Footer } from "@/shared/ui/footer/Footer";

/** The main action: walk the route, or else repair or leave an incomplete one. */
export const RouteFooter = ({ route }: { route: RouteDetail }) => {
  const { t } = useTranslation();
  const resumeLabel = useResumeLabel(route);

  return (
    <Footer>
      {!route.is_incomplete && (
        <Button
          variant="route"
          icon={Footprints}
          label={resumeLabel ?? t("route.detail.startWalk")}
          onPress={() => router.push(`/r/${route.id}/walk`)}
        />
      )}
      {route.is_incomplete && route.can_edit && (
        <Button
          variant="primary"
          icon={Plus}
          label={t("route.detail.addStops")}
          onPress={() => openRouteEditor(route.id)}
        />
      )}
      {route.is_incomplete && !route.can_edit && (
        <Button
          label={t("route.detail.findOthers")}
          onPress={() => router.dismissTo("/search?tab=routes")}
        />
      )}
    </Footer>
  );
};
