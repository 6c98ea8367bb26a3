import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Comment, MuralDetail } from "@/lib/api/generated/types.gen";
import { useLiveComments } from "@/lib/realtime/useRealtime";
import { useCommentCount, useCommentEntries } from "@/pages/mural/comments/useComments";
import { CommentComposer } from "@/pages/mural/components/comment-composer/CommentComposer";
import { CommentRow } from "@/pages/mural/components/comment-row/CommentRow";
import { openComments } from "@/pages/mural/mural-links";
import { Column } from "@/shared/ui/column/Column";
import { Section } from "@/shared/ui/section/Section";

const SHOWN_COMMENT_COUNT = 3;

export const LatestComments = ({ mural }: { mural: MuralDetail }) => {
  const { t } = useTranslation();
  const [editedComment, setEditedComment] = useState<Comment>();
  const entries = useCommentEntries(mural.id, mural.latest_comments);
  const count = useCommentCount(mural);
  const seeAllAction = { label: t("common.seeAll"), onPress: () => openComments(mural.id) };
  useLiveComments(mural.id);

  return (
    <Section
      title={count > 0 ? t("mural.comments.count", { count }) : t("mural.comments.emptyTitle")}
      action={entries.length > 0 ? seeAllAction : undefined}
    >
      <Column gap="xs">
        <View>
          {entries.slice(0, SHOWN_COMMENT_COUNT).map((entry) => (
            <CommentRow
              key={entry.comment.id}
              mural={mural}
              entry={entry}
              onEdit={setEditedComment}
            />
          ))}
        </View>
        <CommentComposer
          key={editedComment?.id}
          mural={mural}
          editedComment={editedComment}
          onFinish={() => setEditedComment(undefined)}
        />
      </Column>
    </Section>
  );
};
