import {
  blockUserEndpoint,
  listBlockedUsersEndpoint,
  listChatRequestsEndpoint,
} from '@wardroom/contracts/discovery';
import { sendChatRequest } from '../factories/discovery';
import { expect, test } from './support/fixtures';
import { createUser } from './support/stack';
import { createTeam } from './support/teams';

async function openTeamDetail(openPhone) {
  const owner = await createUser();
  const team = await createTeam({ owner });
  return openPhone(owner, { link: `wardroom://teams/${team.id}` });
}

/** Taps one point twice with the page's timers paused, so that a slow machine cannot end a guard. */
async function doubleTap({ page }, button, waitBetweenTaps) {
  await button.hover();
  const { x, y, width, height } = await button.boundingBox();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.mouse.click(x + width / 2, y + height / 2);
  await waitBetweenTaps?.();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('goes back one screen after a double tap on Back', async ({ openPhone }) => {
  const phone = await openTeamDetail(openPhone);
  await phone.getButton('Invite by e-mail').click();

  await doubleTap(phone, phone.getButton('Back'));

  await expect(phone.getText('Members')).toBeVisible();
});

test('keeps a sheet open after a double tap on its button', async ({ openPhone }) => {
  const phone = await openTeamDetail(openPhone);

  await doubleTap(phone, phone.getButton('More options'));

  await expect(phone.getButton('Delete team')).toBeVisible();
});

test('changes a switch once after a double tap', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Settings');
  await phone.getButton('Notifications').click();
  const previewSwitch = phone.app.getByRole('switch', { name: 'Show message text' });

  await doubleTap(phone, previewSwitch);

  await expect(previewSwitch).toBeChecked();
});

test('declines one request when the next row moves under the second tap', async ({ openPhone }) => {
  const user = await createUser({ discoverable: true });
  for (const sender of [await createUser(), await createUser()])
    await sendChatRequest(sender, user);
  const phone = await openPhone(user, { link: 'wardroom://requests' });
  const buttons = phone.app.getByRole('button', { name: 'Decline' });

  await doubleTap(phone, buttons.first(), () => expect(buttons).toHaveCount(1));

  await phone.getButton('Back').click();
  expect((await user.request(listChatRequestsEndpoint)).incoming).toHaveLength(1);
});

test('unblocks one user when the next row moves under the second tap', async ({ openPhone }) => {
  const user = await createUser();
  for (const { id: userId } of [await createUser(), await createUser()])
    await user.request(blockUserEndpoint, { params: { userId } });
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  await phone.getButton('Blocked people').click();
  const buttons = phone.app.getByRole('button', { name: /^Unblock/ });

  await doubleTap(phone, buttons.first(), () => expect(buttons).toHaveCount(1));

  await phone.getButton('Back').click();
  expect(await user.request(listBlockedUsersEndpoint)).toHaveLength(1);
});
