import { useSyncExternalStore } from 'react';
import { countUnreadMessages, type LocalConversation } from './local-conversation';
import { useChatEngine } from './use-chat-engine';

/** Re-renders only when the selected value changes. */
function useConversationSelector<Value>(
  selectValue: (conversations: LocalConversation[]) => Value,
): Value {
  const { conversations } = useChatEngine();
  return useSyncExternalStore(conversations.subscribe, () =>
    selectValue(conversations.getValue() ?? []),
  );
}

export function useConversation(conversationId: string): LocalConversation | undefined {
  return useConversationSelector(conversations =>
    conversations.find(({ id }) => id === conversationId),
  );
}

/** Undefined until the user's first question. */
export function useAssistantConversation(): LocalConversation | undefined {
  return useConversationSelector(conversations => conversations.find(({ kind }) => kind === 'ai'));
}

export function useUnreadMessageCount(): number {
  return useConversationSelector(countUnreadMessages);
}
