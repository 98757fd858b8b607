import { Screen } from '@wardroom/design';
import { useRef, type ReactElement } from 'react';
import { ConnectionStrip } from '../chat/conversation/ConnectionStrip';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { ConversationFooter } from '../chat/conversation/ConversationFooter';
import { ConversationHeader } from '../chat/conversation/ConversationHeader';
import { ConversationMessages } from '../chat/conversation/ConversationMessages';
import { useConversationSync } from '../chat/conversation/use-conversation-sync';
import type { ConversationDetails } from '../chat/local-conversation';
import type { MessageListHandle } from '../chat/messages/MessageList';
import { useConversationDetails } from '../chat/use-conversations';
import type { ScreenProps } from './routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const conversation = useConversationDetails(conversationId);
  useConversationSync(conversationId);
  if (!conversation) return <ConversationFallback conversationId={conversationId} />;
  return <StoredConversation key={conversationId} conversation={conversation} />;
}

function StoredConversation({ conversation }: { conversation: ConversationDetails }): ReactElement {
  const listRef = useRef<MessageListHandle>(null);
  return (
    <Screen>
      <ConversationHeader conversation={conversation} />
      <ConnectionStrip />
      <ConversationMessages conversation={conversation} listRef={listRef} />
      <ConversationFooter
        conversation={conversation}
        onMessageWritten={() => listRef.current?.showLatestMessage()}
      />
    </Screen>
  );
}
