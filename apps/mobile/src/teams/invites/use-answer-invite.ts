import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  acceptInviteEndpoint,
  declineInviteEndpoint,
  type ReceivedInvite,
} from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import type { Answer } from '../../shell/AnswerButtons';
import { useShowError } from '../../shell/use-show-error';
import { teamQueryKeys } from '../query-keys';
import { useRefreshTeams } from '../use-refresh-teams';

export function useAnswerInvite(invite: ReceivedInvite): UseMutationResult<void, Error, Answer> {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const refreshTeams = useRefreshTeams();
  return useMutation({
    async mutationFn(answer: Answer) {
      const endpoint = answer === 'accepted' ? acceptInviteEndpoint : declineInviteEndpoint;
      await api.request(endpoint, { params: { inviteId: invite.id } });
    },
    async onSuccess(_result, answer) {
      await refreshTeams();
      showToast(t(`teams.received.${answer}`, { name: invite.teamName }));
    },
    onError(error) {
      showError(error);
      // The invite may have expired or been revoked since it was fetched.
      void refreshTeams();
      void queryClient.invalidateQueries({ queryKey: teamQueryKeys.inviteLookups });
    },
  });
}
