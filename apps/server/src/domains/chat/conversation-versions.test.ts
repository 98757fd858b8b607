import { randomUUID } from 'node:crypto';
import { updateAccountEndpoint } from '@wardroom/contracts/account';
import {
  hideMessageEndpoint,
  listChangesEndpoint,
  listConversationVersionsEndpoint,
  openDirectConversationEndpoint,
  renameGroupEndpoint,
  updateConversationPreferencesEndpoint,
} from '@wardroom/contracts/chat';
import { describe, expect, it } from 'vitest';
import {
  createGroup,
  fetchConversation,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../test/factories/chat';
import { createBlock } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { markConversationRead } from './read-state';

const server = await setUpTestServer();

async function fetchVersion(user, conversationId) {
  const { versions } = await user.request(listConversationVersionsEndpoint);
  return versions.find(({ id }) => id === conversationId);
}

it('lists the values that the conversation has', async () => {
  const { admin, member, conversationId } = await createGroup(server);
  await storeMessage(server, admin, conversationId);

  const { lastMessageId, ...fields } = await fetchVersion(member, conversationId);

  expect(await fetchConversation(member, conversationId)).toMatchObject({
    ...fields,
    lastMessage: { id: lastMessageId },
  });
});

it('continues after the cursor', async () => {
  const { admin, member } = await createGroup(server);
  await member.request(openDirectConversationEndpoint, { body: { peerId: admin.id } });
  const { versions } = await member.request(listConversationVersionsEndpoint);

  const page = await member.request(listConversationVersionsEndpoint, {
    query: { cursor: versions[0].id },
  });

  expect(page).toMatchObject({ versions: [versions[1]], nextCursor: null });
});

it.each([
  [
    'a message',
    false,
    ({ member, conversationId }) => storeMessage(server, member, conversationId),
  ],
  [
    'a read',
    false,
    ({ admin, conversationId }) =>
      markConversationRead(server.context, admin.id, { conversationId }),
  ],
  [
    'a new name',
    true,
    ({ admin, conversationId }) =>
      admin.request(renameGroupEndpoint, { params: { conversationId }, body: { name: 'Crew' } }),
  ],
  [
    'a pin',
    true,
    ({ admin, conversationId }) =>
      admin.request(updateConversationPreferencesEndpoint, {
        params: { conversationId },
        body: { isPinned: true },
      }),
  ],
  [
    "a member's new name",
    true,
    ({ member }) => member.request(updateAccountEndpoint, { body: { displayName: 'Kai' } }),
  ],
  ['a block by the caller', true, ({ admin, member }) => createBlock(server, admin, member)],
  ['a block of the caller', false, ({ admin, member }) => createBlock(server, member, admin)],
])('after %s, a changed detailsHash is %s', async (_title, isChangeExpected, changeGroup) => {
  const group = await createGroup(server);
  const { admin, member, conversationId } = group;
  await storeMessage(server, member, conversationId);
  const { detailsHash } = await fetchVersion(admin, conversationId);

  await changeGroup(group);

  expect((await fetchVersion(admin, conversationId)).detailsHash !== detailsHash).toBe(
    isChangeExpected,
  );
});

describe('a cursor from before a restore', () => {
  it.each([
    ['is ahead', () => ({ after: 4 })],
    [
      'ends at a message that the server lacks',
      () => ({ after: 2, lastChangeId: randomUUID(), lastChangeSequence: 2 }),
    ],
    [
      'ends at an edit that the server lacks',
      firstAck => ({ after: 2, lastChangeId: firstAck.id, lastChangeSequence: 2 }),
    ],
    [
      'covers a message that the device lacks',
      firstAck => ({ after: 2, lastSentAt: firstAck.createdAt }),
    ],
  ])('is rejected when it %s', async (_title, buildQuery) => {
    const { admin, conversationId } = await createGroup(server);
    const [firstAck] = await storeNumberedMessages(server, admin, conversationId, 3);

    const page = admin.request(listChangesEndpoint, {
      params: { conversationId },
      query: buildQuery(firstAck),
    });

    await expect(page).rejects.toMatchObject({ code: 'cursor_invalid' });
  });
});

it('accepts a cursor that ends at a "Delete for me"', async () => {
  const { admin, conversationId } = await createGroup(server);
  const { id } = await storeMessage(server, admin, conversationId);
  const { sequence } = await admin.request(hideMessageEndpoint, { params: { messageId: id } });
  const query = { after: sequence, lastChangeId: id, lastChangeSequence: sequence };

  expect(
    await admin.request(listChangesEndpoint, { params: { conversationId }, query }),
  ).toMatchObject({ messages: [], cursor: sequence });
});

it('accepts a cursor that is behind newer messages', async () => {
  const { admin, conversationId } = await createGroup(server);
  const [{ id, createdAt }] = await storeNumberedMessages(server, admin, conversationId, 2);
  const query = { after: 1, lastChangeId: id, lastChangeSequence: 1, lastSentAt: createdAt };

  expect(
    await admin.request(listChangesEndpoint, { params: { conversationId }, query }),
  ).toMatchObject({ messages: [{ body: '2' }] });
});
