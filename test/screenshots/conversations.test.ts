import { TEST_LOGINS } from '../../dev/test-logins';
import { createDirectChat, disableLongTimers, postMessages } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { openConversationMenu, searchChats } from '../e2e/support/groups';
import { getStackUrls } from '../e2e/support/stack';
import { captureScreen, captureWithText } from './capture';

test('captures mute, pin and archive', async ({ openPhone }) => {
  const { user, peer, conversationId } = await createDirectChat();
  await postMessages(peer, conversationId, ['Are you free on Thursday?']);
  const phone = await openPhone(user);
  await openConversationMenu(phone, 'Kai Moreno');
  await captureWithText(phone, 'Archive', 'conversations-menu');
  await phone.getButton('Mute').click();
  await captureWithText(phone, 'For 8 hours', 'conversations-mute');
  await phone.getButton('For 8 hours').click();
  await openConversationMenu(phone, 'Kai Moreno');
  await phone.getButton('Archive').click();
  await captureWithText(phone, 'Chat archived', 'conversations-archive-row');
  await phone.getButton('Archived, 1 chat').click();
  await captureWithText(phone, 'Kai Moreno', 'conversations-archive');
  await phone.getText('Kai Moreno').click();
  await phone.getButton('Contact info').click();
  await captureWithText(phone, 'Unmute', 'conversations-contact-info-muted');
  await phone.getButton('Unarchive').click();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await captureWithText(phone, 'Nothing archived', 'conversations-archive-empty');
});

test('captures search and system messages', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await captureWithText(phone, 'Hana Kim left', 'conversations-list');
  await searchChats(phone, 'shot');
  await captureWithText(phone, 'Files', 'conversations-search');
  await phone.app.getByPlaceholder('Search chats').fill('hik');
  await captureWithText(phone, 'Hiking club', 'conversations-search-titles');
  await phone.getText('Hiking club').click();
  await captureWithText(phone, 'You changed the group photo', 'conversations-system-messages');
  await phone.getButton('Group info').click();
  await captureWithText(phone, 'Unmute', 'conversations-group-photo');
});

test('captures the conversation at a search result', async ({ openPhone }) => {
  const { user, peer, conversationId } = await createDirectChat();
  const updates = Array.from({ length: 20 }, (_, index) => `Shot ${index + 1} has rendered`);
  await postMessages(user, conversationId, updates);
  await postMessages(peer, conversationId, ['The client signed off the edit']);
  await postMessages(user, conversationId, updates);
  const phone = await openPhone(user);
  await searchChats(phone, 'signed off');
  await phone.getButton(/The client signed off/).waitFor();
  await disableLongTimers(phone);
  await phone.getButton(/The client signed off/).click();
  await expect(phone.app.getByTestId('message-highlight')).toBeInViewport();
  await captureScreen(phone, 'conversations-search-jump');
});

test('captures a search of an incomplete history', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route('**/messages?*', route => route.abort());
  await phone.page.goto(`${getStackUrls().previewUrl}?login=${TEST_LOGINS.maya.email}`);
  await searchChats(phone, 'render');
  await captureWithText(phone, /^Older messages are still/, 'conversations-search-incomplete');
  await phone.setAirplaneMode(true);
  await phone.app.getByPlaceholder('Search chats').fill('cake');
  await captureWithText(phone, 'Nothing found', 'conversations-search-incomplete-offline');
});

test('captures Contact info, its media and its search', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.getButton(/^Jonas Berg/).click();
  await phone.getButton('Contact info').click();
  await captureWithText(phone, 'Groups in common', 'conversations-contact-info');
  await phone.getButton(/^See all/).click();
  await captureScreen(phone, 'conversations-media');
  await phone.openTab('Files');
  await captureWithText(phone, 'No files', 'conversations-files-empty');
  for (let count = 0; count < 3; count++) await phone.getButton('Back').click();

  await phone.getButton(/^Priya Nair/).click();
  await phone.getButton('Contact info').click();
  await captureWithText(phone, /^Admin in/, 'conversations-contact-info-teammate');
  await phone.getButton(/^See all/).click();
  await captureScreen(phone, 'conversations-files');
  await phone.getButton('Back').click();
  await phone.getButton('Search').click();
  await captureScreen(phone, 'conversations-search-chat-prompt');
  await phone.app.getByPlaceholder('Search this chat').fill('story');
  await captureWithText(phone, 'Messages', 'conversations-search-chat');
});
