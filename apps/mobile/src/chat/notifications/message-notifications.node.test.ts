import { advanceTime, startDeviceWithConversation } from '../../../../../test/app/chat-device';
import { MAYA, PRIYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { writePreference } from '../../database/preferences';
import { CHANNEL_PREFERENCES, MESSAGE_PREVIEWS_ENABLED } from '../../notifications/kinds';
import { startMessageNotifications, startUnreadIndicators } from './message-notifications';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Maya has blocked Priya. */
async function startNotifyingDevice(conversationFields) {
  const { device, conversation } = await startDeviceWithConversation(conversationFields);
  startMessageNotifications(device.engine, userId => userId === PRIYA.id);
  startUnreadIndicators(device.engine);

  async function receiveMessage(sender = TOMAS) {
    const message = conversation.addMessage(sender, 'The render is done');
    await advanceTime();
    return message;
  }

  return { device, conversation, receiveMessage, ...device.capabilities.notifications };
}

it('leaves out the message text by default', async () => {
  const { conversation, receiveMessage, showNotification } = await startNotifyingDevice();

  await receiveMessage();

  expect(showNotification.mock.calls).toMatchObject([
    [{ title: 'Tomás Ortega', body: 'New message', linkPath: `conversations/${conversation.id}` }],
  ]);
});

it('shows the text when previews are on', async () => {
  const { device, receiveMessage, showNotification } = await startNotifyingDevice();
  await writePreference(device.services.database, MESSAGE_PREVIEWS_ENABLED, true);

  await receiveMessage();

  expect(showNotification.mock.calls).toMatchObject([[{ body: 'The render is done' }]]);
});

it('shows none when message notifications are off', async () => {
  const { device, receiveMessage, showNotification } = await startNotifyingDevice();
  await writePreference(device.services.database, CHANNEL_PREFERENCES.messages, false);

  await receiveMessage();

  expect(showNotification).not.toHaveBeenCalled();
});

it('shows none for the open conversation', async () => {
  const { device, conversation, receiveMessage, showNotification } = await startNotifyingDevice();
  device.engine.openConversationId.setValue(conversation.id);

  await receiveMessage();

  expect(showNotification).not.toHaveBeenCalled();
});

it.each([
  ["the user's other device", MAYA, {}],
  ['a blocked person in a group', PRIYA, { kind: 'group', name: 'Crew', members: [MAYA, PRIYA] }],
  ['the assistant', { id: null }, { kind: 'ai', members: [MAYA] }],
])('shows none for a message from %s', async (_title, sender, conversationFields) => {
  const { receiveMessage, showNotification } = await startNotifyingDevice(conversationFields);

  await receiveMessage(sender);

  expect(showNotification).not.toHaveBeenCalled();
});

it.each([
  { isForeground: true, expectedCalls: [] },
  { isForeground: false, expectedCalls: [[{ body: '3 new messages' }]] },
])(
  'announces missed messages only in the background (isForeground: $isForeground)',
  async ({ isForeground, expectedCalls }) => {
    const { device, conversation, showNotification } = await startNotifyingDevice();
    device.capabilities.isForeground.setValue(isForeground);
    await device.setOnline(false);
    conversation.addMessages(TOMAS, 3);

    await device.setOnline(true);

    expect(showNotification.mock.calls).toMatchObject(expectedCalls);
  },
);

it('removes the notification when its message is deleted', async () => {
  const { conversation, receiveMessage, cancelNotification } = await startNotifyingDevice();
  await receiveMessage();

  conversation.deleteMessage((await receiveMessage()).id);
  await advanceTime();

  expect(cancelNotification).toHaveBeenCalledWith(`message:${conversation.id}`);
});

it('removes the notification when the conversation is read', async () => {
  const { conversation, receiveMessage, cancelNotification } = await startNotifyingDevice();

  conversation.markAsRead((await receiveMessage()).id, MAYA);
  await advanceTime();

  expect(cancelNotification).toHaveBeenCalledWith(`message:${conversation.id}`);
});

it('sets the app badge to the number of unread messages', async () => {
  const { receiveMessage, setBadgeCount } = await startNotifyingDevice();

  await receiveMessage();
  await receiveMessage();

  expect(setBadgeCount).toHaveBeenLastCalledWith(2);
});
