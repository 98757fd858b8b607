import { useMemo, type ReactElement } from 'react';
import { getDisplayName } from '../account/display-name';
import { formatSentTime } from '../attachments/format';
import { MediaViewer, type ViewerHeading } from '../attachments/viewer/MediaViewer';
import { findSender } from '../chat/local-conversation';
import { sortMessages, type LocalMessage } from '../chat/local-message';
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
  const items =
    messages &&
    sortMessages(messages).flatMap(({ attachment, senderId, createdAtMs }) =>
      attachment && attachment.kind !== 'document' ? { ...attachment, senderId, createdAtMs } : [],
    );

  function getHeading(item: Pick<LocalMessage, 'senderId' | 'createdAtMs'>): ViewerHeading {
    return {
      title: getDisplayName(conversation && findSender(conversation, item.senderId)),
      subtitle: formatSentTime(item.createdAtMs, capabilities.clock.now()),
    };
  }

  return <MediaViewer items={items} initialId={attachmentId} getHeading={getHeading} />;
}
