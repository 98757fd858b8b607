import {
  ASSISTANT_REPLY_MAX_LENGTH,
  ASSISTANT_REPLY_TIMEOUT_MS,
  type AskAssistantEvent,
  type ReplyOutcome,
  type AssistantDoneEvent,
} from '@wardroom/contracts/assistant';
import { getAccount } from '../account/profile';
import { AppError } from '../app-error';
import type { MessageRow } from '../chat/tables';
import type { ServerContext } from '../context';
import { refundRateLimit } from '../rate-limits/rate-limits';
import { broadcastEvent } from '../realtime/broadcast';
import type { AiClient } from './ai-client';
import { storeQuestion, storeReply } from './history';
import { buildPrompt } from './prompt';
import type { ReplyStream } from './reply-stream';
import { getDailyLimit } from './status';

/** Appends each fragment to `stream`, and keeps going if its socket closes. */
async function streamReply(
  context: ServerContext,
  aiClient: AiClient,
  stream: ReplyStream,
  question: MessageRow,
  stopSignal: AbortSignal,
): Promise<ReplyOutcome> {
  const timeoutSignal = AbortSignal.timeout(ASSISTANT_REPLY_TIMEOUT_MS);
  const signal = AbortSignal.any([stopSignal, timeoutSignal]);
  try {
    const prompt = await buildPrompt(context, stream.userId, question);
    for await (const fragment of aiClient.streamReply(prompt, signal)) {
      stream.appendText(fragment.slice(0, ASSISTANT_REPLY_MAX_LENGTH - stream.text.length));
      if (stream.text.length === ASSISTANT_REPLY_MAX_LENGTH) break;
    }
    return stream.text === '' ? 'failed' : 'completed';
  } catch (error) {
    if (stopSignal.aborted) return 'stopped';
    context.logger.warn({ error, isTimeout: timeoutSignal.aborted }, 'assistant reply failed');
    return 'failed';
  }
}

export async function answerQuestion(
  context: ServerContext,
  stream: ReplyStream,
  event: AskAssistantEvent,
  stopSignal: AbortSignal,
): Promise<void> {
  const { database, aiClient } = context;
  const { userId } = stream;
  const { clientId } = event;
  if (!aiClient) throw new AppError('ai_unavailable', 'the server has no model');
  const { hasAiConsent } = await getAccount(database, userId);
  if (!hasAiConsent) throw new AppError('ai_consent_required', 'account.hasAiConsent is false');

  const askedAt = context.clock.now();
  const { question, needsReply } = await storeQuestion(context, userId, event, askedAt);
  stream.acknowledgeQuestion(question);

  const broadcastOutcome = (outcome: ReplyOutcome): Promise<void> =>
    broadcastEvent<AssistantDoneEvent>(database, [userId], { type: 'ai.done', clientId, outcome });
  if (!needsReply) return broadcastOutcome('completed');

  const outcome = await streamReply(context, aiClient, stream, question, stopSignal);
  const refundQuestion = (): Promise<void> =>
    refundRateLimit(database, getDailyLimit(userId), askedAt);
  if (stream.text !== '') {
    const { isDuplicate } = await storeReply(context, question, stream.text);
    // The question was resent to a second instance, and the other has counted and answered it.
    if (isDuplicate) await refundQuestion();
  } else if (outcome === 'failed') {
    await refundQuestion();
  }
  await broadcastOutcome(outcome);
}
