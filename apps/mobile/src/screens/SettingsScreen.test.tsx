import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  deleteAccountEndpoint,
  getOperatorLinksEndpoint,
  updateAccountEndpoint,
} from '@wardroom/contracts/account';
import { createAttachmentEndpoint } from '@wardroom/contracts/attachments';
import {
  listAuthSessionsEndpoint,
  refreshTokensEndpoint,
  revokeAuthSessionEndpoint,
} from '@wardroom/contracts/auth';
import { listOwnershipTransfersEndpoint } from '@wardroom/contracts/teams';
import { v4 as generateUuid } from 'uuid';
import { createPickedFile, PHOTO_ATTACHMENT } from '../../../../test/app/attachment-fixtures';
import { deferResponse } from '../../../../test/app/deferred-response';
import { createFakeServer, TEST_ACCOUNT } from '../../../../test/app/fake-server';
import { openTab, pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import { getRestartOptions } from '../../../../test/app/restart';

async function renderSettings(accountFields) {
  const server = createFakeServer({ ...TEST_ACCOUNT, ...accountFields });
  const app = await renderApp({ server });
  server.handleRequest(updateAccountEndpoint, server.updateAccount);
  await openTab('Settings');
  return app;
}

describe('the profile', () => {
  async function renderProfile() {
    const app = await renderSettings();
    await pressButton(/Maya Lindqvist/);
    return app;
  }

  async function saveName(displayName) {
    fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
    await pressButton('Save');
  }

  async function saveNameWithLostResponse() {
    const { server, capabilities } = await renderProfile();
    const updateAccount = server.handleRequest(updateAccountEndpoint, TEST_ACCOUNT);
    updateAccount.mockRejectedValueOnce(new Error('connection reset'));
    await saveName('Maya Berg');
    await screen.findByText(/Can’t reach Wardroom/);
    return { updateAccount, capabilities };
  }

  async function saveNameWithSlowResponse() {
    deferResponse((await renderProfile()).server, updateAccountEndpoint);
    await saveName('Maya Berg');
    await screen.findByRole('button', { name: 'Save', busy: true });
  }

  it('sends only the field that was changed', async () => {
    const { updateAccount } = await saveNameWithLostResponse();

    expect(updateAccount.mock.lastCall[0].body).toEqual({ displayName: 'Maya Berg' });
  });

  it('sends a name that was changed back after a lost response', async () => {
    const { updateAccount } = await saveNameWithLostResponse();

    await saveName('Maya Lindqvist');

    await screen.findByText('Profile saved');
    expect(updateAccount.mock.lastCall[0].body).toEqual({ displayName: 'Maya Lindqvist' });
  });

  it("keeps another device's photo when a typed name is restored after a restart", async () => {
    const app = await renderProfile();
    fireEvent.changeText(screen.getByLabelText('Display name'), 'Maya Berg');
    screen.unmount();
    app.server.account = { ...app.server.account, avatarId: PHOTO_ATTACHMENT.id };
    const updateAccount = app.server.handleRequest(updateAccountEndpoint, TEST_ACCOUNT);
    await renderApp(getRestartOptions(app));
    await openTab('Settings');
    await pressButton(/Maya Lindqvist/);
    await screen.findByDisplayValue('Maya Berg');

    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(updateAccount.mock.lastCall[0].body).toEqual({ displayName: 'Maya Berg' });
  });

  it('reports an unknown outcome on Back after a lost response', async () => {
    await saveNameWithLostResponse();

    await pressButton('Back');

    expect(await screen.findByText(/may or may not have been saved/)).toBeOnTheScreen();
  });

  it('reports an unknown outcome on Back after a lost response and an offline retry', async () => {
    const { updateAccount, capabilities } = await saveNameWithLostResponse();
    updateAccount.mockRejectedValueOnce(new Error('no network'));
    act(() => capabilities.network.isOnline.setValue(false));
    await pressButton('Save');
    await screen.findByText(/Check your connection/);

    await pressButton('Back');

    expect(await screen.findByText(/may or may not have been saved/)).toBeOnTheScreen();
  });

  it('reports an unsaved name on Back after a save while offline', async () => {
    const { server, capabilities } = await renderProfile();
    server.handleRequest(updateAccountEndpoint).mockRejectedValue(new Error('no network'));
    act(() => capabilities.network.isOnline.setValue(false));
    await saveName('Maya Berg');
    await screen.findByText(/Check your connection/);

    await pressButton('Back');

    expect(await screen.findByText(/hasn’t been saved/)).toBeOnTheScreen();
  });

  it('locks the name while it is being saved', async () => {
    await saveNameWithSlowResponse();

    expect(screen.getByLabelText('Display name')).toBeDisabled();
  });

  it('offers no Discard while it is being saved', async () => {
    await saveNameWithSlowResponse();

    await pressButton('Back');

    expect(await screen.findByText(/^Still saving/)).toBeOnTheScreen();
    expect(screen.queryByText('Discard')).not.toBeOnTheScreen();
  });

  it('shows a new name after it is saved', async () => {
    await renderProfile();

    await saveName('Maya Berg');

    expect(await screen.findByRole('button', { name: /Maya Berg/ })).toBeOnTheScreen();
  });

  const UPLOAD_RESPONSE = { status: 200, body: JSON.stringify(PHOTO_ATTACHMENT) };

  async function startPhotoUpload() {
    const app = await renderSettings();
    const { server, capabilities } = app;
    let resolveUpload;
    capabilities.files.uploadFile.mockReturnValue(
      new Promise(resolve => (resolveUpload = resolve)),
    );
    capabilities.mediaPicker.pickFromLibrary.mockResolvedValue({
      status: 'picked',
      files: [createPickedFile()],
    });
    server.handleRequest(createAttachmentEndpoint, {
      id: PHOTO_ATTACHMENT.id,
      uploadUrl: '/upload',
      posterUploadUrl: null,
    });
    await pressButton(/Maya Lindqvist/);
    await pressButton('Add a photo');
    await pressButton('Photo library');
    await screen.findByText('Uploading your photo…');
    return { ...app, resolveUpload };
  }

  async function failPhotoUpload() {
    const app = await startPhotoUpload();
    app.resolveUpload({ status: 502, body: 'Bad Gateway' });
    await screen.findByText('This photo isn’t uploaded yet.');
    return app;
  }

  it('disables saving while a photo is uploaded', async () => {
    await startPhotoUpload();

    expect(screen.getByRole('button', { name: 'Uploading your photo…' })).toBeDisabled();
  });

  it('enables Save once the photo is uploaded', async () => {
    const { resolveUpload } = await startPhotoUpload();

    resolveUpload(UPLOAD_RESPONSE);

    expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('asks before Back discards a photo that is being uploaded', async () => {
    await startPhotoUpload();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('uploads the same photo on Retry after a network failure', async () => {
    const { server, capabilities } = await failPhotoUpload();
    capabilities.files.uploadFile.mockResolvedValue(UPLOAD_RESPONSE);

    await pressButton('Retry');
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(server.account.avatarId).toBe(PHOTO_ATTACHMENT.id);
  });

  it('discards a pending photo on Remove photo', async () => {
    await failPhotoUpload();

    await pressButton('Change photo');
    await pressButton('Remove photo');

    expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
  });

  it('keeps a photo whose upload a restart interrupted', async () => {
    const app = await startPhotoUpload();
    screen.unmount();

    await renderApp(getRestartOptions(app));
    await openTab('Settings');
    await pressButton(/Maya Lindqvist/);

    expect(await screen.findByText('This photo isn’t uploaded yet.')).toBeOnTheScreen();
  });

  it('shows a change from another device after reconnecting', async () => {
    const { server } = await renderSettings();
    server.account = { ...server.account, displayName: 'Maya Berg' };

    act(() => server.closeSockets());

    expect(await screen.findByText('Maya Berg')).toBeOnTheScreen();
  });

  it("keeps another device's change when an earlier save's response arrives", async () => {
    const { user, server } = await renderSettings();
    const response = deferResponse(server, updateAccountEndpoint);
    await user.press(screen.getByRole('switch', { name: 'Discoverable' }));
    server.account = { ...TEST_ACCOUNT, discoverable: true, displayName: 'Maya Berg' };
    act(() => server.sendEvent({ type: 'account.updated' }));
    await screen.findByText('Maya Berg');

    response.resolve({ ...TEST_ACCOUNT, discoverable: true });

    await screen.findByText('People can now find you in Discover');
    expect(screen.getByText('Maya Berg')).toBeOnTheScreen();
  });

  it("keeps another device's later change to the same switch", async () => {
    const { user, server } = await renderSettings();
    const response = deferResponse(server, updateAccountEndpoint);
    await user.press(screen.getByRole('switch', { name: 'Discoverable' }));
    server.account = { ...TEST_ACCOUNT, discoverable: false };

    response.resolve({ ...TEST_ACCOUNT, discoverable: true });

    await screen.findByText('People can now find you in Discover');
    expect(
      await screen.findByRole('switch', { name: 'Discoverable', checked: false }),
    ).toBeOnTheScreen();
  });

  it('reports success for a saved switch whose response is lost', async () => {
    const { user, server } = await renderSettings();
    server.handleRequest(updateAccountEndpoint, request => {
      server.updateAccount(request);
      throw new Error('connection reset');
    });

    await user.press(screen.getByRole('switch', { name: 'Discoverable' }));

    expect(await screen.findByText('People can now find you in Discover')).toBeOnTheScreen();
  });

  it('reports an unknown outcome for a switch that the server does not confirm', async () => {
    const { user, server } = await renderSettings();
    server.handleRequest(updateAccountEndpoint).mockRejectedValue(new Error('connection reset'));

    await user.press(screen.getByRole('switch', { name: 'Discoverable' }));

    expect(await screen.findByText(/whether that went through/)).toBeOnTheScreen();
  });

  it('turns Discoverable on', async () => {
    const { user } = await renderSettings();

    await user.press(screen.getByRole('switch', { name: 'Discoverable' }));

    await screen.findByText('People can now find you in Discover');
    expect(screen.getByRole('switch', { name: 'Discoverable' })).toBeChecked();
  });

  it('turns Discoverable off again when saving fails', async () => {
    const { user, server } = await renderSettings();
    server.rejectRequest(updateAccountEndpoint, 'internal_error');

    await user.press(screen.getByRole('switch', { name: 'Discoverable' }));

    await screen.findByText(/Something went wrong/);
    expect(screen.getByRole('switch', { name: 'Discoverable' })).not.toBeChecked();
  });
});

it('withdraws AI consent', async () => {
  const { user } = await renderSettings({ hasAiConsent: true });

  await user.press(screen.getByRole('switch', { name: 'AI features' }));

  await screen.findByText('AI is off for you. Others can still use it in chats where it’s on.');
  expect(screen.getByRole('switch', { name: 'AI features' })).not.toBeChecked();
});

describe('Signed-in devices', () => {
  const authSession = {
    id: generateUuid(),
    device: { name: 'Pixel 9', platform: 'android' },
    isCurrent: false,
    createdAt: TEST_ACCOUNT.createdAt,
    lastActiveAt: TEST_ACCOUNT.createdAt,
  };

  async function signOutDevice(server) {
    server.handleRequest(listAuthSessionsEndpoint, [authSession]);
    await pressButton('Signed-in devices');
    await pressButton('Sign out Pixel 9');
    await pressButton('Sign out');
  }

  it('signs out another device after a confirmation', async () => {
    const { server } = await renderSettings();
    const revokeAuthSession = server.handleRequest(revokeAuthSessionEndpoint);

    await signOutDevice(server);

    await screen.findByText('Pixel 9 is signed out');
    expect(revokeAuthSession.mock.lastCall[0].params).toEqual({ authSessionId: authSession.id });
  });

  it('reports success for a device that is already signed out', async () => {
    const { server } = await renderSettings();
    server.rejectRequest(revokeAuthSessionEndpoint, 'not_found');

    await signOutDevice(server);

    expect(await screen.findByText('Pixel 9 is signed out')).toBeOnTheScreen();
  });
});

it("opens the operator's privacy policy", async () => {
  const { server, capabilities, user } = await renderApp();
  const privacyPolicyUrl = 'https://studio.example/privacy';
  server.handleRequest(getOperatorLinksEndpoint, {
    privacyPolicyUrl,
    termsUrl: null,
    supportUrl: null,
  });
  await openTab('Settings');

  await user.press(await screen.findByRole('link', { name: 'Privacy policy' }));

  expect(capabilities.links.openUrl).toHaveBeenCalledWith(privacyPolicyUrl);
});

describe('Export my data', () => {
  it('refreshes an expired access token before sharing the archive', async () => {
    const { server, capabilities } = await renderSettings();
    const { downloadFile } = capabilities.files;
    server.handleRequest(refreshTokensEndpoint, {
      accessToken: 'access-2',
      refreshToken: 'refresh-2',
    });
    downloadFile.mockResolvedValueOnce({ status: 401 });
    await pressButton('Export my data');

    await pressButton('Export');

    await waitFor(() => expect(capabilities.shareSheet.shareFile).toHaveBeenCalled());
    expect(downloadFile.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer access-2' });
  });

  it('shares nothing when the download fails', async () => {
    const { capabilities } = await renderSettings();
    capabilities.files.downloadFile.mockRejectedValueOnce(new Error('connection reset'));
    await pressButton('Export my data');

    await pressButton('Export');

    expect(await screen.findByText(/Can’t reach Wardroom/)).toBeOnTheScreen();
    expect(capabilities.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

describe('Delete account', () => {
  it('shows the outcome for each owned team', async () => {
    const { server } = await renderSettings();
    const successor = { id: generateUuid(), displayName: 'Priya Nair', avatarId: null };
    server.handleRequest(listOwnershipTransfersEndpoint, [
      { teamId: generateUuid(), teamName: 'Studio', successor },
      { teamId: generateUuid(), teamName: 'Home lab', successor: null },
    ]);

    await pressButton('Delete account');

    expect(await screen.findByText('Priya Nair becomes the owner')).toBeOnTheScreen();
    expect(screen.getByText('Will be deleted, as you’re its only member')).toBeOnTheScreen();
  });

  it('disables the deletion while offline', async () => {
    const { server, capabilities } = await renderSettings();
    server.handleRequest(listOwnershipTransfersEndpoint, []);
    await pressButton('Delete account');
    await screen.findByText('Delete my account');

    act(() => capabilities.network.isOnline.setValue(false));

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  async function failDeletion() {
    const app = await renderSettings();
    app.server.handleRequest(listOwnershipTransfersEndpoint, []);
    app.server.rejectRequest(deleteAccountEndpoint, 'internal_error');
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete account');
    await screen.findByText(/Something went wrong/);
    return app;
  }

  it('stays signed in when the deletion fails', async () => {
    const { services } = await failDeletion();

    expect(services.session.state.getValue().status).toBe('signedIn');
  });

  it('reopens the confirmation without the previous failure', async () => {
    await failDeletion();
    await pressButton('Cancel');

    await pressButton('Delete my account');

    expect(screen.queryAllByText(/Something went wrong/)).toHaveLength(0);
  });
});
