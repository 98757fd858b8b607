import { Screen } from '@wardroom/design';
import { useRef, type ReactElement } from 'react';
import { useConversationAi } from '../assistant/tasks/use-conversation-ai';
import type { ComposerHandle } from '../chat/composer/Composer';
import { ConnectionStrip } from '../chat/conversation/ConnectionStrip';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { ConversationFooter } from '../chat/conversation/ConversationFooter';
import { ConversationHeader } from '../chat/conversation/ConversationHeader';
import { ConversationMessages } from '../chat/conversation/ConversationMessages';
import { useReportMessage } from '../chat/conversation/use-report-message';
import type { ConversationDetails } from '../chat/local-conversation';
import type { MessageListHandle } from '../chat/messages/MessageList';
import { useConversationDetails, useConversationSync } from '../chat/use-conversations';
import { useSaveAsReceipt } from '../receipts/scan/use-save-as-receipt';
import type { ScreenProps } from './routes';

interface StoredConversationProps {
  conversation: ConversationDetails;
  messageAtMs: number | undefined;
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId, messageAtMs } = route.params;
  const conversation = useConversationDetails(conversationId);
  useConversationSync(conversationId);
  if (!conversation) return <ConversationFallback conversationId={conversationId} />;
  return (
    <StoredConversation
      key={conversationId}
      conversation={conversation}
      messageAtMs={messageAtMs}
    />
  );
}

function StoredConversation({ conversation, messageAtMs }: StoredConversationProps): ReactElement {
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);
  const ai = useConversationAi(conversation, composerRef);
  const getReceiptItem = useSaveAsReceipt();
  const { getReportItem, reportSheet } = useReportMessage();
  return (
    <Screen>
      <ConversationHeader conversation={conversation}>{ai.headerButton}</ConversationHeader>
      <ConnectionStrip />
      <ConversationMessages
        conversation={conversation}
        messageAtMs={messageAtMs}
        listRef={listRef}
        composerRef={composerRef}
        renderUnreadAction={ai.renderUnreadAction}
        getMenuItems={message => [
          getReceiptItem(message.attachment),
          ai.getTranslateItem(message),
          getReportItem(message),
        ]}
      />
      <ConversationFooter
        conversation={conversation}
        composerRef={composerRef}
        renderAccessory={ai.renderComposerAccessory}
        onMessageWritten={() => listRef.current?.showLatestMessage()}
      />
      {ai.taskSheet}
      {reportSheet}
    </Screen>
  );
}
