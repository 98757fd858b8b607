import { randomUUID } from 'node:crypto';
import type { Executor } from '../../../infrastructure/database/connection';
import { getFirstRow } from '../../../infrastructure/database/rows';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import type { ServerContext } from '../../context';
import { getNextTimestamp, updateConversation } from '../membership';
import { messages, type ConversationRow, type MessageRow } from '../tables';
import { publishMessageChange } from './delivery';

type NewMessage = Pick<
  typeof messages.$inferInsert,
  'senderId' | 'clientId' | 'systemEvent' | 'replyOutcome'
> & {
  body: string;
};

/** Stores a message that the server writes in the locked `conversation`, and delivers it on commit. */
export async function appendMessage(
  { keyring, clock }: ServerContext,
  transaction: Executor,
  conversation: ConversationRow,
  { body, ...fields }: NewMessage,
): Promise<MessageRow> {
  const id = randomUUID();
  const sequence = conversation.sequence + 1;
  const createdAt = getNextTimestamp(conversation, clock.now());
  const encryptedBody = encryptText(keyring, body, id);
  await updateConversation(transaction, conversation.id, { sequence, lastMessageAt: createdAt });
  const row = await transaction
    .insert(messages)
    .values({ ...fields, id, conversationId: conversation.id, encryptedBody, sequence, createdAt })
    .returning()
    .then(getFirstRow);
  await publishMessageChange(transaction, id);
  return row;
}
