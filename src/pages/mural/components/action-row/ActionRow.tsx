import Bookmark from "lucide-react-native/icons/bookmark";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { MuralDetail } from "@/lib/api/generated/types.gen";
import { useFormatters } from "@/lib/i18n/formatters";
import { useCommentCount } from "@/pages/mural/comments/useComments";
import { LikeButton } from "@/pages/mural/components/action-row/LikeButton";
import { openComments } from "@/pages/mural/mural-links";
import { useSaveWithHaptic } from "@/shared/hooks/useSaveWithHaptic";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/row/Row";
import { spacing } from "@/theme/scales";

export const ActionRow = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { isSaved, toggleSave } = useSaveWithHaptic("mural", mural);
  const commentCount = useCommentCount(mural);

  return (
    <Row align="stretch" shouldWrap>
      <LikeButton mural={mural} style={styles.action} />
      <Button
        icon={MessageCircle}
        label={formatCount(commentCount)}
        aria-label={t("mural.comments.count", { count: commentCount })}
        onPress={() => openComments(mural.id)}
        style={styles.action}
      />
      <Button
        icon={Bookmark}
        label={t(isSaved ? "common.saved" : "common.save")}
        isSelected={isSaved}
        isIconFilled={isSaved}
        onPress={toggleSave}
        style={styles.action}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  // Equal widths where the labels fit; a longer label takes width from its siblings, or wraps.
  action: { flexGrow: 1, flexShrink: 1, minWidth: "25%", paddingHorizontal: spacing.sm },
});
