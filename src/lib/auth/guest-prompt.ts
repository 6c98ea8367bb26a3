import { create } from "zustand";
import { getUserId } from "@/lib/auth/session-store";

/** What the guest tried to do. The sign-in sheet words its title after it. */
export type GuestIntent = "like" | "save" | "follow" | "comment" | "post" | "report" | "other";

type GuestPromptState = {
  /** Non-null while the sign-in sheet is open. */
  intent: GuestIntent | null;
  deferredAction: (() => unknown) | null;
};

export const useGuestPromptStore = create<GuestPromptState>(() => ({
  intent: null,
  deferredAction: null,
}));

/** Runs `action` now for a signed-in user. A guest gets the sign-in sheet, and it runs after that. */
export const requireAccount = (action: () => unknown, intent: GuestIntent = "other"): void => {
  if (getUserId()) action();
  else useGuestPromptStore.setState({ intent, deferredAction: action });
};

/** Closes the sheet and keeps the action, for a guest who goes on to sign in. */
export const hideGuestPrompt = (): void => useGuestPromptStore.setState({ intent: null });

/** Closes the sheet and drops the action. */
export const cancelGuestPrompt = (): void =>
  useGuestPromptStore.setState({ intent: null, deferredAction: null });

export const runDeferredAction = (): void => {
  const { deferredAction } = useGuestPromptStore.getState();
  cancelGuestPrompt();
  deferredAction?.();
};
