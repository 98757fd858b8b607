import { randomUUID } from 'node:crypto';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { createAttachmentEndpoint } from '@wardroom/contracts/attachments';
import {
  MESSAGE_CHANGE_WINDOW_MS,
  deleteMessageEndpoint,
  editMessageEndpoint,
  HISTORY_PAGE_SIZE,
  MESSAGE_MAX_LENGTH,
} from '@wardroom/contracts/chat';
import { DAY_MS } from '@wardroom/contracts/common';
import { listBlockedUsersEndpoint, listChatRequestsEndpoint } from '@wardroom/contracts/discovery';
import { StyleSheet } from 'react-native';
import { createPickedFile } from '../../../../test/app/attachment-fixtures';
import {
  createDocument,
  createFakeChatServer,
  MAYA,
  PRIYA,
  TOMAS,
} from '../../../../test/app/fake-chat-server';
import { renderApp } from '../../../../test/app/render-app';
import * as linkSegments from '../shell/link-segments';

const GROUP = { kind: 'group', name: 'Launch crew', members: [MAYA, TOMAS, PRIYA] };
const REQUEST = {
  id: TOMAS.id,
  peer: TOMAS,
  note: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  expiresAt: '2027-01-15T00:00:00.000Z',
};

const getButton = name => screen.getByRole('button', { name });
const findButton = name => screen.findByRole('button', { name });
const typeMessage = text => fireEvent.changeText(screen.getByPlaceholderText('Message'), text);
const openMessageMenu = async text => fireEvent(await screen.findByText(text), 'longPress');

function findHostAncestor(element, propName) {
  const isMatch = typeof element.type === 'string' && element.props[propName];
  return isMatch ? element : findHostAncestor(element.parent, propName);
}

/** `messages` holds the arguments of `addMessage`. The other options are the conversation's fields. */
async function openConversation({
  messages = [],
  isRead = false,
  blockedUsers = [],
  incoming = [],
  outgoing = [],
  rowName = /^(Tomás Ortega|Launch crew|Deleted account),/,
  ...fields
} = {}) {
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation(fields);
  for (const message of messages) conversation.addMessage(...message);
  if (isRead) conversation.markAsRead(conversation.messages.at(-1).id, MAYA);
  const server = chatServer.createDeviceServer();
  server.handleRequest(listBlockedUsersEndpoint, blockedUsers);
  server.handleRequest(listChatRequestsEndpoint, { incoming, outgoing });
  const app = await renderApp({ server });
  await app.user.press(await findButton(rowName));
  return { ...app, conversation };
}

it('offers Block and Report from the title', async () => {
  const { user } = await openConversation();

  await user.press(screen.getByRole('heading', { name: 'Tomás Ortega' }));

  expect(getButton('Block')).toBeOnTheScreen();
  expect(getButton('Report')).toBeOnTheScreen();
});

describe('composer', () => {
  it('sends the trimmed text and empties itself', async () => {
    const { user, conversation } = await openConversation();
    typeMessage('  hello \n');

    await user.press(getButton('Send'));

    await waitFor(() => expect(conversation.messages).toMatchObject([{ body: 'hello' }]));
    expect(screen.getByPlaceholderText('Message')).toHaveDisplayValue('');
  });

  it('keeps its draft after the conversation is left', async () => {
    const { user } = await openConversation();
    typeMessage('half a thought');

    await user.press(getButton('Back'));
    await user.press(await findButton(/^Tomás Ortega,/));

    expect(await screen.findByDisplayValue('half a thought')).toBeOnTheScreen();
  });

  it('shows the draft that was typed after opening a search result', async () => {
    const { user } = await openConversation({ messages: [[TOMAS, 'The budget']] });
    typeMessage('half');
    for (const name of ['Contact info', 'Search']) await user.press(await findButton(name));
    fireEvent.changeText(screen.getByPlaceholderText('Search this chat'), 'budget');
    await user.press(await findButton(/budget/));
    fireEvent.changeText(await screen.findByDisplayValue('half'), 'half a thought');

    for (let index = 0; index < 3; index++) await user.press(getButton('Back'));

    expect(await screen.findByDisplayValue('half a thought')).toBeOnTheScreen();
  });

  it('shows its draft in Chats', async () => {
    const { user } = await openConversation();
    typeMessage('half a thought');

    await user.press(getButton('Back'));

    expect(await findButton(/Draft:, half a thought/)).toBeOnTheScreen();
  });

  it('shows no draft in Chats once the peer’s account is deleted', async () => {
    const { user, conversation } = await openConversation({ messages: [[MAYA, 'hello']] });
    typeMessage('half a thought');
    await user.press(getButton('Back'));
    await findButton(/Draft:, half a thought/);

    act(() => conversation.updateDetails({ sendPermission: 'peer_deleted' }));

    expect(await findButton(/You: hello/)).toBeOnTheScreen();
  });

  it('keeps no file whose pick finishes after the conversation is left', async () => {
    const { user, capabilities } = await openConversation();
    let finishPick;
    capabilities.mediaPicker.pickDocuments.mockReturnValue(
      new Promise(resolve => (finishPick = resolve)),
    );
    for (const name of ['Attach', 'Choose a file', 'Back'])
      await user.press(await findButton(name));

    await act(async () => finishPick({ status: 'picked', files: [createPickedFile()] }));

    expect(capabilities.files.contentsByPath.size).toBe(0);
  });

  it('cannot send a zero-width space', async () => {
    await openConversation();

    typeMessage('\u200B');

    expect(getButton('Send')).toBeDisabled();
  });

  it('restores its caption when the upload is cancelled', async () => {
    const { user, server, capabilities } = await openConversation();
    server.handleRequest(createAttachmentEndpoint, () => new Promise(() => undefined));
    capabilities.mediaPicker.pickDocuments.mockResolvedValue({
      status: 'picked',
      files: [createPickedFile()],
    });
    for (const name of ['Attach', 'Choose a file']) await user.press(await findButton(name));
    fireEvent.changeText(await screen.findByPlaceholderText('Add a caption'), 'The final cut');
    await user.press(getButton('Send'));

    await user.press(await findButton('Cancel upload'));

    expect(await screen.findByDisplayValue('The final cut')).toBeOnTheScreen();
  });

  it('accepts 4,000 emoji and shows the count', async () => {
    await openConversation();

    typeMessage('🎂'.repeat(MESSAGE_MAX_LENGTH));

    expect(await screen.findByText('4,000 / 4,000')).toBeOnTheScreen();
    expect(getButton('Send')).toBeEnabled();
  });

  it('disables Send at 4,001 characters and shows the excess', async () => {
    await openConversation();

    typeMessage('a'.repeat(MESSAGE_MAX_LENGTH + 1));

    expect(await screen.findByText('1 character too many to send')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });

  it('requests notification permission after a message is sent', async () => {
    const { user, capabilities } = await openConversation();
    capabilities.notifications.getPermission.mockResolvedValue('undetermined');
    typeMessage('hello');

    await user.press(getButton('Send'));

    await waitFor(() => expect(capabilities.notifications.requestPermission).toHaveBeenCalled());
  });

  it.each([
    ['consent is gone', { sendPermission: 'request_required' }, 'Send request'],
    [
      'a request is pending',
      { sendPermission: 'request_required', outgoing: [REQUEST] },
      /^Request pending/,
    ],
    [
      'the peer has sent a request',
      { sendPermission: 'request_required', incoming: [REQUEST] },
      'View request',
    ],
    ['the peer is blocked', { blockedUsers: [TOMAS] }, 'Unblock'],
    [
      'the peer’s account is deleted',
      { sendPermission: 'peer_deleted', members: [MAYA, { ...TOMAS, displayName: '' }] },
      /account was deleted/,
    ],
  ])('is replaced when %s', async (_title, options, expectedText) => {
    await openConversation(options);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByPlaceholderText('Message')).toBeNull();
  });
});

describe('messages', () => {
  it('keeps the unread divider after it has marked the messages as read', async () => {
    const { conversation } = await openConversation({
      messages: [
        [TOMAS, 'one'],
        [TOMAS, 'two'],
      ],
    });

    await waitFor(() => expect(conversation.getSnapshot(MAYA).unreadCount).toBe(0));

    expect(screen.getByText('2 unread')).toBeOnTheScreen();
  });

  it('removes the unread divider when the user replies', async () => {
    const { user } = await openConversation({ messages: [[TOMAS, 'one']] });
    await screen.findByText('1 unread');
    typeMessage('hello');

    await user.press(getButton('Send'));

    await waitFor(() => expect(screen.queryByText('1 unread')).toBeNull());
  });

  it('opens at the divider of more unread messages than one page holds', async () => {
    const unreadCount = 6 * HISTORY_PAGE_SIZE;
    const messages = Array(unreadCount).fill([TOMAS, 'hello']);

    await openConversation({ messages, rowName: new RegExp(`${unreadCount} unread`) });

    expect(await screen.findByText(`${unreadCount} unread`)).toBeOnTheScreen();
  });

  it('shows the encryption notice above the first message', async () => {
    await openConversation({ messages: [[TOMAS, 'hello']] });

    expect(await screen.findByText('Encrypted in transit and at rest')).toBeOnTheScreen();
  });

  it('does not suggest greeting a deleted account', async () => {
    await openConversation({ sendPermission: 'peer_deleted' });

    expect(await screen.findByText('There’s nothing to read in this chat.')).toBeOnTheScreen();
  });

  it.each([
    ['1. שלום Maya', 'right'],
    ['Hello שרה', 'left'],
  ])('aligns %j to the %s', async (body, textAlign) => {
    await openConversation({ messages: [[TOMAS, body]] });

    const paragraph = findHostAncestor(await screen.findByText(body), 'accessibilityActions');

    expect(paragraph).toHaveStyle({ textAlign });
  });

  it('gives a deleted message a touch target of 44 points', async () => {
    const { conversation } = await openConversation();

    conversation.deleteMessage(conversation.addMessage(TOMAS, 'hello').id);

    const { style, hitSlop } = findHostAncestor(
      await screen.findByText('Message deleted'),
      'hitSlop',
    ).props;
    expect(StyleSheet.flatten(style).minHeight + 2 * hitSlop).toBe(44);
  });

  it('shows one placeholder for consecutive deleted messages', async () => {
    await openConversation({ messages: Array(6).fill([TOMAS, '', { state: 'deleted' }]) });

    expect(await screen.findByText('6 messages deleted')).toBeOnTheScreen();
  });

  it('leaves a message unread while the app is in the background', async () => {
    const { capabilities, conversation } = await openConversation();
    act(() => capabilities.isForeground.setValue(false));

    conversation.addMessage(TOMAS, 'hello');

    await waitFor(() => expect(capabilities.notifications.showNotification).toHaveBeenCalled());
    expect(conversation.getSnapshot(MAYA).unreadCount).toBe(1);
  });

  it('removes the text of a deleted message from its quote', async () => {
    const { conversation } = await openConversation({ messages: [[TOMAS, 'secret']] });
    const replyToId = conversation.messages[0].id;
    conversation.addMessage(MAYA, 'reply', { replyToId });
    await findButton(/secret/);

    conversation.deleteMessage(replyToId);

    await waitFor(() => expect(screen.queryByText('secret')).toBeNull());
  });

  it('shows the offline state in a quote whose original is not stored', async () => {
    const { capabilities, conversation } = await openConversation();

    conversation.addMessage(TOMAS, 'reply', { replyToId: randomUUID() });
    act(() => capabilities.network.isOnline.setValue(false));

    expect(await screen.findByText('Loads when you reconnect')).toBeOnTheScreen();
  });

  it('shows a notice after a failed catch-up', async () => {
    const { server, capabilities, conversation } = await openConversation();
    act(() => capabilities.network.isOnline.setValue(false));
    conversation.addMessage(TOMAS, 'hello');
    server.listChanges.mockRejectedValue(new Error('connection reset'));

    act(() => capabilities.network.isOnline.setValue(true));

    expect(await screen.findByText(/^Couldn’t get new messages/)).toBeOnTheScreen();
  });

  it('opens a tapped link', async () => {
    const { user, capabilities } = await openConversation({
      messages: [[TOMAS, 'See example.com/notes.']],
    });

    await user.press(await screen.findByRole('link', { name: 'example.com/notes' }));

    expect(capabilities.links.openUrl).toHaveBeenCalledWith('https://example.com/notes');
  });

  it.each([
    ['text', {}],
    ['card', { systemEvent: { kind: 'start_requested', actorId: PRIYA.id } }],
  ])("collapses a blocked user's %s in a group", async (_title, fields) => {
    await openConversation({
      ...GROUP,
      blockedUserIds: [PRIYA.id],
      messages: [[PRIYA, 'unwelcome', fields]],
    });

    await findButton('Show');

    expect(screen.queryByText('unwelcome')).toBeNull();
  });

  it('expands a collapsed message on Show', async () => {
    const { user } = await openConversation({
      ...GROUP,
      blockedUserIds: [PRIYA.id],
      messages: [[PRIYA, 'unwelcome']],
    });

    await user.press(await findButton('Show'));

    expect(screen.getByText('unwelcome')).toBeOnTheScreen();
  });

  it('collapses consecutive messages of a blocked user into one row', async () => {
    await openConversation({
      ...GROUP,
      blockedUserIds: [PRIYA.id],
      messages: [
        [TOMAS, 'first'],
        [PRIYA, 'one'],
        [PRIYA, 'two'],
      ],
    });

    await screen.findByText('first');

    expect(screen.getAllByText('Messages from someone you blocked')).toHaveLength(1);
  });

  it('loads the messages before several pages of collapsed ones', async () => {
    const collapsedMessages = Array(4 * HISTORY_PAGE_SIZE).fill([PRIYA, 'unwelcome']);

    await openConversation({
      ...GROUP,
      blockedUserIds: [PRIYA.id],
      messages: [[TOMAS, 'first'], ...collapsedMessages],
      isRead: true,
    });

    expect(await screen.findByText('first')).toBeOnTheScreen();
  });

  it('sends a rejected message again on Retry', async () => {
    const { user, server, conversation } = await openConversation();
    server.handleEvent('message.send', ({ clientId }) =>
      server.sendEvent({ type: 'error', code: 'message_not_allowed', clientId }),
    );
    typeMessage('hello');
    await user.press(getButton('Send'));
    await screen.findByText('You can’t message this person.');
    server.handleEvent('message.send', server.acceptMessage);

    await user.press(getButton('Retry'));

    await waitFor(() => expect(conversation.messages).toMatchObject([{ body: 'hello' }]));
  });

  it('renders no earlier row again for a keystroke or a new message', async () => {
    const { conversation } = await openConversation({ messages: [[MAYA, 'earlier']] });
    await screen.findByText('earlier');
    const splitMessageSegments = jest.spyOn(linkSegments, 'splitMessageSegments');

    typeMessage('h');
    conversation.addMessage(TOMAS, 'later');
    await screen.findByText('later');

    expect(splitMessageSegments.mock.calls).toEqual([['later', undefined]]);
  });

  it('shows the unavailable state when the user is removed', async () => {
    const { conversation } = await openConversation(GROUP);

    conversation.updateDetails({ members: [TOMAS, PRIYA] });

    expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  /** Edits "helo" while the composer holds a draft. */
  async function startEdit() {
    const app = await openConversation({ messages: [[MAYA, 'helo']] });
    typeMessage('half a thought');
    await openMessageMenu('helo');
    await app.user.press(getButton('Edit'));
    return app;
  }

  it('restores the draft when it is saved', async () => {
    const { user } = await startEdit();
    typeMessage('hello');

    await user.press(getButton('Save edit'));

    expect(await screen.findByDisplayValue('half a thought')).toBeOnTheScreen();
  });

  it('can be copied after the server rejects it as late', async () => {
    const { user, server, capabilities } = await startEdit();
    server.rejectRequest(editMessageEndpoint, 'edit_window_expired');
    typeMessage('hello');
    await user.press(getButton('Save edit'));

    await user.press(await findButton('Copy edit'));

    expect(capabilities.copyText).toHaveBeenCalledWith('hello');
  });

  it('is named in the status that screen readers announce', async () => {
    await openConversation({ messages: [[MAYA, 'hello', { editedAt: new Date().toISOString() }]] });

    expect(await screen.findByLabelText(/^Sent at \d.*, edited$/)).toBeOnTheScreen();
  });

  it('keeps another device’s edit when it is saved unchanged', async () => {
    const { user, conversation } = await startEdit();
    conversation.editMessage(conversation.messages[0].id, { body: 'hello' });
    await screen.findAllByText('hello');

    await user.press(getButton('Save edit'));

    await screen.findByDisplayValue('half a thought');
    expect(screen.getByText('hello')).toBeOnTheScreen();
  });

  it('ends when its message is deleted', async () => {
    const { conversation } = await startEdit();

    conversation.deleteMessage(conversation.messages[0].id);

    expect(await screen.findByDisplayValue('half a thought')).toBeOnTheScreen();
  });
});

describe('reactions', () => {
  async function openReactions(reactor) {
    const app = await openConversation({
      messages: [[TOMAS, 'hello', { reactions: { [reactor.id]: '👍' } }]],
    });
    await app.user.press(await findButton('Reactions: 👍 1'));
    return { ...app, message: app.conversation.messages[0] };
  }

  it('removes the user’s reaction from their list', async () => {
    const { user, message } = await openReactions(MAYA);

    await user.press(getButton(/Tap to remove/));

    await waitFor(() => expect(message.reactions).toBeUndefined());
  });

  it('does not reopen their list when a reaction follows the removal of the last one', async () => {
    const { conversation, message } = await openReactions(TOMAS);
    conversation.setReaction(message.id, TOMAS, null);
    await waitForElementToBeRemoved(() => screen.getByText('Reactions'));

    conversation.setReaction(message.id, TOMAS, '😂');

    await screen.findByLabelText('Reactions: 😂 1', { includeHiddenElements: true });
    expect(screen.queryByText('Reactions')).toBeNull();
  });
});

describe('long press', () => {
  it('copies the text', async () => {
    const { user, capabilities } = await openConversation({ messages: [[TOMAS, 'hello']] });
    await openMessageMenu('hello');

    await user.press(getButton('Copy'));

    expect(capabilities.copyText).toHaveBeenCalledWith('hello');
  });

  it('is a screen reader action of a file without a caption', async () => {
    const attachment = createDocument({ id: randomUUID() });
    await openConversation({ messages: [[TOMAS, '', { attachment }]] });

    fireEvent(await findButton(/Shot list/), 'accessibilityAction');

    expect(getButton('Reply')).toBeOnTheScreen();
  });

  it('removes a message that is deleted for the user', async () => {
    const { user } = await openConversation({ messages: [[TOMAS, 'hello']] });
    await openMessageMenu('hello');

    await confirmAction(user, 'Delete for me');

    expect(await screen.findByText('Say hello to Tomás Ortega.')).toBeOnTheScreen();
  });

  it.each([
    ['another person’s message', { messages: [[TOMAS, 'hello']] }],
    [
      'a message older than 15 minutes',
      {
        messages: [
          [
            MAYA,
            'hello',
            { createdAt: new Date(Date.now() - MESSAGE_CHANGE_WINDOW_MS).toISOString() },
          ],
        ],
      },
    ],
  ])('does not offer Delete for everyone on %s', async (_title, options) => {
    await openConversation(options);

    await openMessageMenu('hello');

    expect(getButton('Delete for me')).toBeOnTheScreen();
    expect(screen.queryByText('Delete for everyone')).toBeNull();
  });

  it('offers Delete for everyone when the phone’s clock is a day ahead', async () => {
    await openConversation({ clockOffsetMs: -DAY_MS, messages: [[MAYA, 'hello']] });

    await openMessageMenu('hello');

    expect(getButton('Delete for everyone')).toBeOnTheScreen();
  });

  it('cancels a pending message', async () => {
    const { user, capabilities } = await openConversation();
    act(() => capabilities.network.isOnline.setValue(false));
    typeMessage('hello');
    await user.press(getButton('Send'));
    await openMessageMenu('hello');

    await user.press(getButton(/^Delete/));

    expect(await screen.findByText('Say hello to Tomás Ortega.')).toBeOnTheScreen();
  });

  it('shows the error of a rejected deletion', async () => {
    const { user, server } = await openConversation({ messages: [[MAYA, 'hello']] });
    server.rejectRequest(deleteMessageEndpoint, 'deletion_window_expired');
    await openMessageMenu('hello');

    await confirmAction(user, 'Delete for everyone');

    expect(await screen.findByText(/within 15 minutes/)).toBeOnTheScreen();
  });

  it('shows a deletion without a response as unconfirmed', async () => {
    const { user, server } = await openConversation({ messages: [[MAYA, 'hello']] });
    server.handleRequest(deleteMessageEndpoint, () =>
      Promise.reject(new Error('connection reset')),
    );
    await openMessageMenu('hello');

    await confirmAction(user, 'Delete for everyone');

    expect(await screen.findByText(/whether that went through/)).toBeOnTheScreen();
  });

  /** The menu item and the confirmation's button share `label`, so the menu has to close first. */
  async function confirmAction(user, label) {
    await user.press(getButton(label));
    await waitFor(() => expect(screen.queryByText('Copy')).toBeNull());
    await user.press(getButton(label));
  }
});
