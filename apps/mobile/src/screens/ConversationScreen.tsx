import { Screen } from '@wardroom/design';
import { useRef, type ReactElement } from 'react';
import { useConversationAi } from '../assistant/tasks/use-conversation-ai';
import type { ComposerHandle } from '../chat/composer/Composer';
import { ConnectionStrip } from '../chat/conversation/ConnectionStrip';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { ConversationFooter } from '../chat/conversation/ConversationFooter';
import { ConversationHeader } from '../chat/conversation/ConversationHeader';
import { ConversationMessages } from '../chat/conversation/ConversationMessages';
import type { ConversationDetails } from '../chat/local-conversation';
import type { MessageListHandle } from '../chat/messages/MessageList';
import {
  useCanWrite,
  useConversationDetails,
  useConversationSync,
} from '../chat/use-conversations';
import { useReportMessage } from '../discovery/person/ReportSheet';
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
  const canWrite = useCanWrite(conversation);
  const ai = useConversationAi(conversation, canWrite, composerRef);
  const getReceiptItem = useSaveAsReceipt();
  const { getReportItem, reportSheet } = useReportMessage();
  return (
    <Screen>
      <ConversationHeader conversation={conversation}>{ai.headerButton}</ConversationHeader>
      <ConnectionStrip />
      <ConversationMessages
        conversation={conversation}
        canWrite={canWrite}
        messageAtMs={messageAtMs}
        listRef={listRef}
        composerRef={composerRef}
        renderUnreadAction={ai.renderUnreadAction}
        getMenuItems={(message, attachments) => [
          getReceiptItem(attachments),
          ai.getTranslateItem(message),
          getReportItem(message),
        ]}
      />
      <ConversationFooter
        conversation={conversation}
        composerRef={composerRef}
        renderAccessory={ai.renderComposerAccessory}
        onMessageEnqueued={() => listRef.current?.showLatestMessage()}
      />
      {ai.taskSheet}
      {reportSheet}
    </Screen>
  );
}
