import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

it.each([125, 126, 65_535, 65_536])('delivers an event of %i bytes', async byteCount => {
  const user = await server.createUser();
  const socket = await user.connectSocket();
  const emptyEvent = { type: 'sample', text: '' };
  const event = { ...emptyEvent, text: 'x'.repeat(byteCount - JSON.stringify(emptyEvent).length) };

  server.context.connections.sendToUsers([user.id], event);

  expect(await socket.waitForEvent('sample')).toEqual(event);
});
