import { useNavigation } from "expo-router";
import Save from "lucide-react-native/icons/save";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useDraft } from "@/pages/upload/draft/draft-context";
import { hasUserContent } from "@/pages/upload/form/mural-form";
import { useMuralForm } from "@/pages/upload/hooks/useMuralForm";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";

/** Closes the wizard from any step, after asking what becomes of a draft. */
export const useLeaveWizard = () => {
  const { t } = useTranslation();
  const rootNavigation = useNavigation("/");
  const { getValues } = useMuralForm();
  const { resetDraft } = useDraft();
  const leaveWizard = () => rootNavigation.goBack();

  return () => {
    if (!hasUserContent(getValues())) return leaveWizard();
    void showActionMenu({
      title: t("upload.draft.leaveTitle"),
      actions: [
        {
          icon: Save,
          label: t("upload.draft.keep"),
          description: t("upload.draft.keepDescription"),
          onPress: leaveWizard,
        },
        {
          icon: Trash,
          label: t("common.discardDraft"),
          isDestructive: true,
          onPress: () => resetDraft().finally(leaveWizard),
        },
      ],
    });
  };
};
