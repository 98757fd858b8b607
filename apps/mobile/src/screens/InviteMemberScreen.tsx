import { INVITE_LIFETIME_DAYS, INVITES_PER_DAY } from '@wardroom/contracts/teams';
import {
  Button,
  FooterNote,
  ListGroup,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
} from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/api-error';
import { getErrorMessage } from '../i18n/error-message';
import { FormGuard } from '../shell/FormGuard';
import { FormTextField } from '../shell/FormTextField';
import { ScreenHeader } from '../shell/ScreenHeader';
import { InviteeRow } from '../teams/invites/InviteeRow';
import { useInviteForm } from '../teams/invites/use-invite-form';
import { useTeamName } from '../teams/use-teams';
import type { ScreenProps } from './routes';

export function InviteMemberScreen({
  navigation,
  route,
}: ScreenProps<'InviteMember'>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const teamName = useTeamName(teamId);
  const { control, invitees, setRole, mutation } = useInviteForm(teamId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isOverLimit = invitees.length > INVITES_PER_DAY;
  // The last entry may still be being typed.
  const listedInvitees = isSubmitted || invitees.at(-1)?.isValid ? invitees : invitees.slice(0, -1);
  const unsentInvitees = invitees.filter(({ result }) => !result);
  const sendableCount = unsentInvitees.filter(({ isValid }) => isValid).length;

  function submitForm(): void {
    setIsSubmitted(true);
    if (invitees.length > 0 && !isOverLimit) mutation.mutate();
  }

  function getFieldError(): string | undefined {
    if (isOverLimit) return t('teams.invite.tooMany', { maxCount: INVITES_PER_DAY });
    return isSubmitted && invitees.length === 0 ? t('teams.invite.missingEmail') : undefined;
  }

  function getSubmissionError(): string | undefined {
    if (!mutation.isError || unsentInvitees.length === 0) return undefined;
    if (hasErrorCode(mutation.error, 'network_error')) return getErrorMessage(mutation.error);
    return t('teams.invite.notSent', { count: unsentInvitees.length });
  }

  return (
    <Screen>
      <ScreenHeader title={t('teams.invite.title')} subtitle={teamName} />
      <FormGuard hasChanges={unsentInvitees.length > 0} mutation={mutation}>
        <ScreenBody>
          <Text color="muted">{t('teams.invite.message')}</Text>
          <FormTextField
            control={control}
            name="text"
            label={t('teams.invite.label')}
            placeholder={t('teams.invite.placeholder')}
            hint={t('teams.invite.hint', { dayCount: INVITE_LIFETIME_DAYS })}
            error={getFieldError()}
            multiline
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="email-address"
          />
          {listedInvitees.length > 0 && !isOverLimit && (
            <ListGroup>
              {listedInvitees.map(invitee => (
                <InviteeRow
                  key={invitee.email}
                  invitee={invitee}
                  onChangeRole={role => setRole(invitee.email, role)}
                />
              ))}
            </ListGroup>
          )}
        </ScreenBody>
        <ScreenFooter>
          <FooterNote error={getSubmissionError()} />
          {invitees.length > 0 && unsentInvitees.length === 0 && mutation.isError ? (
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          ) : (
            <Button
              label={t('teams.invite.send', { count: Math.max(sendableCount, 1) })}
              isLoading={mutation.isPending}
              onPress={submitForm}
            />
          )}
        </ScreenFooter>
      </FormGuard>
    </Screen>
  );
}
