import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createInviteEndpoint, type NewInvite, type TeamInvite } from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../account/format-email';
import { useServices } from '../../services/context';
import { useRefreshTeams } from '../use-refresh-teams';

export function useCreateInvite(teamId: string): UseMutationResult<TeamInvite, Error, NewInvite> {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const refreshTeams = useRefreshTeams();
  return useMutation({
    mutationFn: (body: NewInvite) =>
      api.request(createInviteEndpoint, { params: { teamId }, body }),
    async onSuccess({ email }) {
      await refreshTeams();
      showToast(t('teams.invite.done', { email: formatEmail(email) }));
    },
  });
}
