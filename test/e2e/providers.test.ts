import { listComputersEndpoint } from '@wardroom/contracts/computers';
import { createLinkedTeam } from './support/computers';
import { expect, test } from './support/fixtures';
import {
  chooseProvider,
  fillLinkForm,
  getField,
  openProviderAccounts,
  submitAndTrust,
} from './support/providers';

test('links EC2 once, with the corrected name, after a lost response', async ({ openPhone }) => {
  const { team, owner } = await createLinkedTeam();
  const phone = await openPhone(owner);
  await openProviderAccounts(phone);
  await chooseProvider(phone, 'ec2');
  await fillLinkForm(phone, 'ec2', 'dev-ec2');
  await phone.getButton('Test and link').click();
  await phone.getButton('Trust certificate').waitFor();
  await phone.page.route('**/provider-links/*', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.getButton('Trust certificate').click();
  await phone.getText(/Can’t reach Wardroom/).waitFor();

  await getField(phone, 'Name').fill('Simulation');
  await phone.getButton('Test and link').click();

  await expect(phone.getText('Simulation is linked: 1 computer')).toBeVisible();
  const { links } = await owner.request(listComputersEndpoint, { params: { teamId: team.id } });
  expect(links.map(link => link.name)).toEqual(['Simulation', 'Studio']);
});

test("requires confirmation before another account's computers replace a link's", async ({
  openPhone,
}) => {
  const { owner } = await createLinkedTeam({ kind: 'hetzner' });
  const phone = await openPhone(owner);
  await openProviderAccounts(phone);
  await phone.getButton(/^Studio/).click();

  await getField(phone, 'Access token').fill('dev-hetzner');
  await submitAndTrust(phone, 'Test and save');
  await phone.getButton('Replace computers').click();

  await expect(phone.getText('1 computer · Hetzner Cloud')).toBeVisible();
});

test('shows a member the price that an admin set', async ({ openPhone }) => {
  const { admin, member } = await createLinkedTeam({ kind: 'proxmox', token: 'dev-proxmox' });
  const [adminPhone, memberPhone] = await Promise.all([admin, member].map(user => openPhone(user)));
  await adminPhone.openTab('Computers');
  await adminPhone.getButton('Usage').click();
  await adminPhone.getText('Set a price').click();
  await getField(adminPhone, 'Price per hour').fill('0,45');
  await adminPhone.getButton(/^Currency/).click();
  await adminPhone.app.getByPlaceholder('Currency or country').fill('EUR');
  await adminPhone.app.getByRole('radio', { name: 'EUR Euro' }).click();
  await adminPhone.getButton('Save').click();
  await adminPhone.getText('Price saved').waitFor();

  await memberPhone.openTab('Computers');
  await memberPhone.getButton('Usage').click();

  await expect(memberPhone.getText(/at €0\.45/)).toBeVisible();
});
