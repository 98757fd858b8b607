import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import {
  acceptChatRequestEndpoint,
  declineChatRequestEndpoint,
  sendChatRequestEndpoint,
  type ChatRequest,
  type SendRequestResult,
} from '@wardroom/contracts/discovery';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import type { Answer } from '../../shell/AnswerButtons';
import { useShowError } from '../../shell/use-show-error';
import { useRefreshRelationships } from '../use-refresh-relationships';

/** The mutation takes the note. */
export function useSendRequest(
  recipient: PublicProfile,
): UseMutationResult<SendRequestResult, Error, string> {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const refreshRelationships = useRefreshRelationships();
  return useMutation({
    mutationFn: (note: string) =>
      api.request(sendChatRequestEndpoint, { body: { toId: recipient.id, note } }),
    async onSuccess({ state }) {
      await refreshRelationships();
      showToast(t(`discovery.send.${state}`, { name: recipient.displayName }));
    },
  });
}

export function useRespondToRequest(
  request: ChatRequest,
  onAccepted: (peerId: string) => void,
): UseMutationResult<void, Error, Answer> {
  const { api } = useServices();
  const showError = useShowError();
  const refreshRelationships = useRefreshRelationships();
  return useMutation({
    async mutationFn(answer: Answer) {
      const endpoint =
        answer === 'accepted' ? acceptChatRequestEndpoint : declineChatRequestEndpoint;
      await api.request(endpoint, { params: { requestId: request.id } });
    },
    async onSuccess(_result, answer) {
      if (answer === 'accepted') onAccepted(request.peer.id);
      await refreshRelationships();
    },
    onError(error) {
      showError(error);
      // Expiry sends no event, so an expired request may still be listed.
      void refreshRelationships();
    },
  });
}
