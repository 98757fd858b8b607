import { useCallback, useState, type ReactElement } from 'react';
import { LatestMessageList, type LocalMessage } from '../../chat';
import type { AskAssistant } from '../use-ask-assistant';
import { useAssistantConversation, useHasAssistantHistory } from '../use-assistant-conversation';
import type { Availability } from '../use-assistant-status';
import { AssistantEmptyState } from './AssistantEmptyState';
import { AssistantMessageMenu } from './AssistantMessageMenu';
import { AssistantMessageRow } from './AssistantMessageRow';
import { LastReplyNotice } from './ReplyNotice';
import { useExchangeMessages } from './use-exchange-messages';

interface AssistantMessagesProps {
  availability: Availability;
  /** The question whose reply is in progress, on this device or another. */
  activeClientId: string | undefined;
  onAsk: AskAssistant;
}

export function AssistantMessages({
  availability,
  activeClientId,
  onAsk,
}: AssistantMessagesProps): ReactElement {
  const conversationId = useAssistantConversation(({ id }) => id);
  const hasHistory = useHasAssistantHistory();
  const exchangeMessages = useExchangeMessages(activeClientId);
  const [selectedMessage, setSelectedMessage] = useState<LocalMessage>();
  const renderMessage = useCallback(
    ({ message }: { message: LocalMessage }) => (
      <AssistantMessageRow message={message} onSelectMessage={setSelectedMessage} />
    ),
    [],
  );
  const renderNotice = (messages: LocalMessage[]): ReactElement => (
    <LastReplyNotice messages={messages} canAsk={availability === 'available'} onAsk={onAsk} />
  );

  if (!hasHistory && exchangeMessages.length === 0)
    return <AssistantEmptyState availability={availability} onAsk={onAsk} />;
  return (
    <>
      <LatestMessageList
        conversationId={conversationId}
        optimisticMessages={exchangeMessages}
        renderMessage={renderMessage}
        renderFooter={activeClientId ? undefined : renderNotice}
      />
      <AssistantMessageMenu
        message={selectedMessage}
        onClose={() => setSelectedMessage(undefined)}
      />
    </>
  );
}
