import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  MessageList,
  useLatestMessages,
  type LocalMessage,
  type MessageListHandle,
} from '../../chat';
import { useStore } from '../../state/store';
import type { AskAssistant } from '../use-ask-assistant';
import { useAssistantClient } from '../AssistantProvider';
import { useAssistantConversation, useHasAssistantHistory } from '../use-assistant-conversation';
import type { Availability } from '../use-assistant-status';
import { AssistantEmptyState } from './AssistantEmptyState';
import { AssistantMessageMenu } from './AssistantMessageMenu';
import { AssistantMessageRow } from './AssistantMessageRow';
import { ReplyNotice } from './ReplyNotice';
import { useAppendExchange } from './use-append-exchange';

interface AssistantMessagesProps {
  availability: Availability;
  isReplying: boolean;
  onAsk: AskAssistant;
}

export function AssistantMessages({
  availability,
  isReplying,
  onAsk,
}: AssistantMessagesProps): ReactElement {
  const conversationId = useAssistantConversation(({ id }) => id);
  const hasHistory = useHasAssistantHistory();
  const history = useLatestMessages(conversationId);
  const exchange = useStore(useAssistantClient().exchange);
  const appendExchange = useAppendExchange(exchange);
  const [selectedMessage, setSelectedMessage] = useState<LocalMessage>();
  const renderMessage = useCallback(
    ({ message }: { message: LocalMessage }) => (
      <AssistantMessageRow message={message} onSelectMessage={setSelectedMessage} />
    ),
    [],
  );

  const listRef = useRef<MessageListHandle>(null);
  const questionId = exchange?.question.clientId;
  useEffect(() => listRef.current?.showLatestMessage(), [questionId]);

  if (!hasHistory && !exchange)
    return <AssistantEmptyState availability={availability} onAsk={onAsk} />;
  return (
    <>
      <MessageList
        ref={listRef}
        history={history}
        selectMessages={appendExchange}
        renderMessage={renderMessage}
        footer={
          <ReplyNotice
            history={history}
            isReplying={isReplying}
            canAsk={availability === 'available'}
            onAsk={onAsk}
          />
        }
      />
      <AssistantMessageMenu
        message={selectedMessage}
        onClose={() => setSelectedMessage(undefined)}
      />
    </>
  );
}
