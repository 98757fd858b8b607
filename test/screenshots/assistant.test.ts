import { TEST_LOGINS } from '../../dev/test-logins';
import {
  createConsentingUser,
  interceptQuestions,
  openAssistant,
  REPLY_END,
  REPLY_START,
} from '../e2e/support/assistant';
import { openMessageMenu, sendMessage } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import { createUser } from '../e2e/support/stack';
import { captureScreen, captureWithText } from './capture';

const MARKDOWN_REPLY = `## Restart the render service
1. Sign in to \`render-01\`
2. Check the queue **first**
   - Pause *running* jobs
   - Tell their owners

\`\`\`sh
sudo systemctl restart render-worker.service --no-block
\`\`\`
> A restart takes about a minute.

See [the runbook](https://example.com/runbook) if it`;

const TABLE_REPLY = ` fails.

| Computer | vCPUs | Use |
| --- | --- | --- |
| **render-01** | 16 | Overnight renders and the weekly export |
| build-02 | 8 | Builds |`;

const TASK_LIST_REPLY = `

- [x] Ask R&amp;D about 2*3*4
- [ ] Restart it

| GPU | OK |
| --- | --- |
| W | YES |`;

function overrideStatus({ page }, fields) {
  return page.route('**/assistant', async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

test('captures the first use', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await openAssistant(phone);
  await captureWithText(phone, 'How can I help?', 'assistant-empty');
  await phone.getButton(/^Explain/).click();
  await captureWithText(phone, 'Use the AI model?', 'assistant-consent');
  await phone.getButton('Agree and continue').click();
  await captureWithText(phone, REPLY_END, 'assistant-stand-in');

  await sendMessage(phone, 'And in one sentence?');
  await expect(phone.getText(REPLY_START)).toHaveCount(2);
  await phone.getButton('Stop').click();
  await captureWithText(phone, 'You stopped this reply.', 'assistant-stopped');
});

test('captures a history', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await captureWithText(phone, /^Maintenance on Friday/, 'assistant-card');
  await openAssistant(phone);
  await captureWithText(phone, 'What does a vCPU mean?', 'assistant-history');
  await openMessageMenu(phone, 'Maintenance on Friday');
  await captureWithText(phone, 'Copy', 'assistant-menu');
  await phone.getButton('Report').click();
  await captureWithText(phone, 'Report this reply', 'assistant-report');
  await phone.getButton('Cancel').click();
  await phone.getButton('Clear history').click();
  await captureWithText(phone, 'Clear the assistant’s history?', 'assistant-clear-history');
  await phone.getButton('Cancel').click();
  await phone.setAirplaneMode(true);
  await captureWithText(phone, /^Offline/, 'assistant-offline');
});

test('captures a reply in progress and its failures', async ({ openPhone }) => {
  const phone = await openPhone(await createConsentingUser());
  const sendReplyEvent = await interceptQuestions(phone);
  await openAssistant(phone);
  await sendMessage(phone, 'How do I restart the render service?');
  await captureScreen(phone, 'assistant-waiting');

  await sendReplyEvent({ type: 'ai.done', outcome: 'failed' });
  await captureWithText(phone, 'The assistant couldn’t answer.', 'assistant-failed');

  await phone.getButton('Retry').click();
  await phone.app.getByLabel(/^Sent at/).waitFor();
  await sendReplyEvent({ type: 'ai.delta', text: MARKDOWN_REPLY });
  await captureWithText(phone, 'the runbook', 'assistant-streaming');
  await sendReplyEvent({ type: 'ai.delta', text: TABLE_REPLY });
  await captureWithText(phone, 'build-02', 'assistant-table');
  await sendReplyEvent({ type: 'ai.delta', text: TASK_LIST_REPLY });
  await captureWithText(phone, 'YES', 'assistant-task-list');
});

test('captures the daily limit and a server without a model', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await overrideStatus(phone, { remainingCount: 10 });
  await openAssistant(phone);
  await captureWithText(phone, '10 messages left today', 'assistant-remaining-count');

  await phone.getButton('Back').click();
  await overrideStatus(phone, { remainingCount: 0 });
  await openAssistant(phone);
  await captureWithText(phone, 'Daily limit reached', 'assistant-limit');

  await phone.getButton('Back').click();
  await overrideStatus(phone, { isAvailable: false });
  await openAssistant(phone);
  await captureWithText(
    phone,
    'The assistant is unavailable',
    'assistant-unavailable-with-history',
  );

  const newPhone = await openPhone(await createUser());
  await overrideStatus(newPhone, { isAvailable: false });
  await openAssistant(newPhone);
  await captureWithText(newPhone, 'The assistant is unavailable', 'assistant-unavailable');
});
