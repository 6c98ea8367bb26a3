import { AppState } from "react-native";
import { getApiUrl } from "@/lib/api/api-url";
import { refreshAccessToken } from "@/lib/auth/refresh-access-token";
import { getSession, subscribeToUserChange } from "@/lib/auth/session-store";
import { getIsOnline } from "@/lib/network/connection-store";
import { subscribeToResume } from "@/lib/network/subscribe-to-resume";
import { dispatchEvent, pullComments, pullNotifications } from "@/lib/realtime/realtime-events";
import { getServices } from "@/services/provider";
import type { SocketConnection } from "@/services/realtime-socket/types";

const TOKEN_REJECTED_CODE = 4401;
const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;
const STABLE_AFTER_MS = 10_000;
const POLL_INTERVAL_MS = 30_000;

let connection: SocketConnection | null = null;
let openedAt: number | null = null;
let failureCount = 0;
/** The server does not replay the events that it sent while the socket was closed. */
let hasMissedEvents = false;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

/** One entry per mounted screen, so an id can repeat. */
const watchedMuralIds: string[] = [];

const sendCommand = (type: "subscribe" | "unsubscribe", muralId: string): void =>
  connection?.send(JSON.stringify({ type, mural_id: muralId }));

const getCanConnect = () =>
  getSession() !== null && getIsOnline() && AppState.currentState !== "background";

const disconnect = (): void => {
  clearTimeout(reconnectTimer);
  connection?.close();
  connection = null;
  openedAt = null;
};

const handleOpen = (): void => {
  openedAt = Date.now();
  for (const muralId of new Set(watchedMuralIds)) {
    sendCommand("subscribe", muralId);
    if (hasMissedEvents) pullComments(muralId);
  }
  if (hasMissedEvents) pullNotifications();
};

const handleClose = (code: number, access: string): void => {
  // The server accepts a connection before it rejects its token, so opening proves nothing.
  if (openedAt !== null && Date.now() - openedAt > STABLE_AFTER_MS) failureCount = 0;
  disconnect();
  // If the refresh fails, the next connection is rejected too and tries it again.
  if (code === TOKEN_REJECTED_CODE) refreshAccessToken(access).catch(() => undefined);

  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  failureCount += 1;
  hasMissedEvents = true;
  // Jitter spreads the reconnections after a server restart.
  reconnectTimer = setTimeout(reconnect, delayMs * (1 + Math.random() / 2));
};

const reconnect = (): void => {
  disconnect();
  const session = getSession();
  if (!session || !getCanConnect()) return;
  const url = getApiUrl("/ws").replace(/^http/, "ws");
  connection = getServices().realtimeSocket.connect(url, ["bearer", session.access], {
    onOpen: handleOpen,
    onMessage: (data) => dispatchEvent(JSON.parse(data)),
    onClose: (code) => handleClose(code, session.access),
  });
};

const resetConnection = ({ isResumed }: { isResumed: boolean }): void => {
  failureCount = 0;
  hasMissedEvents = isResumed;
  reconnect();
};

/** Receives the `comment` events of a mural until the returned function is called. */
export const watchMural = (muralId: string): (() => void) => {
  watchedMuralIds.push(muralId);
  sendCommand("subscribe", muralId);
  return () => {
    watchedMuralIds.splice(watchedMuralIds.indexOf(muralId), 1);
    if (!watchedMuralIds.includes(muralId)) sendCommand("unsubscribe", muralId);
  };
};

/** Keeps a socket open for the signed-in user, and polls while it is closed. */
export const startRealtime = (): (() => void) => {
  const pollTimer = setInterval(() => {
    if (openedAt === null && getCanConnect()) pullNotifications();
  }, POLL_INTERVAL_MS);
  const unsubscribers = [
    subscribeToUserChange(() => resetConnection({ isResumed: false })),
    subscribeToResume(() => resetConnection({ isResumed: true })),
  ];
  resetConnection({ isResumed: false });

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    clearInterval(pollTimer);
    disconnect();
  };
};
