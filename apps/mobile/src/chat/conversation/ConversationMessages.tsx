import type { PublicProfile } from '@wardroom/contracts/common';
import { EmptyState } from '@wardroom/design';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { PersonSheet } from '../../discovery/PersonSheet';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import type { ComposerHandle } from '../composer/Composer';
import { getConversationTitle } from '../conversation-text';
import { runInBackground } from '../engine/context';
import { cancelMessage } from '../engine/unsent-messages';
import type { ConversationDetails } from '../local-conversation';
import { applyPendingChanges, isUnsent, type LocalMessage } from '../local-message';
import type { MessageHistory } from '../messages/message-history';
import type { GroupedMessage } from '../messages/message-items';
import { MessageList, type MessageListHandle } from '../messages/MessageList';
import { SystemMessageRow } from '../system/SystemMessageRow';
import { MessageActions, type GetMenuItems } from './MessageActions';
import { BlockedMessagesNotice } from './MessageNotices';
import { MessageRow, type RowHandlers, type SelectedRow } from './MessageRow';
import { ReactionsSheet } from './Reactions';
import type { UnreadRange } from './unread-tracker';
import { UnreadDivider } from './UnreadDivider';
import { useBlockedMessages } from './use-blocked-messages';
import { useConversationHistory } from './use-conversation-history';

interface ConversationMessagesProps {
  conversation: ConversationDetails;
  canWrite: boolean;
  /** The time of the message at which to open, instead of the first unread one. */
  messageAtMs?: number;
  listRef: RefObject<MessageListHandle | null>;
  composerRef: RefObject<ComposerHandle | null>;
  /** Drawn beside the unread count. Keep it stable. */
  renderUnreadAction?: (range: UnreadRange) => ReactNode;
  getMenuItems: GetMenuItems;
}

/** Follows the message, so that a menu or a sheet closes when it is hidden. */
function useLoadedMessage(
  history: MessageHistory,
  localId: string | undefined,
): LocalMessage | undefined {
  return useStoreSelector(history.messageWindow, loaded => {
    const message = localId ? loaded?.messages.find(other => other.localId === localId) : undefined;
    return message && applyPendingChanges(message);
  });
}

export function ConversationMessages({
  conversation,
  canWrite,
  messageAtMs,
  listRef,
  composerRef,
  renderUnreadAction,
  getMenuItems,
}: ConversationMessagesProps): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const { history, unreadRange, isEmpty, markAsSeen } = useConversationHistory(
    conversation.id,
    messageAtMs,
  );
  const { collapseMessages, isCollapsed, revealSender } = useBlockedMessages(
    conversation,
    history,
    unreadRange?.firstMessage.localId,
  );
  const [selectedRow, setSelectedRow] = useState<SelectedRow>();
  const selectedMessage = useLoadedMessage(history, selectedRow?.message.localId);
  const [reactedLocalId, setReactedLocalId] = useState<string>();
  const reactedMessage = useLoadedMessage(history, reactedLocalId);
  // Otherwise the sheet, which closes with the last reaction, would open again with the next.
  if (reactedLocalId && !reactedMessage?.reactions) setReactedLocalId(undefined);
  const [selectedProfile, setSelectedProfile] = useState<PublicProfile | null>(null);

  const handlers = useMemo<RowHandlers>(
    () => ({
      openMenu: setSelectedRow,
      showSender: setSelectedProfile,
      showReactions: setReactedLocalId,
      showOriginal: async message => listRef.current?.showMessage(message),
      startReply: canWrite
        ? (message): void => composerRef.current?.startReply(message)
        : undefined,
      cancelUpload(messages): void {
        for (const message of messages.filter(isUnsent)) {
          runInBackground(engine, cancelMessage(engine, message));
          composerRef.current?.restoreDraft({
            text: message.body,
            attachments: [],
            replyToId: message.replyToId,
          });
        }
      },
    }),
    [engine, listRef, composerRef, canWrite],
  );

  const renderMessage = useCallback(
    (item: GroupedMessage) => {
      const { senderId, systemEvent } = item.message;
      if (senderId && isCollapsed(item.message))
        return <BlockedMessagesNotice onReveal={() => revealSender(senderId)} />;
      if (systemEvent)
        return <SystemMessageRow conversation={conversation} message={item.message} />;
      return <MessageRow {...item} conversation={conversation} handlers={handlers} />;
    },
    [conversation, handlers, isCollapsed, revealSender],
  );

  const divider = useMemo(
    () =>
      unreadRange && {
        atMs: unreadRange.firstMessage.createdAtMs,
        element: (
          <UnreadDivider count={unreadRange.count}>
            {renderUnreadAction?.(unreadRange)}
          </UnreadDivider>
        ),
      },
    [unreadRange, renderUnreadAction],
  );

  if (isEmpty) {
    const name = getConversationTitle(conversation, engine.userId);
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
        divider={divider}
        onMessageSeen={markAsSeen}
        securityNotice={t('chat.conversation.securityNotice')}
      />
      <MessageActions
        conversation={conversation}
        row={selectedRow && selectedMessage && { ...selectedRow, message: selectedMessage }}
        handlers={handlers}
        getExtraItems={getMenuItems}
        onEdit={message => composerRef.current?.startEdit(message)}
        onClose={() => setSelectedRow(undefined)}
      />
      <ReactionsSheet
        conversation={conversation}
        message={reactedMessage}
        canWrite={canWrite}
        onClose={() => setReactedLocalId(undefined)}
      />
      <PersonSheet profile={selectedProfile} onClose={() => setSelectedProfile(null)} />
    </>
  );
}
