import { ListGroup, ListRow, Screen, ScreenBody, spacing, useShowToast } from '@wardroom/design';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatEmail } from '../account/format-email';
import { ProfileFields } from '../account/profile/ProfileFields';
import { ProfileFooter } from '../account/profile/ProfileFooter';
import { useProfileForm } from '../account/profile/use-profile-form';
import { useAccount } from '../account/use-account';
import { useUpdateAccount } from '../account/use-update-account';
import { FormGuard } from '../shell/FormGuard';
import { ScreenHeader } from '../shell/ScreenHeader';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const account = useAccount();
  const { control, handleSubmit, formState } = useProfileForm(account);
  const updateAccount = useUpdateAccount();
  const submitForm = handleSubmit(profile =>
    updateAccount.mutate(profile, { onSuccess: () => showToast(t('account.profile.saved')) }),
  );

  return (
    <Screen>
      <ScreenHeader title={t('account.profile.title')} />
      <FormGuard hasChanges={formState.isDirty} mutation={updateAccount}>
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
        <ProfileFooter
          submitLabel={t('common.save')}
          mutation={updateAccount}
          onSubmit={() => void submitForm()}
        />
      </FormGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.xl } });
