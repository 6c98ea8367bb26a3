import type { Connection, Connectivity } from "@/services/connectivity/types";

export const createFakeConnectivity = () => {
  const listeners = new Set<(connection: Connection) => void>();
  let connection: Connection = { isOnline: true, isCellular: false };

  const connectivity: Connectivity = {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(connection);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...connectivity,
    getConnection: () => connection,
    setConnection: (change: Partial<Connection>) => {
      connection = { ...connection, ...change };
      for (const listener of listeners) listener(connection);
    },
  };
};
