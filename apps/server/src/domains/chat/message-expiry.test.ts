import { getAttachmentLinkEndpoint } from '@wardroom/contracts/attachments';
import { setMessageExpiryEndpoint } from '@wardroom/contracts/chat';
import { DAY_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createDirectConversation,
  createGroup,
  fetchBodies,
  fetchChanges,
  fetchConversation,
  storeDocument,
  storeMessage,
} from '../../../../../test/factories/chat';
import { createFrozenClock } from '../../../../../test/fakes/test-clock';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { loadAttachments } from '../attachments/attachments';
import { eraseExpiredMessages } from './messages/bulk-erasure';
import { messages } from './tables';

const server = await setUpTestServer({ clock: createFrozenClock() });
const ANNOUNCEMENT = 'Disappearing messages were turned on';

function setExpiry(user, conversationId, expiryDays) {
  return user.request(setMessageExpiryEndpoint, {
    params: { conversationId },
    body: { expiryDays },
  });
}

it('announces a repeated change once', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await setExpiry(sender, conversationId, 7);

  await setExpiry(sender, conversationId, 7);

  expect((await fetchChanges(recipient, conversationId)).messages).toMatchObject([
    { systemEvent: { kind: 'expiry_changed', actorId: sender.id, expiryDays: 7 } },
  ]);
});

it('returns 403 for a member of a group', async () => {
  const { member, conversationId } = await createGroup(server);

  await expect(setExpiry(member, conversationId, 1)).rejects.toMatchObject({ status: 403 });
});

it('expires only the messages that were sent while it was on', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  await storeMessage(server, sender, conversationId, { body: 'before' });
  await setExpiry(sender, conversationId, 1);
  await storeMessage(server, sender, conversationId, { body: 'during' });
  await setExpiry(recipient, conversationId, null);
  await storeMessage(server, sender, conversationId, { body: 'after' });

  server.clock.advanceTime(DAY_MS);

  expect(await fetchBodies(recipient, conversationId)).toEqual([
    'before',
    ANNOUNCEMENT,
    'Disappearing messages were turned off',
    'after',
  ]);
});

describe('a message with a file', () => {
  async function createAgedMessage(ageMs = DAY_MS) {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await setExpiry(sender, conversationId, 1);
    const { id: attachmentId } = await storeDocument(server, sender);
    const { id } = await storeMessage(server, sender, conversationId, { attachmentId });
    server.clock.advanceTime(ageMs);
    return { recipient, conversationId, attachmentId, id };
  }

  it.each([
    [DAY_MS - 1, 1],
    [DAY_MS, 0],
  ])('after %i ms counts as %i unread', async (ageMs, unreadCount) => {
    const { recipient, conversationId } = await createAgedMessage(ageMs);

    expect(await fetchConversation(recipient, conversationId)).toMatchObject({ unreadCount });
  });

  it('is a tombstone in the changes before the hourly task has run', async () => {
    const { recipient, conversationId } = await createAgedMessage();

    expect((await fetchChanges(recipient, conversationId, 1)).messages).toMatchObject([
      { state: 'hidden', body: '', attachment: null },
    ]);
  });

  it('gets no download link before the hourly task has run', async () => {
    const { recipient, attachmentId } = await createAgedMessage();
    const input = { params: { attachmentId }, query: { variant: 'original' } };

    await expect(recipient.request(getAttachmentLinkEndpoint, input)).rejects.toMatchObject({
      status: 404,
    });
  });

  it('loses its text and its file in the hourly task', async () => {
    const { id, attachmentId } = await createAgedMessage();

    await eraseExpiredMessages(server.database, server.clock.now());

    expect(await server.database.select().from(messages).where(eq(messages.id, id))).toMatchObject([
      { state: 'hidden', encryptedBody: null, sequence: 3 },
    ]);
    expect((await loadAttachments(server.context, [attachmentId])).size).toBe(0);
  });
});
