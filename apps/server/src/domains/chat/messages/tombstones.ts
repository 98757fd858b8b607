import { and, eq, max, ne, sql, type SQL } from 'drizzle-orm';
import { deleteAttachments } from '../../attachments/attachments';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import { conversations, messages } from '../tables';
import { getAttachmentIds } from './message-rows';

async function advanceSequences(transaction: Executor, conversationIds: string[]): Promise<void> {
  const lastMessageSequence = transaction
    .select({ sequence: max(messages.sequence) })
    .from(messages)
    .where(eq(messages.conversationId, conversations.id));
  await transaction
    .update(conversations)
    .set({ sequence: sql`greatest(${conversations.sequence}, ${lastMessageSequence})` })
    .where(matchAnyId(conversations.id, conversationIds));
}

/**
 * Replaces the messages of the locked conversations that match `condition` with tombstones, each
 * with its own sequence number, and deletes their attachments.
 */
export async function eraseMessages(
  transaction: Executor,
  conversationIds: string[],
  state: 'deleted' | 'hidden',
  condition?: SQL,
): Promise<void> {
  const nextSequence = sql`${conversations.sequence} + row_number()
    OVER (PARTITION BY ${conversations.id} ORDER BY ${messages.createdAt})`.as('next_sequence');
  const targets = transaction
    .select({ id: messages.id, attachmentId: messages.attachmentId, nextSequence })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(
      and(matchAnyId(conversations.id, conversationIds), ne(messages.state, 'hidden'), condition),
    )
    .as('targets');
  const erasedRows = await transaction
    .update(messages)
    .set({ state, sequence: sql`${targets.nextSequence}`, encryptedBody: null, attachmentId: null })
    .from(targets)
    .where(eq(messages.id, targets.id))
    .returning({ attachmentId: targets.attachmentId });
  await advanceSequences(transaction, conversationIds);
  await deleteAttachments(transaction, getAttachmentIds(erasedRows));
}
