import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { openDirectConversationEndpoint } from '@wardroom/contracts/chat';
import { useShowError } from '../shell/use-show-error';
import { useChatEngine } from './ChatProvider';
import { findPeer } from './local-conversation';

/** Takes the peer's id, and shows its own failure. A stored conversation also opens offline. */
export function useOpenDirectConversation(
  stackAction: 'push' | 'replace' = 'push',
): UseMutationResult<string, Error, string> {
  const { services, userId, conversations, sync } = useChatEngine();
  const navigation = useNavigation();
  return useMutation<string, Error, string>({
    async mutationFn(peerId) {
      const storedConversation = conversations
        .getValue()
        ?.find(conversation => findPeer(conversation, userId)?.id === peerId);
      if (storedConversation) return storedConversation.id;
      const { id } = await services.api.request(openDirectConversationEndpoint, {
        body: { peerId },
      });
      await sync.syncConversation(id);
      return id;
    },
    onSuccess(conversationId) {
      // The user may have gone back during the request, or an earlier tap may have opened it.
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions[stackAction]('Conversation', { conversationId }));
    },
    onError: useShowError(),
  });
}
