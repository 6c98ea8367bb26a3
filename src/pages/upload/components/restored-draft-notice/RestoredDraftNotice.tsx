import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { reportStorageFull } from "@/lib/storage/storage-errors";
import { useDraft } from "@/pages/upload/draft/draft-context";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { TextButton } from "@/shared/ui/text-button/TextButton";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

export const RestoredDraftNotice = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRestored, resetDraft } = useDraft();
  if (!isRestored) return null;

  const confirmReset = async () => {
    const isConfirmed = await confirmAction({
      title: t("common.discardDraftTitle"),
      message: t("upload.draft.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await resetDraft().catch(reportStorageFull);
  };

  return (
    <Row style={styles.notice}>
      <Icon icon={RotateCcw} size="sm" color="textSecondary" />
      <Text variant="caption" color="textPrimary" style={styles.text}>
        {t("upload.draft.restored")}
      </Text>
      <TextButton label={t("common.startOver")} onPress={confirmReset} style={styles.action} />
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  notice: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  action: { maxWidth: "50%" },
}));
