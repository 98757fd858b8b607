import { useMemo, useSyncExternalStore } from 'react';
import {
  countUnreadMessages,
  type ConversationDetails,
  type LocalConversation,
} from './local-conversation';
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

/** Keeps its identity when a message arrives, so that memoised components skip that render. */
export function useConversationDetails(conversation: LocalConversation): ConversationDetails {
  const { id, kind, name, members, formerMembers, sendPermission } = conversation;
  return useMemo(
    () => ({ id, kind, name, members, formerMembers, sendPermission }),
    [id, kind, name, members, formerMembers, sendPermission],
  );
}

/** Undefined until the user's first question. */
export function useAssistantConversation(): LocalConversation | undefined {
  return useConversationSelector(conversations => conversations.find(({ kind }) => kind === 'ai'));
}

export function useUnreadMessageCount(): number {
  return useConversationSelector(countUnreadMessages);
}
