import { MenuSheet } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadTracking } from '../../chat/conversation/use-read-tracking';
import type { LocalConversation } from '../../chat/local-conversation';
import type { LocalMessage } from '../../chat/local-message';
import type { GroupedMessage } from '../../chat/messages/message-items';
import { MessageList } from '../../chat/messages/MessageList';
import { useCopyText } from '../../chat/messages/use-copy-text';
import { useAssistantConversation } from '../../chat/use-conversations';
import { useStore } from '../../state/store';
import { getFirstLine, getPlainText } from '../markdown/plain-text';
import type { AskAssistant } from '../use-ask-assistant';
import { useAssistantClient } from '../use-assistant-client';
import type { Availability } from '../use-assistant-status';
import { AssistantEmptyState } from './AssistantEmptyState';
import { AssistantMessageRow } from './AssistantMessageRow';
import { ReplyNotice } from './ReplyNotice';
import { useAssistantHistory } from './use-assistant-history';

interface AssistantMessagesProps {
  availability: Availability;
  onAsk: AskAssistant;
}

export function AssistantMessages({ availability, onAsk }: AssistantMessagesProps): ReactElement {
  const { t } = useTranslation();
  const conversation = useAssistantConversation();
  const history = useAssistantHistory(conversation);
  const exchange = useStore(useAssistantClient().exchange);
  const copyText = useCopyText();
  const [selectedMessage, setSelectedMessage] = useState<LocalMessage>();
  const lastMessage = history.messages?.at(-1);

  // The notice is part of the last row, because the list follows the growth of rows only.
  const renderMessage = ({ message }: GroupedMessage): ReactElement => (
    <>
      <AssistantMessageRow message={message} onSelectMessage={setSelectedMessage} />
      {message === lastMessage && (
        <ReplyNotice
          lastMessage={message}
          exchange={exchange}
          canAsk={availability === 'available'}
          onAsk={onAsk}
        />
      )}
    </>
  );

  if (!conversation?.lastMessage && !exchange)
    return <AssistantEmptyState availability={availability} onAsk={onAsk} />;
  return (
    <>
      <MessageList
        history={history}
        renderMessage={renderMessage}
        scrollToEndKey={exchange?.question.clientId}
      />
      {conversation && <ReadTracker conversation={conversation} />}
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

/** A component, because the hook needs a conversation and there is none before the first question. */
function ReadTracker({ conversation }: { conversation: LocalConversation }): null {
  useReadTracking(conversation, conversation.lastMessage ? [conversation.lastMessage] : []);
  return null;
}
