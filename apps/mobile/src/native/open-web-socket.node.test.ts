import { openWebSocket } from './open-web-socket';

function openSocket() {
  const webSocket = { close: jest.fn() };
  global.WebSocket = jest.fn(() => webSocket);
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { webSocket, listeners, socket: openWebSocket('wss://example.com/socket', listeners) };
}

it('reports the close code', () => {
  const { webSocket, listeners } = openSocket();

  webSocket.onclose({ code: 4401 });

  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

it('closes again when a closed socket opens', () => {
  const { webSocket, socket } = openSocket();
  socket.close();

  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});

it.each([
  ['onopen', 'onOpen'],
  ['onmessage', 'onMessage'],
  ['onclose', 'onClose'],
])('does not report %s after close', (handlerName, listenerName) => {
  const { webSocket, listeners, socket } = openSocket();
  socket.close();

  webSocket[handlerName]?.({});

  expect(listeners[listenerName]).not.toHaveBeenCalled();
});
