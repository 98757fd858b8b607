import {
  ASSISTANT_HISTORY_MAX_LENGTH,
  ASSISTANT_HISTORY_MAX_MESSAGE_COUNT,
} from '@wardroom/contracts/assistant';
import { listMessages } from '../chat/messages/pages';
import type { MessageRow } from '../chat/tables';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import type { AiMessage } from '../../infrastructure/ai/ai-client';

const SYSTEM_PROMPT = [
  'You are the assistant in Wardroom, a phone app for team chat, cloud computers and receipts.',
  'You see only this conversation, and cannot read or change anything else in the app.',
  "Answer concisely, in the user's language. Use only basic Markdown, without tables or images.",
].join(' ');

/** The system prompt, then the newest messages up to and including `question`, oldest first. */
export async function buildPrompt(
  context: ServerContext,
  userId: string,
  question: MessageRow,
): Promise<AiMessage[]> {
  const before = addMilliseconds(question.createdAt, 1).toISOString();
  const page = await listMessages(context, userId, question.conversationId, { before });
  const newestMessages = page.messages
    .filter(message => message.state === 'sent')
    .slice(0, ASSISTANT_HISTORY_MAX_MESSAGE_COUNT);

  const history: AiMessage[] = [];
  let totalLength = 0;
  for (const { senderType, body } of newestMessages) {
    totalLength += body.length;
    if (totalLength > ASSISTANT_HISTORY_MAX_LENGTH) break;
    const role = senderType === 'ai' ? 'assistant' : 'user';
    // Some model servers require alternating roles, which a question without a reply would break.
    if (history[0]?.role === role) history[0].content = `${body}\n\n${history[0].content}`;
    else history.unshift({ role, content: body });
  }
  // They also reject a history that starts with a reply.
  if (history[0]?.role === 'assistant') history.shift();
  return [{ role: 'system', content: SYSTEM_PROMPT }, ...history];
}
