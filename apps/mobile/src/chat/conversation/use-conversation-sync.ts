import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useChatEngine } from '../use-chat-engine';

/** Refreshes the stored conversation on mount. No event announces a member's new name or picture. */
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
