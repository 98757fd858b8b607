import { Q } from '@nozbe/watermelondb';
import { ATTACHMENT_KINDS, type AttachmentKind } from '@wardroom/contracts/attachments';
import { useEffect, useMemo, useState } from 'react';
import { queryAttachmentMessages } from '../../database/chat/search-queries';
import { useQueryValues } from '../../database/use-query-values';
import { useServices } from '../../services/context';
import type { LocalMessage } from '../local-message';

export const KINDS_BY_GROUP = { media: ['image', 'video'], documents: ['document'] } as const;

/** Newest first. Undefined until the first read. */
export function useAttachmentMessages(
  conversationId: string,
  kinds: readonly AttachmentKind[],
  limit?: number,
): LocalMessage[] | undefined {
  const { database } = useServices();
  const query = useMemo(
    () =>
      queryAttachmentMessages(database, conversationId, kinds).extend(limit ? [Q.take(limit)] : []),
    [database, conversationId, kinds, limit],
  );
  return useQueryValues<LocalMessage>(query);
}

export function useAttachmentCount(conversationId: string): number {
  const { database } = useServices();
  const [count, setCount] = useState(0);
  useEffect(() => {
    const query = queryAttachmentMessages(database, conversationId, ATTACHMENT_KINDS);
    // WatermelonDB's throttling can drop the last value.
    const subscription = query.observeCount(false).subscribe(setCount);
    return () => subscription.unsubscribe();
  }, [database, conversationId]);
  return count;
}
