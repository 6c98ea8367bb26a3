import { signOut as requestSignOut } from "@/lib/api/generated/sdk.gen";
import { cancelGuestPrompt, runDeferredAction } from "@/lib/auth/guest-prompt";
import { getSession, useSessionStore } from "@/lib/auth/session-store";
import { clearSession, saveSession } from "@/lib/auth/stored-session";
import { removeUserData } from "@/lib/auth/user-data";
import { readStoredWrites, resumeWrites } from "@/lib/outbox/load-outbox";
import type { SessionTokens } from "@/services/sign-in-provider/types";

const readUserId = (accessToken: string): string => {
  const payload = accessToken.split(".")[1] ?? "";
  return JSON.parse(atob(payload.replace(/-/g, "+").replace(/_/g, "/"))).user_id;
};

/**
 * Signs in, resumes the user's unsent writes and completes the action that a guest began.
 * `onStarted` runs just before that action, which may navigate.
 */
export const startSession = async (
  tokens: SessionTokens,
  onStarted?: () => void,
): Promise<void> => {
  const { access, refresh } = tokens;
  const userId = readUserId(access);
  const previous = getSession();
  const isSameUser = previous?.userId === userId;
  const session = { userId, access, refresh, instance: isSameUser ? previous.instance : Symbol() };
  // Read first: a screen may enqueue a write as soon as the session starts.
  const storedWrites = isSameUser ? null : await readStoredWrites(userId);
  await saveSession(session);
  useSessionStore.setState({ session, hasExpired: false });
  if (storedWrites) resumeWrites(storedWrites);
  onStarted?.();
  runDeferredAction();
};

/** Ends the session and removes the user's local data, unsent writes included. Works offline. */
export const signOut = async (): Promise<void> => {
  const session = getSession();
  if (!session) return;
  // If this fails, the refresh token is still gone from the device and expires on the server.
  requestSignOut({ body: { refresh: session.refresh } }).catch(() => undefined);
  cancelGuestPrompt();
  await clearSession({ hasExpired: false });
  await removeUserData(session.userId);
};
