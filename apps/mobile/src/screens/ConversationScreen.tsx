import { Screen } from '@wardroom/design';
import { useReducer, type ReactElement } from 'react';
import { ConnectionStrip } from '../chat/conversation/ConnectionStrip';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { ConversationFooter } from '../chat/conversation/ConversationFooter';
import { ConversationHeader } from '../chat/conversation/ConversationHeader';
import { ConversationMessages } from '../chat/conversation/ConversationMessages';
import { useConversationSync } from '../chat/conversation/use-conversation-sync';
import type { LocalConversation } from '../chat/local-conversation';
import { useConversation, useConversationDetails } from '../chat/use-conversations';
import type { ScreenProps } from '../navigation/routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  useConversationSync(conversationId);
  if (!conversation) return <ConversationFallback conversationId={conversationId} />;
  return <StoredConversation key={conversationId} conversation={conversation} />;
}

function StoredConversation({ conversation }: { conversation: LocalConversation }): ReactElement {
  const details = useConversationDetails(conversation);
  const [writtenCount, incrementWrittenCount] = useReducer((count: number) => count + 1, 0);
  return (
    <Screen>
      <ConversationHeader conversation={details} />
      <ConnectionStrip />
      <ConversationMessages conversation={conversation} writtenCount={writtenCount} />
      <ConversationFooter conversation={details} onMessageWritten={incrementWrittenCount} />
    </Screen>
  );
}
