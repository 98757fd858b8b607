import { act, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { listChatRequestsEndpoint } from '@wardroom/contracts/discovery';
import { getTeamEndpoint, listReceivedInvitesEndpoint } from '@wardroom/contracts/teams';
import { v4 as generateUuid } from 'uuid';
import { TOMAS } from '../../../../test/app/fake-chat-server';
import { createFakeServer } from '../../../../test/app/fake-server';
import { renderApp } from '../../../../test/app/render-app';
import { buildTeam, RECEIVED_INVITE, SENT_INVITE, TEAM_ID } from '../../../../test/app/teams';

const LIFETIME_MS = 2 * MINUTE_MS;
const REQUEST = {
  id: generateUuid(),
  peer: TOMAS,
  note: null,
  createdAt: new Date().toISOString(),
};

jest.useFakeTimers({ advanceTimers: 1 });

/** The returned function lists `item` for `LIFETIME_MS`, and nothing afterwards. */
function createExpiringList(item) {
  const expiresAt = new Date(Date.now() + LIFETIME_MS).toISOString();
  return () => (Date.now() < Date.parse(expiresAt) ? [{ ...item, expiresAt }] : []);
}

function renderWithHandler(endpoint, handler) {
  const server = createFakeServer();
  server.handleRequest(endpoint, handler);
  return renderApp({ server });
}

const advanceToExpiry = () => act(() => jest.advanceTimersByTimeAsync(LIFETIME_MS));

it('removes an expired invite from the Teams badge', async () => {
  await renderWithHandler(listReceivedInvitesEndpoint, createExpiringList(RECEIVED_INVITE));
  await screen.findByRole('tab', { name: 'Teams, 1 new' });

  await advanceToExpiry();

  await waitFor(() => expect(screen.queryByLabelText('Teams, 1 new')).not.toBeOnTheScreen());
});

it('removes an expired invite from Team detail', async () => {
  const listInvites = createExpiringList(SENT_INVITE);
  const { capabilities } = await renderWithHandler(getTeamEndpoint, () => ({
    ...buildTeam('owner'),
    invites: listInvites(),
  }));
  act(() => capabilities.links.emitUrl(`wardroom://teams/${TEAM_ID}`));
  await screen.findByText('Pending invites');

  await advanceToExpiry();

  await waitFor(() => expect(screen.queryByText('Pending invites')).not.toBeOnTheScreen());
});

it('removes an expired chat request from the Chats badge', async () => {
  const listRequests = createExpiringList(REQUEST);
  await renderWithHandler(listChatRequestsEndpoint, () => ({
    incoming: listRequests(),
    outgoing: [],
  }));
  await screen.findByRole('tab', { name: 'Chats, 1 new' });

  await advanceToExpiry();

  await waitFor(() => expect(screen.queryByLabelText('Chats, 1 new')).not.toBeOnTheScreen());
});
