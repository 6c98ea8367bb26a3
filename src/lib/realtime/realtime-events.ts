import { invalidateEntity, invalidateOperations } from "@/lib/cache/update-cache";

/** OpenAPI does not describe the socket, so this mirrors server/murada/realtime. */
export type RealtimeEvent =
  | { type: "notification"; notification_id: string }
  | { type: "feed"; target_type: "mural" | "route"; target_id: string }
  | { type: "comment"; mural_id: string; comment_id: string };

const listeners = new Set<(event: RealtimeEvent) => void>();

export const subscribeToEvents = (listener: (event: RealtimeEvent) => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const pullNotifications = (): void =>
  invalidateOperations("listNotifications", "getUnreadCount");

export const pullComments = (muralId: string): void =>
  invalidateEntity(muralId, "listComments", "getMural");

/** A `feed` event reloads nothing, because rows must not move under the reader. */
export const dispatchEvent = (event: RealtimeEvent): void => {
  if (event.type === "notification") pullNotifications();
  if (event.type === "comment") pullComments(event.mural_id);
  for (const listener of listeners) listener(event);
};
