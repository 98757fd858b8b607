import {
  createConsentingUser,
  interceptQuestions,
  openAssistant,
  REPLY_END,
  REPLY_START,
} from './support/assistant';
import { getComposer, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { dumpSavedDatabase } from './support/phone-storage';
import { createUser } from './support/stack';

test('replies to the first question once the user consents', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await openAssistant(phone);

  await sendMessage(phone, 'Hello');
  await phone.getButton('Agree and continue').click();

  await expect(phone.getText(REPLY_END)).toBeInViewport();
});

test('keeps a question when the app is killed at the consent sheet', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await openAssistant(phone);
  await sendMessage(phone, 'Unsent question');
  await expect.poll(() => dumpSavedDatabase(phone)).toContain('unsentQuestion');

  await phone.page.reload();
  await openAssistant(phone);

  await expect(getComposer(phone)).toHaveValue('Unsent question');
});

test('completes a reply after a reconnection', async ({ openPhone }) => {
  const phone = await openPhone(await createConsentingUser());
  await openAssistant(phone);
  await sendMessage(phone, 'Hello');
  await phone.getText(REPLY_START).waitFor();

  await phone.setAirplaneMode(true);
  await phone.setAirplaneMode(false);

  await expect(phone.getButton('Copy reply')).toHaveCount(1);
  await expect(phone.getText(REPLY_END)).toHaveCount(1);
});

test('follows a reply that grows faster than the list can animate', async ({ openPhone }) => {
  const phone = await openPhone(await createConsentingUser());
  const sendReplyEvent = await interceptQuestions(phone);
  await openAssistant(phone);
  await sendMessage(phone, 'Hello');

  for (const lastLine of ['First part', 'Second part', 'Third part']) {
    await sendReplyEvent({ type: 'ai.delta', text: `${'Line\n\n'.repeat(30)}${lastLine}\n\n` });
    await phone.getText(lastLine).waitFor();
  }

  await expect(phone.getText('Third part')).toBeInViewport();
});
