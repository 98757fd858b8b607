import type { ReplyOutcome } from '@wardroom/contracts/assistant';
import { and, eq, isNull, or } from 'drizzle-orm';
import { lockAccount } from '../account/locks';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import { ensureConversation, findConversationId } from '../chat/direct-conversations';
import { notifyConversationUpdated } from '../chat/events';
import { lockConversation } from '../chat/membership';
import { appendMessage } from '../chat/messages/append-message';
import { eraseMessages } from '../chat/messages/tombstones';
import { messages, type ConversationRow, type MessageRow } from '../chat/tables';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { publishToTopic } from '../../infrastructure/realtime/topics';
import { stopRepliesTopic } from './active-replies';
import { acquireReplyLease } from './reply-leases';
import { countAssistantMessage } from './status';

interface Exchange {
  question: MessageRow;
  /** Undefined until the question has a reply or has been erased. */
  outcome?: ReplyOutcome;
}

interface StoredQuestion {
  question: MessageRow;
  /** With `leased`, the caller holds the reply's lease and has to generate the reply. */
  replyState: 'leased' | 'leased_elsewhere' | ReplyOutcome;
}

async function findExchange(
  executor: Executor,
  { id: conversationId, createdBy: userId }: ConversationRow,
  clientId: string,
): Promise<Exchange | undefined> {
  const isReply = and(isNull(messages.senderId), eq(messages.conversationId, conversationId));
  const rows = await executor
    .select()
    .from(messages)
    .where(and(eq(messages.clientId, clientId), or(eq(messages.senderId, userId), isReply)));
  const question = rows.find(row => row.senderId === userId);
  if (!question) return undefined;
  if (question.conversationId !== conversationId)
    throw new AppError('invalid_request', `clientId ${clientId} is used in another conversation`);
  const reply = rows.find(row => row !== question);
  if (!reply && question.state === 'sent') return { question };
  return { question, outcome: reply?.replyOutcome ?? 'completed' };
}

/** Counts the question at `askedAt` if it acquires the lease. A rejection stores nothing. */
export function storeQuestion(
  context: ServerContext,
  userId: string,
  { clientId, body }: { clientId: string; body: string },
  askedAt: Date,
): Promise<StoredQuestion> {
  return context.database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    const conversationId = await ensureConversation(transaction, 'ai', [userId], askedAt);
    const conversation = await lockConversation(transaction, conversationId);
    const existingExchange = await findExchange(transaction, conversation, clientId);
    if (existingExchange?.outcome)
      return { question: existingExchange.question, replyState: existingExchange.outcome };

    const fields = { senderId: userId, clientId, body };
    const question =
      existingExchange?.question ??
      (await appendMessage(context, transaction, conversation, fields));
    if (!(await acquireReplyLease(transaction, question.id, askedAt)))
      return { question, replyState: 'leased_elsewhere' };
    await countAssistantMessage(transaction, userId, askedAt);
    return { question, replyState: 'leased' };
  });
}

/** Stores nothing if the history was cleared, or another instance has replied, in the meantime. */
export function storeReply(
  context: ServerContext,
  { conversationId, clientId }: MessageRow,
  reply: { body: string; replyOutcome: ReplyOutcome },
): Promise<void> {
  return context.database.transaction(async transaction => {
    const conversation = await lockConversation(transaction, conversationId);
    const exchange = await findExchange(transaction, conversation, clientId);
    if (exchange && !exchange.outcome)
      await appendMessage(context, transaction, conversation, {
        ...reply,
        senderId: null,
        clientId,
      });
  });
}

export function clearAssistantHistory(
  { database, clock }: ServerContext,
  userId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    const conversationId = await findConversationId(transaction, [userId]);
    if (!conversationId) return;
    await lockConversation(transaction, conversationId);
    await eraseMessages(transaction, [conversationId], 'hidden');
    await recordAuditEvent(transaction, {
      action: 'assistant_history.cleared',
      actorId: userId,
      subjectId: conversationId,
      createdAt: clock.now(),
    });
    await publishToTopic(transaction, stopRepliesTopic, { userId });
    await notifyConversationUpdated(transaction, [userId], conversationId);
  });
}
