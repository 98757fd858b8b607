import {
  ASSISTANT_REPLY_MAX_LENGTH,
  ASSISTANT_REPLY_TIMEOUT_MS,
  type AskAssistantEvent,
  type AssistantDoneEvent,
  type ReplyOutcome,
} from '@wardroom/contracts/assistant';
import type { MessageRow } from '../chat/tables';
import type { ServerContext } from '../context';
import { refundRateLimit } from '../../infrastructure/rate-limits/rate-limits';
import { broadcastEvent } from '../../infrastructure/realtime/broadcast';
import { requireAiClient } from './ai-access';
import type { AiClient } from '../../infrastructure/ai/ai-client';
import { storeQuestion, storeReply } from './history';
import { buildPrompt } from './prompt';
import { holdReplyLease, waitForReplyLease } from './reply-leases';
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
  const { database, clock } = context;
  const { userId } = stream;
  const { clientId } = event;
  const broadcastOutcome = (outcome: ReplyOutcome): Promise<void> =>
    broadcastEvent<AssistantDoneEvent>(database, [userId], { type: 'ai.done', clientId, outcome });

  const aiClient = await requireAiClient(context, userId);
  const askedAt = clock.now();
  const { question, replyState } = await storeQuestion(context, userId, event, askedAt);
  stream.acknowledgeQuestion(question);
  if (replyState === 'finished') return broadcastOutcome('completed');
  if (replyState === 'leased_elsewhere') {
    // An instance that releases its lease broadcasts the reply and its outcome itself.
    const result = await waitForReplyLease(context, question.id, stopSignal);
    if (result === 'stopped') await broadcastOutcome('stopped');
    if (result === 'expired') await answerQuestion(context, stream, event, stopSignal);
    return;
  }

  const outcome = await holdReplyLease(context, question.id, async () => {
    const streamOutcome = await streamReply(context, aiClient, stream, question, stopSignal);
    if (stream.text !== '') await storeReply(context, question, stream.text);
    else if (streamOutcome === 'failed')
      await refundRateLimit(database, getDailyLimit(userId), askedAt);
    return streamOutcome;
  });
  await broadcastOutcome(outcome);
}
