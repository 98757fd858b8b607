import { DISPLAY_NAME_LENGTH } from '@wardroom/contracts/account';
import { Column } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AvatarPicker } from '../../attachments/AvatarPicker';
import { FormTextField } from '../../shell/FormTextField';
import { useAccount } from '../use-account';
import type { ProfileValues } from './use-profile-form';

interface ProfileFieldsProps {
  control: Control<ProfileValues>;
  nameHint: string;
}

export function ProfileFields({ control, nameHint }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useAccount();
  const displayName = useWatch({ control, name: 'displayName' });
  const { field: avatarField } = useController({ control, name: 'avatarId' });
  return (
    <Column gap="lg">
      <AvatarPicker
        profile={{ id, displayName, avatarId: avatarField.value }}
        onChange={avatarField.onChange}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.profile.name')}
        hint={nameHint}
        invalidMessage={t('common.invalidName', DISPLAY_NAME_LENGTH)}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Column>
  );
}
