import type {
  AskAssistantEvent,
  AssistantDoneEvent,
  ReplyOutcome,
} from '@wardroom/contracts/assistant';
import { broadcastEvent } from '../../infrastructure/realtime/broadcast';
import type { ServerContext } from '../context';
import { requireAiClient } from './ai-access';
import { storeQuestion, storeReply } from './history';
import { buildPrompt } from './prompt';
import { holdReplyLease, waitForReplyLease } from './reply-leases';
import type { ReplyStream } from './reply-stream';
import { refundAssistantMessage } from './status';

export async function generateReply(
  context: ServerContext,
  stream: ReplyStream,
  event: AskAssistantEvent,
): Promise<void> {
  const { database, clock, logger } = context;
  const { userId, clientId } = stream;
  const broadcastOutcome = (outcome: ReplyOutcome): Promise<void> =>
    broadcastEvent<AssistantDoneEvent>(database, [userId], { type: 'ai.done', clientId, outcome });

  const aiClient = await requireAiClient(context, userId);
  const askedAt = clock.now();
  const { question, replyState } = await storeQuestion(context, userId, event, askedAt);
  const createdAt = question.createdAt.toISOString();
  stream.sendAck({ type: 'message.ack', clientId, id: question.id, createdAt });
  if (replyState === 'leased_elsewhere') {
    // An instance that releases its lease broadcasts the reply and its outcome itself.
    const result = await waitForReplyLease(context, question.id, stream.abortSignal);
    if (result === 'stopped') await broadcastOutcome('stopped');
    if (result === 'expired') await generateReply(context, stream, event);
    return;
  }
  if (replyState !== 'leased') return broadcastOutcome(replyState);

  const outcome = await holdReplyLease(context, question.id, async () => {
    const prompt = await buildPrompt(context, userId, question);
    const replyOutcome = await stream.relayModelReply(aiClient, prompt, logger);
    if (stream.text) await storeReply(context, question, { body: stream.text, replyOutcome });
    else await refundAssistantMessage(database, userId, askedAt);
    return replyOutcome;
  });
  await broadcastOutcome(outcome);
}
