import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { Comment, MuralDetail } from "@/lib/api/generated/types.gen";
import { getUserId } from "@/lib/auth/session-store";
import { i18n } from "@/lib/i18n/i18n";
import { createCommentAction, deleteCommentAction } from "@/lib/outbox/actions/comment-actions";
import { enqueueAndReport } from "@/lib/outbox/outbox";
import { getIsEditable } from "@/pages/mural/comments/comment-rules";
import type { CommentEntry } from "@/pages/mural/comments/useComments";
import { confirmDiscard } from "@/shared/offline/confirm-discard";
import { openReport } from "@/shared/reports/open-report";
import { showActionMenu } from "@/shared/ui/dialog/action-menu";
import { confirmAction } from "@/shared/ui/dialog/confirm-action";

export type CommentedMural = Pick<MuralDetail, "id" | "title">;

const confirmDeletion = async (mural: CommentedMural, comment: Comment) => {
  const isConfirmed = await confirmAction({
    title: i18n.t("mural.comments.deleteTitle"),
    message: i18n.t("mural.comments.deleteMessage"),
    confirmLabel: i18n.t("common.delete"),
    isDestructive: true,
  });
  const payload = { commentId: comment.id, muralId: mural.id, title: mural.title };
  if (isConfirmed) enqueueAndReport(deleteCommentAction, payload);
};

export const showCommentMenu = (
  mural: CommentedMural,
  { comment, write }: CommentEntry,
  onEdit: (comment: Comment) => void,
): Promise<void> => {
  const isUnsent = write?.action === createCommentAction.name;
  const isOwn = isUnsent || comment.author?.id === getUserId();

  return showActionMenu({
    actions: [
      getIsEditable(comment) && {
        label: i18n.t("common.edit"),
        icon: Pencil,
        onPress: () => onEdit(comment),
      },
      !isOwn && {
        label: i18n.t("common.report"),
        icon: Flag,
        onPress: () => openReport("comment", comment.id),
      },
      (isUnsent || comment.can_delete) && {
        label: i18n.t("common.delete"),
        icon: Trash2,
        isDestructive: true,
        onPress: () => (isUnsent ? confirmDiscard(write.id) : confirmDeletion(mural, comment)),
      },
    ],
  });
};
