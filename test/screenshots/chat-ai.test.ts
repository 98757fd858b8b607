import { createDirectChat, getComposer, openMessageMenu, postMessages } from '../e2e/support/chat';
import { test } from '../e2e/support/fixtures';
import { createUserWithContacts } from '../e2e/support/groups';
import { captureScreen, captureWithText, openSeededPhone } from './capture';

test('captures a summary and a suggested reply', async ({ openPhone }) => {
  const phone = await openSeededPhone(openPhone);
  await phone.getText('Launch crew').click();
  await phone.getButton('AI in this chat').click();
  await captureWithText(phone, 'Turn off AI', 'chat-ai-menu');
  await phone.getButton('Turn off AI').click();
  await captureWithText(phone, 'Turn off AI in this chat?', 'chat-ai-turn-off');
  await phone.getButton('Cancel').click();
  await phone.getButton('AI in this chat').click();
  await phone.sheet.getByText('Summarise').click();
  await captureWithText(phone, 'Copy', 'chat-ai-summary');
  await phone.getButton('Draft a reply').click();
  await captureWithText(phone, 'Use as draft', 'chat-ai-reply');
});

test('captures AI in a direct chat', async ({ openPhone }) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  const phone = await openPhone(user, { link });
  await phone.getButton('AI in this chat').click();
  await captureWithText(phone, 'Turn on AI', 'chat-ai-turn-on');
  await phone.confirmAction('Turn on AI');
  await phone.getButton('AI in this chat').click();
  await phone.sheet.getByText('Summarise').click();
  await phone.getButton('Agree and continue').click();
  await captureWithText(phone, /^There’s nothing to read/, 'chat-ai-no-messages');
  await phone.sheet.getByText('Close').click();
  await phone.getButton('Back').click();

  await postMessages(peer, conversationId, ['The cut is approved.', '¿Lo enviamos el viernes?']);
  await phone.getText('¿Lo enviamos el viernes?').click();
  await getComposer(phone).fill('yes friday works');
  await captureWithText(phone, 'Summarise', 'chat-ai-unread');
  await openMessageMenu(phone, '¿Lo enviamos el viernes?');
  await captureWithText(phone, 'Translate', 'chat-ai-message-menu');
  await phone.getText('Translate').click();
  await captureWithText(phone, 'Done', 'chat-ai-translation');
  await phone.getButton('Done').click();
  await openMessageMenu(phone, 'The cut is approved.');
  await phone.getText('Report').click();
  await captureWithText(phone, 'Report this message', 'chat-report-message');
  await phone.getButton('Cancel').click();

  await phone.getButton('Improve my draft').click();
  await captureWithText(phone, 'Use as draft', 'chat-ai-improved-draft');
  await phone.getButton('Use as draft').click();
  await phone.setAirplaneMode(true);
  await phone.getButton('Improve my draft').click();
  await captureWithText(phone, 'Retry', 'chat-ai-offline');
});

test('captures the AI setting of a new group', async ({ openPhone }) => {
  const phone = await openPhone((await createUserWithContacts()).user);
  await phone.getButton('New group').click();
  await phone.app.getByRole('switch').click();
  await captureScreen(phone, 'chat-ai-new-group');
});
