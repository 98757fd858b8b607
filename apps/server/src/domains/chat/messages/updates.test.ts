import {
  deleteMessageEndpoint,
  editMessageEndpoint,
  getMessageEndpoint,
  hideMessageEndpoint,
  MESSAGE_CHANGE_WINDOW_MS,
  setReactionEndpoint,
} from '@wardroom/contracts/chat';
import { describe, expect, it } from 'vitest';
import {
  addGroupMember,
  createDirectConversation,
  createGroup,
  fetchChanges,
  fetchConversation,
  storeMessage,
} from '../../../../../../test/factories/chat';
import { createBlock } from '../../../../../../test/factories/discovery';
import { createFrozenClock } from '../../../../../../test/fakes/test-clock';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { markConversationRead } from '../read-state';

const server = await setUpTestServer({ clock: createFrozenClock() });

async function createMessage() {
  const conversation = await createDirectConversation(server);
  const { id } = await storeMessage(server, conversation.sender, conversation.conversationId);
  const params = { messageId: id };
  return {
    ...conversation,
    params,
    editMessage: body =>
      conversation.sender.request(editMessageEndpoint, { params, body: { body } }),
    setReaction: (user, emoji) => user.request(setReactionEndpoint, { params, body: { emoji } }),
  };
}

describe('edits', () => {
  it('sends message.updated with the next sequence number', async () => {
    const { recipient, editMessage } = await createMessage();
    const socket = await recipient.connectSocket();

    await editMessage('corrected');

    expect((await socket.waitForEvent('message.updated')).message).toMatchObject({
      body: 'corrected',
      sequence: 2,
      editedAt: server.clock.now().toISOString(),
    });
  });

  it.each([
    [MESSAGE_CHANGE_WINDOW_MS, 'late'],
    [MESSAGE_CHANGE_WINDOW_MS + 10, 'edit_window_expired'],
  ])('after %i ms results in %s', async (ageMs, expectedResult) => {
    const { editMessage } = await createMessage();
    server.clock.advanceTime(ageMs);

    const { body, code } = await editMessage('late').catch(error => error);

    expect(body ?? code).toBe(expectedResult);
  });

  it('accepts the retry of an applied edit after the time limit', async () => {
    const { editMessage } = await createMessage();
    await editMessage('corrected');
    server.clock.advanceTime(2 * MESSAGE_CHANGE_WINDOW_MS);

    expect(await editMessage('corrected')).toMatchObject({ sequence: 2 });
  });

  it('rejects an edit to invisible text', async () => {
    const { editMessage } = await createMessage();

    await expect(editMessage('\u200B')).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('rejects an edit by a blocked sender', async () => {
    const { sender, recipient, editMessage } = await createMessage();
    await createBlock(server, recipient, sender);

    await expect(editMessage('new text')).rejects.toMatchObject({ code: 'message_not_allowed' });
  });

  it('sends no update to a member who deleted the message for themselves', async () => {
    const { sender, recipient, conversationId, params, editMessage } = await createMessage();
    await recipient.request(hideMessageEndpoint, { params });
    const socket = await recipient.connectSocket();

    await editMessage('corrected');
    await storeMessage(server, sender, conversationId);

    await socket.waitForEvent('message.new');
    expect(JSON.stringify(socket.events)).not.toContain('corrected');
  });
});

describe('reactions', () => {
  it('keeps one reaction for each user', async () => {
    const { sender, recipient, setReaction } = await createMessage();
    await Promise.all([setReaction(sender, '👍'), setReaction(recipient, '😂')]);

    const { reactions } = await setReaction(recipient, '❤️');

    expect(reactions).toEqual({ [sender.id]: '👍', [recipient.id]: '❤️' });
  });

  it('removes a reaction', async () => {
    const { recipient, setReaction } = await createMessage();
    await setReaction(recipient, '👍');

    expect(await setReaction(recipient, null)).not.toHaveProperty('reactions');
  });

  it('erases the reactions of a deleted message', async () => {
    const { sender, recipient, params, setReaction } = await createMessage();
    await setReaction(recipient, '👍');

    expect(await sender.request(deleteMessageEndpoint, { params })).not.toHaveProperty('reactions');
  });

  it('returns 404 for a deleted message', async () => {
    const { sender, recipient, params, setReaction } = await createMessage();
    await sender.request(deleteMessageEndpoint, { params });

    await expect(setReaction(recipient, '👍')).rejects.toMatchObject({ status: 404 });
  });
});

it('raises no unread count for an edit or a reaction', async () => {
  const { sender, recipient, conversationId, editMessage, setReaction } = await createMessage();
  await markConversationRead(server.context, recipient.id, { conversationId });

  await editMessage('corrected');
  await setReaction(sender, '👍');

  expect(await fetchConversation(recipient, conversationId)).toMatchObject({ unreadCount: 0 });
});

describe('replies and mentions', () => {
  it('stores the quoted id, the mentions and the album id', async () => {
    const { admin, member, conversationId } = await createGroup(server);
    const { id: replyToId } = await storeMessage(server, member, conversationId);
    const mentions = [{ userId: member.id, offset: 0, length: 7 }];
    const fields = { body: '@Member yes', replyToId, mentions, albumId: crypto.randomUUID() };

    await storeMessage(server, admin, conversationId, fields);

    expect((await fetchChanges(member, conversationId)).messages.at(-1)).toMatchObject(fields);
  });

  it("returns 404 for a quoted message that precedes the reader's joining", async () => {
    const { admin, contact, conversationId } = await createGroup(server);
    const { id: messageId } = await storeMessage(server, admin, conversationId);
    await addGroupMember(admin, conversationId, contact);

    await expect(
      contact.request(getMessageEndpoint, { params: { messageId } }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
