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
import { DecisionButtons, type Decision } from '../../shell/DecisionButtons';
import { useShowError } from '../../shell/use-show-error';
import { teamQueryKeys, useRefreshTeams } from '../use-teams';

interface InviteDecisionButtonsProps {
  invite: ReceivedInvite;
  isCompact?: boolean;
  onDecided?: (decision: Decision) => void;
}

function useConsumeInvite(invite: ReceivedInvite): UseMutationResult<void, Error, Decision> {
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
    async mutationFn(decision: Decision) {
      const endpoint = decision === 'accepted' ? acceptInviteEndpoint : declineInviteEndpoint;
      try {
        await api.request(endpoint, { params });
      } catch (error) {
        if (!hasErrorCode(error, 'invite_invalid')) throw error;
        // An attempt whose response was lost, or another device, may have used the invite.
        const isMember = (await api.request(listTeamsEndpoint)).some(
          ({ id }) => id === invite.teamId,
        );
        if (isMember !== (decision === 'accepted')) throw error;
      }
    },
    async onSuccess(_result, decision) {
      await refreshTeams();
      const message = t(`teams.received.${decision}`, { name: invite.teamName });
      showToast(message, 'success', decision === 'declined' ? undoAction : undefined);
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

export function InviteDecisionButtons({
  invite,
  isCompact,
  onDecided,
}: InviteDecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useConsumeInvite(invite);
  return (
    <DecisionButtons
      acceptLabel={t('teams.received.accept')}
      declineLabel={t('teams.received.decline')}
      pendingDecision={mutation.isPending ? mutation.variables : null}
      isCompact={isCompact}
      onDecide={decision => mutation.mutate(decision, { onSuccess: () => onDecided?.(decision) })}
    />
  );
}
