import { HISTORY_PAGE_SIZE } from '@wardroom/contracts/chat';
import { advanceTime, startDevice } from '../../../../../test/app/chat-device';
import { createFakeChatServer, MAYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { MessageHistory } from './message-history';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const UNLOADED_COUNT = 30;

/** Opens at the first of more unread messages than one page holds. */
async function openAtFirstUnread() {
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation();
  const anchorMs = Date.parse(conversation.addMessage(MAYA, 'read').createdAt) + 1;
  const unreadBodies = conversation.addMessages(TOMAS, HISTORY_PAGE_SIZE + UNLOADED_COUNT);
  const { engine } = await startDevice(chatServer.createDeviceServer());
  const history = new MessageHistory(engine);
  history.openConversation(conversation.id, anchorMs);
  await advanceTime();

  async function listBodies() {
    await advanceTime();
    return history.messageWindow.getValue().messages.map(({ body }) => body);
  }

  return { conversation, history, unreadBodies, listBodies };
}

it('loads one page on each side of its anchor', async () => {
  const { unreadBodies, listBodies } = await openAtFirstUnread();

  expect(await listBodies()).toEqual(['read', ...unreadBodies.slice(0, HISTORY_PAGE_SIZE)]);
});

it('includes new messages once it has loaded the last page', async () => {
  const { conversation, history, unreadBodies, listBodies } = await openAtFirstUnread();
  history.loadNewerMessages();
  await advanceTime();

  conversation.addMessage(TOMAS, 'new');

  expect(await listBodies()).toEqual(['read', ...unreadBodies, 'new']);
});

it('loads only the newest page on skipToLatest', async () => {
  const { history, unreadBodies, listBodies } = await openAtFirstUnread();

  history.skipToLatest();

  expect(await listBodies()).toEqual(unreadBodies.slice(-HISTORY_PAGE_SIZE));
});
