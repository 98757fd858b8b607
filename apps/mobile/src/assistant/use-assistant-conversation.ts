import { useChatEngine, type LocalMessage } from '../chat';
import { useStoreSelector } from '../state/use-store-selector';

interface AssistantConversation {
  id: string;
  lastMessage: LocalMessage | null;
  unreadCount: number;
}

/** Undefined until the user's first question has created the conversation. */
export function useAssistantConversation<Selection>(
  selectValue: (conversation: AssistantConversation) => Selection,
): Selection | undefined {
  return useStoreSelector(useChatEngine().conversations, conversations => {
    const conversation = conversations?.find(({ kind }) => kind === 'ai');
    return conversation && selectValue(conversation);
  });
}

export function useHasAssistantHistory(): boolean {
  return useAssistantConversation(({ lastMessage }) => lastMessage !== null) ?? false;
}
