import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateAccountEndpoint } from '@wardroom/contracts/account';
import {
  platformSignInEndpoint,
  sendCodeEndpoint,
  SIGN_IN_CODE_RESEND_DELAY_MS,
  verifyCodeEndpoint,
} from '@wardroom/contracts/auth';
import { lookUpInviteEndpoint } from '@wardroom/contracts/teams';
import { createFakeCapabilities } from '../../../../test/app/fake-capabilities';
import { createFakeServer, TEST_ACCOUNT } from '../../../../test/app/fake-server';
import { pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/render-app';
import { getRestartOptions } from '../../../../test/app/restart';
import { openInviteLink, RECEIVED_INVITE } from '../../../../test/app/teams';
import { TEST_TOKENS } from '../../../../test/app/test-services';
import { formatEmail } from '../i18n/format-email';

const NEW_ACCOUNT = { ...TEST_ACCOUNT, displayName: '' };

async function renderSignIn({ account = TEST_ACCOUNT, platformSignIn = null } = {}) {
  const server = createFakeServer(account);
  const sendCode = server.handleRequest(sendCodeEndpoint);
  const verifyCode = server.handleRequest(verifyCodeEndpoint, { ...TEST_TOKENS, account });
  server.handleRequest(platformSignInEndpoint, { ...TEST_TOKENS, account });
  const capabilities = { ...createFakeCapabilities(server), platformSignIn };
  return {
    ...(await renderApp({ server, capabilities, isSignedIn: false })),
    sendCode,
    verifyCode,
  };
}

async function restartApp(app) {
  // Waits for the queued writes.
  await act(app.services.deviceStorage.readState);
  screen.unmount();
  await renderApp(getRestartOptions(app));
}

async function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await pressButton('Send code');
}

async function submitName(server, displayName) {
  const updateAccount = server.handleRequest(updateAccountEndpoint, server.updateAccount);
  fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
  await pressButton('Continue');
  return updateAccount;
}

async function renderCodeScreen() {
  const app = await renderSignIn();
  await submitEmail(' Maya@Example.com ');
  return { ...app, codeField: await screen.findByLabelText('Six-digit code') };
}

describe('Sign-in', () => {
  it('sends no code to an invalid address', async () => {
    const { sendCode } = await renderSignIn();

    await submitEmail('maya@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(sendCode).not.toHaveBeenCalled();
  });

  it('keeps the address and offers Retry after a network failure', async () => {
    const { capabilities } = await renderSignIn();
    act(() => capabilities.network.isOnline.setValue(false));

    await submitEmail('maya@example.com');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
  });

  it('keeps a typed address after a restart', async () => {
    const app = await renderSignIn();
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'maya@exa');

    await restartApp(app);

    expect(await screen.findByDisplayValue('maya@exa')).toBeOnTheScreen();
  });

  it('does not store the address beyond sign-in', async () => {
    const { codeField, services } = await renderCodeScreen();

    fireEvent.changeText(codeField, '123456');

    await screen.findByText('No conversations yet');
    expect(JSON.stringify(await services.deviceStorage.readState())).not.toMatch(/maya/i);
  });

  it('shows the limits of the privacy claims', async () => {
    await renderSignIn();

    await pressButton('How Wardroom handles your data');

    expect(screen.getByText('Not end-to-end encrypted')).toBeOnTheScreen();
    expect(screen.getByText(/Wardroom isn’t certified/)).toBeOnTheScreen();
    expect(screen.getByText(/only when your phone lets it check/)).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  it.each(['123 456', '١٢٣٤٥٦'])('signs in as soon as the code %j is entered', async code => {
    const { codeField, verifyCode } = await renderCodeScreen();

    fireEvent.changeText(codeField, code);

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
    expect(verifyCode.mock.lastCall[0].body).toMatchObject({
      email: 'maya@example.com',
      code: '123456',
    });
  });

  it.each([
    [1, 'That code is wrong or has expired. 1 try left.'],
    [0, 'Too many wrong codes. Try again in 15 min.'],
  ])(
    'shows the error for a wrong code with %i attempts remaining',
    async (remainingAttemptCount, expected) => {
      const { server, codeField } = await renderCodeScreen();
      server.rejectRequest(verifyCodeEndpoint, 'invalid_code', { remainingAttemptCount });

      fireEvent.changeText(codeField, '123456');

      expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    },
  );

  it('retries the same code after a network failure', async () => {
    const { codeField, verifyCode } = await renderCodeScreen();
    verifyCode.mockRejectedValueOnce(new Error('connection reset'));
    fireEvent.changeText(codeField, '123456');

    await pressButton('Retry');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  it('repeats the idempotency key in a retry', async () => {
    const { codeField, verifyCode } = await renderCodeScreen();
    verifyCode.mockRejectedValueOnce(new Error('connection reset'));
    fireEvent.changeText(codeField, '123456');

    await pressButton('Retry');

    await screen.findByText('No conversations yet');
    const keys = verifyCode.mock.calls.map(([{ body }]) => body.idempotencyKey);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('accepts the code after a restart', async () => {
    await restartApp(await renderCodeScreen());

    await pressButton('Enter code');
    fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123456');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  it('sends a new code after the resend delay', async () => {
    const { sendCode, capabilities } = await renderCodeScreen();
    jest
      .spyOn(capabilities.clock, 'now')
      .mockReturnValue(Date.now() + SIGN_IN_CODE_RESEND_DELAY_MS);

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
    expect(sendCode).toHaveBeenCalledTimes(2);
  });
});

describe('platform sign-in', () => {
  const platformSignIn = {
    provider: 'google',
    requestCredential: async () => ({ identityToken: 'token', displayName: 'Maya Berg' }),
  };

  it('has no button unless it is configured', async () => {
    await renderSignIn();

    expect(screen.queryByText(/Continue with/)).not.toBeOnTheScreen();
  });

  it("pre-fills Profile setup with the platform's name", async () => {
    await renderSignIn({ account: NEW_ACCOUNT, platformSignIn });

    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Maya Berg');
  });

  it('sends a code when the address is not verified', async () => {
    const { server } = await renderSignIn({ platformSignIn });
    server.rejectRequest(platformSignInEndpoint, 'email_code_required', {
      email: 'maya@example.com',
    });

    await pressButton('Continue with Google');

    expect(await screen.findByText(formatEmail('maya@example.com'))).toBeOnTheScreen();
  });
});

describe('Profile setup', () => {
  const renderProfileSetup = () => renderApp({ server: createFakeServer(NEW_ACCOUNT) });

  it('reappears at launch until a name is saved', async () => {
    await renderProfileSetup();

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  it('does not turn Discoverable on by default', async () => {
    const { server } = await renderProfileSetup();

    const updateAccount = await submitName(server, ' Maya ');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
    expect(updateAccount.mock.lastCall[0].body).toEqual({ displayName: 'Maya' });
  });

  it('saves a Discoverable choice that was made before a restart', async () => {
    const app = await renderProfileSetup();
    await app.user.press(screen.getByRole('switch', { name: /^Discoverable/ }));
    await restartApp(app);
    await screen.findByRole('switch', { checked: true });

    const updateAccount = await submitName(app.server, 'Maya');

    await screen.findByText('No conversations yet');
    expect(updateAccount.mock.lastCall[0].body.discoverable).toBe(true);
  });

  it('rejects a name of one character', async () => {
    const { server } = await renderProfileSetup();

    const updateAccount = await submitName(server, 'M');

    expect(await screen.findByText('Enter a name of 2 to 40 characters.')).toBeOnTheScreen();
    expect(updateAccount).not.toHaveBeenCalled();
  });
});

describe('an opened invite link', () => {
  async function restartAfterInviteLink(app) {
    app.server.handleRequest(lookUpInviteEndpoint, RECEIVED_INVITE);
    await openInviteLink(app.capabilities);
    await restartApp(app);
  }

  it('shows a banner on Sign-in', async () => {
    const { capabilities } = await renderSignIn();

    await openInviteLink(capabilities);

    expect(screen.getByText(/^To see your team invite/)).toBeOnTheScreen();
  });

  it('survives a restart during sign-in', async () => {
    await restartAfterInviteLink(await renderSignIn());

    await submitEmail('maya@example.com');
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

    expect(await screen.findByText('Join Harbour Lab')).toBeOnTheScreen();
  });

  it('survives a restart during Profile setup', async () => {
    const server = createFakeServer(NEW_ACCOUNT);
    await restartAfterInviteLink(await renderApp({ server }));

    await submitName(server, 'Maya');

    expect(await screen.findByText('Join Harbour Lab')).toBeOnTheScreen();
  });

  it('does not reopen after it has been shown', async () => {
    await restartAfterInviteLink(await renderApp());

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });
});

it('returns to the signed-in app when Retry reaches the keychain', async () => {
  const server = createFakeServer();
  const capabilities = createFakeCapabilities(server);
  capabilities.keychain.readSecret.mockRejectedValueOnce(new Error('keychain unavailable'));
  await renderApp({ server, capabilities });

  await pressButton('Retry');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});
