import { createConsentingUser, openAssistant, REPLY_END, REPLY_START } from './support/assistant';
import { sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { createUser } from './support/stack';

test('the first question asks for consent, gets a reply and is counted', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await openAssistant(phone);

  await sendMessage(phone, 'Hello');
  await phone.getButton('Agree and continue').click();

  await expect(phone.getText(REPLY_END)).toBeInViewport();
  await expect(phone.getText('49 of 50 messages left today')).toBeVisible();
});

test('a reply that lost its connection is complete after reconnecting', async ({ openPhone }) => {
  const phone = await openPhone(await createConsentingUser());
  await openAssistant(phone);
  await sendMessage(phone, 'Hello');
  await phone.getText(REPLY_START).waitFor();

  await phone.setAirplaneMode(true);
  await phone.setAirplaneMode(false);

  await expect(phone.getButton('Copy reply')).toHaveCount(1);
  await expect(phone.getText(REPLY_END)).toHaveCount(1);
});
