import type { PublicProfile } from '@wardroom/contracts/common';
import { EmptyState } from '@wardroom/design';
import Hand from 'lucide-react-native/icons/hand';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonSheet } from '../../discovery/PersonSheet';
import { getConversationTitle } from '../conversation-text';
import { findSender, type LocalConversation } from '../local-conversation';
import type { GroupedMessage } from '../messages/message-items';
import { MessageList } from '../messages/MessageList';
import { useMessageHistory } from '../messages/use-message-history';
import { useChatEngine } from '../use-chat-engine';
import { useConversationDetails } from '../use-conversations';
import { MessageActions } from './MessageActions';
import { BlockedMessagesNotice } from './MessageNotices';
import { MessageRow } from './MessageRow';
import { useBlockedMessages } from './use-blocked-messages';
import { useInitialUnreadRange } from './use-initial-unread-range';
import { useReadTracking } from './use-read-tracking';

interface ConversationMessagesProps {
  conversation: LocalConversation;
  /** How many messages the user has written on this screen. Each one scrolls to the end. */
  writtenCount: number;
}

export function ConversationMessages({
  conversation,
  writtenCount,
}: ConversationMessagesProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useChatEngine();
  const details = useConversationDetails(conversation);
  const history = useMessageHistory(conversation);
  const { listedMessages, isCollapsed, revealSender } = useBlockedMessages(
    details,
    history.messages,
  );
  const unreadRange = useInitialUnreadRange(conversation, history.messages);
  useReadTracking(conversation, history.messages);
  const [selectedLocalId, setSelectedLocalId] = useState<string | null>(null);
  const [selectedProfile, setSelectedProfile] = useState<PublicProfile | null>(null);

  const renderMessage = useCallback(
    (item: GroupedMessage) => {
      const { senderId } = item.message;
      const needsSender = details.kind === 'group' && senderId !== null && senderId !== userId;
      const sender = needsSender
        ? (findSender(details, senderId) ?? { id: senderId, displayName: '', avatarId: null })
        : undefined;
      if (sender && isCollapsed(item.message)) {
        return <BlockedMessagesNotice onReveal={() => revealSender(sender.id)} />;
      }
      return (
        <MessageRow
          {...item}
          sender={sender}
          onSelectMessage={setSelectedLocalId}
          onSelectSender={setSelectedProfile}
        />
      );
    },
    [details, userId, isCollapsed, revealSender],
  );

  if (history.messages?.length === 0 && !history.hasOlderMessages) {
    return (
      <EmptyState
        icon={Hand}
        title={t('chat.conversation.emptyTitle')}
        message={t('chat.conversation.emptyMessage', {
          name: getConversationTitle(conversation, userId),
        })}
      />
    );
  }
  return (
    <>
      <MessageList
        history={{ ...history, messages: listedMessages }}
        renderMessage={renderMessage}
        unreadRange={writtenCount === 0 ? unreadRange : undefined}
        scrollToEndKey={writtenCount}
      />
      <MessageActions
        message={history.messages?.find(({ localId }) => localId === selectedLocalId)}
        onClose={() => setSelectedLocalId(null)}
      />
      <PersonSheet profile={selectedProfile} onClose={() => setSelectedProfile(null)} />
    </>
  );
}
