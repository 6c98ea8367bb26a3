import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";

/** Asks before Back or the swipe gesture closes a screen with unsaved changes. */
export const useDiscardGuard = (hasUnsavedChanges: boolean): void => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("common.unsavedChanges.title"),
      message: t("common.unsavedChanges.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.unsavedChanges.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
};
