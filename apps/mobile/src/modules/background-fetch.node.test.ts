import { listChatRequestsEndpoint } from '@wardroom/contracts/discovery';
import { v4 as generateUuid } from 'uuid';
import { createFakeChatServer, MAYA, PRIYA, TOMAS } from '../../../../test/app/fake-chat-server';
import { createSqliteCapabilities } from '../../../../test/app/sqlite-capabilities';
import { createTestServices } from '../../../../test/app/test-services';
import { syncChatsInBackground } from '../chat/notifications/background-sync';
import { listConversations } from '../database/chat/queries';
import { notifyOfNewRequests } from '../discovery/requests/request-notification';
import { startBackgroundFetch } from './background-fetch';

const MODULES = [notifyOfNewRequests, syncChatsInBackground].map(syncInBackground => ({
  syncInBackground,
}));

/** Starts a new process in the background, on a phone that has synced one conversation. */
async function startHeadlessProcess() {
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation();
  const server = chatServer.createDeviceServer();
  const capabilities = createSqliteCapabilities(
    server,
    `file:${generateUuid()}?mode=memory&cache=shared`,
  );
  const previousProcess = await createTestServices({ server, capabilities });
  await syncChatsInBackground(previousProcess.services, MAYA.id);
  previousProcess.services.socket.stop();
  capabilities.notifications.setBadgeCount.mockClear();

  const app = await createTestServices({ server, capabilities, isSignedIn: false });
  app.capabilities.isForeground.setValue(false);
  startBackgroundFetch(app.services, MODULES);
  const [runFetch] = app.capabilities.registerBackgroundFetch.mock.lastCall;
  return { ...app, ...app.capabilities.notifications, chatServer, conversation, runFetch };
}

it('stores a new message', async () => {
  const { services, conversation, runFetch } = await startHeadlessProcess();
  conversation.addMessage(TOMAS, 'The render is done');

  await runFetch();

  expect(await listConversations(services.database)).toMatchObject([
    { lastMessage: { body: 'The render is done' } },
  ]);
});

it('notifies once about new messages', async () => {
  const { conversation, runFetch, showNotification } = await startHeadlessProcess();
  conversation.addMessages(TOMAS, 2);

  await runFetch();
  await runFetch();

  expect(showNotification.mock.calls).toMatchObject([
    [{ title: 'Tomás Ortega', body: '2 new messages' }],
  ]);
});

it('notifies about the first message of a new conversation', async () => {
  const { chatServer, runFetch, showNotification } = await startHeadlessProcess();
  chatServer.createConversation({ members: [MAYA, PRIYA] }).addMessage(PRIYA, 'Hello');

  await runFetch();

  expect(showNotification.mock.calls).toMatchObject([[{ title: 'Priya Nair' }]]);
});

it('removes the notification and the badge after a read on another device', async () => {
  const { conversation, runFetch, cancelNotification, setBadgeCount } =
    await startHeadlessProcess();
  const message = conversation.addMessage(TOMAS, 'The render is done');
  await runFetch();
  conversation.markAsRead(message.id, MAYA);

  await runFetch();

  expect(cancelNotification).toHaveBeenCalledWith(`message:${conversation.id}`);
  expect(setBadgeCount.mock.calls).toEqual([[1], [0]]);
});

it('notifies once about a new request', async () => {
  const { server, runFetch, showNotification } = await startHeadlessProcess();
  const createdAt = new Date().toISOString();
  const request = { id: generateUuid(), peer: PRIYA, note: null, createdAt, expiresAt: createdAt };
  server.handleRequest(listChatRequestsEndpoint, { incoming: [request], outgoing: [] });

  await runFetch();
  await runFetch();

  expect(showNotification.mock.calls).toMatchObject([[{ linkPath: 'requests' }]]);
});

it('opens no socket', async () => {
  const { services, runFetch } = await startHeadlessProcess();

  await runFetch();

  expect(services.socket.isReady.getValue()).toBe(false);
});

it('connects when the user opens the app afterwards', async () => {
  const { services, capabilities, runFetch } = await startHeadlessProcess();
  await runFetch();

  capabilities.isForeground.setValue(true);

  expect(await new Promise(services.socket.isReady.subscribe)).toBe(true);
});
