import {
  editMessageEndpoint,
  MESSAGE_CHANGE_WINDOW_MS,
  setReactionEndpoint,
} from '@wardroom/contracts/chat';
import { advanceTime, startDeviceWithConversation } from '../../../../../test/app/chat-device';
import { MAYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { applyPendingChanges } from '../local-message';
import { RESEND_DELAY_MS } from './outbox';
import { editMessage, setReaction } from './pending-changes';
import { cancelMessage } from './unsent-messages';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function sendMessage({ losesAck = false } = {}) {
  const { device, server, conversation } = await startDeviceWithConversation();
  const sendEvent = jest.spyOn(server, 'sendEvent');
  if (losesAck) sendEvent.mockReturnValue();
  await device.sendMessage(conversation, 'helo');
  sendEvent.mockRestore();
  const getShownMessage = async () =>
    applyPendingChanges((await device.listMessages(conversation))[0]);
  return { device, server, conversation, getShownMessage, message: await getShownMessage() };
}

it('shows an edit and a reaction at once while offline', async () => {
  const { device, message, getShownMessage } = await sendMessage();
  await device.setOnline(false);

  await editMessage(device.engine, message, 'hello');
  await setReaction(device.engine, message, '👍');

  expect(await getShownMessage()).toMatchObject({
    body: 'hello',
    isEdited: true,
    reactions: { [MAYA.id]: '👍' },
  });
});

it("sends offline changes after a restart, and keeps another user's reaction", async () => {
  const { device, conversation, message } = await sendMessage();
  await device.setOnline(false);
  await editMessage(device.engine, message, 'hello');
  await setReaction(device.engine, message, '👍');
  conversation.setReaction(message.serverId, TOMAS, '😂');

  await device.restartApp();
  await device.setOnline(true);

  expect(conversation.messages).toMatchObject([
    { body: 'hello', reactions: { [MAYA.id]: '👍', [TOMAS.id]: '😂' } },
  ]);
});

it('reverts an edit that arrives too late, with a notice', async () => {
  const { device, message, getShownMessage } = await sendMessage();
  await device.setOnline(false);
  await editMessage(device.engine, message, 'hello');
  await advanceTime(MESSAGE_CHANGE_WINDOW_MS);

  await device.setOnline(true);

  expect(await getShownMessage()).toMatchObject({
    body: 'helo',
    changeFailureCode: 'edit_window_expired',
  });
});

it('keeps the text of a reverted edit after a reaction', async () => {
  const { device, message, getShownMessage } = await sendMessage();
  await device.setOnline(false);
  await editMessage(device.engine, message, 'hello');
  await advanceTime(MESSAGE_CHANGE_WINDOW_MS);
  await device.setOnline(true);

  await setReaction(device.engine, message, '👍');

  expect((await getShownMessage()).revertedEditBody).toBe('hello');
});

it('repeats an edit whose request failed', async () => {
  const { device, server, conversation, message } = await sendMessage();
  server.editMessage.mockRejectedValueOnce(new Error('connection reset'));

  await editMessage(device.engine, message, 'hello');
  await advanceTime(2 * RESEND_DELAY_MS);

  expect(conversation.messages).toMatchObject([{ body: 'hello' }]);
});

function delayResponses(server, endpoint, handleRequest) {
  server.handleRequest(endpoint, request => {
    const response = handleRequest(request);
    return new Promise(resolve => setTimeout(resolve, 300, response));
  });
}

it('sends a reaction that replaced one whose response was slow', async () => {
  const { device, server, conversation, message } = await sendMessage();
  delayResponses(server, setReactionEndpoint, server.setReaction);
  await setReaction(device.engine, message, '👍');
  await advanceTime(100);

  await setReaction(device.engine, message, '❤️');
  await advanceTime();

  expect(conversation.messages[0].reactions).toEqual({ [MAYA.id]: '❤️' });
});

it('keeps a deletion when the response to an earlier edit arrives after it', async () => {
  const { device, server, conversation, message } = await sendMessage();
  delayResponses(server, editMessageEndpoint, server.editMessage);
  await editMessage(device.engine, message, 'secret');
  await advanceTime(100);

  conversation.deleteMessage(message.serverId);
  await advanceTime();

  expect(await device.dumpDatabase()).not.toContain('secret');
});

describe('a pending message that the server already has', () => {
  it('is deleted for everyone on reconnection after Delete', async () => {
    const { device, conversation, message } = await sendMessage({ losesAck: true });
    await device.setOnline(false);

    await cancelMessage(device.engine, message);
    await device.restartApp();
    await device.setOnline(true);

    expect(conversation.messages).toMatchObject([{ state: 'deleted', body: '' }]);
  });

  it('returns as sent, with a notice, when the reconnection comes too late', async () => {
    const { device, message, getShownMessage } = await sendMessage({ losesAck: true });
    await device.setOnline(false);
    await cancelMessage(device.engine, message);
    await advanceTime(MESSAGE_CHANGE_WINDOW_MS);

    await device.setOnline(true);

    expect(await getShownMessage()).toMatchObject({
      state: 'sent',
      body: 'helo',
      changeFailureCode: 'deletion_window_expired',
    });
  });
});
