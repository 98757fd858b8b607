import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import {
  acceptChatRequestEndpoint,
  declineChatRequestEndpoint,
  restoreChatRequestEndpoint,
  sendChatRequestEndpoint,
  withdrawChatRequestEndpoint,
  type ChatRequest,
  type SendRequestResult,
} from '@wardroom/contracts/discovery';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import type { Decision } from '../../shell/DecisionButtons';
import { useShowError } from '../../shell/use-show-error';
import { useRefreshRelationships } from '../use-relationships';

const CHANGE_ENDPOINTS = {
  accepted: acceptChatRequestEndpoint,
  declined: declineChatRequestEndpoint,
  restored: restoreChatRequestEndpoint,
  withdrawn: withdrawChatRequestEndpoint,
};

/** The mutation takes the note. */
export function useSendRequest(
  recipient: PublicProfile,
  contactToken?: string,
): UseMutationResult<SendRequestResult, Error, string> {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const refreshRelationships = useRefreshRelationships();
  return useMutation({
    mutationFn: (note: string) =>
      api.request(sendChatRequestEndpoint, { body: { toId: recipient.id, note, contactToken } }),
    async onSuccess({ state }) {
      await refreshRelationships();
      showToast(t(`discovery.send.${state}`, { name: recipient.displayName }));
    },
  });
}

/** Shows its own failure. */
function useChangeRequest<Change extends keyof typeof CHANGE_ENDPOINTS>(
  requestId: string,
  onChanged: (change: Change) => void,
): UseMutationResult<void, Error, Change> {
  const { api } = useServices();
  return useMutation<void, Error, Change>({
    async mutationFn(change: keyof typeof CHANGE_ENDPOINTS) {
      await api.request(CHANGE_ENDPOINTS[change], { params: { requestId } });
    },
    onSuccess: (_result, change) => onChanged(change),
    onError: useShowError(),
    // Also after a failure: expiry sends no event, so an expired request may still be listed.
    onSettled: useRefreshRelationships(),
  });
}

export function useRespondToRequest(
  { id: requestId, peer }: ChatRequest,
  onAccepted: (peerId: string) => void,
): UseMutationResult<void, Error, Decision> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoration = useChangeRequest<'restored'>(requestId, () =>
    showToast(t('discovery.requests.restored')),
  );
  return useChangeRequest<Decision>(requestId, change => {
    if (change === 'accepted') return onAccepted(peer.id);
    showToast(t('discovery.requests.declined'), 'success', {
      label: t('common.undo'),
      onPress: () => restoration.mutate('restored'),
    });
  });
}

export function useWithdrawRequest(requestId: string): UseMutationResult<void, Error, 'withdrawn'> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useChangeRequest<'withdrawn'>(requestId, () =>
    showToast(t('discovery.requests.withdrawn')),
  );
}
