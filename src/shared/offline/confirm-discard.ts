import { i18n } from "@/lib/i18n/i18n";
import { discardWrite } from "@/lib/outbox/outbox";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";

/** Asks first, and resolves to whether the write was discarded. */
export const confirmDiscard = async (writeId: string): Promise<boolean> => {
  const isConfirmed = await confirmAction({
    title: i18n.t("offline.discard.title"),
    message: i18n.t("offline.discard.message"),
    confirmLabel: i18n.t("common.discard"),
    isDestructive: true,
  });
  if (isConfirmed) await discardWrite(writeId);
  return isConfirmed;
};
