import { randomUUID } from 'node:crypto';
import { CHANGE_PAGE_SIZE, HISTORY_PAGE_SIZE, listChangesEndpoint } from '@wardroom/contracts/chat';
import {
  advanceTime,
  startDevice,
  startDeviceWithConversation,
} from '../../../../../test/app/chat-device';
import { createDocument, MAYA, PRIYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { getAttachmentPath } from '../../attachments/attachment-paths';
import { isArchivedConversation } from '../local-conversation';
import { fetchOlderMessages } from './history';
import { markAsRead } from './read-marker';
import { SYNC_RETRY_DELAY_MS } from './sync-scheduler';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const GROUP = { kind: 'group', name: 'Launch crew', members: [MAYA, TOMAS, PRIYA] };

it('moves the conversation with a new message to the top', async () => {
  const { chatServer, device, conversation } = await startDeviceWithConversation();
  const group = chatServer.createConversation(GROUP);
  conversation.addMessage(TOMAS, 'earlier');
  await advanceTime();

  group.addMessage(PRIYA, 'later');
  await advanceTime();

  const conversationIds = device.engine.conversations.getValue().map(({ id }) => id);
  expect(conversationIds).toEqual([group.id, conversation.id]);
});

describe('missed messages', () => {
  it('stores 120 missed messages once and in order when the next arrives live', async () => {
    const { device, server, conversation } = await startDeviceWithConversation();
    const sendEvent = jest.spyOn(server, 'sendEvent').mockReturnValue();
    const missedBodies = conversation.addMessages(TOMAS, 120);
    sendEvent.mockRestore();

    conversation.addMessage(TOMAS, 'live');
    await advanceTime();

    expect(await device.listBodies(conversation)).toEqual([...missedBodies, 'live']);
  });

  it('stores a message that commits during the sync', async () => {
    const { device, server, conversation } = await startDeviceWithConversation();
    await device.setOnline(false);
    const missedBodies = conversation.addMessages(TOMAS, 120);
    server.handleRequest(listChangesEndpoint, request => {
      const page = server.listChanges(request);
      conversation.addMessage(TOMAS, 'concurrent');
      return page;
    });

    await device.setOnline(true);

    expect(await device.listBodies(conversation)).toEqual([...missedBodies, 'concurrent']);
  });

  it('writes each page of changes in one batch', async () => {
    const { device, conversation } = await startDeviceWithConversation();
    await device.setOnline(false);
    conversation.addMessages(TOMAS, 2 * CHANGE_PAGE_SIZE);
    const unreadCounts = [];
    device.engine.conversations.subscribe(([{ unreadCount }]) => unreadCounts.push(unreadCount));

    await device.setOnline(true);

    expect(unreadCounts).toEqual([CHANGE_PAGE_SIZE, 2 * CHANGE_PAGE_SIZE]);
  });

  it('applies a live message that is next in sequence without a request', async () => {
    const { device, server, conversation } = await startDeviceWithConversation();

    conversation.addMessage(TOMAS, 'hello');
    await advanceTime();

    expect(await device.listBodies(conversation)).toEqual(['hello']);
    expect(server.listChanges).not.toHaveBeenCalled();
  });

  it('retries a failed sync', async () => {
    const { device, server, conversation } = await startDeviceWithConversation();
    await device.setOnline(false);
    conversation.addMessage(TOMAS, 'hello');
    server.listChanges.mockRejectedValueOnce(new Error('connection reset'));

    await device.setOnline(true);
    await advanceTime(SYNC_RETRY_DELAY_MS);

    expect(await device.listBodies(conversation)).toEqual(['hello']);
  });

  it('writes nothing from a response that arrives after the engine has stopped', async () => {
    const { device, server, conversation } = await startDeviceWithConversation();
    await device.setOnline(false);
    conversation.addMessage(TOMAS, 'secret');
    server.handleRequest(listChangesEndpoint, request => {
      device.stopEngine();
      return server.listChanges(request);
    });

    await device.setOnline(true);

    expect(await device.dumpDatabase()).not.toContain('secret');
  });
});

it('makes one request on reconnection when nothing is new', async () => {
  const { device, server, conversation } = await startDeviceWithConversation();
  conversation.markAsRead(conversation.addMessage(TOMAS, 'hello').id, MAYA);
  await device.sendMessage(conversation, 'hi');
  conversation.markAsRead(conversation.messages[1].id, TOMAS);
  await device.setOnline(false);
  server.requestedPaths.length = 0;

  await device.setOnline(true);

  expect(server.requestedPaths).toEqual(['/conversation-versions']);
});

it('writes a burst of live messages in one batch', async () => {
  const { device, conversation } = await startDeviceWithConversation();
  const unreadCounts = [];
  device.engine.conversations.subscribe(([{ unreadCount }]) => unreadCounts.push(unreadCount));

  conversation.addMessages(TOMAS, 700);
  await advanceTime();

  expect(unreadCounts).toEqual([700]);
});

it.each([
  ['an unread mention is followed by another message', true, () => undefined],
  ['the mention is read', false, (conversation, id) => conversation.markAsRead(id, MAYA)],
  ['the mention is deleted', false, (conversation, id) => conversation.deleteMessage(id)],
])('when %s, hasUnreadMention is %s', async (_title, hasUnreadMention, changeMention) => {
  const { device, conversation } = await startDeviceWithConversation(GROUP);
  const { id } = conversation.addMessage(TOMAS, '@Maya', {
    mentions: [{ userId: MAYA.id, offset: 0, length: 5 }],
  });
  await advanceTime();

  conversation.addMessage(PRIYA, 'later');
  changeMention(conversation, id);
  await advanceTime();

  expect(await device.getConversation(conversation)).toMatchObject({ hasUnreadMention });
});

describe('a server that was restored from a backup', () => {
  it.each([
    ['is behind', 1],
    ['has reached', 3],
    ['has passed', 6],
  ])(
    "replaces the lost messages and sends the unsent one when it %s the phone's cursor",
    async (_title, messageCount) => {
      const { device, conversation } = await startDeviceWithConversation();
      conversation.addMessage(TOMAS, 'backed up');
      const restoreBackup = conversation.createBackup();
      for (let index = 0; index < 4; index++) conversation.addMessage(TOMAS, 'lost');
      await device.setOnline(false);
      await device.sendMessage(conversation, 'unsent');
      restoreBackup();
      const newBodies = conversation.addMessages(TOMAS, messageCount);

      await device.setOnline(true);

      expect(await device.listBodies(conversation)).toEqual(['backed up', ...newBodies, 'unsent']);
    },
  );

  it('skips no message when a lost reaction is made again', async () => {
    const { device, conversation } = await startDeviceWithConversation();
    const { id } = conversation.addMessage(TOMAS, 'backed up');
    const restoreBackup = conversation.createBackup();
    conversation.setReaction(id, TOMAS, '👍');
    await device.setOnline(false);
    restoreBackup();
    conversation.addMessage(TOMAS, 'new');
    conversation.setReaction(id, TOMAS, '👍');

    await device.setOnline(true);

    expect(await device.listBodies(conversation)).toEqual(['backed up', 'new']);
  });
});

it('keeps a conversation that a message unarchived out of the archive while a reply is pending', async () => {
  const { device, conversation } = await startDeviceWithConversation({
    preferences: { mutedUntil: null, isPinned: false, archivedThrough: new Date().toISOString() },
  });
  conversation.addMessage(TOMAS, 'hello');
  await device.setOnline(false);

  await device.sendMessage(conversation, 'pending');

  expect(isArchivedConversation(await device.getConversation(conversation), Date.now())).toBe(
    false,
  );
});

describe('deleted messages', () => {
  it.each([
    ['online', true],
    ['offline', false],
  ])('leaves no text and no unread count on a phone that was %s', async (_title, isOnline) => {
    const { device, conversation } = await startDeviceWithConversation();
    const message = conversation.addMessage(TOMAS, 'secret');
    await advanceTime();
    await device.setOnline(isOnline);

    conversation.deleteMessage(message.id);
    await device.setOnline(true);

    expect(await device.getConversation(conversation)).toMatchObject({ unreadCount: 0 });
    expect(await device.dumpDatabase()).not.toContain('secret');
  });

  it('deletes the cached file', async () => {
    const { device, conversation } = await startDeviceWithConversation();
    const attachment = createDocument({ id: randomUUID() });
    const message = conversation.addMessage(TOMAS, '', { attachment });
    await advanceTime();
    await device.capabilities.files.writeTextFile(getAttachmentPath(attachment, 'original'), '');

    conversation.deleteMessage(message.id);
    await advanceTime();

    expect(device.capabilities.files.contentsByPath.size).toBe(0);
  });

  it('previews the previous message when the last is deleted for the user on another device', async () => {
    const { device, conversation } = await startDeviceWithConversation();
    conversation.addMessage(TOMAS, 'first');

    conversation.hideMessage(conversation.addMessage(TOMAS, 'second').id, MAYA);
    await advanceTime();

    expect((await device.getConversation(conversation)).lastMessage.body).toBe('first');
  });
});

describe('a new device', () => {
  async function startNewDevice({ sender, messageCount }) {
    const { chatServer, conversation, device: oldDevice } = await startDeviceWithConversation();
    oldDevice.stopEngine();
    const bodies = conversation.addMessages(sender, messageCount);
    return { conversation, bodies, device: await startDevice(chatServer.createDeviceServer()) };
  }

  it('stores the last message and one page before it', async () => {
    const { device, conversation, bodies } = await startNewDevice({
      sender: MAYA,
      messageCount: 120,
    });

    expect(await device.listBodies(conversation)).toEqual(bodies.slice(-HISTORY_PAGE_SIZE - 1));
  });

  it('counts unread messages beyond the first page', async () => {
    const { device, conversation } = await startNewDevice({ sender: TOMAS, messageCount: 120 });

    expect(await device.getConversation(conversation)).toMatchObject({ unreadCount: 120 });
  });

  it('pages back without a gap after an older message was deleted', async () => {
    const { device, conversation, bodies } = await startNewDevice({
      sender: MAYA,
      messageCount: 80,
    });
    conversation.deleteMessage(conversation.messages[0].id);
    await advanceTime();

    await fetchOlderMessages(device.engine, conversation.id);

    expect(await device.listBodies(conversation)).toEqual(['', ...bodies.slice(1)]);
  });
});

describe('read markers', () => {
  it('leaves the messages after the marked one unread', async () => {
    const { device, conversation } = await startDeviceWithConversation();
    conversation.addMessages(TOMAS, 300);
    await advanceTime();

    await markAsRead(device.engine, (await device.listMessages(conversation))[12]);
    await advanceTime();

    expect(conversation.getSnapshot(MAYA).unreadCount).toBe(287);
  });

  it('sends the read marker that moved while offline', async () => {
    const { device, conversation } = await startDeviceWithConversation();
    conversation.addMessage(TOMAS, 'seen');
    await device.setOnline(false);
    conversation.addMessage(TOMAS, 'not seen');

    await markAsRead(device.engine, (await device.listMessages(conversation))[0]);
    await device.setOnline(true);

    expect(conversation.getSnapshot(MAYA).unreadCount).toBe(1);
  });

  it.each([
    ['online', true],
    ['offline', false],
  ])(
    'clears the unread count that another device read while this one was %s',
    async (_title, isOnline) => {
      const { device, conversation } = await startDeviceWithConversation();
      const message = conversation.addMessage(TOMAS, 'hello');
      await device.setOnline(isOnline);

      conversation.markAsRead(message.id, MAYA);
      await device.setOnline(true);

      expect(await device.getConversation(conversation)).toMatchObject({ unreadCount: 0 });
    },
  );
});

describe('membership', () => {
  it.each([
    ['online', true],
    ['offline', false],
  ])(
    'clears the local copy of a group that the user was removed from while %s',
    async (_title, isOnline) => {
      const { device, conversation } = await startDeviceWithConversation(GROUP);
      conversation.addMessage(TOMAS, 'hello');
      await device.setOnline(isOnline);

      conversation.updateDetails({ members: [TOMAS, PRIYA] });
      await device.setOnline(true);

      expect(await device.dumpDatabase()).not.toContain(conversation.id);
    },
  );

  it('drops the earlier messages when the user was removed and added again while offline', async () => {
    const { device, conversation } = await startDeviceWithConversation(GROUP);
    conversation.addMessage(TOMAS, 'before');
    await device.setOnline(false);

    conversation.updateDetails({ joinedAt: conversation.addMessage(TOMAS, 'between').createdAt });
    conversation.addMessage(TOMAS, 'after');
    await device.setOnline(true);

    expect(await device.listBodies(conversation)).toEqual(['after']);
  });

  it('keeps only an unsent message, as failed, when its author was removed', async () => {
    const { device, server, conversation } = await startDeviceWithConversation(GROUP);
    conversation.addMessage(TOMAS, 'hello');
    await device.setOnline(false);
    await device.sendMessage(conversation, 'unsent');
    server.handleEvent('message.send', jest.fn());

    conversation.updateDetails({ members: [TOMAS, PRIYA] });
    await device.setOnline(true);

    expect(await device.listMessages(conversation)).toMatchObject([
      { body: 'unsent', state: 'failed' },
    ]);
  });

  it('keeps the name of a member who has left', async () => {
    const { device, conversation } = await startDeviceWithConversation(GROUP);

    conversation.updateDetails({ members: [MAYA, TOMAS] });
    await advanceTime();

    expect((await device.getConversation(conversation)).formerMembers).toMatchObject([
      { displayName: 'Priya Nair' },
    ]);
  });
});
