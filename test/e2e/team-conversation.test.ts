import {
  confirmAction,
  createLinkedTeam,
  getNotification,
  openComputer,
  openTeamConversation,
} from './support/computers';
import { expect, test } from './support/fixtures';

test(
  'takes a computer from a request through a crash to a new start',
  { tag: '@team-conversation' },
  async ({ openPhone }) => {
    test.slow();
    const { admin, member, changeComputer } = await createLinkedTeam();
    const adminPhone = await openPhone(admin);
    const memberPhone = await openPhone(member);

    await test.step('the member requests a start', async () => {
      await openComputer(memberPhone, 'render-02');
      await memberPhone.getButton('Ask to start').click();
      await memberPhone.sheet.getByRole('radio', { name: '4 h', exact: true }).click();
      await memberPhone.sheet.getByLabel('Note (optional)').fill('Water simulation');
      await memberPhone.getButton('Send request').click();
      await expect(memberPhone.getText('You asked an admin to start it')).toBeVisible();
      await memberPhone.getButton('Back').click();
      await openTeamConversation(memberPhone);
    });

    await test.step('the admin starts it from the card', async () => {
      await openTeamConversation(adminPhone);
      await expect(adminPhone.getText('For 4 hours · “Water simulation”')).toBeVisible();
      await adminPhone.getButton('Start').click();
      await expect(adminPhone.sheet).toContainText('Nothing stops it afterwards');
      await adminPhone.getButton('Start computer').click();
    });

    await test.step('the member sees it running and reserved', async () => {
      await expect(memberPhone.getText('Running')).toBeVisible();
      await expect(memberPhone.getText(/^You’re using it until/)).toBeVisible();
      await expect(getNotification(memberPhone, 'render-02 is running')).toBeVisible();
    });

    await test.step('both see one alert after a crash', async () => {
      await changeComputer('render-02', { action: 'force_stop' });
      for (const phone of [memberPhone, adminPhone]) {
        await expect(phone.getText('render-02 stopped unexpectedly')).toHaveCount(1, {
          timeout: 30_000,
        });
        await expect(getNotification(phone, 'render-02 stopped unexpectedly')).toHaveCount(1);
      }
    });

    await test.step('the admin starts it again from the alert', async () => {
      await confirmAction(adminPhone, 'Start');
      await expect(
        memberPhone.getText(/^Running again since .*, started by Priya Nair$/),
      ).toBeVisible();
    });
  },
);
