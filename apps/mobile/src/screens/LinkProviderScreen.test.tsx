import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { linkProviderEndpoint } from '@wardroom/contracts/computers';
import { buildLink, TEAM_ID } from '../../../../test/app/computers';
import { openComputerList } from '../../../../test/app/computers-app';
import { deferResponse } from '../../../../test/app/deferred-response';
import { createServerError } from '../../../../test/app/fake-server';
import { pressButton } from '../../../../test/app/interactions';

jest.useFakeTimers({ advanceTimers: 1 });

const FINGERPRINT = Array(32).fill('3F').join(':');

async function submitForm(endpoint, token) {
  fireEvent.changeText(await screen.findByLabelText('Endpoint'), endpoint);
  fireEvent.changeText(screen.getByLabelText('Access token'), token);
  await pressButton('Test and link');
}

it.each([
  ['reuses a confirmed fingerprint for the same endpoint', 'pve.test', FINGERPRINT],
  ['does not pin a confirmed fingerprint for another endpoint', 'other.test', undefined],
])('%s', async (_title, endpoint, expectedFingerprint) => {
  const { server } = await openComputerList({ links: [], computers: [] });
  const linkHandler = server.handleRequest(linkProviderEndpoint, ({ body }) => {
    throw body.fingerprint
      ? createServerError('provider_token_rejected')
      : createServerError('provider_certificate_untrusted', { fingerprint: FINGERPRINT });
  });
  await pressButton('Link provider account');
  await pressButton(/Another provider/);
  await submitForm('pve.test', 'expired');
  await pressButton('Trust certificate');
  await screen.findByText(/didn’t accept this token/);

  await submitForm(endpoint, 'renewed');

  await waitFor(() => expect(linkHandler).toHaveBeenCalledTimes(3));
  expect(linkHandler.mock.lastCall[0].body.fingerprint).toBe(expectedFingerprint);
});

it('disables the menu with Remove link during a save', async () => {
  const { server } = await openComputerList({ links: [buildLink({ endpoint: 'pve.test' })] });
  deferResponse(server, linkProviderEndpoint);
  await pressButton('Provider accounts');
  await pressButton(/^Studio rack/);

  await pressButton('Test and save');

  await waitFor(() => expect(screen.getByRole('button', { name: 'More options' })).toBeDisabled());
});

it('stores the unsent form without its secret', async () => {
  const { services } = await openComputerList({ links: [], computers: [] });
  await pressButton('Link provider account');
  await pressButton(/Another provider/);

  fireEvent.changeText(await screen.findByLabelText('Endpoint'), 'pve.test');
  fireEvent.changeText(screen.getByLabelText('Access token'), 'secret');

  const storedValues = await services.database.localStorage.get(`form:link:${TEAM_ID}:wardroom`);
  expect(storedValues).toEqual({ endpoint: 'pve.test' });
});
