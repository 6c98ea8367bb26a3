import type { UserSummary } from "@/lib/api/generated/types.gen";
import { i18n } from "@/lib/i18n/i18n";
import { blockAction } from "@/lib/outbox/actions/relationship-actions";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { showToast } from "@/shared/ui/toast/toast-store";

/** Asks, blocks `user`, and resolves to whether it did. Call it inside `requireAccount`. */
export const confirmBlock = async ({ id, display_name: name }: UserSummary): Promise<boolean> => {
  const isConfirmed = await confirmAction({
    title: i18n.t("profile.block.title", { name }),
    message: i18n.t("profile.block.message"),
    confirmLabel: i18n.t("profile.block.label"),
    isDestructive: true,
  });
  if (isConfirmed) {
    enqueueAndReport(blockAction, { userId: id, name, isBlocked: true });
    showToast(i18n.t("profile.block.done", { name }));
  }
  return isConfirmed;
};
