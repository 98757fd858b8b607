import { TEAM_NAME_LENGTH } from '@wardroom/contracts/teams';
import { Button, IntroIcon, Screen, ScreenBody, ScreenFooter, Text } from '@wardroom/design';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../i18n/error-message';
import type { ScreenProps } from './routes';
import { FormGuard } from '../shell/FormGuard';
import { FormTextField } from '../shell/FormTextField';
import { ScreenHeader } from '../shell/ScreenHeader';
import { useNewTeamForm } from '../teams/use-save-team';

export function CreateTeamScreen({ navigation, route }: ScreenProps<'CreateTeam'>): ReactElement {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useNewTeamForm();

  const next = route.params?.next;
  const teamId = mutation.data?.id;
  function openNextScreen(): void {
    if (!teamId) return;
    if (next === 'back') return navigation.goBack();
    navigation.replace('TeamDetail', { teamId });
    if (next === 'invite') navigation.navigate('InviteMember', { teamId });
  }

  return (
    <Screen>
      <ScreenHeader title={t('teams.newTeam')} />
      <FormGuard hasChanges={form.formState.isDirty} mutation={mutation} onSaved={openNextScreen}>
        <ScreenBody>
          <IntroIcon icon={Users} />
          <Text color="muted">{t('teams.create.message')}</Text>
          <FormTextField
            control={form.control}
            name="name"
            label={t('teams.create.name')}
            hint={t('teams.create.hint')}
            invalidMessage={t('common.invalidName', TEAM_NAME_LENGTH)}
            error={getOptionalErrorMessage(mutation.error)}
            autoFocus
            autoCapitalize="words"
            autoComplete="off"
            returnKeyType="done"
            onSubmitEditing={() => void submitForm()}
          />
        </ScreenBody>
        <ScreenFooter>
          <Button
            label={t('teams.create.title')}
            isLoading={mutation.isPending}
            onPress={() => void submitForm()}
          />
        </ScreenFooter>
      </FormGuard>
    </Screen>
  );
}
