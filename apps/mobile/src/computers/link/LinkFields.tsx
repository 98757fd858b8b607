import { IconButton } from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../shell/FormTextField';
import type { LinkFormState } from './use-link-form';

interface LinkFieldsProps {
  linkForm: LinkFormState;
}

export function LinkFields({ linkForm }: LinkFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isTokenVisible, setIsTokenVisible] = useState(false);
  const { form, serverErrors, clearServerErrors, submitForm } = linkForm;
  return (
    <>
      <FormTextField
        control={form.control}
        name="endpoint"
        label={t('computers.link.endpoint')}
        placeholder={t('computers.link.endpointPlaceholder')}
        invalidMessage={t('computers.link.endpointRequired')}
        error={serverErrors.endpoint}
        keyboardType="url"
        onChange={clearServerErrors}
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('token')}
      />
      <FormTextField
        control={form.control}
        name="token"
        label={t('computers.link.token')}
        hint={t('computers.link.tokenHint')}
        invalidMessage={t('computers.link.tokenRequired')}
        error={serverErrors.token}
        secureTextEntry={!isTokenVisible}
        onChange={clearServerErrors}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        trailing={
          <IconButton
            icon={isTokenVisible ? EyeOff : Eye}
            color="muted"
            label={t(isTokenVisible ? 'computers.link.hideToken' : 'computers.link.showToken')}
            onPress={() => setIsTokenVisible(!isTokenVisible)}
          />
        }
      />
    </>
  );
}
