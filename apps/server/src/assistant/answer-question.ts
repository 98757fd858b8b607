import {
  ASSISTANT_REPLY_MAX_LENGTH,
  ASSISTANT_REPLY_TIMEOUT_MS,
  type AskAssistantEvent,
  type AssistantDeltaEvent,
  type AssistantDoneEvent,
} from '@wardroom/contracts/assistant';
import type { MessageAckEvent } from '@wardroom/contracts/chat';
import { getAccount } from '../account/profile';
import { AppError } from '../app-error';
import type { MessageRow } from '../chat/tables';
import type { ServerContext } from '../context';
import { refundRateLimit } from '../rate-limits/rate-limits';
import { broadcastEvent } from '../realtime/broadcast';
import { sendEvent, type Connection } from '../realtime/connection';
import type { AiClient } from './ai-client';
import { storeQuestion, storeReply } from './history';
import { buildPrompt } from './prompt';
import { getDailyLimit } from './status';

interface Reply {
  text: string;
  outcome: AssistantDoneEvent['outcome'];
}

/** Sends each fragment to `connection`, and keeps going if that closes. */
async function streamReply(
  context: ServerContext,
  aiClient: AiClient,
  connection: Connection,
  question: MessageRow,
  stopSignal: AbortSignal,
): Promise<Reply> {
  const { clientId } = question;
  const timeoutSignal = AbortSignal.timeout(ASSISTANT_REPLY_TIMEOUT_MS);
  const signal = AbortSignal.any([stopSignal, timeoutSignal]);
  let text = '';
  try {
    const prompt = await buildPrompt(context, connection.userId, question);
    for await (const fragment of aiClient.streamReply(prompt, signal)) {
      const delta = fragment.slice(0, ASSISTANT_REPLY_MAX_LENGTH - text.length);
      text += delta;
      sendEvent<AssistantDeltaEvent>(connection, { type: 'ai.delta', clientId, text: delta });
      if (text.length === ASSISTANT_REPLY_MAX_LENGTH) break;
    }
    return { text, outcome: text === '' ? 'failed' : 'completed' };
  } catch (error) {
    if (stopSignal.aborted) return { text, outcome: 'stopped' };
    context.logger.warn({ error, isTimeout: timeoutSignal.aborted }, 'assistant reply failed');
    return { text, outcome: 'failed' };
  }
}

export async function answerQuestion(
  context: ServerContext,
  connection: Connection,
  event: AskAssistantEvent,
  stopSignal: AbortSignal,
): Promise<void> {
  const { database, aiClient } = context;
  const { userId } = connection;
  const { clientId } = event;
  if (!aiClient) throw new AppError('ai_unavailable', 'the server has no model');
  const { hasAiConsent } = await getAccount(database, userId);
  if (!hasAiConsent) throw new AppError('ai_consent_required', 'account.hasAiConsent is false');

  const askedAt = context.clock.now();
  const { question, needsReply } = await storeQuestion(context, userId, event, askedAt);
  sendEvent<MessageAckEvent>(connection, {
    type: 'message.ack',
    clientId,
    id: question.id,
    createdAt: question.createdAt.toISOString(),
  });

  const broadcastOutcome = (outcome: Reply['outcome']): Promise<void> =>
    broadcastEvent<AssistantDoneEvent>(database, [userId], { type: 'ai.done', clientId, outcome });
  if (!needsReply) return broadcastOutcome('completed');

  const { text, outcome } = await streamReply(context, aiClient, connection, question, stopSignal);
  if (text !== '') await storeReply(context, question, text);
  else if (outcome === 'failed') await refundRateLimit(database, getDailyLimit(userId), askedAt);
  await broadcastOutcome(outcome);
}
