import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { deleteAttachments } from '../../attachments/attachments';
import type { Executor } from '../../database/connection';
import { conversations, messages, type ConversationRow } from '../tables';
import { getAttachmentIds } from './message-rows';

export async function saveSequence(
  transaction: Executor,
  conversationId: string,
  sequence: number,
): Promise<void> {
  await transaction
    .update(conversations)
    .set({ sequence })
    .where(eq(conversations.id, conversationId));
}

/**
 * Replaces the messages of the locked `conversation` that match `condition` with tombstones, each
 * with its own sequence number, and deletes their attachments.
 */
export async function eraseMessages(
  transaction: Executor,
  conversation: ConversationRow,
  state: 'deleted' | 'hidden',
  condition?: SQL,
): Promise<void> {
  const rowNumber = sql`row_number() OVER (ORDER BY ${messages.createdAt})`.as('row_number');
  const targets = transaction
    .select({ id: messages.id, attachmentId: messages.attachmentId, rowNumber })
    .from(messages)
    .where(
      and(eq(messages.conversationId, conversation.id), ne(messages.state, 'hidden'), condition),
    )
    .as('targets');
  const sequence = sql`${conversation.sequence} + ${targets.rowNumber}`;
  const erasedRows = await transaction
    .update(messages)
    .set({ state, sequence, encryptedBody: null, attachmentId: null })
    .from(targets)
    .where(eq(messages.id, targets.id))
    .returning({ attachmentId: targets.attachmentId });
  await saveSequence(transaction, conversation.id, conversation.sequence + erasedRows.length);
  await deleteAttachments(transaction, getAttachmentIds(erasedRows));
}
