import { MenuSheet } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadTracking } from '../../chat/conversation/use-read-tracking';
import type { LocalMessage } from '../../chat/local-message';
import type { GroupedMessage } from '../../chat/messages/message-items';
import { MessageList, type MessageListHandle } from '../../chat/messages/MessageList';
import { useCopyText } from '../../chat/messages/use-copy-text';
import { useMessageHistory } from '../../chat/messages/use-message-history';
import { useStore } from '../../state/store';
import { getFirstLine, getPlainText } from '../markdown/plain-text';
import type { AskAssistant } from '../use-ask-assistant';
import { useAssistantClient } from '../use-assistant-client';
import { useAssistantConversation, useHasAssistantHistory } from '../use-assistant-conversation';
import type { Availability } from '../use-assistant-status';
import { AssistantEmptyState } from './AssistantEmptyState';
import { AssistantMessageRow } from './AssistantMessageRow';
import { ReplyNotice } from './ReplyNotice';
import { useAppendExchange } from './use-append-exchange';

interface AssistantMessagesProps {
  availability: Availability;
  onAsk: AskAssistant;
}

export function AssistantMessages({ availability, onAsk }: AssistantMessagesProps): ReactElement {
  const { t } = useTranslation();
  const conversationId = useAssistantConversation(({ id }) => id);
  const hasHistory = useHasAssistantHistory();
  const history = useMessageHistory(conversationId);
  useReadTracking(conversationId);
  const exchange = useStore(useAssistantClient().exchange);
  const appendExchange = useAppendExchange(exchange);
  const copyText = useCopyText();
  const [selectedMessage, setSelectedMessage] = useState<LocalMessage>();
  const renderMessage = useCallback(
    ({ message }: GroupedMessage) => (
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
          <ReplyNotice history={history} canAsk={availability === 'available'} onAsk={onAsk} />
        }
      />
      <MenuSheet
        isOpen={selectedMessage !== undefined}
        title={t('chat.actions.title')}
        message={selectedMessage && getFirstLine(selectedMessage)}
        items={[
          selectedMessage !== undefined && {
            label: t('chat.actions.copy'),
            icon: Copy,
            onPress: () => copyText(getPlainText(selectedMessage)),
          },
        ]}
        onClose={() => setSelectedMessage(undefined)}
      />
    </>
  );
}
