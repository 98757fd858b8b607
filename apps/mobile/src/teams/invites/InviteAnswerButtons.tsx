import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  acceptInviteEndpoint,
  declineInviteEndpoint,
  listTeamsEndpoint,
  restoreInviteEndpoint,
  type ReceivedInvite,
} from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';
import { AnswerButtons, type Answer } from '../../shell/AnswerButtons';
import { useShowError } from '../../shell/use-show-error';
import { teamQueryKeys, useRefreshTeams } from '../use-teams';

interface InviteAnswerButtonsProps {
  invite: ReceivedInvite;
  isCompact?: boolean;
  onAnswered?: (answer: Answer) => void;
}

function useConsumeInvite(invite: ReceivedInvite): UseMutationResult<void, Error, Answer> {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const refreshTeams = useRefreshTeams();
  const params = { inviteId: invite.id };
  const undoAction = {
    label: t('common.undo'),
    onPress: (): void =>
      void api.request(restoreInviteEndpoint, { params }).then(refreshTeams, showError),
  };
  return useMutation({
    async mutationFn(answer: Answer) {
      const endpoint = answer === 'accepted' ? acceptInviteEndpoint : declineInviteEndpoint;
      try {
        await api.request(endpoint, { params });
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
      const message = t(`teams.received.${answer}`, { name: invite.teamName });
      showToast(message, 'success', answer === 'declined' ? undoAction : undefined);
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

export function InviteAnswerButtons({
  invite,
  isCompact,
  onAnswered,
}: InviteAnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useConsumeInvite(invite);
  return (
    <AnswerButtons
      acceptLabel={t('teams.received.accept')}
      declineLabel={t('teams.received.decline')}
      pendingAnswer={mutation.isPending ? mutation.variables : null}
      isCompact={isCompact}
      onAnswer={answer => mutation.mutate(answer, { onSuccess: () => onAnswered?.(answer) })}
    />
  );
}
