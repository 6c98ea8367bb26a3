import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { type DraftSession, updateDraft } from "@/pages/route/draft/draft-store";
import { createDraft, getHasContent } from "@/pages/route/draft/route-draft";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { goBack } from "@/shared/ui/header/go-back";
import { Header } from "@/shared/ui/header/Header";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { showToast } from "@/shared/ui/toast/toast-store";
import { spacing } from "@/theme/scales";

export const BuilderHeader = ({ session: { mode, draft } }: { session: DraftSession }) => {
  const { t } = useTranslation();
  const hasStoredDraft = mode === "new" && getHasContent(draft);

  const closeBuilder = () => {
    if (hasStoredDraft) showToast(t("route.builder.draftKept"));
    goBack();
  };

  const confirmDiscard = async () => {
    const isConfirmed = await confirmAction({
      title: t("common.discardDraftTitle"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) updateDraft(createDraft());
  };

  return (
    <Header
      leading="close"
      title={t(mode === "edit" ? "route.actions.update" : "route.actions.create")}
      onLeadingPress={closeBuilder}
    >
      {hasStoredDraft && (
        <IconButton
          variant="plain"
          icon={Trash}
          color="textSecondary"
          label={t("common.discardDraft")}
          onPress={confirmDiscard}
          style={styles.action}
        />
      )}
    </Header>
  );
};

const styles = StyleSheet.create({ action: { marginRight: -spacing.md } });
