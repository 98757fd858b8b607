import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  createTeamEndpoint,
  newTeamSchema,
  renameTeamEndpoint,
  type NewTeam,
  type Team,
} from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { useServices } from '../services/context';
import { useStoredForm } from '../shell/use-stored-form';
import { teamQueryKeys, useRefreshTeams } from './use-teams';

/** Every attempt has the same id, so that a retry after a lost response creates no second team. */
export function useNewTeamForm(): UseFormReturn<NewTeam> {
  const { queryClient } = useServices();
  const form = useForm({
    resolver: zodResolver(newTeamSchema),
    defaultValues: { id: generateUuid(), name: '' },
  });
  // Only an id that is known to be unused is restored. The id of an existing team would rename it.
  const storedFormSchema = useMemo(
    () =>
      z.object({ id: z.string().optional(), name: z.string() }).transform(values => {
        const teams = queryClient.getQueryData<Team[]>(teamQueryKeys.list);
        if (!teams) return { name: values.name };
        return teams.some(team => team.id === values.id) ? {} : values;
      }),
    [queryClient],
  );
  useStoredForm(form, 'newTeam', storedFormSchema);
  return form;
}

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
