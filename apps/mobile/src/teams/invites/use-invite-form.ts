import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createInviteEndpoint, type AssignableRole } from '@wardroom/contracts/teams';
import { useShowToast } from '@wardroom/design';
import { useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatEmail } from '../../i18n/format-email';
import { hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';
import { useStoredForm } from '../../shell/use-stored-form';
import { useRefreshTeams } from '../use-teams';
import { parseAddresses, type ParsedAddress } from './parse-addresses';

interface InviteAttempt {
  /** Set once the address needs no further attempt. */
  result?: 'sent' | 'alreadyMember';
  /** The failure of the last attempt. */
  error?: unknown;
}

export interface Invitee extends ParsedAddress, InviteAttempt {
  role: AssignableRole;
}

interface InviteForm {
  control: Control<InviteValues>;
  invitees: Invitee[];
  setRole: (email: string, role: AssignableRole) => void;
  /** Invites the valid addresses that are not invited yet, and succeeds once every one is. */
  mutation: UseMutationResult<void, Error, void>;
}

const storedFormSchema = z.object({ text: z.string(), adminEmails: z.array(z.string()) });
type InviteValues = z.infer<typeof storedFormSchema>;

export function useInviteForm(teamId: string): InviteForm {
  const { t } = useTranslation();
  const { api } = useServices();
  const showToast = useShowToast();
  const refreshTeams = useRefreshTeams();
  const form = useForm<InviteValues>({ defaultValues: { text: '', adminEmails: [] } });
  useStoredForm(form, `invite:${teamId}`, storedFormSchema);
  const { text, adminEmails } = form.watch();
  const [attemptsByEmail, setAttemptsByEmail] = useState<Record<string, InviteAttempt>>({});
  const addresses = useMemo(() => parseAddresses(text), [text]);
  const invitees = addresses.map((address): Invitee => ({
    ...address,
    role: adminEmails.includes(address.email) ? 'admin' : 'member',
    ...attemptsByEmail[address.email],
  }));

  function setRole(email: string, role: AssignableRole): void {
    const otherEmails = adminEmails.filter(adminEmail => adminEmail !== email);
    form.setValue('adminEmails', role === 'admin' ? [...otherEmails, email] : otherEmails);
  }

  function recordAttempt(email: string, attempt: InviteAttempt): void {
    setAttemptsByEmail(current => ({ ...current, [email]: attempt }));
  }

  async function sendInvites(): Promise<void> {
    let failureCount = invitees.filter(({ isValid }) => !isValid).length;
    for (const { email, role } of invitees.filter(({ isValid, result }) => isValid && !result)) {
      try {
        await api.request(createInviteEndpoint, { params: { teamId }, body: { email, role } });
        recordAttempt(email, { result: 'sent' });
      } catch (error) {
        // Each remaining request would wait for the same timeout.
        if (hasErrorCode(error, 'network_error')) throw error;
        const isMember = hasErrorCode(error, 'already_team_member');
        recordAttempt(email, isMember ? { result: 'alreadyMember' } : { error });
        failureCount++;
      }
    }
    if (failureCount > 0)
      throw new Error(`${failureCount} of ${invitees.length} addresses were not invited`);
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

  return { control: form.control, invitees, setRole, mutation };
}
