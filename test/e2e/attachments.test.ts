import { readFile } from 'node:fs/promises';
import { deleteMessageEndpoint, listMessagesEndpoint } from '@wardroom/contracts/chat';
import { fetchBodies } from '../factories/chat';
import {
  attachFile,
  disablePageZoom,
  getSentStatuses,
  getViewerPhoto,
  performPinch,
  pickFile,
  sendFile,
  swipeLeft,
  throttleUploads,
  UPLOAD_URL,
} from './support/attachments';
import { createDirectChat } from './support/chat';
import { expect, test } from './support/fixtures';
import { getNameField, toggleContact } from './support/groups';
import { createDocument, createLargeFile, createPhoto } from './support/media-files';
import { createUser } from './support/stack';
import { createTeam } from './support/teams';

test(
  'every member of a new group sees a 5 MB photo, compressed, with a preview',
  { tag: '@acceptance-05' },
  async ({ openPhone }) => {
    const [owner, ...members] = await Promise.all(
      ['Robin Ashby', 'Kai Moreno', 'Noor Haddad'].map(displayName => createUser({ displayName })),
    );
    await createTeam({ owner, members });
    const photo = await createPhoto();
    expect(photo.buffer.length).toBeGreaterThan(5_000_000);
    const ownerPhone = await openPhone(owner);
    await ownerPhone.getButton('New group').click();
    await getNameField(ownerPhone).fill('Launch crew');
    for (const member of members) await toggleContact(ownerPhone, member.displayName);
    await ownerPhone.getButton('Create group').click();

    await sendFile(ownerPhone, 'Photo library', photo);

    await expect(getSentStatuses(ownerPhone)).toHaveCount(1);
    for (const member of members) {
      const phone = await openPhone(member);
      await phone.getText('Launch crew').click();
      const preview = phone.getButton('Open photo');
      await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 720);
      await preview.click();
      await expect(getViewerPhoto(phone).locator('img')).toHaveJSProperty('naturalWidth', 2048);
    }
  },
);

test(
  'rejects a 150 MB file and sends nothing',
  { tag: '@acceptance-06' },
  async ({ openPhone }) => {
    const { user, link, conversationId } = await createDirectChat();
    const phone = await openPhone(user, { link });

    await attachFile(phone, 'Choose a file', await createLargeFile('Footage.zip', 150_000_000));

    await expect(phone.app.getByText(/100 MB limit applies/)).toBeVisible();
    await phone.getButton('Cancel').click();
    await expect(phone.getButton('Send')).toBeDisabled();
    expect(await fetchBodies(user, conversationId)).toEqual([]);
  },
);

test('gives one message when an upload is cancelled and sent again', async ({ openPhone }) => {
  const { user, peer, link, conversationId } = await createDirectChat();
  const phone = await openPhone(user, { link });
  const removeThrottle = await throttleUploads(phone, 100_000);
  await sendFile(phone, 'Choose a file', createDocument());
  await phone.getText(/KB of 2\.4 MB$/).waitFor();
  await phone.getButton('Cancel upload').click();
  await phone.getText('Shot list.pdf').waitFor({ state: 'detached' });
  await removeThrottle();

  await sendFile(phone, 'Choose a file', createDocument());

  await expect(getSentStatuses(phone)).toHaveCount(1);
  expect(await fetchBodies(peer, conversationId)).toHaveLength(1);
});

test('delivers a document unchanged after a failed upload and Retry', async ({ openPhone }) => {
  const { user, peer, link } = await createDirectChat();
  const [phone, peerPhone] = await Promise.all(
    [user, peer].map(member => openPhone(member, { link })),
  );
  const file = createDocument();
  await phone.page.route(UPLOAD_URL, route => route.abort(), { times: 1 });
  await sendFile(phone, 'Choose a file', file);
  await phone.getText('Failed').waitFor();

  await phone.getButton('Retry').click();

  // The preview's document viewer is a browser download.
  const download = peerPhone.page.waitForEvent('download');
  await peerPhone.getButton(/^Shot list\.pdf/).click();
  const sharedBytes = await readFile(await (await download).path());
  expect(sharedBytes.equals(file.buffer)).toBe(true);
});

test('scrolls a second pick into view', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await attachFile(phone, 'Choose a file', Array(2).fill(createDocument('First.pdf', 9000)));
  await phone.getText('First.pdf').first().waitFor();

  await attachFile(phone, 'Choose a file', createDocument('Second.pdf', 9000));

  await expect(phone.getText('Second.pdf')).toBeInViewport();
});

test('sends two picks as one album, whose photos the viewer swipes through', async ({
  openPhone,
}) => {
  const { user, peer, link } = await createDirectChat();
  const [phone, peerPhone] = await Promise.all(
    [user, peer].map(member => openPhone(member, { link })),
  );
  const photo = await createPhoto({ width: 400, height: 300 });
  await attachFile(phone, 'Photo library', Array(4).fill(photo));
  await attachFile(phone, 'Photo library', Array(2).fill(photo));
  await phone.getButton('Remove attachment').nth(5).waitFor();
  await phone.getButton('Send').click();
  await peerPhone.getText('+3').waitFor();
  await peerPhone.getButton('Open photo').first().click();
  await getViewerPhoto(peerPhone).first().hover();

  await swipeLeft(peerPhone);

  await expect(peerPhone.getText('2 of 6')).toBeVisible();
});

test('shows Close when a photo is deleted while the viewer’s header is hidden', async ({
  openPhone,
}) => {
  const { user, link, conversationId } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await sendFile(phone, 'Photo library', await createPhoto({ width: 400, height: 300 }));
  await getSentStatuses(phone).waitFor();
  await phone.getButton('Open photo').click();
  await getViewerPhoto(phone).click();
  await phone.getButton('Close').waitFor({ state: 'hidden' });
  const { messages } = await user.request(listMessagesEndpoint, {
    params: { conversationId },
    query: {},
  });

  await user.request(deleteMessageEndpoint, { params: { messageId: messages[0].id } });

  await expect(phone.getText('No longer available')).toBeVisible();
  await expect(phone.getButton('Close')).toBeVisible();
});

test('zooms into a photo on a pinch', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link, hasTouch: true });
  await disablePageZoom(phone);
  await sendFile(phone, 'Photo library', await createPhoto({ width: 800, height: 600 }));
  await getSentStatuses(phone).waitFor();
  await phone.getButton('Open photo').click();
  // Unlike raw touch events, `hover` waits until the new screen's DoubleTapGuard has gone.
  await getViewerPhoto(phone).hover();
  const getImageWidth = async () => (await getViewerPhoto(phone).boundingBox()).width;
  const fittedWidth = await getImageWidth();

  await performPinch(phone);

  await expect.poll(getImageWidth).toBeGreaterThan(1.5 * fittedWidth);
});

test('shows a saved avatar in a teammate’s chat list', async ({ openPhone }) => {
  const { user, peer } = await createDirectChat();
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  await phone.getText(user.email).click();

  await phone.getButton('Add a photo').click();
  await pickFile(phone, 'Photo library', await createPhoto({ width: 600, height: 600 }));
  await phone.getButton('Change photo').waitFor();
  await phone.getButton('Save').click();

  await expect(phone.getText('Profile saved')).toBeVisible();
  const peerPhone = await openPhone(peer);
  const avatar = peerPhone.getButton(/Robin Ashby/).locator('img');
  await expect(avatar).toHaveJSProperty('naturalWidth', 600);
});
