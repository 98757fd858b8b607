import {
  CHANGE_PAGE_SIZE,
  deleteMessageEndpoint,
  hideMessageEndpoint,
} from '@wardroom/contracts/chat';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createDirectConversation,
  createGroup,
  fetchChanges,
  fetchHistory,
  leaveGroup,
  listNumberedBodies,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../../test/server/test-server';

const server = await setUpTestServer();

/** A minimal client of the changes endpoint. */
function createReplica(user, conversationId) {
  const messages = [];
  let cursor = 0;
  async function syncChanges() {
    const page = await fetchChanges(user, conversationId, cursor);
    messages.push(...page.messages);
    cursor = page.cursor;
    if (page.hasMore) await syncChanges();
  }
  return { messages, syncChanges };
}

it('pages back through 120 messages without a gap or a repeat', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeNumberedMessages(server, sender, conversationId, 120);

  const history = [];
  for (let hasMore = true; hasMore;) {
    const page = await fetchHistory(recipient, conversationId, history.at(-1)?.createdAt);
    history.push(...page.messages);
    hasMore = page.hasMore;
  }

  expect(history.map(message => message.body).reverse()).toEqual(listNumberedBodies(120));
});

it('returns more than a page of missed changes once and in order', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeNumberedMessages(server, sender, conversationId, CHANGE_PAGE_SIZE + 1);
  const replica = createReplica(recipient, conversationId);

  await replica.syncChanges();

  expect(replica.messages.map(({ body }) => body)).toEqual(
    listNumberedBodies(CHANGE_PAGE_SIZE + 1),
  );
});

it('loses no message that commits during a sync', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const replica = createReplica(recipient, conversationId);

  for (const body of listNumberedBodies(20))
    await Promise.all([
      replica.syncChanges(),
      storeMessage(server, sender, conversationId, { body }),
    ]);
  await replica.syncChanges();

  expect(replica.messages.map(({ body }) => body)).toEqual(listNumberedBodies(20));
});

it('returns a cursor that covers a change that only another member sees', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { id: messageId } = await storeMessage(server, sender, conversationId);
  await sender.request(hideMessageEndpoint, { params: { messageId } });

  expect(await fetchChanges(recipient, conversationId, 1)).toMatchObject({
    messages: [],
    cursor: 2,
  });
});

it('converges a replica to the history after any mix of sends, deletions and syncs', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom('send', 'delete', 'hide', 'sync'), fc.nat());
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 14 }),
    async steps => {
      const { sender, recipient, conversationId } = await createDirectConversation(server);
      const replica = createReplica(recipient, conversationId);
      const acks = await storeNumberedMessages(server, sender, conversationId, 2);

      for (const [action, index] of steps) {
        const params = { messageId: acks[index % acks.length].id };
        if (action === 'send') acks.push(await storeMessage(server, sender, conversationId));
        if (action === 'delete') await sender.request(deleteMessageEndpoint, { params });
        if (action === 'hide') await recipient.request(hideMessageEndpoint, { params });
        if (action === 'sync') await replica.syncChanges();
      }
      await replica.syncChanges();

      const latestCopies = new Map(replica.messages.map(message => [message.id, message]));
      const visibleMessages = [...latestCopies.values()].filter(
        message => message.state !== 'hidden',
      );
      expect(new Set(visibleMessages)).toEqual(
        new Set((await fetchHistory(recipient, conversationId)).messages),
      );
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 12 });
});

it('names a sender who has left the group', async () => {
  const { admin, member, conversationId } = await createGroup(server);
  await storeMessage(server, member, conversationId);
  await leaveGroup(member, conversationId);

  const { senders } = await fetchHistory(admin, conversationId);

  expect(senders).toEqual([{ id: member.id, displayName: 'Member', avatarId: null }]);
});

it.each([
  ['history', fetchHistory],
  ['changes', fetchChanges],
])("returns 404 for a non-member's request for %s", async (_name, fetchPage) => {
  const { contact, conversationId } = await createGroup(server);

  await expect(fetchPage(contact, conversationId)).rejects.toMatchObject({ status: 404 });
});

it.each([-1, 1.5, 2 ** 31, 'abc'])('rejects the cursor %s', async after => {
  const { sender, conversationId } = await createDirectConversation(server);

  await expect(fetchChanges(sender, conversationId, after)).rejects.toMatchObject({ status: 400 });
});

it('returns no history before the year 0', async () => {
  const { sender, conversationId } = await createDirectConversation(server);

  const page = await fetchHistory(sender, conversationId, '0000-01-01T00:00:00Z');

  expect(page.messages).toEqual([]);
});
