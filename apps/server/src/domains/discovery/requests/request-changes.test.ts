import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  acceptChatRequestEndpoint,
  declineChatRequestEndpoint,
  listChatRequestsEndpoint,
  REQUEST_LIFETIME_MS,
  restoreChatRequestEndpoint,
  withdrawChatRequestEndpoint,
} from '@wardroom/contracts/discovery';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  collectBroadcastEvents,
  createPendingRequest,
  sendChatRequest,
} from '../../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { memberships } from '../../chat/tables';
import { chatRequests } from '../tables';
import { deleteExpiredRequests } from './expiry';

const EMPTY_LISTS = { incoming: [], outgoing: [] };

const server = await setUpTestServer();

const listRequests = caller => caller.request(listChatRequestsEndpoint);
const acceptRequest = (caller, params) => caller.request(acceptChatRequestEndpoint, { params });
const declineRequest = (caller, params) => caller.request(declineChatRequestEndpoint, { params });
const withdrawRequest = (caller, params) => caller.request(withdrawChatRequestEndpoint, { params });
const countRequestRows = ({ requestId }) =>
  server.database.$count(chatRequests, eq(chatRequests.id, requestId));

describe('accepting', () => {
  it('creates a conversation of both users', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);

    const { conversationId } = await acceptRequest(recipient, params);

    const members = await server.database
      .select()
      .from(memberships)
      .where(eq(memberships.conversationId, conversationId));
    expect(members.map(member => member.userId).sort()).toEqual([sender.id, recipient.id].sort());
  });

  it('removes the request from both lists', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);

    await acceptRequest(recipient, params);

    expect(await listRequests(sender)).toEqual(EMPTY_LISTS);
    expect(await listRequests(recipient)).toEqual(EMPTY_LISTS);
  });

  it('returns the same conversation when repeated', async () => {
    const { recipient, params } = await createPendingRequest(server);
    const expectedResult = await acceptRequest(recipient, params);

    expect(await acceptRequest(recipient, params)).toEqual(expectedResult);
  });

  it("returns 404 for the request's sender", async () => {
    const { sender, params } = await createPendingRequest(server);

    await expect(acceptRequest(sender, params)).rejects.toMatchObject({ status: 404 });
  });
});

describe('declining', () => {
  it('hides the request from its recipient', async () => {
    const { recipient, params } = await createPendingRequest(server);

    await declineRequest(recipient, params);

    expect(await listRequests(recipient)).toEqual(EMPTY_LISTS);
  });

  it("leaves the sender's list unchanged", async () => {
    const { sender, recipient, params } = await createPendingRequest(server, 'Hello');
    const expectedLists = await listRequests(sender);

    await declineRequest(recipient, params);

    expect(await listRequests(sender)).toEqual(expectedLists);
  });

  it('sends no event to the sender', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);

    const events = await collectBroadcastEvents(server, sender, () =>
      declineRequest(recipient, params),
    );

    expect(events).toEqual([]);
  });

  it('returns the same pending request for a repeated send', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);
    await declineRequest(recipient, params);

    expect(await sendChatRequest(sender, recipient)).toEqual({ state: 'pending', ...params });
  });

  it('lists the request again after an undo', async () => {
    const { recipient, params } = await createPendingRequest(server, 'Hello');
    await declineRequest(recipient, params);

    await recipient.request(restoreChatRequestEndpoint, { params });

    expect((await listRequests(recipient)).incoming).toMatchObject([{ note: 'Hello' }]);
  });

  it('cannot undo an acceptance', async () => {
    const { recipient, params } = await createPendingRequest(server);
    await acceptRequest(recipient, params);

    await expect(declineRequest(recipient, params)).rejects.toMatchObject({ status: 404 });
  });
});

describe('withdrawing', () => {
  it('removes the request from both lists', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);

    await withdrawRequest(sender, params);

    expect(await listRequests(sender)).toEqual(EMPTY_LISTS);
    expect(await listRequests(recipient)).toEqual(EMPTY_LISTS);
  });

  it('succeeds when repeated', async () => {
    const { sender, params } = await createPendingRequest(server);
    await withdrawRequest(sender, params);

    await expect(withdrawRequest(sender, params)).resolves.toBeUndefined();
  });

  it('prevents acceptance', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);

    await withdrawRequest(sender, params);

    await expect(acceptRequest(recipient, params)).rejects.toMatchObject({ status: 404 });
  });

  it('ends the consent that a crossed request would use', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);

    await withdrawRequest(sender, params);

    expect(await sendChatRequest(recipient, sender)).toMatchObject({ state: 'pending' });
  });

  it('lets the sender send again with another note', async () => {
    const { sender, recipient, params } = await createPendingRequest(server, 'Helo');
    await withdrawRequest(sender, params);

    await sendChatRequest(sender, recipient, 'Hello');

    expect((await listRequests(recipient)).incoming).toMatchObject([{ note: 'Hello' }]);
  });

  it('shows a resend after a decline to its sender only', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);
    await declineRequest(recipient, params);
    await withdrawRequest(sender, params);

    const events = await collectBroadcastEvents(server, recipient, () =>
      sendChatRequest(sender, recipient),
    );

    expect(events).toEqual([]);
    expect(await listRequests(recipient)).toEqual(EMPTY_LISTS);
    expect((await listRequests(sender)).outgoing).toHaveLength(1);
  });
});

describe('expiry', () => {
  it('keeps a request until its 14 days are over', async () => {
    const { recipient } = await createPendingRequest(server);

    server.clock.advanceTime(REQUEST_LIFETIME_MS - MINUTE_MS);

    expect((await listRequests(recipient)).incoming).toHaveLength(1);
  });

  it('removes the request from both lists', async () => {
    const { sender, recipient } = await createPendingRequest(server);

    server.clock.advanceTime(REQUEST_LIFETIME_MS);

    expect(await listRequests(sender)).toEqual(EMPTY_LISTS);
    expect(await listRequests(recipient)).toEqual(EMPTY_LISTS);
  });

  it('prevents acceptance', async () => {
    const { recipient, params } = await createPendingRequest(server);

    server.clock.advanceTime(REQUEST_LIFETIME_MS);

    await expect(acceptRequest(recipient, params)).rejects.toMatchObject({ status: 404 });
  });

  it('lets a declined sender send another request', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);
    await declineRequest(recipient, params);
    server.clock.advanceTime(REQUEST_LIFETIME_MS);

    await sendChatRequest(sender, recipient);

    expect((await listRequests(recipient)).incoming).toHaveLength(1);
  });

  it('deletes a pending request but not an accepted one', async () => {
    const pending = await createPendingRequest(server);
    const accepted = await createPendingRequest(server);
    await acceptRequest(accepted.recipient, accepted.params);
    server.clock.advanceTime(REQUEST_LIFETIME_MS);

    await deleteExpiredRequests(server.database, server.clock.now());

    expect(await countRequestRows(pending.params)).toBe(0);
    expect(await countRequestRows(accepted.params)).toBe(1);
  });
});
