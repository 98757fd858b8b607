import { Q } from '@nozbe/watermelondb';
import { CHANGE_PAGE_SIZE } from '@wardroom/contracts/chat';
import { SECOND_MS } from '@wardroom/contracts/common';
import { getMessageCollection } from '../../database/chat/queries';
import { toTombstone } from '../local-message';
import type { ChatContext } from './context';
import { updateConversation } from './update-conversation';

export const EXPIRY_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** Erases expired messages and their cached files. It needs no connection. */
export async function eraseExpiredMessages(context: ChatContext): Promise<void> {
  const { database, serverClock } = context.services;
  const query = getMessageCollection(database).query(
    Q.where('expires_at', Q.lte(serverClock.now())),
  );
  const [firstRecord] = await query.extend(Q.take(1)).fetch();
  if (!firstRecord) return;

  const { conversationId } = firstRecord.value;
  const conversation = await updateConversation(context, conversationId, async () => {
    const records = await query
      .extend(Q.where('conversation_id', conversationId), Q.take(CHANGE_PAGE_SIZE))
      .fetch();
    return { messages: records.map(record => toTombstone(record.value, 'hidden')) };
  });
  if (conversation) await eraseExpiredMessages(context);
}
