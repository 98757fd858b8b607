import type { Socket, SocketListeners } from './network';

export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => listeners.onOpen();
  webSocket.onmessage = event => listeners.onMessage(String(event.data));
  webSocket.onclose = event => listeners.onClose(event.code);
  return {
    send: frame => webSocket.send(frame),
    close() {
      // Android ignores close() while the socket is connecting, so close again when it opens.
      webSocket.onopen = () => webSocket.close();
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
