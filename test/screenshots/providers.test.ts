import { FAKE_SECRET_ACCESS_KEY } from '../../dev/fake-provider/account';
import { TEST_LOGINS } from '../../dev/test-logins';
import { createLinkedTeam, createProviderToken } from '../e2e/support/computers';
import { test } from '../e2e/support/fixtures';
import {
  chooseProvider,
  fillLinkForm,
  getField,
  openProviderAccounts,
  submitAndTrust,
} from '../e2e/support/providers';
import { captureScreen, captureWithText } from './capture';
import { captureQueryStates } from './query-states';

async function openUsage(phone) {
  await phone.openTab('Computers');
  await phone.getButton('Usage').click();
}

test('captures the linking of each provider', async ({ openPhone }) => {
  const { owner, setOutage } = await createLinkedTeam({ kind: 'hetzner' });
  const phone = await openPhone(owner);
  await setOutage(true);
  for (const kind of ['ec2', 'digitalocean', 'hetzner', 'proxmox', 'wardroom']) {
    await openProviderAccounts(phone);
    await chooseProvider(phone, kind);
    await captureWithText(phone, 'Test and link', `providers-link-${kind}`);
    await fillLinkForm(phone, kind, kind === 'digitalocean' ? 'dev-view-only' : `dev-${kind}`);
    await submitAndTrust(phone);
    await phone.getText(/is linked/).waitFor();
  }

  await openProviderAccounts(phone);
  await phone.getText(/is linked/).waitFor({ state: 'hidden' });
  await captureWithText(phone, 'Failing', 'providers-accounts-failing');
  await phone.getButton(/^Studio/).click();
  await captureWithText(phone, 'Test and save', 'providers-edit-failing');
});

test('captures the editing of a link', async ({ openPhone }) => {
  const { owner } = await createLinkedTeam({ kind: 'ec2' });
  const phone = await openPhone(owner);
  await openProviderAccounts(phone);
  await phone.getButton(/^Studio/).click();
  await captureWithText(phone, 'Test and save', 'providers-edit');

  await getField(phone, 'Secret access key').fill('expired');
  await phone.getButton('Test and save').click();
  await captureWithText(phone, 'Trust this certificate?', 'providers-certificate');
  await phone.getButton('Trust certificate').click();
  await captureWithText(phone, /didn’t accept this key/, 'providers-edit-error');

  await getField(phone, 'Access key ID').fill(createProviderToken());
  await getField(phone, 'Secret access key').fill(FAKE_SECRET_ACCESS_KEY);
  await phone.getButton('Test and save').click();
  await captureWithText(phone, 'These are different computers', 'providers-replace');
  await phone.getButton('Cancel').click();

  await phone.getButton('More options').click();
  await phone.getButton('Remove link').click();
  await captureWithText(phone, 'Remove Studio?', 'providers-remove');
  await phone.confirmAction('Remove link');
  await captureWithText(phone, 'Another provider', 'providers-accounts-empty');
});

test('captures usage', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await openProviderAccounts(phone);
  await captureWithText(phone, 'Linked', 'providers-accounts');
  await phone.getButton('Back').click();

  await openUsage(phone);
  await captureWithText(phone, 'Estimated so far', 'usage');
  await phone.getButton(/^design-priya/).click();
  await captureWithText(phone, 'The provider’s list price', 'usage-computer');
  await phone.getButton(/an hour/).click();
  await getField(phone, 'Price per hour').fill('1,100');
  await phone.getButton('Save').click();
  await captureWithText(phone, /^Write it as/, 'usage-price');
  await phone.getButton('Cancel').click();
  await phone.getButton('Back').click();

  await captureScreen(phone, 'usage-unpriced', {
    scrollTarget: phone.getText(/^Estimates leave out/),
  });
  await phone.getButton(/^Month/).click();
  await phone.sheet
    .getByText(/\d{4}$/)
    .nth(1)
    .click();
  await phone.getText('Estimated cost').waitFor();
  await phone.app.getByRole('tab', { name: 'By day' }).click();
  await captureScreen(phone, 'usage-by-day');
  await captureQueryStates(phone, 'usage', { path: '/usage', openScreen: () => openUsage(phone) });
});

test('captures the usage of a new link', async ({ openPhone }) => {
  const { owner } = await createLinkedTeam();
  const phone = await openPhone(owner);
  await openUsage(phone);
  await captureWithText(phone, 'Running time', 'usage-new');
  await phone.app.getByRole('tab', { name: 'By day' }).click();
  await captureScreen(phone, 'usage-unknown-days');
  await phone.getButton('Back').click();

  await phone.page.route('**/usage', async route => {
    await route.fulfill({ json: { ...(await (await route.fetch()).json()), computers: [] } });
  });
  await openUsage(phone);
  await captureWithText(phone, 'No usage yet', 'usage-empty');
});
