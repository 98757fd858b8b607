import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  advanceTime,
  startDevice,
  startDeviceWithConversation,
} from '../../../../../test/app/chat-device';
import { MAYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { ACK_TIMEOUT_MS } from '../../api/socket-client';
import { RESEND_DELAY_MS } from './outbox';
import { cancelMessage, retryMessage } from './unsent-messages';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const listSendEvents = server =>
  server.receivedEvents.filter(({ type }) => type === 'message.send');
const listServerBodies = conversation => conversation.messages.map(({ body }) => body);

/** Handles the next `message.send` with `handler`, and later ones as usual. */
function interceptNextSend(server, handler) {
  server.handleEvent('message.send', jest.fn(server.acceptMessage).mockImplementationOnce(handler));
}

function rejectNextSend(server, code) {
  interceptNextSend(server, ({ clientId }) => server.sendEvent({ type: 'error', code, clientId }));
}

/** The server stores the message, but neither `message.new` nor the ack reaches the sender. */
function acceptWithoutReply(server, event) {
  const sendEvent = jest.spyOn(server, 'sendEvent').mockReturnValue();
  server.acceptMessage(event);
  sendEvent.mockRestore();
}

it('keeps a message pending while offline', async () => {
  const { device, conversation } = await startDeviceWithConversation();
  await device.setOnline(false);

  await device.sendMessage(conversation, 'hello');

  expect(await device.listMessages(conversation)).toMatchObject([
    { body: 'hello', state: 'pending' },
  ]);
});

it('sends the queued messages in order after an app restart', async () => {
  const { device, conversation } = await startDeviceWithConversation();
  await device.setOnline(false);
  for (const text of ['1', '2', '3']) await device.sendMessage(conversation, text);

  await device.restartApp();
  await device.setOnline(true);

  expect(listServerBodies(conversation)).toEqual(['1', '2', '3']);
});

it('stores one row when the ack is lost and the app reconnects', async () => {
  const { device, server, conversation } = await startDeviceWithConversation();
  interceptNextSend(server, event => acceptWithoutReply(server, event));

  await device.sendMessage(conversation, 'hello');
  await advanceTime(ACK_TIMEOUT_MS);

  expect(listSendEvents(server)).toHaveLength(2);
  expect(listServerBodies(conversation)).toEqual(['hello']);
  expect(await device.listMessages(conversation)).toMatchObject([{ body: 'hello', state: 'sent' }]);
});

it('stores one row with the original time when it resends 20 minutes later', async () => {
  const { device, server, conversation } = await startDeviceWithConversation();
  interceptNextSend(server, event => acceptWithoutReply(server, event));
  await device.sendMessage(conversation, 'hello');
  await device.setOnline(false);

  await advanceTime(20 * MINUTE_MS);
  await device.restartApp();
  await device.setOnline(true);

  expect(await device.listMessages(conversation)).toMatchObject([
    { state: 'sent', createdAtMs: Date.parse(conversation.messages[0].createdAt) },
  ]);
});

it('delivers 1, 2, 3 to everyone when the socket drops after the first', async () => {
  const { chatServer, device, server, conversation } = await startDeviceWithConversation();
  const peerDevice = await startDevice(chatServer.createDeviceServer(TOMAS));
  await device.setOnline(false);
  for (const text of ['1', '2', '3']) await device.sendMessage(conversation, text);
  interceptNextSend(server, event => {
    server.closeSockets(1006);
    server.acceptMessage(event);
  });

  await device.setOnline(true);

  expect(await device.listBodies(conversation)).toEqual(['1', '2', '3']);
  expect(await peerDevice.listBodies(conversation)).toEqual(['1', '2', '3']);
});

it('has one unacked message per conversation', async () => {
  const { chatServer, device, server, conversation } = await startDeviceWithConversation();
  const group = chatServer.createConversation({ kind: 'group', name: 'Crew' });
  group.addMessage(TOMAS, 'welcome');
  server.handleEvent('message.send', jest.fn());

  await device.sendMessage(conversation, 'first');
  await device.sendMessage(conversation, 'second');
  await device.sendMessage(group, 'other');

  expect(listSendEvents(server)).toMatchObject([{ body: 'first' }, { body: 'other' }]);
});

it.each(['internal_error', 'rate_limited'])('resends in order after %s', async code => {
  const { device, server, conversation } = await startDeviceWithConversation();
  rejectNextSend(server, code);

  await device.sendMessage(conversation, '1');
  await device.sendMessage(conversation, '2');
  await advanceTime(RESEND_DELAY_MS);

  expect(listServerBodies(conversation)).toEqual(['1', '2']);
});

it('fails a rejected message without blocking the next one', async () => {
  const { device, server, conversation } = await startDeviceWithConversation();
  rejectNextSend(server, 'message_not_allowed');

  await device.sendMessage(conversation, 'refused');
  await device.sendMessage(conversation, 'accepted');

  expect(await device.listMessages(conversation)).toMatchObject([
    { body: 'refused', state: 'failed', failureCode: 'message_not_allowed' },
    { body: 'accepted', state: 'sent' },
  ]);
});

it('previews a message that arrives after a failed one', async () => {
  const { device, server, conversation } = await startDeviceWithConversation();
  rejectNextSend(server, 'message_not_allowed');
  await device.sendMessage(conversation, 'refused');

  conversation.addMessage(TOMAS, 'later');
  await advanceTime();

  expect((await device.getConversation(conversation)).lastMessage.body).toBe('later');
});

it('keeps the clientId on Retry', async () => {
  const { device, server, conversation } = await startDeviceWithConversation();
  rejectNextSend(server, 'message_not_allowed');
  await device.sendMessage(conversation, 'hello');
  const [failedMessage] = await device.listMessages(conversation);

  await retryMessage(device.engine, failedMessage);
  await advanceTime();

  expect(conversation.messages).toMatchObject([{ clientId: failedMessage.clientId }]);
});

it('never sends a pending message that was deleted', async () => {
  const { device, server, conversation } = await startDeviceWithConversation();
  await device.setOnline(false);
  await device.sendMessage(conversation, 'hello');
  const [pendingMessage] = await device.listMessages(conversation);

  await cancelMessage(device.engine, pendingMessage);
  await device.setOnline(true);

  expect(listSendEvents(server)).toEqual([]);
  expect(await device.dumpDatabase()).not.toContain('hello');
});

describe("when the phone's clock is two days behind", () => {
  it('sorts a pending message last', async () => {
    const { device, conversation } = await startDeviceWithConversation({
      clockOffsetMs: 2 * DAY_MS,
    });
    await device.setOnline(false);
    await device.sendMessage(conversation, 'reply');
    conversation.addMessage(TOMAS, 'question');
    device.server.handleEvent('message.send', jest.fn());

    await device.setOnline(true);

    expect(await device.listBodies(conversation)).toEqual(['question', 'reply']);
  });

  it('delivers the message as the last one, and unread for the peer', async () => {
    const { chatServer, device, conversation } = await startDeviceWithConversation({
      clockOffsetMs: 2 * DAY_MS,
    });
    conversation.markAsRead(conversation.addMessage(MAYA, 'earlier').id, TOMAS);
    const peerDevice = await startDevice(chatServer.createDeviceServer(TOMAS));

    await device.sendMessage(conversation, 'later');

    expect(await peerDevice.getConversation(conversation)).toMatchObject({
      lastMessage: { body: 'later' },
      unreadCount: 1,
    });
  });
});
