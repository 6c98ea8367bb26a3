import type { RealtimeEvent } from "@/lib/realtime/realtime-events";
import type { RealtimeSocket, SocketListeners } from "@/services/realtime-socket/types";

type Connection = { url: string; protocols: string[]; listeners: SocketListeners; sent: unknown[] };

export const createMemorySocket = () => {
  const connections = new Set<Connection>();

  const socket: RealtimeSocket = {
    connect: (url, protocols, listeners) => {
      const connection: Connection = { url, protocols, listeners, sent: [] };
      connections.add(connection);
      void Promise.resolve().then(() => connections.has(connection) && listeners.onOpen());
      return {
        send: (data) => connection.sent.push(JSON.parse(data)),
        close: () => connections.delete(connection),
      };
    },
  };

  return {
    ...socket,
    getConnections: () => [...connections],
    emit: (event: RealtimeEvent) => {
      for (const { listeners } of connections) listeners.onMessage(JSON.stringify(event));
    },
    close: (code: number) => {
      for (const connection of [...connections]) {
        connections.delete(connection);
        connection.listeners.onClose(code);
      }
    },
  };
};
