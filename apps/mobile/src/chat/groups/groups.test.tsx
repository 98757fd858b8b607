import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createAttachmentEndpoint } from '@wardroom/contracts/attachments';
import {
  addGroupAdminEndpoint,
  addGroupMembersEndpoint,
  createGroupEndpoint,
  getConversationEndpoint,
  GROUP_MAX_MEMBER_COUNT,
  listConversationsEndpoint,
  openDirectConversationEndpoint,
  removeGroupMemberEndpoint,
  renameGroupEndpoint,
  setGroupPhotoEndpoint,
} from '@wardroom/contracts/chat';
import { listContactsEndpoint } from '@wardroom/contracts/discovery';
import { createPickedFile, PHOTO_ATTACHMENT } from '../../../../../test/app/attachment-fixtures';
import { deferResponse } from '../../../../../test/app/deferred-response';
import { createFakeChatServer, MAYA, PRIYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { createServerError } from '../../../../../test/app/fake-server';
import { pressButton } from '../../../../../test/app/interactions';
import { renderApp } from '../../../../../test/app/render-app';
import { getRestartOptions } from '../../../../../test/app/restart';
import { dismissSheet } from '../../../../../test/app/sheets';

jest.useFakeTimers({ advanceTimers: 1 });

const findCheckbox = ({ displayName }) => screen.findByRole('checkbox', { name: displayName });
const toggleContact = async contact => userEvent.press(await findCheckbox(contact));
const typeName = name => fireEvent.changeText(screen.getByLabelText('Group name'), name);
const createMembers = count =>
  Array.from({ length: count }, () => ({ ...TOMAS, id: randomUUID(), displayName: 'Someone' }));

async function openChats(configureServer) {
  const chatServer = createFakeChatServer();
  const server = chatServer.createDeviceServer();
  server.handleRequest(listContactsEndpoint, [PRIYA, TOMAS]);
  configureServer?.(server);
  return { ...(await renderApp({ server })), chatServer };
}

async function openShortcut(label) {
  const app = await openChats();
  await screen.findByText('No conversations yet');
  await pressButton(label);
  await screen.findByText('Contacts');
  return app;
}

async function openGroupInfo({ admin = MAYA, members = [MAYA, TOMAS] } = {}) {
  const conversation = createFakeChatServer().createConversation({ kind: 'group', name: 'Family' });
  const group = {
    ...conversation.getSnapshot(MAYA),
    members: members.map(member => ({ ...member, role: member === admin ? 'admin' : 'member' })),
  };
  const app = await openChats(server => {
    server.handleRequest(listConversationsEndpoint, { conversations: [group], nextCursor: null });
    server.handleRequest(getConversationEndpoint, group);
  });
  await pressButton(/^Family/);
  await pressButton('Group info');
  return { ...app, group };
}

describe('New chat', () => {
  it('searches contacts without case or accents', async () => {
    await openShortcut('New chat');

    fireEvent.changeText(screen.getByPlaceholderText('Search contacts'), 'TOMAS');

    expect(screen.getByText(/Tomás|Priya/)).toHaveTextContent('Tomás Ortega');
  });

  it('shows the offline state when the contacts have never loaded', async () => {
    const { capabilities } = await openChats();
    act(() => capabilities.network.isOnline.setValue(false));

    await pressButton('New chat');

    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  });

  it('opens the conversation with a contact', async () => {
    const { server, chatServer } = await openShortcut('New chat');
    server.handleRequest(
      openDirectConversationEndpoint,
      chatServer.createConversation().getSnapshot(MAYA),
    );

    await pressButton('Tomás Ortega');

    expect(await screen.findByText('Say hello to Tomás Ortega.')).toBeOnTheScreen();
  });

  it('stays on Chats when the user goes back before the conversation opens', async () => {
    const { server, chatServer } = await openShortcut('New chat');
    const response = deferResponse(server, openDirectConversationEndpoint);
    await pressButton('Tomás Ortega');
    await pressButton('Back');

    response.resolve(chatServer.createConversation().getSnapshot(MAYA));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
  });
});

describe('New group', () => {
  it('opens the group after creating it', async () => {
    const { server, chatServer } = await openShortcut('New group');
    server.handleRequest(createGroupEndpoint, ({ body: { name } }) =>
      chatServer.createConversation({ kind: 'group', name }).getSnapshot(MAYA),
    );
    typeName('Book club');
    await toggleContact(TOMAS);

    await pressButton('Create group');

    expect(await screen.findByRole('heading', { name: 'Book club' })).toBeOnTheScreen();
  });

  it('omits a contact who was deselected', async () => {
    const { server } = await openShortcut('New group');
    const handler = server.rejectRequest(createGroupEndpoint, 'internal_error');
    typeName('Book club');
    await toggleContact(PRIYA);
    await toggleContact(TOMAS);
    await pressButton('Remove Priya Nair');

    await pressButton('Create group');

    await screen.findByText(/^Something went wrong/);
    expect(handler.mock.lastCall[0].body.memberIds).toEqual([TOMAS.id]);
  });

  it.each([0, 61])('rejects a name of %i characters', async length => {
    await openShortcut('New group');
    typeName('a'.repeat(length));

    await pressButton('Create group');

    expect(await screen.findByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
  });

  it('requires a second member', async () => {
    await openShortcut('New group');

    await pressButton('Create group');

    expect(await screen.findByText('Choose at least one person.')).toBeOnTheScreen();
  });

  it('repeats the same request after a failure', async () => {
    const { server } = await openShortcut('New group');
    const handler = server.rejectRequest(createGroupEndpoint, 'internal_error');
    typeName('Book club');
    await toggleContact(PRIYA);
    await pressButton('Create group');
    await screen.findByText(/^Something went wrong/);

    await pressButton('Create group');

    await waitFor(() => expect(handler).toHaveBeenCalledTimes(2));
    expect(handler.mock.calls[1][0].body).toEqual(handler.mock.calls[0][0].body);
  });
});

describe('New group after the app is killed during Create group', () => {
  async function restartDuringCreation({ isCreated }) {
    const app = await openShortcut('New group');
    const requestBodies = [];
    app.server.handleRequest(createGroupEndpoint, ({ body }) => {
      requestBodies.push(body);
      if (isCreated)
        app.chatServer.createConversation({ kind: 'group', id: body.id, name: body.name });
      throw createServerError('internal_error');
    });
    typeName('Book club');
    await toggleContact(PRIYA);
    await pressButton('Create group');
    await screen.findByText(/^Something went wrong/);
    screen.unmount();
    await renderApp(getRestartOptions(app));
    await screen.findByText(isCreated ? 'Book club' : 'No conversations yet');
    await pressButton('New group');
    await screen.findByText('Contacts');
    return requestBodies;
  }

  it('repeats the request', async () => {
    const requestBodies = await restartDuringCreation({ isCreated: false });

    await pressButton('Create group');

    await screen.findByText(/^Something went wrong/);
    expect(requestBodies[1]).toEqual(requestBodies[0]);
  });

  it('sends a new id for another name', async () => {
    const requestBodies = await restartDuringCreation({ isCreated: false });
    typeName('Film night');

    await pressButton('Create group');

    await screen.findByText(/^Something went wrong/);
    expect(requestBodies[1].id).not.toBe(requestBodies[0].id);
  });

  it('is empty when the group was created', async () => {
    await restartDuringCreation({ isCreated: true });

    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('');
  });
});

describe('Group info', () => {
  it('renames the group', async () => {
    const { server, group } = await openGroupInfo();
    server.handleRequest(
      renameGroupEndpoint,
      ({ body }) => void Object.assign(group, body, { detailsHash: 'renamed' }),
    );
    await pressButton('Rename group');
    typeName('Cousins');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Cousins' })).toBeOnTheScreen();
  });

  it('shows a rename failure that arrives after the sheet is dismissed', async () => {
    const { server } = await openGroupInfo();
    const response = deferResponse(server, renameGroupEndpoint);
    await pressButton('Rename group');
    await pressButton('Save');
    dismissSheet('Rename group');

    response.reject(createServerError('internal_error'));

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  it('sets a photo whose upload ends after the user has left', async () => {
    const { server, capabilities } = await openGroupInfo();
    const handler = server.handleRequest(setGroupPhotoEndpoint);
    const response = deferResponse(server, createAttachmentEndpoint);
    const files = [createPickedFile()];
    capabilities.mediaPicker.pickFromLibrary.mockResolvedValue({ status: 'picked', files });
    const body = JSON.stringify(PHOTO_ATTACHMENT);
    capabilities.files.uploadFile.mockResolvedValue({ status: 200, body });
    await pressButton('Add a photo');
    await pressButton('Photo library');
    await screen.findByText('Uploading');
    await pressButton('Back');

    response.resolve({ id: PHOTO_ATTACHMENT.id, uploadUrl: '/upload', posterUploadUrl: null });

    await waitFor(() => expect(handler).toHaveBeenCalled());
    expect(handler.mock.lastCall[0].body).toEqual({ avatarId: PHOTO_ATTACHMENT.id });
  });

  it('adds a contact', async () => {
    const { server } = await openGroupInfo();
    const handler = server.handleRequest(addGroupMembersEndpoint);
    await pressButton('Add members');
    await toggleContact(PRIYA);

    await pressButton('Add 1 member');

    await screen.findByText('1 member added');
    expect(handler.mock.lastCall[0].body).toEqual({ memberIds: [PRIYA.id] });
  });

  it('keeps an added contact listed when the sync precedes the response', async () => {
    const { server, group } = await openGroupInfo();
    deferResponse(server, addGroupMembersEndpoint);
    await pressButton('Add members');
    await toggleContact(PRIYA);
    await pressButton('Add 1 member');
    const members = [...group.members, { ...PRIYA, role: 'member' }];
    Object.assign(group, { members, name: 'Cousins', detailsHash: 'changed' });

    server.sendEvent({ type: 'conversation.updated', conversationId: group.id });

    await screen.findByText('Cousins');
    expect(await findCheckbox(PRIYA)).toBeChecked();
  });

  it('stops the selection at 256 members', async () => {
    const members = [MAYA, ...createMembers(GROUP_MAX_MEMBER_COUNT - 2)];
    await openGroupInfo({ members });
    await pressButton('Add members');

    await toggleContact(PRIYA);

    expect(await findCheckbox(TOMAS)).toBeDisabled();
    expect(screen.getByText('A group can have up to 256 people.')).toBeOnTheScreen();
  });

  it.each([
    ['Make admin', addGroupAdminEndpoint, 'Tomás Ortega is now an admin'],
    ['Remove from group', removeGroupMemberEndpoint, 'Tomás Ortega was removed'],
  ])('sends %s once it is confirmed', async (label, endpoint, expectedToast) => {
    const { server } = await openGroupInfo();
    const handler = server.handleRequest(endpoint);
    await pressButton(/Tomás Ortega/);
    await pressButton(label);

    await pressButton(label);

    await screen.findByText(expectedToast);
    expect(handler.mock.calls).toMatchObject([[{ params: { userId: TOMAS.id } }]]);
  });

  it('offers a member none of the admin actions', async () => {
    await openGroupInfo({ admin: TOMAS, members: [TOMAS, MAYA, PRIYA] });

    await pressButton(/Priya Nair/);

    const adminActions = /^(Add members|Rename group|Make admin|Remove from group)$/;
    expect(screen.queryAllByText(adminActions, { includeHiddenElements: true })).toEqual([]);
  });

  it("shows the next admin's name", async () => {
    await openGroupInfo({ members: [MAYA, TOMAS, PRIYA] });

    await pressButton('Leave group');

    expect(screen.getByText(/Tomás Ortega takes over/)).toBeOnTheScreen();
  });

  it('confirms leaving when the membership has already ended', async () => {
    const { server } = await openGroupInfo();
    server.rejectRequest(removeGroupMemberEndpoint, 'not_found');
    await pressButton('Leave group');

    await pressButton('Leave group');

    expect(await screen.findByText('You left Family')).toBeOnTheScreen();
  });

  it('returns to Chats without the group after leaving', async () => {
    const { server } = await openGroupInfo();
    server.handleRequest(removeGroupMemberEndpoint, () => {
      server.rejectRequest(getConversationEndpoint, 'not_found');
    });
    await pressButton('Leave group');

    await pressButton('Leave group');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });
});
