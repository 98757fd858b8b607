import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useStore } from '../../state/store';
import { createLocalMessage, type LocalMessage } from '../local-message';
import type { MessageHistory } from '../messages/message-history';
import { appendOptimisticMessages } from '../messages/message-items';
import { MessageList, type MessageListHandle } from '../messages/MessageList';
import { useLatestMessages } from './use-conversation-history';

interface LatestMessageListProps {
  /** Undefined until a first message has created the conversation. */
  conversationId: string | undefined;
  /** Each is shown until the message with its sender and `clientId` is stored. Keep it stable. */
  optimisticMessages: Pick<
    LocalMessage,
    'senderId' | 'clientId' | 'body' | 'state' | 'createdAtMs'
  >[];
  /** A new function re-renders every row, so keep it stable. */
  renderMessage: (item: { message: LocalMessage }) => ReactElement;
  /** Receives the list's messages, oldest first. */
  renderFooter?: (messages: LocalMessage[]) => ReactNode;
}

interface ListFooterProps {
  history: MessageHistory;
  renderContent: (storedMessages: LocalMessage[]) => ReactNode;
}

/** Opens at the newest message, without an unread divider, and marks every message as read. */
export function LatestMessageList({
  conversationId,
  optimisticMessages,
  renderMessage,
  renderFooter,
}: LatestMessageListProps): ReactElement {
  const history = useLatestMessages(conversationId);
  const optimisticRows = useMemo(
    () => optimisticMessages.map(fields => createLocalMessage({ ...fields, conversationId: '' })),
    [optimisticMessages],
  );

  const listRef = useRef<MessageListHandle>(null);
  const optimisticClientId = optimisticMessages[0]?.clientId;
  useEffect(() => listRef.current?.showLatestMessage(), [optimisticClientId]);

  const selectMessages = (storedMessages: LocalMessage[]): LocalMessage[] =>
    appendOptimisticMessages(storedMessages, optimisticRows);

  return (
    <MessageList
      ref={listRef}
      history={history}
      selectMessages={selectMessages}
      renderMessage={renderMessage}
      footer={
        renderFooter && (
          <ListFooter
            history={history}
            renderContent={messages => renderFooter(selectMessages(messages))}
          />
        )
      }
    />
  );
}

function ListFooter({ history, renderContent }: ListFooterProps): ReactNode {
  return renderContent(useStore(history.messageWindow)?.messages ?? []);
}
