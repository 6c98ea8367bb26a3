import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Comment } from "@/lib/api/generated/types.gen";
import { joinDetails, useFormatters } from "@/lib/i18n/formatters";
import { type CommentedMural, showCommentMenu } from "@/pages/mural/comments/comment-menu";
import type { CommentEntry } from "@/pages/mural/comments/useComments";
import { WriteStatus } from "@/shared/offline/write-status/WriteStatus";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Touchable } from "@/shared/ui/touchable/Touchable";
import { radius, spacing } from "@/theme/scales";
import { createThemedStyles } from "@/theme/themed-styles";

type CommentRowProps = {
  mural: CommentedMural;
  entry: CommentEntry;
  onEdit: (comment: Comment) => void;
};

export const CommentRow = ({ mural, entry, onEdit }: CommentRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge } = useFormatters();
  const { comment, write } = entry;
  const { author } = comment;
  const authorName = author?.display_name ?? "";
  const details = joinDetails(
    formatAge(comment.created_at),
    comment.edited_at && t("mural.comments.edited"),
    comment.status === "hidden" && t("common.muralStatus.underReview"),
  );

  if (comment.status === "deleted") {
    return (
      <Row gap="md" style={styles.row}>
        <View style={styles.removedMark}>
          <Icon icon={MessageCircleOff} size="xs" color="textTertiary" />
        </View>
        <Text color="textTertiary" style={styles.text}>
          {t("mural.comments.removed")}
        </Text>
      </Row>
    );
  }

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Touchable
        aria-label={t("mural.comments.openProfile", { name: authorName })}
        hitSlop={6}
        onPress={() => author && router.push(`/u/${author.handle}`)}
      >
        <Avatar name={authorName} url={author?.avatar_url} size="sm" />
      </Touchable>
      <Column isFlexible>
        <Text variant="bodyStrong">
          {authorName}
          <Text variant="mono">{`  ${details}`}</Text>
        </Text>
        <Text selectable color="textSecondary">
          {comment.body}
        </Text>
        {write && (
          <View style={styles.status}>
            <WriteStatus write={write} />
          </View>
        )}
      </Column>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        color="textTertiary"
        label={t("mural.comments.options", { name: authorName })}
        onPress={() => showCommentMenu(mural, entry, onEdit)}
        style={styles.menuButton}
      />
    </Row>
  );
};

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.sm },
  text: { flex: 1 },
  status: { marginTop: spacing.xs },
  removedMark: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.surfaceRaised,
  },
  menuButton: { marginTop: -spacing.sm, marginHorizontal: -spacing.md },
}));
