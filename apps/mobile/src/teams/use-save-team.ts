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
import { z } from 'zod';
import { useServices } from '../services/context';
import { creationAttemptSchema, useCreationAttempt } from '../shell/use-creation-attempt';
import { useStoredForm } from '../shell/use-stored-form';
import { teamQueryKeys, useRefreshTeams } from './use-teams';

const formSchema = newTeamSchema
  .pick({ name: true })
  .extend({ lastAttempt: creationAttemptSchema.optional() });

interface NewTeamForm {
  form: UseFormReturn<z.infer<typeof formSchema>>;
  mutation: UseMutationResult<Team, Error, NewTeam>;
  submitForm: () => Promise<void>;
}

export function useNewTeamForm(): NewTeamForm {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const showToast = useShowToast();
  const refreshTeams = useRefreshTeams();
  const getNextAttempt = useCreationAttempt();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  // A form whose team exists is finished, and is not restored.
  const unfinishedFormSchema = useMemo(
    () =>
      formSchema.extend({ name: z.string() }).refine(({ lastAttempt }) => {
        const teams = queryClient.getQueryData<Team[]>(teamQueryKeys.list);
        return !teams?.some(({ id }) => id === lastAttempt?.id);
      }),
    [queryClient],
  );
  useStoredForm(form, 'newTeam', unfinishedFormSchema);
  const mutation = useMutation({
    mutationFn: (body: NewTeam) => api.request(createTeamEndpoint, { body }),
    async onSuccess({ name }) {
      await refreshTeams();
      showToast(t('teams.create.done', { name }));
    },
  });

  const submitForm = form.handleSubmit(({ name, lastAttempt }) => {
    if (mutation.isPending) return;
    const attempt = getNextAttempt(name, lastAttempt);
    form.setValue('lastAttempt', attempt);
    mutation.mutate(attempt);
  });
  return { form, mutation, submitForm };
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
