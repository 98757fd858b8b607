import { act, fireEvent, screen } from '@testing-library/react-native';
import { refreshTokensEndpoint } from '@wardroom/contracts/auth';
import { SOCKET_CLOSE_CODES } from '@wardroom/contracts/common';
import { listTeamsEndpoint } from '@wardroom/contracts/teams';
import { v4 as generateUuid } from 'uuid';
import { createFakeChatServer, PRIYA, TOMAS } from '../../../../test/app/fake-chat-server';
import { openTab, pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import { TEST_TOKENS } from '../../../../test/app/test-services';

const TEAM = { id: generateUuid(), name: 'Harbour Lab', role: 'owner', memberCount: 1 };
const NEXT_ACCOUNT = { ...PRIYA, email: 'priya@example.com' };
const PREVIOUS_USER_TEXT = /Maya|Tomás|The door code|Harbour Lab/i;

/** Signs Maya in, and loads her chat and her team. */
async function renderUsedApp() {
  const chatServer = createFakeChatServer();
  chatServer.createConversation().addMessage(TOMAS, 'The door code is 4711');
  const server = chatServer.createDeviceServer();
  server.handleRequest(listTeamsEndpoint, [TEAM]);
  const app = await renderApp({ server });
  await screen.findByText('The door code is 4711');
  await openTab('Teams');
  await screen.findByText('Harbour Lab');
  return app;
}

async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out');
  await screen.findByText('Welcome to Wardroom');
}

async function revokeAuthSession({ server }) {
  server.rejectRequest(refreshTokensEndpoint, 'invalid_refresh_token');
  act(() => server.closeSockets(SOCKET_CLOSE_CODES.unauthenticated));
  await screen.findByText('Welcome to Wardroom');
}

it.each([
  ['after sign-out', signOut],
  ['after revocation', revokeAuthSession],
  ['who is still signed in', () => {}],
])('shows the next user nothing of the previous one %s', async (_title, endSession) => {
  const app = await renderUsedApp();
  await endSession(app);
  // Offline, everything on screen comes from the device.
  act(() => app.capabilities.network.isOnline.setValue(false));

  await act(() => app.services.session.startSession({ ...TEST_TOKENS, account: NEXT_ACCOUNT }));
  for (const name of ['Chats', 'Computers', 'Teams', 'Settings']) await openTab(name);

  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(screen.queryAllByText(PREVIOUS_USER_TEXT, { includeHiddenElements: true })).toHaveLength(
    0,
  );
});

it('shows a banner on Sign-in after a revocation', async () => {
  await revokeAuthSession(await renderUsedApp());

  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
});

it('warns about an unsent message and a draft', async () => {
  const { capabilities } = await renderUsedApp();
  act(() => capabilities.network.isOnline.setValue(false));
  await openTab('Chats');
  await pressButton(/Tomás Ortega/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Thanks');
  await pressButton('Send');
  await screen.findByText('Thanks');
  fireEvent.changeText(screen.getByLabelText('Message'), 'One more thing');
  await pressButton('Back');
  await openTab('Settings');

  await pressButton('Sign out');

  expect(
    await screen.findByText('Sign out and lose 1 unsent message and 1 draft?'),
  ).toBeOnTheScreen();
});
