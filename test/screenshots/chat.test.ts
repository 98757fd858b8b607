import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  MESSAGE_MAX_LENGTH,
  openDirectConversationEndpoint,
  removeGroupMemberEndpoint,
} from '@wardroom/contracts/chat';
import { blockUserEndpoint } from '@wardroom/contracts/discovery';
import { leaveTeamEndpoint } from '@wardroom/contracts/teams';
import { TEST_LOGINS } from '../../dev/test-logins';
import {
  createDirectChat,
  createGroupChat,
  getComposer,
  openMessageMenu,
  postMessages,
  scrollToOldest,
  sendMessage,
} from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { createUser } from '../e2e/support/stack';
import { createTeam } from '../e2e/support/teams';
import { captureScreen, captureWithText, openSeededPhone } from './capture';

async function captureLastMessage(phone, text, name) {
  await captureScreen(phone, name, { scrollTarget: phone.getText(text) });
}

test('captures Chats', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await captureWithText(phone, 'Launch crew', 'chat-list');
  await phone.setAirplaneMode(true);
  await captureWithText(phone, 'You’re offline', 'chat-list-offline');

  // The phone stays offline, so that the seed gets neither the message nor the read marker.
  await phone.getText('Launch crew').click();
  await sendMessage(phone, 'Sending it to the client');
  await captureLastMessage(phone, 'Pending', 'chat-conversation-offline');
  await phone.getButton('Back').click();
  await phone.getText('Family').click();
  await getComposer(phone).fill('I can bring the candles');
  await phone.getButton('Back').click();
  await captureWithText(phone, 'Draft:', 'chat-list-draft');

  await phone.getButton('Search chats').click();
  await phone.app.getByPlaceholder('Search chats').fill('na');
  await captureWithText(phone, 'Hana Kim', 'chat-list-search');
  await phone.app.getByPlaceholder('Search chats').fill('Zelda');
  await captureWithText(phone, 'Nothing found', 'chat-list-no-match');
});

test('captures long and right-to-left names', async ({ openPhone }) => {
  const user = await createUser();
  const layla = await createUser({ displayName: 'ليلى حداد' });
  const maximiliana = await createUser({ displayName: 'Maximiliana-Wilhelmina Featherstonehaugh' });
  await createTeam({ owner: user, members: [layla, maximiliana] });
  for (const [peer, body] of [
    [layla, 'شكراً، وصلت الملفات'],
    [maximiliana, 'Could you look at the new cut before the review?'],
  ]) {
    const { id } = await user.request(openDirectConversationEndpoint, {
      body: { peerId: peer.id },
    });
    await postMessages(peer, id, [body]);
  }
  const { conversationId } = await createGroupChat(user, [layla, maximiliana], 'فريق الإنتاج');
  await postMessages(maximiliana, conversationId, ['Is everyone in?']);
  await postMessages(layla, conversationId, ['Yes, all here']);

  const phone = await openPhone(user);
  await phone.getButton(/2 unread/).waitFor();
  await captureScreen(phone, 'chat-list-names');
  await phone.getText('فريق الإنتاج').click();
  await captureWithText(phone, 'Is everyone in?', 'chat-conversation-names');
});

test('captures a seeded conversation', async ({ openPhone }) => {
  const phone = await openSeededPhone(openPhone);
  await phone.getButton(/^Launch crew/).click();
  await captureLastMessage(phone, 'Final frame is out', 'chat-conversation-group');
});

test('captures the top of a long conversation', async ({ openPhone }) => {
  const { user, conversationId } = await createDirectChat();
  await postMessages(
    user,
    conversationId,
    Array.from({ length: 60 }, (_, index) => `Shot ${index + 1} has rendered`),
  );
  const phone = await openPhone(user);
  await phone.getText('Kai Moreno').click();
  await expect(phone.getText('Shot 59 has rendered')).toBeInViewport();
  await phone.page.route(/\/messages\?/, route => route.abort());
  await scrollToOldest(phone, 'Older messages didn’t load.');
  await captureScreen(phone, 'chat-conversation-older-failed');
});

test('captures Chats without conversations', async ({ openPhone }) => {
  const user = await createUser();
  const phone = await openPhone(user);
  await captureWithText(phone, 'No conversations yet', 'chat-list-empty');

  await phone.page.route('**/server/conversation-versions', () => undefined);
  await phone.page.goto(`${phone.page.url()}?login=${user.email}`);
  await expect(phone.app.getByRole('progressbar')).toBeVisible();
  await captureScreen(phone, 'chat-list-loading');

  await phone.page.route('**/server/conversation-versions', route => route.abort());
  await phone.page.reload();
  await captureWithText(phone, 'That didn’t load', 'chat-list-error');
});

test('captures a direct conversation', async ({ openPhone }) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await captureWithText(phone, 'Say hello to Kai Moreno.', 'chat-conversation-empty');

  await postMessages(peer, conversationId, [
    'Morning!',
    'صباح الخير يا فريق، انتهى تصيير اللقطة الأخيرة وهي جاهزة للمراجعة',
    'The client’s notes are at example.com/notes. Could you look at them before the review?',
  ]);
  for (const text of [
    'On it',
    'Wrong chat',
    'Shot 12 needs another pass, but the rest is ready 🎬',
  ])
    await sendMessage(phone, text);
  await openMessageMenu(phone, 'Wrong chat');
  await captureWithText(phone, 'Copy', 'chat-message-menu');
  await phone.getButton('Delete for everyone').click();
  await captureWithText(phone, 'Delete this message for everyone?', 'chat-message-delete');
  await phone.confirmAction('Delete for everyone');
  await captureWithText(phone, 'Message deleted', 'chat-conversation');

  await getComposer(phone).fill(
    'A long note about the edit. '.repeat(200).slice(0, MESSAGE_MAX_LENGTH - 40),
  );
  await captureWithText(phone, /\/ 4,000/, 'chat-composer-counter');

  await getComposer(phone).fill('Lunch with the client');
  await phone.getButton('Attach').click();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Photo library').click();
  await (await fileChooser).setFiles('dev/samples/receipt-bistro-eur.jpg');
  await phone.getButton('Remove attachment').waitFor();
  await captureScreen(phone, 'chat-composer-attachment');

  await phone.page.route('**/server/attachments', route => route.abort());
  await phone.getButton('Send').click();
  await peer.request(blockUserEndpoint, { params: { userId: user.id } });
  await sendMessage(phone, 'Did that arrive?');
  await captureLastMessage(phone, 'You can’t message this person.', 'chat-conversation-failed');
});

test('captures a group conversation', async ({ openPhone }) => {
  const { user, peer } = await createDirectChat();
  const name = 'Post-production and final delivery crew';
  const { conversationId } = await createGroupChat(peer, [user], name);
  await postMessages(user, conversationId, ['How did the night go?']);
  await postMessages(
    peer,
    conversationId,
    Array.from({ length: 24 }, (_, index) => `Shot ${index + 1} has rendered`),
  );
  const phone = await openPhone(user);
  await phone.app.getByRole('button', { name: /24 unread/ }).click();
  await captureWithText(phone, '24 unread', 'chat-conversation-unread');

  await user.request(blockUserEndpoint, { params: { userId: peer.id } });
  await sendMessage(phone, 'Thanks, everyone');
  await captureWithText(phone, 'Show', 'chat-conversation-collapsed');

  await peer.request(removeGroupMemberEndpoint, { params: { conversationId, userId: user.id } });
  await captureWithText(phone, 'This chat isn’t available', 'chat-conversation-unavailable');
});

test('captures the notices that replace the composer', async ({ openPhone }) => {
  const { user, peer, team, conversationId, link } = await createDirectChat();
  await postMessages(peer, conversationId, ['That’s my last day done. Thanks for everything!']);
  await postMessages(user, conversationId, ['Good luck at the new studio']);
  const phone = await openPhone(user, { link });
  await expect(getComposer(phone)).toBeVisible();

  await peer.request(leaveTeamEndpoint, { params: { teamId: team.id } });
  await captureWithText(phone, 'Send request', 'chat-conversation-request-required');
  await phone.getButton('Send request').click();
  await phone.sheet.getByRole('button', { name: 'Send request' }).click();
  await captureWithText(phone, /^Request pending/, 'chat-conversation-request-pending');
  await user.request(blockUserEndpoint, { params: { userId: peer.id } });
  await captureWithText(phone, 'Unblock', 'chat-conversation-blocked');
  await peer.request(deleteAccountEndpoint);
  await expect(phone.getText(/^That’s my last day/)).toBeHidden();
  await captureWithText(phone, 'Deleted account', 'chat-conversation-deleted-account');
});

test('captures a conversation that is not stored yet', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone();
  const url = `${phone.page.url()}?${new URLSearchParams({ login: user.email, link })}`;

  await phone.page.route(/server\/conversation/, () => undefined);
  await phone.page.goto(url);
  await expect(phone.getButton('Back')).toBeVisible();
  await captureScreen(phone, 'chat-conversation-loading');

  await phone.page.route(/server\/conversation/, route => route.abort());
  await phone.page.goto(url);
  await captureWithText(phone, 'That didn’t load', 'chat-conversation-error');
});
