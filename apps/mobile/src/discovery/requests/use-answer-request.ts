import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  acceptChatRequestEndpoint,
  declineChatRequestEndpoint,
  type ChatRequest,
} from '@wardroom/contracts/discovery';
import { useOpenDirectConversation } from '../../chat/use-open-direct-conversation';
import { useServices } from '../../services/context';
import type { Answer } from '../../shell/AnswerButtons';
import { useShowError } from '../../shell/use-show-error';
import { useRefreshRelationships } from '../use-refresh-relationships';

/** Accepting opens the new conversation. */
export function useAnswerRequest(request: ChatRequest): UseMutationResult<void, Error, Answer> {
  const { api } = useServices();
  const showError = useShowError();
  const refreshRelationships = useRefreshRelationships();
  const { mutate: openConversation } = useOpenDirectConversation();
  return useMutation({
    async mutationFn(answer: Answer) {
      const endpoint =
        answer === 'accepted' ? acceptChatRequestEndpoint : declineChatRequestEndpoint;
      await api.request(endpoint, { params: { requestId: request.id } });
    },
    async onSuccess(_result, answer) {
      if (answer === 'accepted') openConversation(request.peer.id);
      await refreshRelationships();
    },
    onError(error) {
      showError(error);
      // Expiry sends no event, so an expired request may still be listed.
      void refreshRelationships();
    },
  });
}
