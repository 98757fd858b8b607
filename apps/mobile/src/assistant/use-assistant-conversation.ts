import { useChatEngine, type LocalConversation } from '../chat';
import { useStoreSelector } from '../state/use-store-selector';

/** Undefined until the user's first question has created the conversation. */
export function useAssistantConversation<Selection>(
  selectValue: (conversation: LocalConversation) => Selection,
): Selection | undefined {
  return useStoreSelector(useChatEngine().conversations, conversations => {
    const conversation = conversations?.find(({ kind }) => kind === 'ai');
    return conversation && selectValue(conversation);
  });
}

export function useHasAssistantHistory(): boolean {
  return useAssistantConversation(({ lastMessage }) => lastMessage !== null) ?? false;
}
