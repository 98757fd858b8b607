import { createDirectChat, postMessages } from './support/chat';
import { expect, test } from './support/fixtures';
import { openConversationMenu, searchChats } from './support/groups';

test('archives a chat on all of the user’s devices', async ({ openPhone }) => {
  const { user } = await createDirectChat();
  const [phone, otherPhone] = [await openPhone(user), await openPhone(user)];
  await otherPhone.getButton(/^Kai Moreno/).waitFor();

  await openConversationMenu(phone, 'Kai Moreno');
  await phone.getButton('Archive').click();

  await expect(otherPhone.getButton('Archived, 1 chat')).toBeVisible();
  await expect(otherPhone.getButton(/^Kai Moreno/)).toBeHidden();
});

test('finds an old message offline and opens the chat at it', async ({ openPhone }) => {
  const { user, conversationId } = await createDirectChat();
  const laterBodies = Array.from({ length: 70 }, (_, index) => `Note ${index}`);
  await postMessages(user, conversationId, ['Meet at Café Marlow', ...laterBodies]);
  const phone = await openPhone(user);
  await searchChats(phone, 'marlow');
  await phone.getButton(/Café Marlow/).waitFor();
  await phone.setAirplaneMode(true);

  await phone.app.getByPlaceholder('Search chats').fill('CAFE');
  await phone.getButton(/Café Marlow/).click();

  await expect(phone.getText('Meet at Café Marlow')).toBeInViewport();
});

test('counts only unread messages on Jump to latest', async ({ openPhone }) => {
  const { user, peer, conversationId } = await createDirectChat();
  await postMessages(user, conversationId, ['Meet at Café Marlow', ...Array(30).fill('Read')]);
  await postMessages(peer, conversationId, Array(3).fill('Unread'));
  const phone = await openPhone(user);
  await searchChats(phone, 'marlow');

  await phone.getButton(/Café Marlow/).click();

  await expect(phone.getButton('Jump to latest').locator('..')).toHaveText('3');
});
