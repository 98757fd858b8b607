import { Q } from '@nozbe/watermelondb';
import { useEffect, useMemo, useState } from 'react';
import { getMessageCollection } from '../../database/chat/queries';
import { queryAttachmentMessages } from '../../database/chat/search-queries';
import { useQueryValues } from '../../database/use-query-values';
import { useServices } from '../../services/context';
import type { LocalMessage } from '../local-message';
import { useConversationDetails } from '../use-conversations';

/** Per side. The viewer shows one, and the second is ready for the next swipe. */
const NEIGHBOR_COUNT = 2;

/**
 * The local ids of a conversation's photos and videos, oldest first, or undefined until the first
 * read. It reads no rows, because parsing thousands of them would delay the viewer.
 */
export function useMediaLocalIds(
  conversationId: string,
  openedSenderId: string | null,
): string[] | undefined {
  const { database, capabilities } = useServices();
  const blockedUserIds = useConversationDetails(conversationId)?.blockedUserIds;
  const [localIds, setLocalIds] = useState<string[]>();
  useEffect(() => {
    // A swipe must not reveal what the conversation collapses.
    const excludedUserIds = blockedUserIds?.filter(id => id !== openedSenderId) ?? [];
    const query = queryAttachmentMessages(database, conversationId, ['image', 'video']).extend(
      Q.where('sender_id', Q.notIn(excludedUserIds)),
    );
    const subscription = database.withChangesForTables([query.table]).subscribe(() => {
      query.fetchIds().then(ids => setLocalIds(ids.reverse()), capabilities.reportError);
    });
    return () => subscription.unsubscribe();
  }, [database, capabilities, conversationId, blockedUserIds, openedSenderId]);
  return localIds;
}

/** The message with `currentId` and its neighbours in `localIds`, in any order. */
export function useNearbyMessages(
  localIds: string[] | undefined,
  currentId: string,
): LocalMessage[] | undefined {
  const { database } = useServices();
  const query = useMemo(() => {
    const ids = localIds ?? [currentId];
    const index = ids.indexOf(currentId);
    const nearbyIds = ids.slice(Math.max(index - NEIGHBOR_COUNT, 0), index + NEIGHBOR_COUNT + 1);
    return getMessageCollection(database).query(Q.where('id', Q.oneOf(nearbyIds)));
  }, [database, localIds, currentId]);
  return useQueryValues<LocalMessage>(query);
}
