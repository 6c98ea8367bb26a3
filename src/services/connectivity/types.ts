export type Connection = { isOnline: boolean; isCellular: boolean };

export type Connectivity = {
  /** Calls `listener` with the current connection and on each change. Returns the unsubscriber. */
  subscribe: (listener: (connection: Connection) => void) => () => void;
};
