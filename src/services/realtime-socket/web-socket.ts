import type { RealtimeSocket } from "@/services/realtime-socket/types";

export const webSocket: RealtimeSocket = {
  connect: (url, protocols, { onOpen, onMessage, onClose }) => {
    const socket = new WebSocket(url, protocols);
    socket.onopen = onOpen;
    socket.onmessage = ({ data }) => onMessage(String(data));
    socket.onclose = ({ code }) => onClose(code);
    return {
      send: (data) => {
        if (socket.readyState === WebSocket.OPEN) socket.send(data);
      },
      close: () => {
        Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
        socket.close();
      },
    };
  },
};
