import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  listConversationsEndpoint,
  updateConversationPreferencesEndpoint,
} from '@wardroom/contracts/chat';
import { HOUR_MS } from '@wardroom/contracts/common';
import { listChatRequestsEndpoint } from '@wardroom/contracts/discovery';
import { listTeamsEndpoint } from '@wardroom/contracts/teams';
import { createFakeChatServer, MAYA, PRIYA, TOMAS } from '../../../../test/app/fake-chat-server';
import { createFakeServer } from '../../../../test/app/fake-server';
import { pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';

/** A direct conversation with two unread messages, and a more recent group with one. */
async function renderChats({ blockedUserIds = [], incoming = [] } = {}) {
  const chatServer = createFakeChatServer();
  const direct = chatServer.createConversation({ clockOffsetMs: -HOUR_MS });
  direct.addMessages(TOMAS, 2);
  direct.clockOffsetMs = 0;
  chatServer
    .createConversation({
      kind: 'group',
      name: 'Launch crew',
      members: [MAYA, PRIYA],
      blockedUserIds,
    })
    .addMessage(PRIYA, 'Final frame\nis out');
  const server = chatServer.createDeviceServer();
  server.handleRequest(listChatRequestsEndpoint, { incoming, outgoing: [] });
  const app = await renderApp({ server });
  await screen.findByRole('button', { name: /^Tomás Ortega, 2 unread/ });
  return { ...app, direct };
}

it('shows a new user the pinned assistant and the empty state together', async () => {
  await renderApp();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(screen.getByText('Assistant')).toBeOnTheScreen();
});

it('opens Create team from Invite when the user has no team', async () => {
  const server = createFakeServer();
  server.handleRequest(listTeamsEndpoint, []);
  const { user } = await renderApp({ server });

  await user.press(await screen.findByRole('button', { name: 'Invite your team' }));

  expect(await screen.findByRole('heading', { name: 'New team' })).toBeOnTheScreen();
});

it('recovers from a failed first sync on Retry', async () => {
  const server = createFakeServer();
  const listConversations = server.rejectRequest(listConversationsEndpoint, 'internal_error');
  const { user } = await renderApp({ server });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  listConversations.mockResolvedValue({ conversations: [], nextCursor: null });

  await user.press(retryButton);

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('previews a group message on one line after its sender', async () => {
  await renderChats();

  expect(screen.getByText('Priya Nair: Final frame is out')).toBeOnTheScreen();
});

it('does not preview a blocked user’s group message', async () => {
  await renderChats({ blockedUserIds: [PRIYA.id] });

  expect(await screen.findByText('Message from someone you blocked')).toBeOnTheScreen();
});

it('aligns a right-to-left name with the other names', async () => {
  const { direct } = await renderChats();

  direct.updateDetails({ members: [MAYA, { ...TOMAS, displayName: 'ليلى حداد' }] });

  expect(await screen.findByText('ليلى حداد')).toHaveStyle({ textAlign: 'left' });
});

it('counts every unread message on the tab', async () => {
  await renderChats();

  expect(screen.getByRole('tab', { name: 'Chats, 3 new' })).toBeOnTheScreen();
});

it('counts an incoming request on the tab', async () => {
  const { id, createdAt } = PRIYA;
  await renderChats({
    incoming: [{ id, peer: PRIYA, note: null, createdAt, expiresAt: createdAt }],
  });

  expect(await screen.findByRole('tab', { name: 'Chats, 4 new' })).toBeOnTheScreen();
});

it('shows a failed message instead of a draft', async () => {
  const { server, direct } = await renderChats();
  direct.markAsRead(direct.messages.at(-1).id, MAYA);
  server.handleEvent('message.send', ({ clientId }) =>
    server.sendEvent({ type: 'error', code: 'message_not_allowed', clientId }),
  );
  await pressButton(/^Tomás Ortega/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Refused');
  await pressButton('Send');
  await screen.findByText('You can’t message this person.');
  fireEvent.changeText(screen.getByLabelText('Message'), 'A draft');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Tomás Ortega, Failed, You: Refused/ }),
  ).toBeOnTheScreen();
});

it('reverts a pin that the server did not store', async () => {
  const { server } = await renderChats();
  server.rejectRequest(updateConversationPreferencesEndpoint, 'internal_error');
  fireEvent(screen.getByRole('button', { name: /^Tomás Ortega/ }), 'longPress');

  await pressButton('Pin');

  await screen.findByText(/^Something went wrong/);
  expect(screen.queryByRole('button', { name: /^Tomás Ortega.*Pinned$/ })).toBeNull();
});

it('restores the pin on Undo of an archive', async () => {
  const { server, direct } = await renderChats();
  const updatePreferences = server.handleRequest(updateConversationPreferencesEndpoint);
  direct.updateDetails({ preferences: { ...direct.preferences, isPinned: true } });
  fireEvent(await screen.findByRole('button', { name: /^Tomás Ortega.*Pinned$/ }), 'longPress');
  await pressButton('Archive');

  await pressButton('Undo');

  await screen.findByText('Moved back to Chats');
  expect(updatePreferences.mock.lastCall[0].body).toEqual({ isArchived: false, isPinned: true });
});

it('searches by name, ignoring case and accents', async () => {
  const { user } = await renderChats();
  await user.press(screen.getByRole('button', { name: 'Search chats' }));

  await user.paste(screen.getByPlaceholderText('Search chats'), 'TOMAS');

  expect(screen.getByText('Tomás Ortega')).toBeOnTheScreen();
  expect(screen.queryByText('Launch crew')).toBeNull();
});

it('opens the conversation of a pressed notification', async () => {
  const { capabilities, direct } = await renderChats();

  act(() => capabilities.notifications.emitPress(`conversations/${direct.id}`));

  expect(await screen.findByText('message 1')).toBeOnTheScreen();
});
