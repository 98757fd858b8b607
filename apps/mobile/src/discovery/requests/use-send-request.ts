import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import { sendChatRequestEndpoint, type SendRequestResult } from '@wardroom/contracts/discovery';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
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
