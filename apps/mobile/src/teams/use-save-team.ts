import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  createTeamEndpoint,
  renameTeamEndpoint,
  type NewTeam,
  type Team,
} from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/context';
import { useRefreshTeams } from './use-teams';

export function useCreateTeam(): UseMutationResult<Team, Error, NewTeam> {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const refreshTeams = useRefreshTeams();
  return useMutation({
    mutationFn: (body: NewTeam) => api.request(createTeamEndpoint, { body }),
    async onSuccess({ name }) {
      await refreshTeams();
      showToast(t('teams.create.done', { name }));
    },
  });
}

export function useRenameTeam(teamId: string): UseMutationResult<void, Error, { name: string }> {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const refreshTeams = useRefreshTeams();
  return useMutation({
    mutationFn: (body: { name: string }) =>
      api.request(renameTeamEndpoint, { params: { teamId }, body }),
    async onSuccess() {
      await refreshTeams();
      showToast(t('teams.rename.done'));
    },
  });
}
