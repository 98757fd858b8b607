import {
  deleteMessageEndpoint,
  editMessageEndpoint,
  hideMessageEndpoint,
  removeGroupMemberEndpoint,
  setReactionEndpoint,
} from '@wardroom/contracts/chat';
import { COLOR_GRADES } from '../../dev/seed/chat-files';
import { attachFile, getSentStatuses, sendFile, throttleUploads } from '../e2e/support/attachments';
import {
  createDirectChat,
  createGroupChat,
  disableLongTimers,
  getComposer,
  openMessageMenu,
  performLongPress,
  postMessages,
  sendMessage,
} from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { createUser } from '../e2e/support/stack';
import { createTeam } from '../e2e/support/teams';
import { fetchConversation } from '../factories/chat';
import { captureScreen, captureWithText } from './capture';

async function createCrew() {
  const [maya, priya, tomas, hana] = await Promise.all(
    ['Maya Lind', 'Priya Nair', 'Tomás Ortega', 'Hana Kim'].map(displayName =>
      createUser({ displayName }),
    ),
  );
  await createTeam({ owner: maya, members: [priya, tomas, hana] });
  return {
    maya,
    priya,
    tomas,
    hana,
    ...(await createGroupChat(maya, [priya, tomas, hana], 'Launch crew')),
  };
}

/** Resolves to the new message's id. */
async function postMessage(user, conversationId, body, fields) {
  await postMessages(user, conversationId, [body], fields);
  return (await fetchConversation(user, conversationId)).lastMessage.id;
}

function createGradeFiles() {
  return Promise.all(
    COLOR_GRADES.map(async ({ name, createContent }) => ({
      name,
      mimeType: 'image/jpeg',
      buffer: await createContent(),
    })),
  );
}

test('captures an album, reactions, a reply, an edit and mentions', async ({ openPhone }) => {
  const { maya, priya, tomas, hana, conversationId, link } = await createCrew();
  await postMessages(hana, conversationId, ['The client signed off the edit']);
  const senderPhone = await openPhone(priya, { link });
  await attachFile(senderPhone, 'Photo library', await createGradeFiles());
  await expect(senderPhone.getButton('Remove attachment')).toHaveCount(6);
  await getComposer(senderPhone).fill('Six grades to choose from');
  await captureScreen(senderPhone, 'messages-album-draft');
  await senderPhone.getButton('Send').click();
  await expect
    .poll(async () => (await fetchConversation(maya, conversationId)).lastMessage.body)
    .toBe('Six grades to choose from');
  await expect(getSentStatuses(senderPhone)).toHaveCount(1);
  const params = { messageId: (await fetchConversation(maya, conversationId)).lastMessage.id };
  for (const [member, emoji] of [
    [maya, '❤️'],
    [hana, '❤️'],
    [tomas, '👏'],
  ])
    await member.request(setReactionEndpoint, { params, body: { emoji } });

  const phone = await openPhone(maya, { link });
  await captureWithText(phone, '7 unread', 'messages-album');
  await phone.getButton(/^Reactions:/).click();
  await captureWithText(phone, 'Tap to remove', 'messages-reactions');
  await phone.page.mouse.click(20, 120);
  await openMessageMenu(phone, 'Six grades to choose from');
  await captureWithText(phone, 'Copy', 'messages-menu-album');
  await phone.getButton('Reply').click();
  await sendMessage(phone, 'The second one');
  await expect(getSentStatuses(phone)).toHaveCount(1);
  await openMessageMenu(phone, 'The second one');
  await captureWithText(phone, 'Edit', 'messages-menu');
  await phone.getButton('Edit').click();
  await getComposer(phone).fill('The second one, by a mile');
  await captureWithText(phone, 'Editing message', 'messages-edit');
  await phone.getButton('Save edit').click();

  await getComposer(senderPhone).pressSequentially('@');
  await captureWithText(senderPhone, 'Tomás Ortega', 'messages-mention-suggestions');
  await senderPhone.getButton('Mention Maya Lind').click();
  await getComposer(senderPhone).pressSequentially('shall I send it today?');
  await senderPhone.getButton('Send').click();
  await openMessageMenu(phone, '@Maya Lind shall I send it today?');
  await phone.getButton('Reply').click();
  await getComposer(senderPhone).fill('And');
  await captureWithText(phone, 'Priya Nair is typing…', 'messages-reply');
});

test('captures the upload and the deletion of an album', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  const removeThrottle = await throttleUploads(phone, 1000);
  await sendFile(phone, 'Photo library', (await createGradeFiles()).slice(0, 3));
  await phone.getButton('Cancel upload').waitFor();
  await captureScreen(phone, 'messages-album-uploading');

  await removeThrottle();
  await getSentStatuses(phone).waitFor();
  await performLongPress(phone.getButton('Open photo').first());
  await phone.getButton('Delete 3 items for everyone').click();
  await captureWithText(phone, /^Delete these 3 items/, 'messages-album-delete');
  await phone.confirmAction('Delete 3 items for everyone');
  await captureWithText(phone, '3 messages deleted', 'messages-album-deleted');
});

test('captures the deletion of one photo of an album', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await sendFile(phone, 'Photo library', (await createGradeFiles()).slice(0, 3));
  await getSentStatuses(phone).waitFor();

  await phone.getButton('Open photo').first().click();
  await captureWithText(phone, '1 of 3', 'messages-album-viewer');
  await phone.getButton('Delete').click();
  await captureWithText(phone, 'Delete this photo', 'messages-album-photo-delete');
  await phone.getButton('Delete for everyone').click();
  await phone.getText('Delete this photo').waitFor({ state: 'hidden' });
  await phone.confirmAction('Delete for everyone');
  await captureWithText(phone, 'Message deleted', 'messages-album-photo-deleted');
});

test('captures a jump to the original of a quote', async ({ openPhone }) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  const listShots = count =>
    Array.from({ length: count }, (_, index) => `Shot ${index + 1} has rendered`);
  await postMessages(user, conversationId, [...listShots(20), 'Which shots are left?']);
  const replyToId = (await fetchConversation(user, conversationId)).lastMessage.id;
  await postMessages(user, conversationId, listShots(130));
  await postMessages(peer, conversationId, ['None, by the look of it'], { replyToId });
  const phone = await openPhone(user, { link });
  await phone.getButton('You Which shots are left?').waitFor();
  await disableLongTimers(phone);

  await phone.getButton('You Which shots are left?').click();
  await expect(phone.app.getByTestId('message-highlight')).toBeInViewport();
  await captureScreen(phone, 'messages-quote-jump');
});

test('captures a read edit, a deleted original and typing', async ({ openPhone }) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  const replyToId = await postMessage(peer, conversationId, 'The review is at ten');
  const messageId = await postMessage(user, conversationId, 'See you', { replyToId });
  await user.request(editMessageEndpoint, {
    params: { messageId },
    body: { body: 'See you there' },
  });
  await peer.request(deleteMessageEndpoint, { params: { messageId: replyToId } });
  await postMessage(peer, conversationId, 'Make it eleven');
  const [phone, peerPhone] = await Promise.all(
    [user, peer].map(member => openPhone(member, { link })),
  );
  await phone.app.getByLabel(/edited, read$/).waitFor();
  await getComposer(peerPhone).fill('And');
  await captureWithText(phone, 'Typing…', 'messages-direct-typing');
});

test('captures a swipe to reply', async ({ openPhone }) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  await postMessages(user, conversationId, ['See you at ten']);
  await postMessages(peer, conversationId, ['Make it eleven']);
  const phone = await openPhone(user, { link });
  await phone.getText('Make it eleven').hover();

  // The drag starts beside the bubble, because in the browser a held swipe is also a long press.
  const { y } = await phone.getText('Make it eleven').boundingBox();
  await phone.page.mouse.move(220, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(380, y, { steps: 8 });
  await captureScreen(phone, 'messages-swipe');
});

test('captures a quote that cannot load offline', async ({ openPhone }) => {
  const { user, peer, conversationId } = await createDirectChat();
  await postMessage(peer, conversationId, 'Is this still right?', {
    replyToId: crypto.randomUUID(),
  });
  const phone = await openPhone(user);
  await phone.getText('Is this still right?').waitFor();
  await phone.setAirplaneMode(true);
  await phone.getText('Kai Moreno').click();
  await captureWithText(phone, 'Loads when you reconnect', 'messages-quote-offline');
});

test('captures the reaction of a former member', async ({ openPhone }) => {
  const { maya, priya, hana, conversationId, link } = await createCrew();
  const messageId = await postMessage(maya, conversationId, 'The client signed off the edit');
  for (const member of [priya, hana])
    await member.request(setReactionEndpoint, { params: { messageId }, body: { emoji: '👏' } });
  await maya.request(removeGroupMemberEndpoint, { params: { conversationId, userId: hana.id } });
  // The removal's system message would give the phone Hana's profile.
  const { lastMessage } = await fetchConversation(maya, conversationId);
  await maya.request(hideMessageEndpoint, { params: { messageId: lastMessage.id } });
  const phone = await openPhone(maya, { link });
  await phone.getButton(/^Reactions:/).click();
  await captureWithText(phone, 'Former member', 'messages-reactions-former-member');
});

test('captures disappearing messages', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await phone.getButton('Contact info').click();
  await phone.getText('Disappearing messages').click();
  await captureWithText(phone, '30 days', 'messages-expiry-options');
  await phone.getText('7 days').click();
  await phone.getText('30 days').waitFor({ state: 'hidden' });
  await captureWithText(phone, '7 days', 'messages-expiry-row');
  await phone.getButton('Back').click();
  await sendMessage(phone, 'The door code is 4821');
  await captureWithText(phone, /disappear after 7\sdays/, 'messages-expiry');
});

test('captures a late edit, a failed catch-up and a removal with an unsent message', async ({
  openPhone,
}) => {
  const { maya, priya, conversationId, link } = await createCrew();
  await postMessages(maya, conversationId, ['Is this still right?'], {
    replyToId: crypto.randomUUID(),
  });
  await postMessages(priya, conversationId, ['We deliver on Thursday']);
  const phone = await openPhone(priya, { link });
  await phone.page.route(/\/messages\/[\w-]+$/, route =>
    route.request().method() === 'PATCH'
      ? route.fulfill({
          status: 409,
          json: { error: { code: 'edit_window_expired', message: '' } },
        })
      : route.continue(),
  );
  await openMessageMenu(phone, 'We deliver on Thursday');
  await phone.getButton('Edit').click();
  await getComposer(phone).fill('We deliver on Friday');
  await phone.getButton('Save edit').click();
  await captureWithText(phone, /^Not edited/, 'messages-edit-reverted');

  await phone.setAirplaneMode(true);
  await postMessages(maya, conversationId, ['Thanks']);
  await phone.page.route(/\/changes\?/, route => route.abort());
  await phone.setAirplaneMode(false);
  await captureWithText(phone, /^Couldn’t get new messages/, 'messages-sync-failed');

  await phone.setAirplaneMode(true);
  await sendMessage(phone, 'I’ll bring the drives');
  await maya.request(removeGroupMemberEndpoint, { params: { conversationId, userId: priya.id } });
  await phone.setAirplaneMode(false);
  await captureWithText(phone, 'Delete chat', 'messages-removed');
});
