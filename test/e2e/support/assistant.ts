import { updateAccountEndpoint } from '@wardroom/contracts/account';
import { expect } from './fixtures';
import { createUser } from './stack';

/** The start and the end of the dev stand-in's reply. */
export const REPLY_START = 'stand-in';
export const REPLY_END = /on this computer with OCR\.$/;

export async function createConsentingUser() {
  const user = await createUser();
  await user.request(updateAccountEndpoint, { body: { hasAiConsent: true } });
  return user;
}

export function openAssistant(phone) {
  return phone.getButton(/^Assistant/).click();
}

/** Acks each question in place of the server. The returned function sends its further events. */
export async function interceptQuestions({ page, getButton }) {
  let sendReplyEvent;
  await page.routeWebSocket('**/socket', socket => {
    const server = socket.connectToServer();
    socket.onMessage(frame => {
      const { type, clientId } = JSON.parse(frame);
      if (type !== 'ai.ask') return server.send(frame);
      sendReplyEvent = event => socket.send(JSON.stringify({ ...event, clientId }));
      sendReplyEvent({ type: 'message.ack', id: clientId, createdAt: new Date() });
    });
  });
  // The route applies from the next page load.
  await getButton(/^Assistant/).waitFor();
  await page.reload();
  return async event => {
    await expect.poll(() => sendReplyEvent).toBeDefined();
    sendReplyEvent(event);
  };
}
