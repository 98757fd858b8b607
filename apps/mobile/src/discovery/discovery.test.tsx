import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openDirectConversationEndpoint } from '@wardroom/contracts/chat';
import {
  acceptChatRequestEndpoint,
  blockUserEndpoint,
  declineChatRequestEndpoint,
  discoverProfilesEndpoint,
  getBioEndpoint,
  listBlockedUsersEndpoint,
  listChatRequestsEndpoint,
  listContactsEndpoint,
  lookUpContactLinkEndpoint,
  reportUserEndpoint,
  restoreChatRequestEndpoint,
  sendChatRequestEndpoint,
  unblockUserEndpoint,
  withdrawChatRequestEndpoint,
} from '@wardroom/contracts/discovery';
import { v4 as generateUuid } from 'uuid';
import { deferResponse } from '../../../../test/app/deferred-response';
import { createFakeChatServer, MAYA, PRIYA, TOMAS } from '../../../../test/app/fake-chat-server';
import { createServerError } from '../../../../test/app/fake-server';
import { openTab, pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import { dismissSheet } from '../../../../test/app/sheets';

const NO_REQUESTS = { incoming: [], outgoing: [] };
const REQUEST = {
  id: generateUuid(),
  peer: TOMAS,
  note: 'We met on Tuesday',
  createdAt: new Date().toISOString(),
  expiresAt: '2100-01-01T00:00:00.000Z',
};

/** Priya is a contact, and Tomás is not. Both are discoverable. */
async function renderScreen(linkPath, { incoming = [], outgoing = [], blockedUsers = [] } = {}) {
  const chatServer = createFakeChatServer();
  const server = chatServer.createDeviceServer();
  server.handleRequest(listContactsEndpoint, [PRIYA]);
  server.handleRequest(listChatRequestsEndpoint, { incoming, outgoing });
  server.handleRequest(listBlockedUsersEndpoint, blockedUsers);
  server.handleRequest(discoverProfilesEndpoint, ({ query }) => ({
    profiles: [PRIYA, TOMAS].filter(({ displayName }) => displayName.includes(query.search)),
    nextCursor: null,
  }));
  const app = await renderApp({ server });
  if (linkPath) await act(async () => app.capabilities.links.emitUrl(`wardroom://${linkPath}`));
  return { ...app, chatServer };
}

describe('Discover', () => {
  it('offers Message for a contact', async () => {
    await renderScreen('discover');

    expect(await screen.findByRole('button', { name: 'Message Priya Nair' })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const { server } = await renderScreen();
    server.handleRequest(discoverProfilesEndpoint, ({ query }) =>
      query.cursor === 'page-2'
        ? { profiles: [TOMAS], nextCursor: null }
        : { profiles: [PRIYA], nextCursor: 'page-2' },
    );

    await pressButton('Discover people');

    expect(await screen.findByText('Tomás Ortega')).toBeOnTheScreen();
  });

  it('offers an invite instead of search when no one is discoverable', async () => {
    const { server } = await renderScreen();
    server.handleRequest(discoverProfilesEndpoint, { profiles: [], nextCursor: null });

    await pressButton('Discover people');

    await screen.findByText('No one to discover yet');
    expect(screen.getByRole('button', { name: 'Invite your team' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search by name')).toBeNull();
  });

  it("opens a user's incoming request", async () => {
    await renderScreen('discover', { incoming: [REQUEST] });

    await pressButton('View request from Tomás Ortega');

    expect(await screen.findByText('We met on Tuesday')).toBeOnTheScreen();
  });

  it("opens the request form from a person's profile", async () => {
    await renderScreen('discover');
    await pressButton('Tomás Ortega');

    await pressButton('Send request');

    expect(screen.getByLabelText('Note (optional)')).toBeOnTheScreen();
  });

  it('shows an empty state when a search has no result', async () => {
    await renderScreen('discover');

    fireEvent.changeText(screen.getByLabelText('Search by name'), 'Zebedee');

    expect(await screen.findByText('No one found')).toBeOnTheScreen();
  });

  it('keeps the results while offline', async () => {
    const { capabilities } = await renderScreen('discover');
    await screen.findByText('Priya Nair');

    act(() => capabilities.network.isOnline.setValue(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  });
});

describe('Send request', () => {
  async function renderRequestForm(note) {
    const app = await renderScreen('discover');
    await pressButton('Send request to Tomás Ortega');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Note (optional)'), note));
    return app;
  }

  it('shows the person as pending after sending the note', async () => {
    const { server } = await renderRequestForm('Hello');
    const sendRequest = server.handleRequest(sendChatRequestEndpoint, {
      state: 'pending',
      requestId: REQUEST.id,
    });
    server.handleRequest(listChatRequestsEndpoint, { ...NO_REQUESTS, outgoing: [REQUEST] });

    await pressButton('Send request');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(sendRequest.mock.lastCall[0].body).toEqual({ toId: TOMAS.id, note: 'Hello' });
  });

  it('rejects a note of 201 characters', async () => {
    const { server } = await renderRequestForm('🙂'.repeat(201));
    const sendRequest = server.handleRequest(sendChatRequestEndpoint);

    await pressButton('Send request');

    expect(screen.getByText('Too long: 201 of 200 characters')).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('keeps the note when the daily limit is reached', async () => {
    const { server } = await renderRequestForm('Hello');
    server.rejectRequest(sendChatRequestEndpoint, 'request_limit_reached');

    await pressButton('Send request');

    expect(await screen.findByText(/as many requests as you can today/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Hello');
  });

  it('shows a failure that arrives after the sheet is dismissed', async () => {
    const { server } = await renderRequestForm('Hello');
    const response = deferResponse(server, sendChatRequestEndpoint);
    await pressButton('Send request');
    dismissSheet('Send request');

    response.reject(createServerError('recipient_unavailable'));

    expect(await screen.findByText(/isn’t taking requests/)).toBeOnTheScreen();
  });
});

describe('Requests', () => {
  it('lists a request when it arrives', async () => {
    const { server } = await renderScreen('requests');
    await screen.findByText('No requests');
    server.handleRequest(listChatRequestsEndpoint, { ...NO_REQUESTS, incoming: [REQUEST] });

    act(() => server.sendEvent({ type: 'request.new', requestId: REQUEST.id }));

    expect(await screen.findByText('We met on Tuesday')).toBeOnTheScreen();
  });

  it("notifies of a request without the sender's name or note", async () => {
    const { server, capabilities } = await renderScreen();
    const { showNotification } = capabilities.notifications;

    act(() => server.sendEvent({ type: 'request.new', requestId: REQUEST.id }));

    await waitFor(() => expect(showNotification).toHaveBeenCalled());
    expect(showNotification.mock.lastCall[0]).toMatchObject({
      title: 'New chat request',
      body: 'Someone would like to chat with you.',
    });
  });

  it('removes the notification once no request is left', async () => {
    const { server, capabilities } = await renderScreen('requests', { incoming: [REQUEST] });
    await screen.findByText('We met on Tuesday');
    server.handleRequest(listChatRequestsEndpoint, NO_REQUESTS);

    act(() => server.sendEvent({ type: 'contacts.updated' }));

    await screen.findByText('No requests');
    expect(capabilities.notifications.cancelNotification.mock.calls).toEqual([['request']]);
  });

  it('opens the new conversation on Accept', async () => {
    const { server, chatServer } = await renderScreen('requests', { incoming: [REQUEST] });
    const conversation = chatServer.createConversation();
    server.handleRequest(acceptChatRequestEndpoint, { conversationId: conversation.id });
    server.handleRequest(openDirectConversationEndpoint, conversation.getSnapshot(server.account));

    await pressButton('Accept');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('hides the request on Decline', async () => {
    const { server } = await renderScreen('requests', { incoming: [REQUEST] });
    await screen.findByText('We met on Tuesday');
    const declineRequest = server.handleRequest(declineChatRequestEndpoint);
    server.handleRequest(listChatRequestsEndpoint, NO_REQUESTS);

    await pressButton('Decline');

    expect(await screen.findByText('No requests')).toBeOnTheScreen();
    expect(declineRequest.mock.lastCall[0].params).toEqual({ requestId: REQUEST.id });
  });

  it('restores a declined request on Undo', async () => {
    const { server } = await renderScreen('requests', { incoming: [REQUEST] });
    server.handleRequest(declineChatRequestEndpoint);
    const restoreRequest = server.handleRequest(restoreChatRequestEndpoint);
    await pressButton('Decline');

    await pressButton('Undo');

    await screen.findByText('Request restored');
    expect(restoreRequest.mock.lastCall[0].params).toEqual({ requestId: REQUEST.id });
  });

  it('withdraws an outgoing request', async () => {
    const { server } = await renderScreen('requests', { outgoing: [REQUEST] });
    const withdrawRequest = server.handleRequest(withdrawChatRequestEndpoint);
    await openTab('Outgoing');

    await pressButton('Withdraw request to Tomás Ortega');

    await screen.findByText('Request withdrawn');
    expect(withdrawRequest.mock.lastCall[0].params).toEqual({ requestId: REQUEST.id });
  });

  it('tracks the pending mutation of each request separately', async () => {
    const incoming = [REQUEST, { ...REQUEST, id: generateUuid(), peer: PRIYA }];
    const { server, user } = await renderScreen('requests', { incoming });
    deferResponse(server, declineChatRequestEndpoint);

    for (const button of await screen.findAllByRole('button', { name: 'Decline' })) {
      await user.press(button);
    }

    expect(screen.getAllByRole('button', { name: 'Accept', disabled: true })).toHaveLength(2);
  });
});

describe('Bio', () => {
  it('keeps typed text when the saved bio loads late', async () => {
    const { server } = await renderScreen();
    const response = deferResponse(server, getBioEndpoint);
    await openTab('Settings');
    await pressButton(/^Bio/);
    await act(async () => fireEvent.changeText(screen.getByLabelText(/^One line/), 'Typed'));

    response.resolve({ bio: 'Saved' });

    await screen.findByText('Saved', { includeHiddenElements: true });
    expect(screen.getByLabelText(/^One line/)).toHaveDisplayValue('Typed');
  });
});

describe('Block and Report', () => {
  async function renderSenderSheet(action) {
    const app = await renderScreen('requests', { incoming: [REQUEST] });
    await pressButton('More options for Tomás Ortega');
    await pressButton(action);
    return app;
  }

  it('blocks the sender of a request after a confirmation', async () => {
    const { server } = await renderSenderSheet('Block');
    const blockUser = server.handleRequest(blockUserEndpoint);

    await pressButton('Block');

    await screen.findByText('Tomás Ortega blocked');
    expect(blockUser.mock.calls).toMatchObject([[{ params: { userId: TOMAS.id } }]]);
  });

  it('requires a reason for a report', async () => {
    await renderSenderSheet('Report');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('sends a report with the chosen reason', async () => {
    const { server, user } = await renderSenderSheet('Report');
    const reportUser = server.handleRequest(reportUserEndpoint);
    await user.press(screen.getByText('Harassment'));

    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(reportUser.mock.lastCall[0].body).toMatchObject({
      reportedId: TOMAS.id,
      reason: 'harassment',
      comment: '',
    });
  });

  it('unblocks a person in Settings', async () => {
    const { server } = await renderScreen(null, { blockedUsers: [TOMAS] });
    const unblockUser = server.handleRequest(unblockUserEndpoint);
    await openTab('Settings');
    await pressButton('Blocked people');

    await pressButton('Unblock Tomás Ortega');

    await screen.findByText('Tomás Ortega unblocked');
    expect(unblockUser.mock.lastCall[0].params).toEqual({ userId: TOMAS.id });
  });
});

it('opens My contact link from the user’s own link', async () => {
  const { server, capabilities } = await renderScreen();
  server.handleRequest(lookUpContactLinkEndpoint, { ...MAYA, bio: '' });
  await act(async () => capabilities.links.emitUrl('wardroom://contact/token'));

  await pressButton('Share my link');

  expect(await screen.findByText('My contact link')).toBeOnTheScreen();
});
