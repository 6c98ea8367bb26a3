import { createFakePushService } from "@dev/fakes/fake-push-service";
import { createMemorySocket } from "@dev/fakes/memory-socket";
import { createId } from "@/lib/api/create-id";
import type { PushService } from "@/services/push/types";
import type { RealtimeSocket } from "@/services/realtime-socket/types";
import { webSocket } from "@/services/realtime-socket/web-socket";

const CANNED_EVENT_INTERVAL_MS = 20_000;

/** The real socket, or canned events with EXPO_PUBLIC_FAKE_SOCKET=1. */
export const createDevelopmentSocket = (): RealtimeSocket => {
  if (process.env.EXPO_PUBLIC_FAKE_SOCKET !== "1") return webSocket;
  const socket = createMemorySocket();
  setInterval(() => {
    socket.emit({ type: "notification", notification_id: createId() });
    socket.emit({ type: "feed", target_type: "mural", target_id: createId() });
  }, CANNED_EVENT_INTERVAL_MS);
  return socket;
};

/** Call `emitTestPush()` in the debugger's console to receive a push message. */
export const createDevelopmentPush = (): PushService => {
  const push = createFakePushService("development-device");
  const emitTestPush = () =>
    push.emit({ title: "Murada", body: "Test message", path: "/notifications", isOpened: false });
  Object.assign(globalThis, { emitTestPush });
  return push;
};
