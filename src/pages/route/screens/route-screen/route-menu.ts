import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Flag from "lucide-react-native/icons/flag";
import Navigation from "lucide-react-native/icons/navigation";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { exportRouteGpx } from "@/lib/api/generated/sdk.gen";
import type { RouteDetail } from "@/lib/api/generated/types.gen";
import { openDirections } from "@/lib/geo/directions";
import { i18n } from "@/lib/i18n/i18n";
import { getServices } from "@/services/provider";
import { openReport } from "@/shared/reports/open-report";
import { confirmRouteDeletion } from "@/shared/routes/confirm-route-deletion";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { goBack } from "@/shared/ui/header/go-back";
import { showErrorToast } from "@/shared/ui/toast/error-toast";

/** An ASCII name, which every file system and share target accepts. */
const getGpxFileName = (title: string): string => {
  const words = title
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .match(/[a-z0-9]+/gi);
  return `${words?.join("-").toLowerCase() ?? "route"}.gpx`;
};

const shareGpx = async ({ id, title }: RouteDetail): Promise<void> => {
  try {
    const { data } = await exportRouteGpx({ path: { route_id: id }, responseType: "text" });
    const file = { name: getGpxFileName(title), mimeType: "application/gpx+xml", content: data };
    await getServices().shareSheet.shareFile(file);
  } catch (error) {
    showErrorToast(error);
  }
};

export const openRouteEditor = (routeId: string): void =>
  router.push(`/route-builder?route_id=${routeId}`);

export const showRouteMenu = (route: RouteDetail): Promise<void> => {
  const [firstStop] = route.stops;

  return showActionMenu({
    title: route.title,
    actions: [
      route.can_edit && {
        icon: Pencil,
        label: i18n.t("route.actions.update"),
        onPress: () => openRouteEditor(route.id),
      },
      firstStop && {
        icon: Navigation,
        label: i18n.t("route.detail.directions"),
        onPress: () => openDirections(firstStop),
      },
      route.published_at !== null && {
        icon: Download,
        label: i18n.t("route.detail.exportGpx"),
        description: i18n.t("route.detail.exportGpxDescription"),
        onPress: () => shareGpx(route),
      },
      route.can_report && {
        icon: Flag,
        label: i18n.t("common.report"),
        onPress: () => openReport("route", route.id),
      },
      route.can_edit && {
        icon: Trash,
        label: i18n.t("route.actions.delete"),
        isDestructive: true,
        onPress: async () => (await confirmRouteDeletion(route)) && goBack(),
      },
    ],
  });
};
