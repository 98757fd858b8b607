import { randomUUID } from 'node:crypto';
import { ASSISTANT_MESSAGES_PER_DAY } from '@wardroom/contracts/assistant';
import { and, eq, isNull, or } from 'drizzle-orm';
import { AppError } from '../app-error';
import { recordAuditEvent } from '../audit/audit-log';
import { broadcastConversationUpdate } from '../chat/conversation-events';
import { ensureConversation, selectByFixedMembers } from '../chat/direct-conversations';
import { getNextTimestamp, lockConversation } from '../chat/membership';
import { eraseMessages } from '../chat/messages/deletion';
import { publishMessageChange } from '../chat/messages/delivery';
import { conversations, messages, type ConversationRow, type MessageRow } from '../chat/tables';
import type { ServerContext } from '../context';
import type { Executor } from '../database/connection';
import { getFirstRow } from '../database/rows';
import { encryptText } from '../encryption/text-cipher';
import { consumeRateLimit } from '../rate-limits/rate-limits';
import { publishToTopic } from '../realtime/topics';
import { stopRepliesTopic } from './active-replies';
import { getDailyLimit } from './status';

interface Exchange {
  question: MessageRow;
  /** False once the question has a reply or has been erased. */
  needsReply: boolean;
  hasReply: boolean;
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
  const hasReply = rows.length > 1;
  return { question, hasReply, needsReply: !hasReply && question.state === 'sent' };
}

async function appendMessage(
  { keyring, clock }: ServerContext,
  transaction: Executor,
  conversation: ConversationRow,
  { body, ...sender }: { senderId: string | null; clientId: string; body: string },
): Promise<MessageRow> {
  const id = randomUUID();
  const sequence = conversation.sequence + 1;
  const createdAt = getNextTimestamp(conversation, clock.now());
  const encryptedBody = encryptText(keyring, body, id);
  await transaction
    .update(conversations)
    .set({ sequence, lastMessageAt: createdAt })
    .where(eq(conversations.id, conversation.id));
  await publishMessageChange(transaction, id);
  return transaction
    .insert(messages)
    .values({ ...sender, id, conversationId: conversation.id, encryptedBody, sequence, createdAt })
    .returning()
    .then(getFirstRow);
}

/** Counts the question at `askedAt` if it needs a reply. A refusal stores nothing. */
export function storeQuestion(
  context: ServerContext,
  userId: string,
  { clientId, body }: { clientId: string; body: string },
  askedAt: Date,
): Promise<Exchange> {
  return context.database.transaction(async transaction => {
    const conversationId = await ensureConversation(transaction, 'ai', [userId], askedAt);
    const conversation = await lockConversation(transaction, conversationId);
    const existing = await findExchange(transaction, conversation, clientId);
    if (existing && !existing.needsReply) return existing;

    const { isAllowed } = await consumeRateLimit(transaction, getDailyLimit(userId), askedAt);
    if (!isAllowed) {
      const reason = `more than ${ASSISTANT_MESSAGES_PER_DAY} assistant messages per day`;
      throw new AppError('assistant_limit_reached', reason);
    }
    if (existing) return existing;
    const fields = { senderId: userId, clientId, body };
    const question = await appendMessage(context, transaction, conversation, fields);
    return { question, hasReply: false, needsReply: true };
  });
}

/** Stores nothing if the history was cleared, or another instance has replied, in the meantime. */
export function storeReply(
  context: ServerContext,
  { conversationId, clientId }: MessageRow,
  body: string,
): Promise<{ isDuplicate: boolean }> {
  return context.database.transaction(async transaction => {
    const conversation = await lockConversation(transaction, conversationId);
    const exchange = await findExchange(transaction, conversation, clientId);
    if (exchange?.needsReply)
      await appendMessage(context, transaction, conversation, { senderId: null, clientId, body });
    return { isDuplicate: exchange?.hasReply ?? false };
  });
}

export function clearAssistantHistory(
  { database, clock }: ServerContext,
  userId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    const [existing] = await selectByFixedMembers(transaction, [userId]);
    if (!existing) return;
    await eraseMessages(transaction, await lockConversation(transaction, existing.id), 'hidden');
    await recordAuditEvent(transaction, {
      action: 'assistant_history.cleared',
      actorId: userId,
      subjectId: existing.id,
      createdAt: clock.now(),
    });
    await publishToTopic(transaction, stopRepliesTopic, { userId });
    await broadcastConversationUpdate(transaction, [userId], existing.id);
  });
}
