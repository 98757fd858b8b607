import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  acceptChatRequestEndpoint,
  declineChatRequestEndpoint,
  listChatRequestsEndpoint,
  REQUEST_LIFETIME_MS,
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

  it("answers 404 to the request's sender", async () => {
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

  it('answers a repeated send with the same pending request', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);
    await declineRequest(recipient, params);

    expect(await sendChatRequest(sender, recipient)).toEqual({ state: 'pending', ...params });
  });

  it('cannot undo an acceptance', async () => {
    const { recipient, params } = await createPendingRequest(server);
    await acceptRequest(recipient, params);

    await expect(declineRequest(recipient, params)).rejects.toMatchObject({ status: 404 });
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

  it('lets a declined sender ask again', async () => {
    const { sender, recipient, params } = await createPendingRequest(server);
    await declineRequest(recipient, params);
    server.clock.advanceTime(REQUEST_LIFETIME_MS);

    await sendChatRequest(sender, recipient);

    expect((await listRequests(recipient)).incoming).toHaveLength(1);
  });

  it('deletes an unanswered request but not an accepted one', async () => {
    const unanswered = await createPendingRequest(server);
    const accepted = await createPendingRequest(server);
    await acceptRequest(accepted.recipient, accepted.params);
    server.clock.advanceTime(REQUEST_LIFETIME_MS);

    await deleteExpiredRequests(server.database, server.clock.now());

    expect(await countRequestRows(unanswered.params)).toBe(0);
    expect(await countRequestRows(accepted.params)).toBe(1);
  });
});
