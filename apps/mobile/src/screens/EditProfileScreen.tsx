import { ListGroup, ListRow, Screen, ScreenBody, spacing, useShowToast } from '@wardroom/design';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatEmail } from '../i18n/format-email';
import { ProfileFields } from '../account/profile/ProfileFields';
import { ProfileFooter } from '../account/profile/ProfileFooter';
import { useProfileForm } from '../account/profile/use-profile-form';
import { useAccount } from '../account/use-account';
import { useIsUploadingAvatar } from '../attachments/use-upload-avatar';
import { FormGuard } from '../shell/FormGuard';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const account = useAccount();
  const { control, hasChanges, mutation, submitForm } = useProfileForm();
  const isUploadingAvatar = useIsUploadingAvatar();

  function closeScreen(): void {
    showToast(t('account.profile.saved'));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('account.profile.title')} />
      <FormGuard
        hasChanges={hasChanges || isUploadingAvatar}
        mutation={mutation}
        onSaved={closeScreen}
      >
        <ScreenBody contentContainerStyle={styles.body}>
          <ProfileFields control={control} nameHint={t('account.profile.purpose')} />
          <ListGroup>
            <ListRow
              icon={Mail}
              title={formatEmail(account.email)}
              subtitle={t('account.profile.emailHint')}
            />
          </ListGroup>
        </ScreenBody>
        <ProfileFooter submitLabel={t('common.save')} mutation={mutation} onSubmit={submitForm} />
      </FormGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xl } });
