import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { expect } from '@playwright/test';
import { createGroupEndpoint, openDirectConversationEndpoint } from '@wardroom/contracts/chat';
import { SOCKET_PATH } from '@wardroom/contracts/common';
import { WebSocket } from 'ws';
import { createUser, getStackUrls } from './stack';
import { createTeam } from './teams';

const LONG_PRESS_DURATION_MS = 700;

/** Two new teammates and their direct conversation. `link` opens it in the app. */
export async function createDirectChat() {
  const user = await createUser({ displayName: 'Robin Ashby' });
  const peer = await createUser({ displayName: 'Kai Moreno' });
  const team = await createTeam({ owner: user, members: [peer] });
  const { id } = await user.request(openDirectConversationEndpoint, { body: { peerId: peer.id } });
  return { user, peer, team, ...describeConversation(id) };
}

export async function createGroupChat(admin, members, name) {
  const body = { name, memberIds: members.map(({ id }) => id) };
  return describeConversation((await admin.request(createGroupEndpoint, { body })).id);
}

function describeConversation(conversationId) {
  return { conversationId, link: `wardroom://conversations/${conversationId}` };
}

/** Sends each body as `user` without a browser, and resolves after the last ack. */
export async function postMessages(user, conversationId, bodies, fields) {
  for (const body of bodies) {
    const socket = new WebSocket(getStackUrls().serverUrl.replace('http', 'ws') + SOCKET_PATH);
    const sendEvent = event => socket.send(JSON.stringify(event));
    await once(socket, 'open');
    sendEvent({ type: 'auth', accessToken: user.accessToken });
    for await (const [frame] of on(socket, 'message')) {
      const { type, code } = JSON.parse(frame);
      if (type === 'error') throw new Error(`message.send failed with code ${code}`);
      if (type === 'message.ack') break;
      if (type === 'ready')
        sendEvent({
          type: 'message.send',
          clientId: randomUUID(),
          conversationId,
          body,
          ...fields,
        });
    }
    socket.close();
  }
}

export function getComposer(phone) {
  return phone.app.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(phone, text) {
  await getComposer(phone).fill(text);
  await phone.getButton('Send').click();
}

export function performLongPress(locator) {
  return locator.click({ delay: LONG_PRESS_DURATION_MS });
}

export function openMessageMenu(phone, text) {
  return performLongPress(phone.getText(text));
}

/** Scrolls to the top of the list, until it has loaded the row with `oldestText`. */
export async function scrollToOldest(phone, oldestText) {
  await phone.app.hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1000);
    await expect(phone.getText(oldestText)).toBeInViewport({ timeout: 500, ratio: 1 });
  }).toPass();
}

export async function swipeToReply(phone, text) {
  const { x, y } = await phone.getText(text).boundingBox();
  await phone.page.mouse.move(x + 20, y + 10);
  await phone.page.mouse.down();
  // Each step waits for a frame, and in the browser a slow swipe is also a long press.
  await phone.page.mouse.move(x + 260, y + 10, { steps: 2 });
  await phone.page.mouse.up();
}

export function setForeground({ page }, isForeground) {
  return page.evaluate(`
    Object.defineProperty(document, 'hidden', { value: ${!isForeground}, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'))`);
}

/** Drops the page's later timers of 1 s or more, so that a jump and its highlight never end. */
export function disableLongTimers({ page }) {
  return page.evaluate(() => {
    const startTimer = setTimeout;
    globalThis.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= 1000 ? 0 : startTimer(callback, delayMs, ...args);
  });
}
