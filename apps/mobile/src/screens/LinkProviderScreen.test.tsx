import { screen, waitFor } from '@testing-library/react-native';
import {
  linkProviderEndpoint,
  removeProviderLinkEndpoint,
  trustCertificateEndpoint,
} from '@wardroom/contracts/computers';
import { AccessibilityInfo, Platform } from 'react-native';
import { buildLink } from '../../../../test/app/computers';
import { openComputerList } from '../../../../test/app/computers-app';
import { createServerError } from '../../../../test/app/fake-server';
import { pressButton } from '../../../../test/app/interactions';

jest.useFakeTimers({ advanceTimers: 1 });

const FINGERPRINT = Array(32).fill('AB').join(':');

const createRejection = (code, details) => () => Promise.reject(createServerError(code, details));

async function submitLinkForm(handleFirstRequest) {
  const app = await openComputerList({ link: null, computers: [] });
  const linkHandler = app.server
    .handleRequest(linkProviderEndpoint, buildLink())
    .mockImplementationOnce(handleFirstRequest);
  await pressButton('Link provider account');
  await app.user.paste(screen.getByLabelText('Endpoint'), 'pve.example.com');
  await app.user.paste(screen.getByLabelText('Access token'), ' secret ');
  await pressButton('Test and link');
  return { ...app, linkHandler };
}

it('names the missing privileges', async () => {
  await submitLinkForm(
    createRejection('provider_privileges_missing', {
      missingPrivileges: ['VM.Audit', 'VM.PowerMgmt'],
    }),
  );

  expect(await screen.findByRole('alert')).toHaveTextContent(/VM\.Audit, VM\.PowerMgmt/);
});

it('resubmits with the fingerprint that the owner confirmed', async () => {
  const { linkHandler } = await submitLinkForm(
    createRejection('provider_certificate_untrusted', { fingerprint: FINGERPRINT }),
  );

  await pressButton('Trust certificate');
  await screen.findByText('Provider linked');

  expect(linkHandler.mock.lastCall[0].body).toEqual({
    endpoint: 'pve.example.com',
    token: 'secret',
    fingerprint: FINGERPRINT,
  });
});

it('pins a changed certificate from the banner', async () => {
  const link = buildLink({
    status: 'failing',
    failureReason: 'certificate_untrusted',
    untrustedFingerprint: FINGERPRINT,
  });
  const { server } = await openComputerList({ link });
  const trustHandler = server.handleRequest(trustCertificateEndpoint, buildLink());

  await pressButton('Review');
  await pressButton('Trust certificate');

  await waitFor(() =>
    expect(trustHandler.mock.lastCall[0].body).toEqual({ fingerprint: FINGERPRINT }),
  );
});

it('announces a field error where the platform has no live regions', async () => {
  const announceMock = jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mockClear();

  await submitLinkForm(createRejection('provider_token_rejected'));
  await screen.findByRole('alert');

  expect(announceMock).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

it("clears the server's error when the token is edited", async () => {
  const { user } = await submitLinkForm(createRejection('provider_token_rejected'));
  await screen.findByRole('alert');

  await user.paste(screen.getByLabelText('Access token'), 'new-secret');

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

it('ignores the return key while the link is being tested', async () => {
  let resolveResponse;
  const { user, linkHandler } = await submitLinkForm(
    () => new Promise(resolve => (resolveResponse = resolve)),
  );
  await screen.findByRole('button', { name: 'Test and link', busy: true });

  await user.type(screen.getByLabelText('Access token'), '', { submitEditing: true });
  resolveResponse(buildLink());
  await screen.findByText('Provider linked');

  expect(linkHandler).toHaveBeenCalledTimes(1);
});

it('returns to the list after the link is removed from an edited form', async () => {
  const { server, user } = await openComputerList();
  server.handleRequest(removeProviderLinkEndpoint);
  await pressButton('Provider account');
  await user.paste(screen.getByLabelText('Access token'), 'secret');

  await pressButton('Remove link');
  await pressButton('Remove link');

  expect(await screen.findByRole('heading', { name: 'Computers' })).toBeOnTheScreen();
});
