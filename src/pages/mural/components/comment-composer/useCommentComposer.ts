import { useState } from "react";
import { Keyboard } from "react-native";
import { createId } from "@/lib/api/create-id";
import { getErrorMessage } from "@/lib/api/error-messages";
import type { Comment } from "@/lib/api/generated/types.gen";
import { requireAccount } from "@/lib/auth/guest-prompt";
import { createCommentAction, updateCommentAction } from "@/lib/outbox/actions/comment-actions";
import { enqueueWrite } from "@/lib/outbox/outbox";
import type { CommentedMural } from "@/pages/mural/comments/comment-menu";
import {
  MAX_COMMENT_LENGTH,
  measureCommentLength,
  validateComment,
} from "@/pages/mural/comments/comment-rules";
import { useTextDraft } from "@/shared/hooks/useTextDraft";

export type CommentComposerProps = {
  mural: CommentedMural;
  /** The comment to edit. Without it the composer writes a new one. */
  editedComment?: Comment;
  /** Called once the text is in the outbox, or the edit is cancelled. */
  onFinish: () => void;
};

export const useCommentComposer = ({ mural, editedComment, onFinish }: CommentComposerProps) => {
  const { draft, setDraft } = useTextDraft(`comment:${editedComment?.id ?? mural.id}`);
  const [submitError, setSubmitError] = useState<string>();
  const body = draft ?? editedComment?.body ?? "";
  const length = measureCommentLength(body);

  const changeBody = (text: string) => {
    setSubmitError(undefined);
    setDraft(text);
  };
  const cancelEdit = () => {
    setDraft(undefined);
    onFinish();
  };
  const enqueueComment = async () => {
    const action = editedComment ? updateCommentAction : createCommentAction;
    const commentId = editedComment?.id ?? createId();
    const payload = { commentId, muralId: mural.id, title: mural.title, body: body.trim() };
    // Cleared first, so that a second tap cannot send the text again.
    setDraft(undefined);
    try {
      await enqueueWrite(action, payload);
      Keyboard.dismiss();
      onFinish();
    } catch (error) {
      setDraft(body);
      setSubmitError(getErrorMessage(error));
    }
  };
  const submitComment = () => {
    const validationError = validateComment(body);
    setSubmitError(validationError);
    if (validationError) return;
    if (body.trim() === editedComment?.body) cancelEdit();
    else requireAccount(enqueueComment, "comment");
  };

  const error = length > MAX_COMMENT_LENGTH ? validateComment(body) : submitError;
  return { body, length, error, changeBody, submitComment, cancelEdit };
};
