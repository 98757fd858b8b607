import { createDirectChat, getComposer, postMessages } from './support/chat';
import { expect, test } from './support/fixtures';

test('summarises only what was sent after the other side turned AI on', async ({ openPhone }) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  await postMessages(peer, conversationId, ['The door code is 4711']);
  const peerPhone = await openPhone(peer, { link });
  const phone = await openPhone(user, { link });
  await peerPhone.getButton('AI in this chat').click();
  await peerPhone.confirmAction('Turn on AI');
  await phone.getText(/^Kai Moreno turned on AI/).waitFor();
  await postMessages(peer, conversationId, ['The cut is approved']);

  await phone.getButton('AI in this chat').click();
  await phone.sheet.getByText('Summarise').click();
  await phone.getButton('Agree and continue').click();

  await phone.getButton('Copy').waitFor();
  const summary = phone.app.getByRole('dialog', { name: 'Summary' });
  await expect(summary).toContainText('The cut is approved');
  await expect(summary).not.toContainText('4711');
});

test('puts an improved draft in the composer without sending it', async ({ openPhone }) => {
  const { user, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await getComposer(phone).fill('see you at noon');

  await phone.getButton('Improve my draft').click();
  await phone.getButton('Agree and continue').click();
  await phone.getButton('Use as draft').click();

  await expect(getComposer(phone)).toHaveValue('See you at noon.');
});
