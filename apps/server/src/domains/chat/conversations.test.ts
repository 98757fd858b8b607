import {
  CONVERSATION_PAGE_SIZE,
  listConversationsEndpoint,
  openDirectConversationEndpoint,
} from '@wardroom/contracts/chat';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createDirectConversation,
  createGroup,
  fetchBodies,
  fetchConversation,
  storeMessage,
  storeNumberedMessages,
} from '../../../../../test/factories/chat';
import { createBlock } from '../../../../../test/factories/discovery';
import { createTeam } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { teams } from '../teams/tables';
import { conversations, memberships } from './tables';

const server = await setUpTestServer();

function openConversation(user, peer) {
  return user.request(openDirectConversationEndpoint, { body: { peerId: peer.id } });
}

async function createTeammates() {
  const [user, teammate] = [await server.createUser(), await server.createUser()];
  const team = await createTeam(server, { owner: user, members: [teammate] });
  const deleteTeam = () => server.database.delete(teams).where(eq(teams.id, team.id));
  return { user, teammate, deleteTeam };
}

async function insertEmptyGroups(user, count) {
  const now = server.clock.now();
  const group = { kind: 'group', name: 'Group', createdBy: user.id, lastMessageAt: now };
  const rows = await server.database
    .insert(conversations)
    .values(Array(count).fill(group))
    .returning();
  const membership = { userId: user.id, joinedAt: now, lastReadAt: now };
  await server.database
    .insert(memberships)
    .values(rows.map(({ id }) => ({ ...membership, conversationId: id })));
  return rows.map(row => row.id);
}

describe('direct conversations', () => {
  it('gives teammates who open it concurrently the same conversation', async () => {
    const { user, teammate } = await createTeammates();

    const [first, second] = await Promise.all([
      openConversation(user, teammate),
      openConversation(teammate, user),
    ]);

    expect(first.id).toBe(second.id);
  });

  it('notifies the peer of a new conversation', async () => {
    const { user, teammate } = await createTeammates();
    const socket = await teammate.connectSocket();

    const { id } = await openConversation(user, teammate);

    expect(await socket.waitForEvent('conversation.updated')).toMatchObject({ conversationId: id });
  });

  it.each([
    ['a non-contact', () => server.createUser()],
    ['the caller', ({ user }) => user],
    ['a teammate who blocked the caller', ({ teammate }) => teammate],
  ])('returns not_a_contact for %s', async (_title, selectPeer) => {
    const { user, teammate } = await createTeammates();
    await createBlock(server, teammate, user);

    const request = openConversation(user, await selectPeer({ user, teammate }));

    await expect(request).rejects.toMatchObject({ code: 'not_a_contact' });
  });

  it('looks unchanged to a user who was blocked', async () => {
    const { user, teammate } = await createTeammates();
    const conversation = await openConversation(user, teammate);

    await createBlock(server, teammate, user);

    expect(await openConversation(user, teammate)).toEqual(conversation);
  });
});

describe('the conversation of former teammates', async () => {
  const { user, teammate, deleteTeam } = await createTeammates();
  const { id } = await openConversation(user, teammate);
  await storeMessage(server, user, id);
  await deleteTeam();

  it('requires a request', async () => {
    expect((await fetchConversation(user, id)).sendPermission).toBe('request_required');
  });

  it('rejects a message', async () => {
    await expect(storeMessage(server, user, id)).rejects.toMatchObject({
      code: 'message_not_allowed',
    });
  });

  it('stays readable', async () => {
    expect(await fetchBodies(teammate, id)).toEqual(['hello']);
  });
});

describe('the conversation list', () => {
  it("has each conversation's last message, sender and unread count", async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const [, lastAck] = await storeNumberedMessages(server, sender, conversationId, 2);

    const page = await recipient.request(listConversationsEndpoint);

    expect(page.conversations).toMatchObject([
      {
        id: conversationId,
        kind: 'direct',
        sendPermission: 'allowed',
        sequence: 2,
        unreadCount: 2,
        lastMessage: { body: '2' },
        lastMessageSender: { displayName: 'Sender' },
        lastMessageAt: lastAck.createdAt,
      },
    ]);
  });

  it('returns every conversation once across pages', async () => {
    const user = await server.createUser();
    const expectedIds = await insertEmptyGroups(user, CONVERSATION_PAGE_SIZE + 1);

    const first = await user.request(listConversationsEndpoint);
    const second = await user.request(listConversationsEndpoint, {
      query: { cursor: first.nextCursor },
    });

    const listedConversations = [...first.conversations, ...second.conversations];
    expect(listedConversations.map(({ id }) => id)).toEqual(expectedIds.sort());
    expect(second.nextCursor).toBeNull();
  });

  it("returns 404 for another user's conversation", async () => {
    const { contact, conversationId } = await createGroup(server);

    await expect(fetchConversation(contact, conversationId)).rejects.toMatchObject({ status: 404 });
  });
});
