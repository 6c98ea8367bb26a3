import type { SystemSettings } from "@/services/system-settings/types";
import { showToast } from "@/shared/ui/toast/toast-store";

const explainSitePermissions = async () =>
  showToast("Browser preview: change the site's permissions in the address bar.");

export const browserSystemSettings: SystemSettings = {
  openAppSettings: explainSitePermissions,
  openLocationSettings: explainSitePermissions,
};
