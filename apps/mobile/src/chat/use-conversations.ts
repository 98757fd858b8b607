import { useStore } from '../state/store';
import { useStoreSelector } from '../state/use-store-selector';
import {
  countUnreadMessages,
  selectDetails,
  type ConversationDetails,
  type LocalConversation,
} from './local-conversation';
import { useChatEngine } from './use-chat-engine';

export function useConversation(conversationId: string): LocalConversation | undefined {
  return useStoreSelector(useChatEngine().conversations, conversations =>
    conversations?.find(({ id }) => id === conversationId),
  );
}

/** Unlike `useConversation`, it does not re-render when a message arrives. */
export function useConversationDetails(conversationId: string): ConversationDetails | undefined {
  return useStoreSelector(useChatEngine().conversations, conversations => {
    const conversation = conversations?.find(({ id }) => id === conversationId);
    return conversation && selectDetails(conversation);
  });
}

/** Leaves out the open conversation, whose messages are read as they arrive. */
export function useUnreadMessageCount(): number {
  const engine = useChatEngine();
  const openConversationId = useStore(engine.openConversationId);
  return useStoreSelector(engine.conversations, (conversations = []) =>
    countUnreadMessages(conversations.filter(({ id }) => id !== openConversationId)),
  );
}
