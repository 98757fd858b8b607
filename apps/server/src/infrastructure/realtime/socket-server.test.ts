import { ACCESS_TOKEN_LIFETIME_MS } from '@wardroom/contracts/auth';
import { MAX_SOCKETS_PER_USER, SOCKET_FRAME_MAX_BYTES } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { openTestSocket } from '../../../../../test/server/test-socket';
import { createLogger } from '../logger';
import { broadcastEvent } from './broadcast';

const server = await setUpTestServer({
  logger: createLogger('silent'),
  config: { SOCKET_EVENTS_PER_SECOND: 10 },
});

async function connectNewUser() {
  const user = await server.createUser();
  return { user, socket: await user.connectSocket() };
}

it('closes with 4401 when the access token is invalid', async () => {
  const socket = await openTestSocket(server.url);

  socket.sendEvent({ type: 'auth', accessToken: 'invalid' });

  expect(await socket.waitForClose()).toBe(4401);
});

it('closes with 4401 when the access token expires', async () => {
  const { socket } = await connectNewUser();

  server.clock.advanceTime(ACCESS_TOKEN_LIFETIME_MS);

  expect(await socket.waitForClose()).toBe(4401);
});

it.each(['{', 'null', '{"type":"unknown"}'])('returns an error for the frame %s', async frame => {
  const { socket } = await connectNewUser();

  socket.webSocket.send(frame);

  expect(await socket.waitForEvent('error')).toEqual({ type: 'error', code: 'invalid_request' });
});

it('closes with 1009 after an oversized frame', async () => {
  const { socket } = await connectNewUser();

  socket.webSocket.send('x'.repeat(SOCKET_FRAME_MAX_BYTES + 1));

  expect(await socket.waitForClose()).toBe(1009);
});

it('names the clientId of the first event over the rate limit', async () => {
  const { socket } = await connectNewUser();

  for (let index = 1; index <= 11; index++)
    socket.sendEvent({ type: 'ping', clientId: `${index}` });

  expect(await socket.waitForEvent('error')).toMatchObject({
    code: 'rate_limited',
    clientId: '11',
  });
});

it('closes with 4429 when a client ignores the rate limit', async () => {
  const { socket } = await connectNewUser();

  for (let index = 0; index < 200; index++) socket.sendEvent({ type: 'ping' });

  expect(await socket.waitForClose()).toBe(4429);
});

it('disconnects a client that stops reading', async () => {
  const { user, socket } = await connectNewUser();
  const { connections } = server.context;
  socket.webSocket.pause();

  for (let index = 0; index < 400; index++)
    connections.sendToUsers([user.id], { type: 'padding', text: 'x'.repeat(100_000) });

  await expect.poll(() => connections.getConnections(user.id).length).toBe(0);
});

it('delivers a broadcast to a socket on another instance', async () => {
  const user = await server.createUser();
  const secondInstance = await server.startInstance();
  const socket = await user.connectSocket(secondInstance.url);

  await broadcastEvent(server.database, [user.id], { type: 'example', id: '1' });

  expect(await socket.waitForEvent('example')).toEqual({ type: 'example', id: '1' });
});

it('closes sockets with 1012 after the LISTEN connection is re-established', async () => {
  const { socket } = await connectNewUser();

  await server.database.$client.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()`);

  expect(await socket.waitForClose()).toBe(1012);
});

it("closes with 4429 a socket beyond its user's limit", async () => {
  const user = await server.createUser();
  await Promise.all(Array.from({ length: MAX_SOCKETS_PER_USER }, () => user.connectSocket()));
  const socket = await openTestSocket(server.url);

  socket.sendEvent({ type: 'auth', accessToken: await user.getAccessToken() });

  expect(await socket.waitForClose()).toBe(4429);
});
