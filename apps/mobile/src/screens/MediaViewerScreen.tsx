import { useMemo, useState, type ReactElement } from 'react';
import { getDisplayName } from '../account/display-name';
import { formatSentTime } from '../attachments/format';
import { MediaViewer, type ViewerHeading } from '../attachments/viewer/MediaViewer';
import { DeleteMediaSheet } from '../chat/conversation/DeleteMediaSheet';
import { findSender, isFromBlockedUser } from '../chat/local-conversation';
import type { LocalMessage } from '../chat/local-message';
import { useConversationDetails } from '../chat/use-conversations';
import { queryAttachmentMessages } from '../database/chat/search-queries';
import { useQueryValues } from '../database/use-query-values';
import { useServices } from '../services/context';
import type { ScreenProps } from './routes';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { conversationId, attachmentId } = route.params;
  const { database, capabilities } = useServices();
  const conversation = useConversationDetails(conversationId);
  const [messageToDelete, setMessageToDelete] = useState<LocalMessage | null>(null);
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
    .flatMap(message => (message.attachment ? { ...message.attachment, message } : []))
    .reverse();

  function getHeading({ message }: { message: LocalMessage }): ViewerHeading {
    return {
      title: getDisplayName(conversation && findSender(conversation, message.senderId)),
      subtitle: formatSentTime(message.createdAtMs, capabilities.clock.now()),
    };
  }

  return (
    <>
      <MediaViewer
        items={items}
        initialId={attachmentId}
        getHeading={getHeading}
        onDelete={({ message }) => setMessageToDelete(message)}
      />
      <DeleteMediaSheet
        message={messageToDelete}
        onDeleted={() => navigation.goBack()}
        onClose={() => setMessageToDelete(null)}
      />
    </>
  );
}
