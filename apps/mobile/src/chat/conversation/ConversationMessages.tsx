import type { PublicProfile } from '@wardroom/contracts/common';
import { EmptyState } from '@wardroom/design';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { PersonSheet } from '../../discovery/PersonSheet';
import { useStoreSelector } from '../../state/use-store-selector';
import { getConversationTitle } from '../conversation-text';
import { findSender, type ConversationDetails } from '../local-conversation';
import type { GroupedMessage } from '../messages/message-items';
import { MessageList, type MessageListHandle } from '../messages/MessageList';
import { SystemMessageRow } from '../system/SystemMessageRow';
import { useChatEngine } from '../use-chat-engine';
import { MessageActions } from './MessageActions';
import { BlockedMessagesNotice } from './MessageNotices';
import { MessageRow } from './MessageRow';
import { useBlockedMessages } from './use-blocked-messages';
import { useConversationHistory } from './use-conversation-history';
import { useReadTracking } from './use-read-tracking';

interface ConversationMessagesProps {
  conversation: ConversationDetails;
  listRef: Ref<MessageListHandle>;
}

export function ConversationMessages({
  conversation,
  listRef,
}: ConversationMessagesProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useChatEngine();
  const { history, unreadRange, isEmpty } = useConversationHistory(conversation.id);
  const { collapseMessages, isCollapsed, revealSender } = useBlockedMessages(
    conversation,
    history,
    unreadRange?.firstLocalId,
  );
  useReadTracking(conversation.id);
  const [selectedLocalId, setSelectedLocalId] = useState<string | null>(null);
  const selectedMessage = useStoreSelector(history.messageWindow, loaded =>
    loaded?.messages.find(({ localId }) => localId === selectedLocalId),
  );
  const [selectedProfile, setSelectedProfile] = useState<PublicProfile | null>(null);

  const renderMessage = useCallback(
    (item: GroupedMessage) => {
      const { senderId, systemEvent } = item.message;
      if (systemEvent)
        return <SystemMessageRow conversation={conversation} message={item.message} />;
      const profile = findSender(conversation, senderId);
      const needsSender = conversation.kind === 'group' && senderId !== null && senderId !== userId;
      const sender = needsSender
        ? (profile ?? { id: senderId, displayName: '', avatarId: null })
        : undefined;
      if (sender && isCollapsed(item.message)) {
        return <BlockedMessagesNotice onReveal={() => revealSender(sender.id)} />;
      }
      return (
        <MessageRow
          {...item}
          senderName={getDisplayName(profile)}
          sender={sender}
          onSelectMessage={setSelectedLocalId}
          onSelectSender={setSelectedProfile}
        />
      );
    },
    [conversation, userId, isCollapsed, revealSender],
  );

  if (isEmpty) {
    const name = getConversationTitle(conversation, userId);
    const canWrite = conversation.sendPermission === 'allowed';
    return (
      <EmptyState
        icon={canWrite ? Hand : MessageCircle}
        title={t('chat.conversation.emptyTitle')}
        message={
          canWrite
            ? t('chat.conversation.emptyMessage', { name })
            : t('chat.conversation.emptyReadOnly')
        }
      />
    );
  }
  return (
    <>
      <MessageList
        ref={listRef}
        history={history}
        selectMessages={collapseMessages}
        renderMessage={renderMessage}
        unreadRange={unreadRange}
        securityNotice={t('chat.conversation.securityNotice')}
      />
      <MessageActions message={selectedMessage} onClose={() => setSelectedLocalId(null)} />
      <PersonSheet profile={selectedProfile} onClose={() => setSelectedProfile(null)} />
    </>
  );
}
