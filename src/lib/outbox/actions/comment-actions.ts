import {
  getMuralOptions,
  listCommentsInfiniteOptions,
} from "@/lib/api/generated/@tanstack/react-query.gen";
import { createComment, deleteComment, updateComment } from "@/lib/api/generated/sdk.gen";
import type { Comment, MuralDetail } from "@/lib/api/generated/types.gen";
import { getPagedRows } from "@/lib/api/usePagedQuery";
import { queryClient } from "@/lib/cache/query-client";
import { findCachedEntity, invalidateEntity, patchCachedEntity } from "@/lib/cache/update-cache";
import type { OutboxAction } from "@/lib/outbox/outbox-types";

type CommentPayload = { commentId: string; muralId: string; title: string };
export type CommentTextPayload = CommentPayload & { body: string };

/** The fields of a deleted comment, which keeps its row. */
export const REMOVED_COMMENT_VALUES = {
  status: "deleted",
  author: null,
  body: "",
  edited_at: null,
  editable_until: null,
  can_edit: false,
  can_delete: false,
} satisfies Partial<Comment>;

const getEntityKey = ({ commentId }: CommentPayload) => `comment:${commentId}`;

const getCachedMural = (muralId: string) =>
  queryClient.getQueryData(getMuralOptions({ path: { mural_id: muralId } }).queryKey);

// The socket event can reload a comment before its own response arrives, hence the id checks.
const addCachedComment = (comment: Comment) => {
  const isSameComment = ({ id }: Comment) => id === comment.id;
  const mural = getCachedMural(comment.mural_id);
  if (mural && !mural.latest_comments.some(isSameComment)) {
    patchCachedEntity<MuralDetail>(mural.id, {
      latest_comments: [comment, ...mural.latest_comments],
      comment_count: mural.comment_count + 1,
    });
  }

  const { queryKey } = listCommentsInfiniteOptions({ path: { mural_id: comment.mural_id } });
  queryClient.setQueryData(queryKey, (data) => {
    if (!data || getPagedRows(data).some(isSameComment)) return undefined;
    const pages = data.pages.map((page, index) =>
      index === 0 ? { ...page, results: [comment, ...page.results] } : page,
    );
    return { ...data, pages };
  });
};

const removeCachedComment = ({ commentId, muralId }: CommentPayload) => {
  const mural = getCachedMural(muralId);
  if (mural && findCachedEntity<Comment>(commentId, "status")?.status === "visible") {
    patchCachedEntity<MuralDetail>(muralId, {
      comment_count: Math.max(0, mural.comment_count - 1),
    });
  }
  patchCachedEntity<Comment>(commentId, REMOVED_COMMENT_VALUES);
};

export const createCommentAction: OutboxAction<CommentTextPayload, Comment> = {
  name: "create_comment",
  kind: "create",
  getEntityKey,
  getDependencyKeys: ({ muralId }) => [`mural:${muralId}`],
  send: async ({ commentId, muralId, body }) =>
    (await createComment({ path: { mural_id: muralId }, body: { id: commentId, body } })).data,
  onSuccess: (comment) => {
    addCachedComment(comment);
    invalidateEntity(comment.mural_id, "getMural", "listComments");
  },
  describe: ({ title, body }, t) => ({
    label: t("mural.writes.createComment"),
    subject: title,
    text: body,
  }),
};

export const updateCommentAction: OutboxAction<CommentTextPayload, Comment> = {
  name: "update_comment",
  kind: "update",
  getEntityKey,
  send: async ({ commentId, body }) =>
    (await updateComment({ path: { comment_id: commentId }, body: { body } })).data,
  onSuccess: (comment) => patchCachedEntity(comment.id, comment),
  describe: ({ title, body }, t) => ({
    label: t("mural.writes.updateComment"),
    subject: title,
    text: body,
  }),
};

export const deleteCommentAction: OutboxAction<CommentPayload> = {
  name: "delete_comment",
  kind: "update",
  getEntityKey,
  send: ({ commentId }) => deleteComment({ path: { comment_id: commentId } }),
  onSuccess: (_response, payload) => {
    removeCachedComment(payload);
    invalidateEntity(payload.muralId, "getMural");
  },
  describe: ({ title }, t) => ({ label: t("mural.writes.deleteComment"), subject: title }),
};
