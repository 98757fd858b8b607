import { Screen } from '@wardroom/design';
import { useReducer, type ReactElement } from 'react';
import { ConnectionStrip } from '../chat/conversation/ConnectionStrip';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { ConversationFooter } from '../chat/conversation/ConversationFooter';
import { ConversationHeader } from '../chat/conversation/ConversationHeader';
import { ConversationMessages } from '../chat/conversation/ConversationMessages';
import { useConversationSync } from '../chat/conversation/use-conversation-sync';
import type { ConversationDetails } from '../chat/local-conversation';
import { useConversationDetails } from '../chat/use-conversations';
import type { ScreenProps } from '../navigation/routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const conversation = useConversationDetails(conversationId);
  useConversationSync(conversationId);
  if (!conversation) return <ConversationFallback conversationId={conversationId} />;
  return <StoredConversation key={conversationId} conversation={conversation} />;
}

function StoredConversation({ conversation }: { conversation: ConversationDetails }): ReactElement {
  const [writtenCount, incrementWrittenCount] = useReducer((count: number) => count + 1, 0);
  return (
    <Screen>
      <ConversationHeader conversation={conversation} />
      <ConnectionStrip />
      <ConversationMessages conversation={conversation} writtenCount={writtenCount} />
      <ConversationFooter conversation={conversation} onMessageWritten={incrementWrittenCount} />
    </Screen>
  );
}
