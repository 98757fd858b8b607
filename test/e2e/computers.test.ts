import { createEmailAddress } from '../factories/auth';
import {
  confirmAction,
  createLinkedTeam,
  createProviderToken,
  getComputerCard,
  openComputer,
  scrubChart,
} from './support/computers';
import { expect, test } from './support/fixtures';
import { chooseProvider, fillLinkForm, submitAndTrust } from './support/providers';
import { dumpSavedDatabase } from './support/phone-storage';
import { completeProfileSetup, signInWithCode } from './support/sign-in';

test('disables Stop for a member', { tag: '@acceptance-09' }, async ({ openPhone }) => {
  const { member } = await createLinkedTeam();
  const phone = await openPhone(member);

  await openComputer(phone, 'render-01');

  await expect(phone.getText('Running')).toBeVisible();
  await expect(phone.getButton('Stop')).toBeDisabled();
});

test(
  'shows Starting, then Running, after an admin confirms Start',
  { tag: '@acceptance-10' },
  async ({ openPhone }) => {
    const { admin } = await createLinkedTeam();
    const phone = await openPhone(admin);
    await openComputer(phone, 'design-priya');

    await confirmAction(phone, 'Start');

    await expect(phone.getText('Starting').first()).toBeVisible();
    await expect(phone.getText('Running')).toBeVisible();
  },
);

test('takes a new e-mail from Sign-in to a started computer', async ({ openPhone }) => {
  const phone = await openPhone();
  await signInWithCode(phone, createEmailAddress());
  await completeProfileSetup(phone, 'Ada Novak');
  await phone.openTab('Computers');
  await phone.getButton('Create team').click();
  await phone.app.getByLabel('Team name').fill('Harbour Lab');
  await phone.getButton('Create team').click();
  await phone.getButton('Link provider account').click();
  await chooseProvider(phone, 'wardroom');
  await fillLinkForm(phone, 'wardroom', createProviderToken());
  await submitAndTrust(phone);
  await openComputer(phone, 'design-priya');

  await confirmAction(phone, 'Start');

  await expect(phone.getText('Running')).toBeVisible();
});

test("reaches Stopped in the actor's and a teammate's list without a refresh", async ({
  openPhone,
}) => {
  const { admin, member } = await createLinkedTeam();
  const memberPhone = await openPhone(member);
  await memberPhone.openTab('Computers');
  const adminPhone = await openPhone(admin);
  await openComputer(adminPhone, 'build-linux');

  await confirmAction(adminPhone, 'Stop');
  await adminPhone.getButton('Back').click();

  await expect(getComputerCard(adminPhone, 'build-linux')).toContainText('Stopped');
  await expect(getComputerCard(memberPhone, 'build-linux')).toContainText('Stopped');
});

test("hides the banner of a provider's outage when it ends", async ({ openPhone }) => {
  const { owner, setOutage } = await createLinkedTeam();
  const phone = await openPhone(owner);
  await phone.openTab('Computers');
  await setOutage(true);
  await phone.getText(/^Can’t reach/).waitFor();

  await setOutage(false);

  await expect(phone.getText(/^Can’t reach/)).toBeHidden();
});

test('shows the first match when a search starts in a scrolled list', async ({ openPhone }) => {
  const { member } = await createLinkedTeam();
  const phone = await openPhone(member, { viewport: { width: 320, height: 568 } });
  await phone.openTab('Computers');
  await getComputerCard(phone, 'build-linux').hover();
  await phone.page.mouse.wheel(0, 500);
  await expect(getComputerCard(phone, 'design-priya')).not.toBeInViewport();

  await phone.getButton('Search computers').click();
  await phone.app.getByPlaceholder('Search computers').fill('e');

  await expect(getComputerCard(phone, 'design-priya')).toBeInViewport();
});

test('shows the sample under the pointer on the chart', async ({ openPhone }) => {
  const { member } = await createLinkedTeam();
  const phone = await openPhone(member);
  await openComputer(phone, 'render-01');

  await scrubChart(phone);

  await expect(phone.getText(/^\d+% at \d+:\d\d$/)).toBeVisible();
});

test('shows the last known list after a start without a connection', async ({ openPhone }) => {
  const { member } = await createLinkedTeam();
  const phone = await openPhone(member);
  await phone.openTab('Computers');
  await getComputerCard(phone, 'render-01').waitFor();
  await phone.setAirplaneMode(true);
  await expect.poll(() => dumpSavedDatabase(phone)).toContain('render-01');

  await phone.page.reload();
  await phone.openTab('Computers');

  await expect(getComputerCard(phone, 'render-01')).toContainText('Running');
  await expect(phone.getText('You’re offline')).toBeVisible();
});
