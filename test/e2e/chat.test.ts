import { fetchBodies, fetchConversation } from '../factories/chat';
import { getSentStatuses } from './support/attachments';
import {
  createDirectChat,
  disableLongTimers,
  getComposer,
  openMessageMenu,
  postMessages,
  scrollToOldest,
  sendMessage,
  setForeground,
  swipeToReply,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { dumpSavedDatabase, expireAccessToken } from './support/phone-storage';

const createBodies = count => Array.from({ length: count }, (_, index) => `message ${index + 1}`);

test(
  'sends a message written in airplane mode exactly once',
  { tag: '@acceptance-04' },
  async ({ openPhone }) => {
    const { user, peer, conversationId, link } = await createDirectChat();
    const phone = await openPhone(user, { link });
    const peerPhone = await openPhone(peer, { link });
    await expect(phone.getText('Say hello to Kai Moreno.')).toBeVisible();
    await phone.setAirplaneMode(true);

    await sendMessage(phone, 'hello');
    await expect(phone.getText('Pending')).toBeVisible();
    await phone.setAirplaneMode(false);

    await expect(getSentStatuses(phone)).toHaveCount(1);
    await expect(phone.getText('hello')).toHaveCount(1);
    await expect(peerPhone.getText('hello')).toHaveCount(1);
    expect(await fetchBodies(peer, conversationId)).toEqual(['hello']);
  },
);

test('lets two people chat', async ({ openPhone }) => {
  const { user, peer, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  const peerPhone = await openPhone(peer);
  await peerPhone.getText('Robin Ashby').waitFor();

  await sendMessage(phone, 'Is the render done?');
  await peerPhone.getButton(/^Robin Ashby, 1 unread/).click();
  await sendMessage(peerPhone, 'Nearly');

  await expect(phone.getText('Nearly')).toBeVisible();
});

/** Both users have the conversation open. Its only message is the peer's. */
async function openOnBothPhones(openPhone, body) {
  const { user, peer, conversationId, link } = await createDirectChat();
  await postMessages(peer, conversationId, [body]);
  return { peerPhone: await openPhone(peer, { link }), phone: await openPhone(user, { link }) };
}

test('shows the typing indicator of a peer who has read the message', async ({ openPhone }) => {
  const { phone, peerPhone } = await openOnBothPhones(openPhone, 'Lunch at one?');
  await peerPhone.app.getByLabel(/^Sent at .*, read$/).waitFor();

  await getComposer(phone).fill('Make it two');

  await expect(peerPhone.getText('Typing…')).toBeVisible();
});

test('quotes a swiped message on the other phone', async ({ openPhone }) => {
  const { phone, peerPhone } = await openOnBothPhones(openPhone, 'Lunch at one?');

  await swipeToReply(phone, 'Lunch at one?');
  await sendMessage(phone, 'Make it two');

  await expect(peerPhone.getButton('You Lunch at one?')).toBeVisible();
});

test('jumps to the original of a quote at the start of the loaded page', async ({ openPhone }) => {
  const { user, conversationId, link } = await createDirectChat();
  await postMessages(user, conversationId, [...createBodies(40), 'Lunch at one?']);
  const replyToId = (await fetchConversation(user, conversationId)).lastMessage.id;
  await postMessages(user, conversationId, Array(45).fill('later'));
  await postMessages(user, conversationId, ['Make it two'], { replyToId });
  const phone = await openPhone(user, { link });
  await phone.getButton('You Lunch at one?').waitFor();
  await disableLongTimers(phone);

  await phone.getButton('You Lunch at one?').click();

  // This row belongs to the older page, which the jump loads.
  await phone.getText('message 36').waitFor();
  await expect(phone.app.getByTestId('message-highlight')).toBeInViewport({ ratio: 1 });
});

test('merges an offline reaction with a concurrent edit', async ({ openPhone }) => {
  const { phone, peerPhone } = await openOnBothPhones(openPhone, 'Make it two');
  await phone.getText('Make it two').waitFor();

  await phone.setAirplaneMode(true);
  await openMessageMenu(phone, 'Make it two');
  await phone.getButton('React with 👍').dblclick();
  await openMessageMenu(peerPhone, 'Make it two');
  await peerPhone.getButton('Edit').click();
  await getComposer(peerPhone).fill('Make it half past two');
  await peerPhone.getButton('Save edit').click();
  await phone.setAirplaneMode(false);

  await expect(phone.getText('Make it half past two')).toBeVisible();
  await expect(peerPhone.getButton('Reactions: 👍 1')).toBeVisible();
});

test('returns from the background to the first unread message, and reads only what is on screen', async ({
  openPhone,
}) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  await postMessages(user, conversationId, ['Any news?']);
  const phone = await openPhone(user, { link });
  await phone.getText('Any news?').waitFor();
  const fetchUnreadCount = async () => (await fetchConversation(user, conversationId)).unreadCount;
  await setForeground(phone, false);
  await phone.setAirplaneMode(true);
  await postMessages(peer, conversationId, createBodies(60));

  await setForeground(phone, true);
  await phone.setAirplaneMode(false);

  await expect(phone.getText('60 unread')).toBeInViewport();
  await expect.poll(fetchUnreadCount).toBeLessThan(60);
  expect(await fetchUnreadCount()).toBeGreaterThan(40);
});

test('deletes a message on the phone of its recipient', async ({ openPhone }) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  await postMessages(user, conversationId, ['Wrong chat, sorry']);
  const phone = await openPhone(user, { link });
  const peerPhone = await openPhone(peer, { link });
  await peerPhone.getText('Wrong chat, sorry').waitFor();

  await openMessageMenu(phone, 'Wrong chat, sorry');
  await phone.getButton('Delete for everyone').click();
  await phone.confirmAction('Delete for everyone');

  await expect(peerPhone.getText('Message deleted')).toBeVisible();
  await expect(peerPhone.app.getByText('Wrong chat, sorry')).toHaveCount(0);
});

test('sends its outbox after a cold start offline with an expired access token', async ({
  openPhone,
}) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  await postMessages(peer, conversationId, ['Are you there?']);
  const phone = await openPhone(user, { link });
  await phone.getText('Are you there?').waitFor();
  await phone.setAirplaneMode(true);
  for (const text of ['one', 'two', 'three']) await sendMessage(phone, text);
  await expect.poll(() => dumpSavedDatabase(phone)).toMatch(/body\W+three/);
  await expireAccessToken(phone);
  await phone.page.reload();
  await phone.getText('Kai Moreno').click();
  await phone.getText('Are you there?').waitFor();

  await phone.setAirplaneMode(false);

  await expect(getSentStatuses(phone)).toHaveCount(3);
  expect(await fetchBodies(peer, conversationId)).toEqual([
    'Are you there?',
    'one',
    'two',
    'three',
  ]);
});

/** Opens a conversation at its unread divider, and resolves once a further message is stored. */
async function receiveAtDivider(openPhone, unreadCount) {
  const { user, peer, conversationId } = await createDirectChat();
  await postMessages(peer, conversationId, createBodies(unreadCount));
  const phone = await openPhone(user);
  await phone.getButton(new RegExp(`^Kai Moreno, ${unreadCount} unread`)).click();
  await phone.getButton('Jump to latest').waitFor();
  await postMessages(peer, conversationId, ['newest']);
  await expect.poll(() => dumpSavedDatabase(phone)).toContain('newest');
  return phone;
}

// The larger count is more than the list loads at once.
for (const unreadCount of [30, 60]) {
  test(`stays at the divider of ${unreadCount} unread messages when one arrives`, async ({
    openPhone,
  }) => {
    const phone = await receiveAtDivider(openPhone, unreadCount);

    await expect(phone.getText(`${unreadCount} unread`)).toBeInViewport();
  });

  test(`jumps past ${unreadCount} unread messages to the latest`, async ({ openPhone }) => {
    const phone = await receiveAtDivider(openPhone, unreadCount);

    await phone.getButton('Jump to latest').click();

    await expect(phone.getText('newest')).toBeInViewport();
    await expect(phone.getButton('Jump to latest')).toBeHidden();
  });
}

test('loads an older page without moving the visible messages', async ({ openPhone }) => {
  const { user, conversationId } = await createDirectChat();
  await postMessages(user, conversationId, createBodies(80));
  const phone = await openPhone();
  // The download for search would otherwise store the older page first.
  await phone.page.route(/\/messages\?.*limit=\d{3}/, route => route.abort());
  await phone.page.goto(`${phone.page.url()}?login=${user.email}`);
  await phone.getText('Kai Moreno').click();
  await expect(phone.getText('message 79')).toBeInViewport();

  const olderPageRoutes = [];
  await phone.page.route(/\/messages\?.*limit=\d{2}\b/, route => olderPageRoutes.push(route));
  await scrollToOldest(phone, 'message 30');
  await expect.poll(() => olderPageRoutes.length).toBeGreaterThan(0);
  const getPosition = async () => (await phone.getText('message 32').boundingBox()).y;
  const positionBefore = await getPosition();

  await olderPageRoutes[0].continue();

  await expect(phone.getText('message 28')).toBeAttached();
  await expect.poll(getPosition).toBe(positionBefore);
});

test('keeps the newest message in view through a burst and a growing composer', async ({
  openPhone,
}) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  // Messages that precede the socket would open at the unread divider.
  await sendMessage(phone, 'Hello');
  await phone.app.getByLabel(/^Sent at /).waitFor();

  await postMessages(peer, conversationId, createBodies(30));
  await expect(phone.getText('message 30')).toBeInViewport({ ratio: 1 });
  await getComposer(phone).fill('one\ntwo\nthree\nfour\nfive');

  await expect(phone.getText('message 30')).toBeInViewport({ ratio: 1 });
});
