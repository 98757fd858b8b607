import { useState, type ReactElement } from 'react';
import { getDisplayName } from '../account/display-name';
import { formatSentTime } from '../attachments/format';
import {
  MediaViewer,
  type ViewerHeading,
  type ViewerItem,
} from '../attachments/viewer/MediaViewer';
import { DeleteMediaSheet } from '../chat/conversation/DeleteMediaSheet';
import { useMediaLocalIds, useNearbyMessages } from '../chat/conversation/use-viewer-messages';
import { findSender } from '../chat/local-conversation';
import type { LocalMessage } from '../chat/local-message';
import { useConversationDetails } from '../chat/use-conversations';
import { useServices } from '../services/context';
import type { ScreenProps } from './routes';

type MessageViewerItem = ViewerItem & { message: LocalMessage };

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>): ReactElement {
  const { conversationId, localId, senderId } = route.params;
  const { capabilities } = useServices();
  const conversation = useConversationDetails(conversationId);
  const [messageToDelete, setMessageToDelete] = useState<LocalMessage | null>(null);
  const [currentId, setCurrentId] = useState(localId);
  const localIds = useMediaLocalIds(conversationId, senderId);
  const nearbyMessages = useNearbyMessages(localIds, currentId);

  function getItem(id: string): MessageViewerItem | undefined {
    const message = nearbyMessages?.find(candidate => candidate.localId === id);
    return message?.attachment ? { ...message.attachment, message } : undefined;
  }

  function getHeading({ message }: MessageViewerItem): ViewerHeading {
    return {
      title: getDisplayName(conversation && findSender(conversation, message.senderId)),
      subtitle: formatSentTime(message.createdAtMs, capabilities.clock.now()),
    };
  }

  return (
    <>
      <MediaViewer
        keys={localIds}
        currentKey={currentId}
        getItem={getItem}
        getHeading={getHeading}
        onCurrentKeyChange={setCurrentId}
        onOpenDeleteMenu={({ message }) => setMessageToDelete(message)}
      />
      <DeleteMediaSheet
        message={messageToDelete}
        onDeleted={() => navigation.goBack()}
        onClose={() => setMessageToDelete(null)}
      />
    </>
  );
}
