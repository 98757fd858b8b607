import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useBlockedUserIds } from '../discovery/use-blocks';
import { useIncomingRequestCount } from '../discovery/use-relationships';
import { useStore } from '../state/store';
import { useStoreSelector } from '../state/use-store-selector';
import { useChatEngine } from './ChatProvider';
import {
  countUnreadMessages,
  findPeer,
  isListedConversation,
  selectDetails,
  type ConversationDetails,
  type LocalConversation,
} from './local-conversation';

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

export function useCanWrite(conversation: ConversationDetails): boolean {
  const peer = findPeer(conversation, useChatEngine().userId);
  const isPeerBlocked = useBlockedUserIds().has(peer?.id ?? '');
  return conversation.sendPermission === 'allowed' && !isPeerBlocked;
}

export function useHasConversations(): boolean {
  return useStoreSelector(useChatEngine().conversations, (conversations = []) =>
    conversations.some(isListedConversation),
  );
}

/** Incoming requests, and the unread messages outside the open conversation. */
export function useChatsBadgeCount(): number {
  const engine = useChatEngine();
  const { clock } = engine.services.capabilities;
  const openConversationId = useStore(engine.openConversationId);
  const messageCount = useStoreSelector(engine.conversations, (conversations = []) =>
    countUnreadMessages(
      conversations.filter(({ id }) => id !== openConversationId),
      clock.now(),
    ),
  );
  return messageCount + useIncomingRequestCount();
}

/** Syncs the conversation on mount, without waiting for the socket. */
export function useConversationSync(conversationId: string): UseQueryResult<null> {
  const { sync } = useChatEngine();
  return useQuery({
    queryKey: ['conversationSync', conversationId],
    async queryFn() {
      await sync.syncConversation(conversationId);
      return null;
    },
    refetchOnWindowFocus: false,
  });
}
