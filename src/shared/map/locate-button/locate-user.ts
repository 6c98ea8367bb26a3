import type { Coordinates } from "@/lib/geo/coordinates";
import { requestUserPosition, useLocationStore } from "@/lib/geo/user-location";
import { i18n } from "@/lib/i18n/i18n";
import { getServices } from "@/services/provider";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";

const offerSettings = async () => {
  const reason = useLocationStore.getState().permission === "granted" ? "unavailable" : "denied";
  const shouldOpenSettings = await confirmAction({
    title: i18n.t(`map.location.${reason}Title`),
    message: i18n.t(`map.location.${reason}Message`),
    confirmLabel: i18n.t("common.openSettings"),
    cancelLabel: i18n.t("common.notNow"),
  });
  if (!shouldOpenSettings) return;
  const { openAppSettings, openLocationSettings } = getServices().systemSettings;
  await (reason === "denied" ? openAppSettings() : openLocationSettings());
};

/** `requestUserPosition`, with a sheet that explains a failure and offers the settings. */
export const locateUser = async (): Promise<Coordinates | null> => {
  const position = await requestUserPosition();
  if (!position) offerSettings();
  return position;
};
