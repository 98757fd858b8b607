import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createTeamEndpoint, type NewTeam, type Team } from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useServices } from '../services/context';
import { useRefreshTeams } from './use-refresh-teams';

export function useCreateTeam(): UseMutationResult<Team, Error, NewTeam> {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const refreshTeams = useRefreshTeams();
  // One id for every attempt, so that a retry after a lost response creates no second team.
  const [id] = useState(() => generateUuid());
  return useMutation({
    mutationFn: (team: NewTeam) => api.request(createTeamEndpoint, { body: { ...team, id } }),
    async onSuccess({ name }) {
      await refreshTeams();
      showToast(t('teams.create.done', { name }));
    },
  });
}
