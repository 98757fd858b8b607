import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_LIFETIME_DAYS, newInviteSchema } from '@wardroom/contracts/teams';
import { Button, IntroIcon, Screen, ScreenBody, ScreenFooter, Text } from '@wardroom/design';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../i18n/error-message';
import type { ScreenProps } from './routes';
import { DiscardChangesGuard } from '../shell/DiscardChangesGuard';
import { FormTextField } from '../shell/FormTextField';
import { ScreenHeader } from '../shell/ScreenHeader';
import { useCreateInvite } from '../teams/invites/use-create-invite';
import { useTeams } from '../teams/use-teams';

export function InviteMemberScreen({
  navigation,
  route,
}: ScreenProps<'InviteMember'>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const teamName = useTeams().data?.find(team => team.id === teamId)?.name;
  const form = useForm({ resolver: zodResolver(newInviteSchema), defaultValues: { email: '' } });
  const createInvite = useCreateInvite(teamId);
  const submitForm = form.handleSubmit(invite => {
    if (!createInvite.isPending) createInvite.mutate(invite);
  });

  const isSent = createInvite.isSuccess;
  useEffect(() => {
    if (isSent) navigation.goBack();
  }, [navigation, isSent]);

  return (
    <Screen>
      <ScreenHeader title={t('teams.invite.title')} subtitle={teamName} />
      <ScreenBody>
        <IntroIcon icon={UserPlus} />
        <Text color="muted">{t('teams.invite.message')}</Text>
        <FormTextField
          control={form.control}
          name="email"
          label={t('auth.email.label')}
          placeholder={t('teams.invite.placeholder')}
          hint={t('teams.invite.hint', { dayCount: INVITE_LIFETIME_DAYS })}
          invalidMessage={t('teams.invite.invalidEmail')}
          error={getOptionalErrorMessage(createInvite.error)}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
          onChange={createInvite.isError ? createInvite.reset : undefined}
          onSubmitEditing={() => void submitForm()}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('teams.invite.send')}
          isLoading={createInvite.isPending}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isSent} />
    </Screen>
  );
}
