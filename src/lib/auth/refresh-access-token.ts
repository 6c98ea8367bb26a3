import { toFailure } from "@/lib/api/errors";
import { refreshSession } from "@/lib/api/generated/sdk.gen";
import { getSession, type Session, useSessionStore } from "@/lib/auth/session-store";
import { clearSession, saveSession } from "@/lib/auth/stored-session";

const refreshesInFlight = new WeakMap<Session, Promise<void>>();

const rotateTokens = async (session: Session): Promise<void> => {
  try {
    const { data } = await refreshSession({ body: { refresh: session.refresh } });
    const rotated = { ...session, access: data.access, refresh: data.refresh };
    if (getSession() === session) await saveSession(rotated);
    if (getSession() === session) useSessionStore.setState({ session: rotated });
  } catch (error) {
    if (toFailure(error).status !== 401) throw error;
    if (getSession() === session) await clearSession({ hasExpired: true });
  } finally {
    refreshesInFlight.delete(session);
  }
};

/**
 * Replaces an access token that the server rejected. Concurrent callers share one request.
 * A refused refresh token ends the session; any other failure rejects and keeps it.
 */
export const refreshAccessToken = async (rejectedAccess: string): Promise<void> => {
  const session = getSession();
  if (session?.access !== rejectedAccess) return;
  const refresh = refreshesInFlight.get(session) ?? rotateTokens(session);
  refreshesInFlight.set(session, refresh);
  await refresh;
};
