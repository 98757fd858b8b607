import { MenuSheet, type MenuItem } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LatestMessageList, type LocalMessage } from '../../chat';
import { useReportMessage } from '../../discovery/person/ReportSheet';
import { useCopyText } from '../../shell/use-copy-text';
import { getFirstLine, getPlainText } from '../markdown/plain-text';
import type { AskAssistant } from '../use-ask-assistant';
import { useAssistantConversation, useHasAssistantHistory } from '../use-assistant-conversation';
import type { Availability } from '../use-assistant-status';
import { AssistantEmptyState } from './AssistantEmptyState';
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
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { getReportItem, reportSheet } = useReportMessage();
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

  function createMenuItems(message: LocalMessage): (MenuItem | false)[] {
    const text = getPlainText(message);
    return [
      { label: t('chat.actions.copy'), icon: Copy, onPress: () => copyText(text) },
      getReportItem(message, text),
    ];
  }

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
      <MenuSheet
        isOpen={selectedMessage !== undefined}
        title={selectedMessage ? getFirstLine(selectedMessage) : ''}
        items={selectedMessage ? createMenuItems(selectedMessage) : []}
        onClose={() => setSelectedMessage(undefined)}
      />
      {reportSheet}
    </>
  );
}
