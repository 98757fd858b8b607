import { advanceTime, startDevice } from '../../../../../test/app/chat-device';
import { createFakeChatServer, MAYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { MessageHistory } from '../messages/message-history';
import { UnreadTracker } from './unread-tracker';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** `arrange` runs before the phone's first sync. */
async function openConversation(arrange) {
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation();
  const server = chatServer.createDeviceServer();
  arrange?.({ conversation, server });
  const device = await startDevice(server);
  const history = new MessageHistory(device.engine);
  const tracker = new UnreadTracker(device.engine, conversation.id, history);
  tracker.start();
  device.engine.openConversationId.setValue(conversation.id);
  await advanceTime();

  /** The divider's count, and the body at which the list opens. Both are undefined at the end. */
  function getPosition() {
    const { messages, anchorMs } = history.messageWindow.getValue();
    const anchor = messages.find(({ createdAtMs }) => createdAtMs === anchorMs);
    return { count: tracker.unreadRange.getValue()?.count, body: anchor?.body };
  }
  return { device, conversation, history, tracker, getPosition };
}

it("opens at the first unread message after many of the user's own", async () => {
  const { getPosition } = await openConversation(({ conversation }) => {
    for (let index = 0; index < 120; index++) conversation.addMessage(MAYA, 'own');
    conversation.addMessages(TOMAS, 300);
  });

  expect(getPosition()).toEqual({ count: 300, body: 'message 1' });
});

it('moves to the first of the messages that a catch-up of several pages brings', async () => {
  const { device, conversation, getPosition } = await openConversation();
  await device.setOnline(false);
  conversation.addMessages(TOMAS, 700);

  await device.setOnline(true);

  expect(getPosition()).toEqual({ count: 700, body: 'message 1' });
});

it('moves to the messages that arrive while the conversation is not visible', async () => {
  const { device, conversation, getPosition } = await openConversation();
  device.engine.openConversationId.setValue(null);

  conversation.addMessages(TOMAS, 30);
  await advanceTime();

  expect(getPosition()).toEqual({ count: 30, body: 'message 1' });
});

it('stays at the end for a message that arrives while the conversation is visible', async () => {
  const { conversation, getPosition } = await openConversation();

  conversation.addMessage(TOMAS, 'hello');
  await advanceTime();

  expect(getPosition()).toEqual({});
});

it("moves to the server's first unread message when another device has read further", async () => {
  const { device, conversation, getPosition } = await openConversation(({ conversation }) =>
    conversation.addMessages(TOMAS, 300),
  );
  await device.setOnline(false);
  conversation.markAsRead(conversation.messages[199].id, MAYA);

  await device.setOnline(true);

  expect(getPosition()).toEqual({ count: 100, body: 'message 201' });
});

describe('on a new phone whose history has not loaded', () => {
  function delayHistory({ conversation, server }) {
    conversation.addMessages(TOMAS, 1200);
    const listMessages = server.listMessages.getMockImplementation();
    server.listMessages.mockImplementation(
      request => new Promise(resolve => setTimeout(resolve, 3000, listMessages(request))),
    );
  }

  it('marks nothing as read for the last message', async () => {
    const { conversation, history, tracker } = await openConversation(delayHistory);

    tracker.markAsSeen(history.messageWindow.getValue().messages.at(-1));
    await advanceTime();

    expect(conversation.getSnapshot(MAYA).unreadCount).toBe(1200);
  });

  it('moves to the first unread message once it has loaded', async () => {
    const { getPosition } = await openConversation(delayHistory);

    await advanceTime(10_000);

    expect(getPosition()).toEqual({ count: 1200, body: 'message 1' });
  });
});
