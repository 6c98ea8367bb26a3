import { create } from "zustand";
import { subscribeToUserChange } from "@/lib/auth/session-store";

const useDraftStore = create<Record<string, string | undefined>>(() => ({}));

subscribeToUserChange(() => useDraftStore.setState({}, true));

/** Short typed text that outlives its screen, in memory. Setting `undefined` removes it. */
export const useTextDraft = (draftKey: string) => ({
  draft: useDraftStore((drafts) => drafts[draftKey]),
  setDraft: (text: string | undefined) => useDraftStore.setState({ [draftKey]: text }),
});
