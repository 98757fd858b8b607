import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createInviteEndpoint, type AssignableRole } from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatEmail } from '../../i18n/format-email';
import { ApiError, hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';
import { useStoredForm } from '../../shell/use-stored-form';
import { useRefreshTeams } from '../use-teams';
import { parseAddresses, type ParsedAddress } from './parse-addresses';

export interface Invitee extends ParsedAddress {
  role: AssignableRole;
  /** Set once the address needs no further attempt. */
  result?: 'sent' | 'alreadyMember';
  /** The failure of the last attempt. */
  error?: unknown;
}

interface InviteForm {
  control: Control<{ text: string }>;
  invitees: Invitee[];
  updateInvitee: (email: string, fields: Partial<Invitee>) => void;
  /** Invites the valid addresses that are not invited yet, and succeeds once every one is. */
  mutation: UseMutationResult<void, Error, void>;
}

const storedFormSchema = z.object({ text: z.string() });

export function useInviteForm(teamId: string): InviteForm {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const refreshTeams = useRefreshTeams();
  const form = useForm({ defaultValues: { text: '' } });
  useStoredForm(form, `invite:${teamId}`, storedFormSchema);
  const text = form.watch('text');
  const [fieldsByEmail, setFieldsByEmail] = useState<Record<string, Partial<Invitee>>>({});
  const addresses = useMemo(() => parseAddresses(text), [text]);
  const invitees = addresses.map((address): Invitee => ({
    ...address,
    role: 'member',
    ...fieldsByEmail[address.email],
  }));

  function updateInvitee(email: string, fields: Partial<Invitee>): void {
    setFieldsByEmail(current => ({ ...current, [email]: { ...current[email], ...fields } }));
  }

  async function sendInvites(): Promise<void> {
    let hasFailure = invitees.some(({ isValid }) => !isValid);
    for (const { email, role } of invitees.filter(({ isValid, result }) => isValid && !result)) {
      try {
        await api.request(createInviteEndpoint, { params: { teamId }, body: { email, role } });
        updateInvitee(email, { result: 'sent' });
      } catch (error) {
        // Each remaining request would wait for the same timeout.
        if (hasErrorCode(error, 'network_error')) throw error;
        const isMember = hasErrorCode(error, 'already_team_member');
        updateInvitee(email, isMember ? { result: 'alreadyMember' } : { error });
        hasFailure = true;
      }
    }
    if (hasFailure) throw new ApiError('invalid_request');
  }

  const mutation = useMutation({
    mutationFn: sendInvites,
    async onSuccess() {
      await refreshTeams();
      const recipients = invitees.filter(({ result }) => result !== 'alreadyMember');
      const email = formatEmail(recipients[0]?.email ?? '');
      showToast(t('teams.invite.done', { count: recipients.length, email }));
    },
  });

  return { control: form.control, invitees, updateInvitee, mutation };
}
