export type SocketListeners = {
  onOpen: () => void;
  onMessage: (data: string) => void;
  onClose: (code: number) => void;
};

export type SocketConnection = {
  send: (data: string) => void;
  /** Closes the connection without calling `onClose`. */
  close: () => void;
};

export type RealtimeSocket = {
  connect: (url: string, protocols: string[], listeners: SocketListeners) => SocketConnection;
};
