import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

describe.each(['ASCII', 'é', '🎬'])('an event with the text %s', text => {
  it.each([125, 126, 65_535, 65_536])('is delivered at %i bytes', async byteCount => {
    const user = await server.createUser();
    const socket = await user.connectSocket();
    const paddingLength = byteCount - Buffer.byteLength(JSON.stringify({ type: 'sample', text }));
    const event = { type: 'sample', text: text + 'x'.repeat(paddingLength) };

    server.context.connections.sendToUsers([user.id], event);

    expect(await socket.waitForEvent('sample')).toEqual(event);
  });
});
