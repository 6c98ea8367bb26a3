import type { RouteSummary } from "@/lib/api/generated/types.gen";
import { i18n } from "@/lib/i18n/i18n";
import { enqueueRouteDeletion } from "@/lib/outbox/route-writes";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { showErrorToast } from "@/shared/ui/toast/error-toast";
import { showToast } from "@/shared/ui/toast/toast-store";

/** Asks, then deletes the route through the outbox. Resolves to whether it did. */
export const confirmRouteDeletion = async (
  route: Pick<RouteSummary, "id" | "title">,
): Promise<boolean> => {
  const isConfirmed = await confirmAction({
    title: i18n.t("route.deletion.title"),
    message: i18n.t("route.deletion.message", { title: route.title }),
    confirmLabel: i18n.t("route.actions.delete"),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await enqueueRouteDeletion(route);
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  showToast(i18n.t("route.deletion.done"));
  return true;
};
