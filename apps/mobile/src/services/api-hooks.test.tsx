import { act } from '@testing-library/react-native';
import { getAccountEndpoint } from '@wardroom/contracts/account';
import { listAlertsEndpoint, listComputerNoticesEndpoint } from '@wardroom/contracts/computers';
import { listChatRequestsEndpoint } from '@wardroom/contracts/discovery';
import { listReceiptChangesEndpoint } from '@wardroom/contracts/receipts';
import { listReceivedInvitesEndpoint, listTeamsEndpoint } from '@wardroom/contracts/teams';
import { renderApp } from '../../../../test/app/render-app';

/** Covers the reconnection's backoff, and the retry of a failed request. */
const RECONNECTION_WAIT_MS = 5000;

jest.useFakeTimers({ advanceTimers: 1 });

/** Resolves to the app's server, which responds to every request of a reconnection. */
async function startApp() {
  const { server } = await renderApp();
  server.handleRequest(listAlertsEndpoint, { alerts: [] });
  server.handleRequest(listComputerNoticesEndpoint, { notices: [] });
  server.handleRequest(listChatRequestsEndpoint, { incoming: [], outgoing: [] });
  server.handleRequest(listReceivedInvitesEndpoint, []);
  server.handleRequest(listTeamsEndpoint, []);
  server.handleRequest(listReceiptChangesEndpoint, {
    receipts: [],
    deletedIds: [],
    cursor: 0,
    hasMore: false,
  });
  return server;
}

/** Resolves to the paths that the app requests after the reconnection. */
async function reconnectSocket(server, dataVersion) {
  server.handleEvent('auth', () => server.sendEvent({ type: 'ready', dataVersion }));
  const startIndex = server.requestedPaths.length;
  act(() => server.closeSockets());
  await act(() => jest.advanceTimersByTimeAsync(RECONNECTION_WAIT_MS));
  return server.requestedPaths.slice(startIndex);
}

it('makes one request after a reconnection with nothing new', async () => {
  const server = await startApp();
  await reconnectSocket(server, 'first');

  expect(await reconnectSocket(server, 'first')).toEqual(['/conversation-versions']);
});

it('fetches the data outside chat when its version has changed', async () => {
  const server = await startApp();
  await reconnectSocket(server, 'first');

  expect((await reconnectSocket(server, 'second')).sort()).toEqual([
    '/account',
    '/alerts',
    '/computer-notices',
    '/conversation-versions',
    '/invites',
    '/receipts',
    '/requests',
    '/teams',
  ]);
});

it('repeats a refresh that failed, although the version is unchanged', async () => {
  const server = await startApp();
  server.rejectRequest(getAccountEndpoint, 'internal_error');
  await reconnectSocket(server, 'first');

  expect(await reconnectSocket(server, 'first')).toContain('/account');
});

it('repeats a refresh that has no response yet', async () => {
  const server = await startApp();
  server.handleRequest(getAccountEndpoint, () => new Promise(() => {}));
  await reconnectSocket(server, 'first');

  expect(await reconnectSocket(server, 'first')).toContain('/account');
});
