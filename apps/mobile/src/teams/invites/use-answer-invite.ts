import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  acceptInviteEndpoint,
  declineInviteEndpoint,
  listTeamsEndpoint,
  type ReceivedInvite,
} from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';
import type { Answer } from '../../shell/AnswerButtons';
import { useShowError } from '../../shell/use-show-error';
import { teamQueryKeys, useRefreshTeams } from '../use-teams';

export function useAnswerInvite(invite: ReceivedInvite): UseMutationResult<void, Error, Answer> {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const refreshTeams = useRefreshTeams();
  return useMutation({
    async mutationFn(answer: Answer) {
      const endpoint = answer === 'accepted' ? acceptInviteEndpoint : declineInviteEndpoint;
      try {
        await api.request(endpoint, { params: { inviteId: invite.id } });
      } catch (error) {
        if (!hasErrorCode(error, 'invite_invalid')) throw error;
        // An attempt whose response was lost, or another device, may have used the invite.
        const isMember = (await api.request(listTeamsEndpoint)).some(
          ({ id }) => id === invite.teamId,
        );
        if (isMember !== (answer === 'accepted')) throw error;
      }
    },
    async onSuccess(_result, answer) {
      await refreshTeams();
      showToast(t(`teams.received.${answer}`, { name: invite.teamName }));
    },
    onError(error) {
      showError(error);
      if (hasErrorCode(error, 'network_error')) return;
      // The invite may have expired or been revoked since it was fetched.
      void refreshTeams();
      void queryClient.invalidateQueries({ queryKey: teamQueryKeys.inviteLookups });
    },
  });
}
