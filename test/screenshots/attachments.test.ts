import {
  attachFile,
  getSentStatuses,
  pickFile,
  sendFile,
  throttleUploads,
  UPLOAD_URL,
} from '../e2e/support/attachments';
import { createDirectChat, createGroupChat, getComposer } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import {
  createDocument,
  createLargeFile,
  createPhoto,
  createVideo,
} from '../e2e/support/media-files';
import { createUser } from '../e2e/support/stack';
import { createAnimatedGif, MP4_BYTES } from '../factories/attachment-files';
import { captureScreen, captureWithText } from './capture';

const ORIGINAL_URL = /\/content\/original/;
const DOWNLOAD_URL = /\/content\/(original|thumbnail)/;
const LONG_FILE_NAME = 'Render budget for the second quarter, with revisions.xlsx';

test('captures the picker', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await phone.panel.getByLabel('Deny camera access').check();
  await phone.getButton('Attach').click();
  await captureWithText(phone, 'Take a photo', 'attachments-picker');

  await phone.getButton('Take a photo').click();
  await captureWithText(phone, 'Camera access is off', 'attachments-camera-denied');

  const corruptPhoto = { ...createDocument('IMG_2041.jpg'), mimeType: 'image/jpeg' };
  await pickFile(phone, 'Choose from library', corruptPhoto);
  await captureWithText(phone, 'Can’t open this file', 'attachments-unreadable');
  await phone.getButton('Cancel').click();

  await attachFile(phone, 'Choose a file', await createLargeFile('Raw footage.zip', 150_000_000));
  await captureWithText(phone, 'This file is too large', 'attachments-too-large');
  await phone.getButton('Cancel').click();

  await attachFile(phone, 'Photo library', await createPhoto({ width: 400, height: 300 }));
  await phone.getButton('Remove attachment').waitFor();
  await attachFile(phone, 'Choose a file', createDocument(LONG_FILE_NAME));
  await captureWithText(phone, /revisions\.xlsx$/, 'attachments-draft');

  const documents = Array.from({ length: 20 }, (_, index) =>
    createDocument(`Page ${index + 1}.pdf`, 9000),
  );
  await attachFile(phone, 'Choose a file', documents);
  await captureWithText(phone, 'That’s too many at once', 'attachments-too-many');
});

test('captures uploads', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await phone.page.route(UPLOAD_URL, route => route.abort(), { times: 1 });
  await sendFile(phone, 'Choose a file', createDocument());
  await captureWithText(phone, 'Failed', 'attachments-upload-failed');

  await throttleUploads(phone, 20_000);
  await sendFile(phone, 'Photo library', await createPhoto());
  await captureWithText(phone, /KB of/, 'attachments-upload-photo');

  await phone.getButton('Cancel upload').click();
  await phone.getButton('Retry').click();
  await captureWithText(phone, /KB of 2\.4 MB/, 'attachments-upload-document');

  await phone.setAirplaneMode(true);
  await sendFile(phone, 'Photo library', await createPhoto({ width: 1600, height: 1200 }));
  await captureWithText(phone, 'Pending', 'attachments-upload-offline');
});

test('captures sent and received files', async ({ openPhone }) => {
  const { user, peer } = await createDirectChat();
  const { link } = await createGroupChat(user, [peer], 'Launch crew');
  const [phone, peerPhone] = await Promise.all(
    [user, peer].map(member => openPhone(member, { link })),
  );
  await getComposer(peerPhone).fill('Final frame is out');
  await sendFile(peerPhone, 'Photo library', await createPhoto({ width: 2048, height: 1280 }));
  await phone.getButton('Open photo').waitFor();
  await sendFile(phone, 'Photo library', await createPhoto({ width: 1200, height: 1600 }));
  await expect(getSentStatuses(phone)).toHaveCount(1);
  await captureScreen(phone, 'attachments-photos');

  await phone.getButton('Open photo').first().click();
  await expect(phone.getButton('Share')).toBeEnabled();
  await captureScreen(phone, 'attachments-viewer-photo');
  await phone.page.mouse.dblclick(240, 440);
  await captureScreen(phone, 'attachments-viewer-zoomed');
  await phone.page.mouse.click(200, 400);
  await expect(phone.getButton('Share')).toBeHidden();
  await captureScreen(phone, 'attachments-viewer-without-header');
  await phone.page.mouse.click(200, 400);
  await phone.getButton('Close').click();

  await sendFile(peerPhone, 'Photo library', await createVideo(peerPhone));
  await sendFile(peerPhone, 'Choose a file', createDocument());
  await phone.getText('Shot list.pdf').waitFor();
  await sendFile(phone, 'Choose a file', createDocument(LONG_FILE_NAME, 86_000));
  await captureWithText(phone, /^86 KB/, 'attachments-video-and-documents');

  await phone.getButton('Play video').click();
  await expect(phone.getButton('Share')).toBeEnabled();
  await captureScreen(phone, 'attachments-viewer-video');
});

test('captures videos that cannot be played or are slow to compress', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await sendFile(phone, 'Photo library', {
    name: 'Clip.mp4',
    mimeType: 'video/mp4',
    buffer: MP4_BYTES,
  });
  await getSentStatuses(phone).waitFor();
  await captureScreen(phone, 'attachments-video-without-poster');

  await phone.getButton('Play video').click();
  await captureWithText(phone, 'Can’t play this video', 'attachments-viewer-unplayable');
  await phone.getButton('Close').click();

  const video = await createVideo(phone);
  // The preview's compressor draws the poster with this function.
  await phone.page.evaluate('void (createImageBitmap = () => new Promise(() => {}))');
  await attachFile(phone, 'Photo library', video);
  await captureWithText(phone, 'Preparing your video…', 'attachments-compressing');
});

test('captures an animated GIF', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  const buffer = await createAnimatedGif(480, 270);
  await sendFile(phone, 'Photo library', { name: 'Wave.gif', mimeType: 'image/gif', buffer });
  await getSentStatuses(phone).waitFor();
  await captureWithText(phone, 'GIF', 'attachments-gif');
});

test('captures downloads that are slow or fail', async ({ openPhone }) => {
  const { user, peer, link } = await createDirectChat();
  const [phone, peerPhone] = await Promise.all(
    [user, peer].map(member => openPhone(member, { link })),
  );
  await phone.page.route(DOWNLOAD_URL, route => route.abort());
  await sendFile(peerPhone, 'Photo library', await createPhoto({ width: 1600, height: 1200 }));
  await captureWithText(phone, /^Didn’t load/, 'attachments-thumbnail-failed');

  await phone.setAirplaneMode(true);
  await captureWithText(phone, 'Loads when you reconnect', 'attachments-thumbnail-offline');
  await phone.getButton('Open photo').click();
  await captureWithText(phone, 'You’re offline', 'attachments-viewer-offline');

  await phone.page.unroute(DOWNLOAD_URL);
  await phone.page.route(ORIGINAL_URL, route => route.abort());
  await phone.setAirplaneMode(false);
  await captureWithText(phone, 'That didn’t load', 'attachments-viewer-failed');

  await phone.setAirplaneMode(true);
  await captureWithText(phone, /Showing a preview/, 'attachments-viewer-offline-preview');

  const pendingRoute = new Promise(resolve => phone.page.route(ORIGINAL_URL, resolve));
  await phone.setAirplaneMode(false);
  await phone.app.getByRole('progressbar', { name: 'Downloading' }).waitFor();
  await captureScreen(phone, 'attachments-viewer-loading');

  await (await pendingRoute).fulfill({ status: 404 });
  await captureWithText(phone, 'No longer available', 'attachments-viewer-missing');

  await phone.getButton('Close').click();
  await sendFile(peerPhone, 'Choose a file', createDocument());
  await phone.getButton(/^Shot list/).click();
  await captureWithText(phone, '0 B of 2.4 MB', 'attachments-document-downloading');
});

test('captures the avatar picker', async ({ openPhone }) => {
  const user = await createUser({ displayName: 'Robin Ashby' });
  const phone = await openPhone(user);
  await phone.openTab('Settings');
  await phone.getText(user.email).click();
  const removeThrottle = await throttleUploads(phone, 1000);
  await phone.getButton('Add a photo').click();
  await pickFile(phone, 'Photo library', await createPhoto({ width: 600, height: 600 }));
  await captureWithText(phone, 'Uploading', 'attachments-avatar-uploading');

  await removeThrottle();
  await phone.getButton('Change photo').click();
  await captureWithText(phone, 'Remove photo', 'attachments-avatar-picker');
});
