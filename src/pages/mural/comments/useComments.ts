import type { Comment, MuralDetail, UserSummary } from "@/lib/api/generated/types.gen";
import { useMe } from "@/lib/auth/useMe";
import {
  type CommentTextPayload,
  createCommentAction,
  deleteCommentAction,
  REMOVED_COMMENT_VALUES,
  updateCommentAction,
} from "@/lib/outbox/actions/comment-actions";
import type { PendingWrite } from "@/lib/outbox/outbox-store";
import { usePendingWrites } from "@/lib/outbox/usePendingWrites";

/** A comment as the viewer last left it, and the unsent write that makes it so. */
export type CommentEntry = { comment: Comment; write?: PendingWrite };

const toUnsentComment = (
  { payload, createdAt }: PendingWrite<CommentTextPayload>,
  author: UserSummary | null,
): Comment => ({
  id: payload.commentId,
  mural_id: payload.muralId,
  body: payload.body,
  author,
  status: "visible",
  created_at: new Date(createdAt).toISOString(),
  edited_at: null,
  editable_until: null,
  can_edit: false,
  can_delete: false,
});

const useCommentWrites = (muralId: string, comments: Comment[]) => {
  const isOfMural = (payload: { muralId: string }) => payload.muralId === muralId;
  const findComment = (commentId: string) => comments.find(({ id }) => id === commentId);

  return {
    creations: usePendingWrites(createCommentAction, isOfMural).filter(
      ({ payload }) => !findComment(payload.commentId),
    ),
    edits: usePendingWrites(updateCommentAction, isOfMural),
    deletions: usePendingWrites(deleteCommentAction, isOfMural).filter(
      ({ payload }) => findComment(payload.commentId)?.status !== "deleted",
    ),
  };
};

/** Overlays the viewer's unsent comments, edits and deletions on `comments`, newest first. */
export const useCommentEntries = (muralId: string, comments: Comment[]): CommentEntry[] => {
  const author = useMe().data ?? null;
  const { creations, edits, deletions } = useCommentWrites(muralId, comments);

  const applyWrites = (comment: Comment): CommentEntry => {
    const deletion = deletions.findLast(({ payload }) => payload.commentId === comment.id);
    if (deletion?.failure) return { comment, write: deletion };
    if (deletion) return { comment: { ...comment, ...REMOVED_COMMENT_VALUES }, write: deletion };
    const edit = edits.findLast(({ payload }) => payload.commentId === comment.id);
    return edit ? { comment: { ...comment, body: edit.payload.body }, write: edit } : { comment };
  };

  return [
    ...creations.map((write) => ({ comment: toUnsentComment(write, author), write })).reverse(),
    ...comments.map(applyWrites),
  ];
};

/** The mural's comment count, corrected for the viewer's unsent comments and deletions. */
export const useCommentCount = (mural: MuralDetail): number => {
  const { creations, deletions } = useCommentWrites(mural.id, mural.latest_comments);
  const countActive = (writes: PendingWrite[]) => writes.filter(({ failure }) => !failure).length;
  return Math.max(0, mural.comment_count + countActive(creations) - countActive(deletions));
};
