import type { Comment } from "@/lib/api/generated/types.gen";
import { i18n } from "@/lib/i18n/i18n";

export const MAX_COMMENT_LENGTH = 500;

/** Counts as the server does: code points of the trimmed text, so an emoji is not two. */
export const measureCommentLength = (body: string): number => [...body.trim()].length;

/** Returns the translated reason why `body` cannot be sent, if any. */
export const validateComment = (body: string): string | undefined => {
  const excessLength = measureCommentLength(body) - MAX_COMMENT_LENGTH;
  if (!body.trim()) return i18n.t("mural.comments.emptyError");
  if (excessLength <= 0) return undefined;
  return i18n.t("mural.comments.tooLongError", { count: excessLength, limit: MAX_COMMENT_LENGTH });
};

/** `can_edit` alone can be stale, because comments are cached. */
export const getIsEditable = ({ editable_until }: Comment): boolean =>
  editable_until !== null && Date.parse(editable_until) > Date.now();
