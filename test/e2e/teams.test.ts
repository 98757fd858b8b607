import { createEmailAddress } from '../factories/auth';
import { expect, test } from './support/fixtures';
import { completeProfileSetup, signInWithCode } from './support/sign-in';
import { createUser } from './support/stack';
import { createInviteLink, createTeam } from './support/teams';

async function inviteToNewTeam(email) {
  const owner = await createUser();
  const team = await createTeam({ owner, name: 'Harbour Lab' });
  return createInviteLink({ team, inviter: owner, email });
}

test(
  'shows that an accepted invite is no longer valid',
  { tag: '@acceptance-11' },
  async ({ openPhone }) => {
    const recipient = await createUser();
    const link = await inviteToNewTeam(recipient.email);
    const phone = await openPhone(recipient, { link });
    await phone.getButton('Join team').click();
    await expect(phone.getText('2 members · You’re a member')).toBeVisible();

    const reopenedPhone = await openPhone(recipient, { link });

    await expect(reopenedPhone.getText('Invite no longer valid')).toBeVisible();
  },
);

test('opens an invite link after sign-in and Profile setup', async ({ openPhone }) => {
  const email = createEmailAddress();
  const phone = await openPhone(null, { link: await inviteToNewTeam(email) });

  await signInWithCode(phone, email);
  await completeProfileSetup(phone, 'Nia Newcomer');

  await expect(phone.getText('Join Harbour Lab')).toBeVisible();
});

test('creates a team that an invited user joins from the Teams tab', async ({ openPhone }) => {
  const recipient = await createUser({ displayName: 'Rui Costa' });
  const recipientPhone = await openPhone(recipient);
  const ownerPhone = await openPhone(await createUser());

  await ownerPhone.openTab('Teams');
  await ownerPhone.getButton('Create team').click();
  await ownerPhone.app.getByLabel('Team name').fill('Harbour Lab');
  await ownerPhone.getButton('Create team').click();
  await ownerPhone.getButton('Invite by e-mail').click();
  await ownerPhone.app.getByLabel('E-mail').fill(recipient.email);
  await ownerPhone.getButton('Send invite').click();
  await recipientPhone.openTab('Teams');
  await recipientPhone.getButton('Join team').click();

  await expect(ownerPhone.getText('Rui Costa')).toBeVisible();
});

test('closes a team on the phone of a member who is removed', async ({ openPhone }) => {
  const owner = await createUser();
  const member = await createUser({ displayName: 'Rui Costa' });
  const team = await createTeam({ owner, members: [member] });
  const link = `wardroom://teams/${team.id}`;
  const memberPhone = await openPhone(member, { link });
  await memberPhone.getText('Rui Costa (you)').waitFor();
  const ownerPhone = await openPhone(owner, { link });

  await ownerPhone.getText('Rui Costa').click();
  await ownerPhone.getButton('Remove from team').click();
  await ownerPhone.confirmAction('Remove from team');

  await expect(memberPhone.getText('You’re no longer in this team')).toBeVisible();
});
