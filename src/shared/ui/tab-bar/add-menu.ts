import { router } from "expo-router";
import Route from "lucide-react-native/icons/route";
import SprayCan from "lucide-react-native/icons/spray-can";
import { i18n } from "@/lib/i18n/i18n";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";

export const showAddMenu = (): Promise<void> =>
  showActionMenu({
    title: i18n.t("common.addMenu.title"),
    actions: [
      {
        icon: SprayCan,
        label: i18n.t("common.addMenu.mural"),
        description: i18n.t("common.addMenu.muralDescription"),
        onPress: () => router.push("/upload"),
      },
      {
        icon: Route,
        label: i18n.t("common.addMenu.route"),
        description: i18n.t("common.addMenu.routeDescription"),
        onPress: () => router.push("/route-builder"),
      },
    ],
  });
