import { create } from "zustand";
import { subscribeToUserChange } from "@/lib/auth/session-store";

// Outside the composer, so that typed text survives leaving the screen.
const useDraftStore = create<Record<string, string | undefined>>(() => ({}));

subscribeToUserChange(() => useDraftStore.setState({}, true));

/** `draftId` is the id of the mural for a new comment, or that of the comment being edited. */
export const useCommentDraft = (draftId: string) => ({
  draft: useDraftStore((drafts) => drafts[draftId]),
  setDraft: (body: string | undefined) => useDraftStore.setState({ [draftId]: body }),
});
