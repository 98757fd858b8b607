import { randomUUID } from 'node:crypto';
import { MUTED_FOREVER } from '@wardroom/contracts/chat';
import { advanceTime, startDeviceWithConversation } from '../../../../../test/app/chat-device';
import { MAYA, PRIYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { writePreference } from '../../database/preferences';
import { CHANNEL_PREFERENCES, MESSAGE_PREVIEWS_ENABLED } from '../../notifications/kinds';
import { startMessageNotifications, startUnreadIndicators } from './message-notifications';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function startNotifyingDevice(conversationFields) {
  const { device, conversation } = await startDeviceWithConversation(conversationFields);
  startMessageNotifications(device.engine);
  startUnreadIndicators(device.engine);

  async function receiveMessage(sender = TOMAS, fields) {
    const message = conversation.addMessage(sender, 'The render is done', fields);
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

it('omits the text of a disappearing message when previews are on', async () => {
  const { device, receiveMessage, showNotification } = await startNotifyingDevice({
    expiryDays: 1,
  });
  await writePreference(device.services.database, MESSAGE_PREVIEWS_ENABLED, true);

  await receiveMessage();

  expect(showNotification.mock.calls).toMatchObject([[{ body: 'New message' }]]);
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
  [
    'a blocked person in a group',
    PRIYA,
    { kind: 'group', name: 'Crew', members: [MAYA, PRIYA], blockedUserIds: [PRIYA.id] },
  ],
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

it('removes the notification when its only message is deleted', async () => {
  const { conversation, receiveMessage, cancelNotification } = await startNotifyingDevice();

  conversation.deleteMessage((await receiveMessage()).id);
  await advanceTime();

  expect(cancelNotification).toHaveBeenCalledWith(`message:${conversation.id}`);
});

it('silently shows the remaining messages when one of three is deleted', async () => {
  const { conversation, receiveMessage, showNotification } = await startNotifyingDevice();
  conversation.addMessages(TOMAS, 2);

  conversation.deleteMessage((await receiveMessage()).id);
  await advanceTime();

  expect(showNotification.mock.lastCall).toMatchObject([
    { body: '2 new messages', isSilent: true },
  ]);
});

it('makes one sound for an album', async () => {
  const { receiveMessage, showNotification } = await startNotifyingDevice();
  const albumId = randomUUID();

  await receiveMessage(TOMAS, { albumId });
  await receiveMessage(TOMAS, { albumId });

  expect(showNotification.mock.calls).toMatchObject([[{ isSilent: false }], [{ isSilent: true }]]);
});

describe('a muted conversation', () => {
  const preferences = { mutedUntil: MUTED_FOREVER, isPinned: false, archivedThrough: null };

  it('raises no notification and no badge', async () => {
    const { receiveMessage, showNotification, setBadgeCount } = await startNotifyingDevice({
      preferences,
    });

    await receiveMessage();

    expect(showNotification).not.toHaveBeenCalled();
    expect(setBadgeCount).toHaveBeenLastCalledWith(0);
  });

  it('notifies of a mention', async () => {
    const { receiveMessage, showNotification } = await startNotifyingDevice({
      kind: 'group',
      name: 'Crew',
      preferences,
    });

    await receiveMessage(TOMAS, { mentions: [{ userId: MAYA.id, offset: 0, length: 3 }] });

    expect(showNotification.mock.calls).toMatchObject([[{ title: 'Crew' }]]);
  });
});

it('counts no system message as unread', async () => {
  const { receiveMessage, setBadgeCount } = await startNotifyingDevice();
  await receiveMessage({ id: null }, { systemEvent: { kind: 'member_left', actorId: PRIYA.id } });

  await receiveMessage();

  expect(setBadgeCount).toHaveBeenLastCalledWith(1);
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
