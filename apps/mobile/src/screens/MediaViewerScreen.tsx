import { useMemo, type ReactElement } from 'react';
import { getDisplayName } from '../account/display-name';
import { formatSentTime } from '../attachments/format';
import { MediaViewer, type ViewerHeading } from '../attachments/viewer/MediaViewer';
import { findSender, isFromBlockedUser } from '../chat/local-conversation';
import type { LocalMessage } from '../chat/local-message';
import { useConversationDetails } from '../chat/use-conversations';
import { queryAttachmentMessages } from '../database/chat/search-queries';
import { useQueryValues } from '../database/use-query-values';
import { useServices } from '../services/context';
import type { ScreenProps } from './routes';

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { conversationId, attachmentId } = route.params;
  const { database, capabilities } = useServices();
  const conversation = useConversationDetails(conversationId);
  const query = useMemo(
    () => queryAttachmentMessages(database, conversationId, ['image', 'video']),
    [database, conversationId],
  );
  const messages = useQueryValues<LocalMessage>(query);
  const openedSenderId = messages?.find(
    ({ attachment }) => attachment?.id === attachmentId,
  )?.senderId;
  // A swipe must not reveal what the conversation collapses.
  const blockedUserIds = conversation?.blockedUserIds.filter(id => id !== openedSenderId) ?? [];
  const items = messages
    ?.filter(message => !isFromBlockedUser({ blockedUserIds }, message))
    .flatMap(({ attachment, senderId, createdAtMs }) =>
      attachment ? { ...attachment, senderId, createdAtMs } : [],
    )
    .reverse();

  function getHeading(item: Pick<LocalMessage, 'senderId' | 'createdAtMs'>): ViewerHeading {
    return {
      title: getDisplayName(conversation && findSender(conversation, item.senderId)),
      subtitle: formatSentTime(item.createdAtMs, capabilities.clock.now()),
    };
  }

  return <MediaViewer items={items} initialId={attachmentId} getHeading={getHeading} />;
}
