import { randomUUID } from 'node:crypto';
import { REPORTED_TEXT_RETENTION_MS, reportMessageEndpoint } from '@wardroom/contracts/discovery';
import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import {
  connectAssistantClient,
  fetchLastAssistantMessage,
} from '../../../../../../test/factories/assistant';
import { createDirectConversation, storeMessage } from '../../../../../../test/factories/chat';
import { createFakeAiClient } from '../../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { addMilliseconds } from '../../../infrastructure/clock';
import { eraseExpiredReportedTexts } from '../../discovery/reports';
import { reports } from '../../discovery/tables';

const server = await setUpTestServer({ aiClient: createFakeAiClient() });

async function receiveMessage() {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const { id } = await storeMessage(server, sender, conversationId, { body: 'Cheap watches' });
  return { reporter: recipient, messageId: id };
}

function reportMessage({ reporter, messageId }, fields) {
  const body = { reason: 'spam', includesText: true, ...fields };
  return reporter.request(reportMessageEndpoint, { params: { messageId }, body });
}

const waitForMailText = ({ messageId }) =>
  vi.waitUntil(
    () => server.mailbox.mails.find(mail => mail.text.includes(messageId))?.text,
    10_000,
  );

const selectReports = ({ messageId }) =>
  server.database.select().from(reports).where(eq(reports.messageId, messageId));

it.each([true, false])('e-mails the text only with agreement (%s)', async includesText => {
  const target = await receiveMessage();

  await reportMessage(target, { includesText });

  expect((await waitForMailText(target)).includes('Cheap watches')).toBe(includesText);
});

it('reports an assistant reply', async () => {
  const { user, askQuestion } = await connectAssistantClient(server);
  await askQuestion();
  const target = { reporter: user, messageId: (await fetchLastAssistantMessage(user)).id };

  await reportMessage(target, { reason: 'harmful' });

  expect(await waitForMailText(target)).toMatch(/Reported: the assistant.*a canned reply/s);
});

it('replaces the report when a request with its id is repeated', async () => {
  const target = await receiveMessage();
  const id = randomUUID();
  await reportMessage(target, { id });

  await reportMessage(target, { id, reason: 'other' });

  expect(await selectReports(target)).toMatchObject([{ reason: 'other' }]);
});

it('erases the text after its retention period', async () => {
  const target = await receiveMessage();
  await reportMessage(target);

  const expiresAt = addMilliseconds(server.clock.now(), REPORTED_TEXT_RETENTION_MS);
  await eraseExpiredReportedTexts(server.database, expiresAt);

  expect(await selectReports(target)).toMatchObject([{ encryptedMessageText: null }]);
});
