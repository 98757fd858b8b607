import { and, eq, max, ne, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { deleteAttachments } from '../../attachments/attachments';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import { conversations, messages } from '../tables';
import { ERASED_CONTENT, getAttachmentIds } from './message-rows';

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
 * Sets `fields` on the matching messages of the locked conversations, each with its own sequence
 * number. Resolves to the attachment ids that the messages had before.
 */
export async function updateMessages(
  transaction: Executor,
  conversationIds: string[],
  fields: PgUpdateSetSource<typeof messages>,
  condition: SQL | undefined,
): Promise<string[]> {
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
  const updatedRows = await transaction
    .update(messages)
    .set({ ...fields, sequence: sql`${targets.nextSequence}` })
    .from(targets)
    .where(eq(messages.id, targets.id))
    .returning({ attachmentId: targets.attachmentId });
  await advanceSequences(transaction, conversationIds);
  return getAttachmentIds(updatedRows);
}

/** Replaces the matching messages of the locked conversations with tombstones, and deletes their files. */
export async function eraseMessages(
  transaction: Executor,
  conversationIds: string[],
  state: 'deleted' | 'hidden',
  condition?: SQL,
): Promise<void> {
  // The placeholder of a deleted message still expires.
  const fields = { ...ERASED_CONTENT, state, expiresAt: state === 'hidden' ? null : undefined };
  const attachmentIds = await updateMessages(transaction, conversationIds, fields, condition);
  await deleteAttachments(transaction, attachmentIds);
}
