import { randomUUID } from 'node:crypto';
import { updateAccountEndpoint } from '@wardroom/contracts/account';
import {
  acceptChatRequestEndpoint,
  declineChatRequestEndpoint,
  listChatRequestsEndpoint,
  PENDING_REQUESTS_PER_DAY,
  withdrawChatRequestEndpoint,
} from '@wardroom/contracts/discovery';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDiscoverableUsers,
  createPendingRequest,
  sendChatRequest,
} from '../../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { ensureDirectConversation } from '../../chat/direct-conversations';
import { chatRequests } from '../tables';

const server = await setUpTestServer();

describe('sending a request', () => {
  it('shows its note to the recipient as one trimmed paragraph', async () => {
    const { sender, recipient } = await createPendingRequest(server, ' Hello\n\nthere ');

    expect(await recipient.request(listChatRequestsEndpoint)).toMatchObject({
      incoming: [{ peer: { id: sender.id }, note: 'Hello there' }],
      outgoing: [],
    });
  });

  it('sends request.new to the recipient', async () => {
    const [sender, recipient] = await createDiscoverableUsers(server, 2);
    const socket = await recipient.connectSocket();

    const { requestId } = await sendChatRequest(sender, recipient);

    expect(await socket.waitForEvent('request.new')).toMatchObject({ requestId });
  });

  it('encrypts its note at rest', async () => {
    await createPendingRequest(server, 'animation meetup');

    const rows = await server.database.select().from(chatRequests);

    expect(rows.map(row => String(row.encryptedNote)).join()).not.toContain('animation meetup');
  });

  it('accepts a note of 200 code points', async () => {
    await expect(createPendingRequest(server, '🎬'.repeat(200))).resolves.toBeDefined();
  });

  it('rejects a note of 201 characters', async () => {
    await expect(createPendingRequest(server, 'a'.repeat(201))).rejects.toMatchObject({
      status: 400,
    });
  });

  it('stores one request for two concurrent sends', async () => {
    const [sender, recipient] = await createDiscoverableUsers(server, 2);

    const [first, second] = await Promise.all([
      sendChatRequest(sender, recipient),
      sendChatRequest(sender, recipient),
    ]);

    expect(second).toEqual(first);
  });

  it('stores the edited note of a retry', async () => {
    const { sender, recipient } = await createPendingRequest(server, 'Helo');

    await sendChatRequest(sender, recipient, 'Hello');

    expect(await recipient.request(listChatRequestsEndpoint)).toMatchObject({
      incoming: [{ note: 'Hello' }],
    });
  });

  it('rejects a recipient who has stopped being discoverable', async () => {
    const [sender, recipient] = await createDiscoverableUsers(server, 2);

    await recipient.request(updateAccountEndpoint, { body: { discoverable: false } });

    await expect(sendChatRequest(sender, recipient)).rejects.toMatchObject({
      code: 'recipient_unavailable',
    });
  });

  it('rejects an unknown recipient', async () => {
    const sendAttempt = sendChatRequest(await server.createUser(), { id: randomUUID() });

    await expect(sendAttempt).rejects.toMatchObject({ code: 'recipient_unavailable' });
  });

  it('reaches a former teammate who is not discoverable but shares a direct conversation', async () => {
    const [sender, recipient] = [await server.createUser(), await server.createUser()];
    await ensureDirectConversation(server.database, sender.id, recipient.id, server.clock.now());

    expect(await sendChatRequest(sender, recipient)).toMatchObject({ state: 'pending' });
  });
});

describe('crossed requests', () => {
  it('accept each other when they are concurrent', async () => {
    const [user, peer] = await createDiscoverableUsers(server, 2);

    const results = await Promise.all([sendChatRequest(user, peer), sendChatRequest(peer, user)]);

    expect(results.map(result => result.state).sort()).toEqual(['accepted', 'pending']);
  });

  it('accept each other after the first was declined', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);
    await recipient.request(declineChatRequestEndpoint, { params });

    expect(await sendChatRequest(recipient, sender)).toMatchObject({ state: 'accepted' });
  });
});

describe('the daily quota', async () => {
  const recipients = await createDiscoverableUsers(server, PENDING_REQUESTS_PER_DAY);
  const [extraRecipient] = await createDiscoverableUsers(server, 1);

  /** Returns the sender, and the `params` of the request to `recipients[0]`. */
  async function exhaustQuota() {
    const sender = await server.createUser();
    const [{ requestId }] = await Promise.all(
      recipients.map(user => sendChatRequest(sender, user)),
    );
    return { sender, params: { requestId } };
  }

  beforeEach(() => server.clock.setTime('2027-03-01T23:50:00Z'));

  it('rejects only the 21st of 21 concurrent requests', async () => {
    const sender = await server.createUser();

    const results = await Promise.allSettled(
      [...recipients, extraRecipient].map(user => sendChatRequest(sender, user)),
    );

    expect(results.filter(result => result.reason)).toMatchObject([
      { reason: { code: 'request_limit_reached' } },
    ]);
  });

  it('still counts a declined request', async () => {
    const { sender, params } = await exhaustQuota();

    await recipients[0].request(declineChatRequestEndpoint, { params });

    await expect(sendChatRequest(sender, extraRecipient)).rejects.toMatchObject({ status: 429 });
  });

  it('still counts a withdrawn request', async () => {
    const { sender, params } = await exhaustQuota();

    await sender.request(withdrawChatRequestEndpoint, { params });

    await expect(sendChatRequest(sender, extraRecipient)).rejects.toMatchObject({ status: 429 });
  });

  it('stops counting an accepted request', async () => {
    const { sender, params } = await exhaustQuota();

    await recipients[0].request(acceptChatRequestEndpoint, { params });

    expect(await sendChatRequest(sender, extraRecipient)).toMatchObject({ state: 'pending' });
  });

  it('resets at midnight UTC', async () => {
    const { sender } = await exhaustQuota();

    server.clock.setTime('2027-03-02T00:00:00Z');

    expect(await sendChatRequest(sender, extraRecipient)).toMatchObject({ state: 'pending' });
  });
});
