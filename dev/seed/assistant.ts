import { randomUUID } from 'node:crypto';
import { updateAccountEndpoint } from '@wardroom/contracts/account';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { storeQuestion, storeReply } from '@wardroom/server/domains/assistant/history';
import { markConversationRead } from '@wardroom/server/domains/chat/read-state';
import type { RunningServer } from '@wardroom/server/server';
import { backdateContext } from './chat';
import type { SeedUsers } from './users';

const EXCHANGES = [
  {
    ageMs: 10 * MINUTE_MS,
    body: 'What does a vCPU mean?',
    reply:
      'A share of a physical processor that a cloud computer can use. More vCPUs run more work at once.',
  },
  {
    ageMs: 2 * MINUTE_MS,
    body: 'Draft a note about Friday’s maintenance',
    reply: [
      '### Maintenance on Friday',
      'Hi team, our computers restart at **18:00**. Before then, please:',
      '- Save and close your work',
      '- Pause any long renders',
      '- Tell me if you need more time',
    ].join('\n'),
  },
];

export async function seedAssistant(server: RunningServer, { maya }: SeedUsers): Promise<void> {
  await maya.request(updateAccountEndpoint, { body: { hasAiConsent: true } });
  for (const { ageMs, body, reply } of EXCHANGES) {
    const context = backdateContext(server.context, ageMs);
    const event = { clientId: randomUUID(), body };
    const { question } = await storeQuestion(context, maya.id, event, context.clock.now());
    await storeReply(context, question, { body: reply, replyOutcome: 'completed' });
    await markConversationRead(context, maya.id, { conversationId: question.conversationId });
  }
}
