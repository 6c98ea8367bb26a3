import { router } from "expo-router";
import { signOut } from "@/lib/auth/session";
import { i18n } from "@/lib/i18n/i18n";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";

/** Signs out and closes every screen, so that the next user finds nothing of this one. */
export const endSession = async (): Promise<void> => {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/sign-in");
  await signOut();
};

export const confirmSignOut = async (unsentCount: number): Promise<void> => {
  const hasUnsentWrites = unsentCount > 0;
  const isConfirmed = await confirmAction({
    title: i18n.t("settings.signOut.title"),
    message: hasUnsentWrites
      ? i18n.t("settings.signOut.unsentWarning", { count: unsentCount })
      : i18n.t("settings.signOut.message"),
    confirmLabel: i18n.t(`settings.signOut.${hasUnsentWrites ? "discardAction" : "action"}`),
    isDestructive: hasUnsentWrites,
  });
  if (isConfirmed) await endSession();
};
