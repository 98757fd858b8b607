import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MUTED_FOREVER, updateConversationPreferencesEndpoint } from '@wardroom/contracts/chat';
import { getContactEndpoint } from '@wardroom/contracts/discovery';
import { handleLinkRequests, PHOTO_ATTACHMENT } from '../../../../test/app/attachment-fixtures';
import {
  createDocument,
  createFakeChatServer,
  MAYA,
  PRIYA,
  TOMAS,
} from '../../../../test/app/fake-chat-server';
import { pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import { VirtualList } from '../shell/VirtualList';

jest.useFakeTimers({ advanceTimers: 1 });

async function openContactInfo(conversationFields) {
  const chatServer = createFakeChatServer();
  chatServer.createConversation(conversationFields);
  chatServer.createConversation({ kind: 'group', name: 'Family', members: [MAYA, TOMAS] });
  chatServer.createConversation({ kind: 'group', name: 'Book club', members: [MAYA, PRIYA] });
  const server = chatServer.createDeviceServer();
  server.handleRequest(getContactEndpoint, { ...TOMAS, sharedTeams: [] });
  await renderApp({ server });
  await pressButton(/^Tomás Ortega/);
  await pressButton('Contact info');
  return server;
}

it('lists only the groups in common', async () => {
  await openContactInfo();

  expect(await screen.findByRole('button', { name: /2 members/ })).toHaveTextContent(/Family/);
});

it('mutes for the chosen duration', async () => {
  const server = await openContactInfo();
  const updatePreferences = server.handleRequest(updateConversationPreferencesEndpoint);
  await pressButton('Mute');

  await pressButton('Until I unmute it');

  await waitFor(() => expect(updatePreferences).toHaveBeenCalled());
  expect(updatePreferences.mock.lastCall[0].body).toEqual({ mutedUntil: MUTED_FOREVER });
});

it('disables the AI switch while messages disappear', async () => {
  await openContactInfo({ expiryDays: 7 });

  expect(await screen.findByRole('switch', { name: /AI in this chat/ })).toBeDisabled();
});

it("omits a blocked member's file from Photos and files", async () => {
  const chatServer = createFakeChatServer();
  const group = chatServer.createConversation({
    kind: 'group',
    name: 'Family',
    members: [MAYA, TOMAS, PRIYA],
    blockedUserIds: [PRIYA.id],
  });
  for (const sender of [TOMAS, TOMAS, PRIYA])
    group.addMessage(sender, '', { attachment: createDocument({ id: randomUUID() }) });
  await renderApp({ server: chatServer.createDeviceServer() });
  await pressButton(/^Family, 2 unread/);

  await pressButton('Group info');

  expect(await screen.findByText('See all 2')).toBeOnTheScreen();
});

it.each([
  ['photo', PHOTO_ATTACHMENT, 'Open photo'],
  ['document', createDocument({ id: randomUUID() }), /^Shot list\.pdf/],
])('announces the long press on a shared %s as "Show in chat"', async (_kind, attachment, name) => {
  const chatServer = createFakeChatServer();
  chatServer
    .createConversation({ kind: 'group', name: 'Family' })
    .addMessage(TOMAS, '', { attachment });
  const server = chatServer.createDeviceServer();
  handleLinkRequests(server);
  await renderApp({ server });
  await pressButton(/^Family, 1 unread/);

  await pressButton('Group info');

  await screen.findByText('See all');
  expect(await screen.findByRole('button', { name })).toHaveProp('accessibilityActions', [
    { name: 'longpress', label: 'Show in chat' },
  ]);
});

it('loads older photos at the end of Photos and files', async () => {
  const chatServer = createFakeChatServer();
  const group = chatServer.createConversation({ kind: 'group', name: 'Family' });
  for (let index = 0; index < 125; index++)
    group.addMessage(MAYA, '', {
      attachment: { ...PHOTO_ATTACHMENT, id: randomUUID(), hasThumbnail: false },
    });
  await renderApp({ server: chatServer.createDeviceServer() });
  await pressButton(/^Family/);
  await pressButton('Group info');
  await pressButton(/^See all/);
  const getGrid = () => screen.UNSAFE_getAllByType(VirtualList).at(-1);
  await waitFor(() => expect(getGrid().props.data).toHaveLength(120));

  fireEvent(getGrid(), 'endReached');

  await waitFor(() => expect(getGrid().props.data).toHaveLength(125));
});
