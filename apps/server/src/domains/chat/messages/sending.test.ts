import { randomUUID } from 'node:crypto';
import { createGroupEndpoint } from '@wardroom/contracts/chat';
import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildSendEvent,
  createDirectConversation,
  createGroup,
  fetchBodies,
  fetchChanges,
  listNumberedBodies,
  storeDocument,
  storeMessage,
} from '../../../../../../test/factories/chat';
import { createBlock } from '../../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { messages } from '../tables';
import { createMessageSender } from './sending';

const server = await setUpTestServer();

/** Sends `event` on a new socket, and resolves to the response of type `responseType`. */
async function sendOnNewSocket(user, event, responseType = 'message.ack') {
  const socket = await user.connectSocket();
  socket.sendEvent(event);
  return socket.waitForEvent(responseType);
}

async function receiveBodies(socket, count) {
  const bodies = [];
  while (bodies.length < count)
    bodies.push((await socket.waitForEvent('message.new')).message.body);
  return bodies;
}

describe('delivery', () => {
  it('delivers the acked message to the recipient', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const socket = await recipient.connectSocket();

    const { id, clientId, createdAt } = await sendOnNewSocket(
      sender,
      buildSendEvent(conversationId),
    );

    expect((await socket.waitForEvent('message.new')).message).toEqual({
      id,
      clientId,
      createdAt,
      conversationId,
      senderId: sender.id,
      senderType: 'user',
      body: 'hello',
      attachment: null,
      state: 'sent',
      sequence: 1,
    });
  });

  it("delivers a message to the sender's other devices", async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const otherDevice = await sender.connectSocket();

    await sendOnNewSocket(sender, buildSendEvent(conversationId));

    expect(await receiveBodies(otherDevice, 1)).toEqual(['hello']);
  });

  it('keeps the order of each conversation across concurrent batches', async () => {
    const { admin, member } = await createGroup(server);
    const body = { name: 'Crew', memberIds: [member.id] };
    const groups = [];
    while (groups.length < 60) groups.push(await admin.request(createGroupEndpoint, { body }));
    const sendMessage = createMessageSender(server.context);

    await Promise.all(
      listNumberedBodies(3).flatMap(text =>
        groups.map(({ id }) => sendMessage(admin.id, buildSendEvent(id, { body: text }))),
      ),
    );

    for (const { id } of groups) expect(await fetchBodies(member, id)).toEqual(['1', '2', '3']);
  });

  it('delivers a burst once and in order on both of two instances', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const senderSocket = await sender.connectSocket();
    const remoteSocket = await recipient.connectSocket((await server.startInstance()).url);
    const bodies = listNumberedBodies(20);

    bodies.forEach(body => senderSocket.sendEvent(buildSendEvent(conversationId, { body })));

    expect(await receiveBodies(remoteSocket, 20)).toEqual(bodies);
    expect(await receiveBodies(senderSocket, 20)).toEqual(bodies);
  });

  it('numbers concurrent messages from several instances without a gap', async () => {
    const { sender, conversationId } = await createDirectConversation(server);

    await Promise.all(
      Array.from({ length: 5 }, () => storeMessage(server, sender, conversationId)),
    );

    const page = await fetchChanges(sender, conversationId);
    expect(page.messages.map(message => message.sequence)).toEqual([1, 2, 3, 4, 5]);
  });

  it("keeps createdAt increasing when the server's clock moves back", async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const first = await storeMessage(server, sender, conversationId);
    server.clock.advanceTime(-MINUTE_MS);

    const second = await storeMessage(server, sender, conversationId);

    expect(Date.parse(second.createdAt)).toBe(Date.parse(first.createdAt) + 1);
  });

  it('ignores the time of a phone whose clock is two days behind', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    await storeMessage(server, recipient, conversationId, { body: 'first' });
    const createdAt = new Date(server.clock.now().getTime() - 2 * DAY_MS);

    await sendOnNewSocket(sender, buildSendEvent(conversationId, { body: 'last', createdAt }));

    expect(await fetchBodies(recipient, conversationId)).toEqual(['first', 'last']);
  });

  it('encrypts the body at rest', async () => {
    const { sender, conversationId } = await createDirectConversation(server);

    const { id } = await storeMessage(server, sender, conversationId, { body: 'top secret' });

    const [row] = await server.database.select().from(messages).where(eq(messages.id, id));
    expect(row.encryptedBody.includes('top secret')).toBe(false);
  });
});

describe('resending', () => {
  it('returns the original ack 20 minutes later, after a restart', async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const event = buildSendEvent(conversationId);
    const originalAck = await sendOnNewSocket(sender, event);
    await server.restartServer();
    server.clock.advanceTime(20 * MINUTE_MS);

    expect(await sendOnNewSocket(sender, event)).toEqual(originalAck);
  });

  it('delivers 1, 2, 3 once when all are resent after the first', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const recipientSocket = await recipient.connectSocket();
    const events = listNumberedBodies(3).map(body => buildSendEvent(conversationId, { body }));
    const droppedSocket = await sender.connectSocket();
    droppedSocket.sendEvent(events[0]);
    droppedSocket.webSocket.close();

    events.forEach((await sender.connectSocket()).sendEvent);

    expect(await receiveBodies(recipientSocket, 3)).toEqual(['1', '2', '3']);
  });

  it('stores one row when several instances get the same message concurrently', async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const sendCopy = () => storeMessage(server, sender, conversationId, { clientId: 'same' });

    await Promise.all([sendCopy(), sendCopy(), sendCopy()]);

    expect(await fetchChanges(sender, conversationId)).toMatchObject({
      messages: [{ sequence: 1 }],
      cursor: 1,
    });
  });

  it('returns the original ack after a block', async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const event = buildSendEvent(conversationId);
    const originalAck = await sendOnNewSocket(sender, event);
    await createBlock(server, recipient, sender);

    expect(await sendOnNewSocket(sender, event)).toEqual(originalAck);
  });
});

describe('one batch', () => {
  /** Sends one message with each of `fieldsList`. All but the first share a batch. */
  function sendConcurrently(sender, conversationId, fieldsList) {
    const sendMessage = createMessageSender(server.context);
    return Promise.allSettled(
      fieldsList.map(fields => sendMessage(sender.id, buildSendEvent(conversationId, fields))),
    );
  }

  it('gives both copies of a message the same ack', async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const copy = { clientId: 'same' };

    const [, first, second] = await sendConcurrently(sender, conversationId, [{}, copy, copy]);

    expect(second).toEqual({ status: 'fulfilled', value: first.value });
  });

  it('stores only the first message with an attachment, and leaves no sequence gap', async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const { id: attachmentId } = await storeDocument(server, sender);

    await sendConcurrently(sender, conversationId, [
      { body: 'before' },
      { body: 'first use', attachmentId },
      { body: 'second use', attachmentId },
      { body: 'after' },
    ]);

    expect((await fetchChanges(sender, conversationId)).messages).toMatchObject([
      { sequence: 1, body: 'before' },
      { sequence: 2, body: 'first use' },
      { sequence: 3, body: 'after' },
    ]);
  });

  it('gives each message a later createdAt than the one before', async () => {
    const { sender, conversationId } = await createDirectConversation(server);

    const [, first, second] = await sendConcurrently(sender, conversationId, [{}, {}, {}]);

    expect(Date.parse(second.value.createdAt)).toBe(Date.parse(first.value.createdAt) + 1);
  });
});

describe('rejections', () => {
  it.each([
    ['is blank', ' \n '],
    ['has 4,001 characters', 'x'.repeat(4001)],
    ['contains NUL', 'a\0b'],
  ])('rejects a body that %s', async (_case, body) => {
    const { sender, conversationId } = await createDirectConversation(server);
    const event = buildSendEvent(conversationId, { body });

    const error = await sendOnNewSocket(sender, event, 'error');

    expect(error).toEqual({ type: 'error', code: 'invalid_request', clientId: event.clientId });
  });

  it('accepts 4,000 characters that each take two UTF-16 units', async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const body = '🎬'.repeat(4000);

    await sendOnNewSocket(sender, buildSendEvent(conversationId, { body }));

    expect(await fetchBodies(sender, conversationId)).toEqual([body]);
  });

  it.each([
    ['a non-member', undefined],
    ['an unknown conversation', randomUUID()],
  ])('returns not_found for %s', async (_title, unknownId) => {
    const { contact, conversationId } = await createGroup(server);

    const sendAttempt = storeMessage(server, contact, unknownId ?? conversationId);

    await expect(sendAttempt).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each(['sender', 'recipient'])("rejects the %s's direct message after a block", async role => {
    const conversation = await createDirectConversation(server);
    await createBlock(server, conversation.recipient, conversation.sender);
    const event = buildSendEvent(conversation.conversationId);

    const error = await sendOnNewSocket(conversation[role], event, 'error');

    expect(error.code).toBe('message_not_allowed');
  });

  it("accepts a blocked user's message in a shared group", async () => {
    const { admin, member, conversationId } = await createGroup(server);
    await createBlock(server, admin, member);

    await storeMessage(server, member, conversationId);

    expect(await fetchBodies(admin, conversationId)).toEqual(['hello']);
  });
});

describe('attachments', () => {
  it('embeds the attachment in a message without text', async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const attachment = await storeDocument(server, sender);
    const event = buildSendEvent(conversationId, { body: '', attachmentId: attachment.id });

    const { message } = await sendOnNewSocket(sender, event, 'message.new');

    expect(message.attachment).toEqual(attachment);
  });

  it("rejects another user's attachment", async () => {
    const { sender, recipient, conversationId } = await createDirectConversation(server);
    const { id: attachmentId } = await storeDocument(server, recipient);

    const sendAttempt = storeMessage(server, sender, conversationId, { attachmentId });

    await expect(sendAttempt).rejects.toMatchObject({ code: 'not_found' });
  });

  it('rejects an attachment that another message has', async () => {
    const { sender, conversationId } = await createDirectConversation(server);
    const { id: attachmentId } = await storeDocument(server, sender);
    await storeMessage(server, sender, conversationId, { attachmentId });

    const sendAttempt = storeMessage(server, sender, conversationId, { attachmentId });

    await expect(sendAttempt).rejects.toMatchObject({ code: 'not_found' });
  });
});
