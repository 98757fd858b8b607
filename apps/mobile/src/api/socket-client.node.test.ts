import { refreshTokensEndpoint } from '@wardroom/contracts/auth';
import { SOCKET_CLOSE_CODES } from '@wardroom/contracts/common';
import { createTestServices } from '../../../../test/app/test-services';

jest.useFakeTimers();

async function connectSocket() {
  const servicesPromise = createTestServices();
  await jest.advanceTimersByTimeAsync(1000);
  const { server, services, capabilities } = await servicesPromise;
  const getAuthTokens = () =>
    server.receivedEvents.filter(event => event.type === 'auth').map(event => event.accessToken);
  return { server, capabilities, socket: services.socket, getAuthTokens };
}

it('authenticates in the first frame', async () => {
  const { server } = await connectSocket();

  expect(server.receivedEvents).toEqual([{ type: 'auth', accessToken: 'access-1' }]);
});

it('reconnects with a refreshed token after close code 4401', async () => {
  const { server, getAuthTokens } = await connectSocket();
  server.handleRequest(refreshTokensEndpoint, {
    accessToken: 'access-2',
    refreshToken: 'refresh-2',
  });

  server.closeSockets(SOCKET_CLOSE_CODES.unauthenticated);
  await jest.advanceTimersByTimeAsync(500);

  expect(getAuthTokens()).toEqual(['access-1', 'access-2']);
});

it('keeps a connection that returns a pong for each ping', async () => {
  const { getAuthTokens } = await connectSocket();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(getAuthTokens()).toHaveLength(1);
});

it('reconnects when a ping gets no response', async () => {
  const { server, getAuthTokens } = await connectSocket();
  server.handleEvent('ping', jest.fn());

  await jest.advanceTimersByTimeAsync(36_000);

  expect(getAuthTokens()).toHaveLength(2);
});

it('makes no connection attempt while offline', async () => {
  const { capabilities, getAuthTokens } = await connectSocket();

  capabilities.network.isOnline.setValue(false);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getAuthTokens()).toHaveLength(1);
});

it('reconnects without a backoff when the network returns', async () => {
  const { capabilities, socket } = await connectSocket();
  capabilities.network.isOnline.setValue(false);

  capabilities.network.isOnline.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.isReady.getValue()).toBe(true);
});

it('reconnects when the app returns to the foreground', async () => {
  const { capabilities, getAuthTokens } = await connectSocket();
  capabilities.isForeground.setValue(false);

  capabilities.isForeground.setValue(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getAuthTokens()).toHaveLength(2);
});
