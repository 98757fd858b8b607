import { Q, type Query } from '@nozbe/watermelondb';
import { ATTACHMENT_KINDS, type AttachmentKind } from '@wardroom/contracts/attachments';
import { useEffect, useMemo, useState } from 'react';
import type { MessageRecord } from '../../database/chat/message-record';
import { queryAttachmentMessages } from '../../database/chat/search-queries';
import { useQueryValues } from '../../database/use-query-values';
import { useServices } from '../../services/context';
import type { LocalMessage } from '../local-message';
import { useConversationDetails } from '../use-conversations';

export const KINDS_BY_GROUP = { media: ['image', 'video'], documents: ['document'] } as const;

/** Omits the messages of blocked users, which a group collapses. */
function useAttachmentQuery(
  conversationId: string,
  kinds: readonly AttachmentKind[],
  limit?: number,
): Query<MessageRecord> {
  const { database } = useServices();
  const blockedUserIds = useConversationDetails(conversationId)?.blockedUserIds;
  return useMemo(() => {
    const query = queryAttachmentMessages(database, conversationId, kinds).extend(
      Q.where('sender_id', Q.notIn(blockedUserIds ?? [])),
    );
    return limit ? query.extend(Q.take(limit)) : query;
  }, [database, conversationId, kinds, blockedUserIds, limit]);
}

/** Newest first. Undefined until the first read. */
export function useAttachmentMessages(
  conversationId: string,
  kinds: readonly AttachmentKind[],
  limit?: number,
): LocalMessage[] | undefined {
  return useQueryValues<LocalMessage>(useAttachmentQuery(conversationId, kinds, limit));
}

export function useAttachmentCount(conversationId: string): number {
  const query = useAttachmentQuery(conversationId, ATTACHMENT_KINDS);
  const [count, setCount] = useState(0);
  useEffect(() => {
    // WatermelonDB's throttling can drop the last value.
    const subscription = query.observeCount(false).subscribe(setCount);
    return () => subscription.unsubscribe();
  }, [query]);
  return count;
}
