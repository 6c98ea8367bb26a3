import { create } from "zustand";

export type Session = {
  userId: string;
  access: string;
  refresh: string;
  /** New at each sign-in and launch, and unchanged by a token refresh. */
  instance: symbol;
};

type SessionState = {
  /** Null for a guest. */
  session: Session | null;
  /** True after the server refuses the refresh token, until the next sign-in. */
  hasExpired: boolean;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export const getSession = (): Session | null => useSessionStore.getState().session;

export const getUserId = (): string | null => getSession()?.userId ?? null;

export const useUserId = (): string | null =>
  useSessionStore((state) => state.session?.userId ?? null);

export const useIsSignedIn = (): boolean => useUserId() !== null;

/** Calls `listener` on sign-in, sign-out and expiry, but not on a token refresh. */
export const subscribeToUserChange = (
  listener: (userId: string | null, previousUserId: string | null) => void,
): (() => void) =>
  useSessionStore.subscribe((current, previous) => {
    const userId = current.session?.userId ?? null;
    const previousUserId = previous.session?.userId ?? null;
    if (userId !== previousUserId) listener(userId, previousUserId);
  });
