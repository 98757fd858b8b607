import { zodResolver } from '@hookform/resolvers/zod';
import { sendCodeEndpoint } from '@wardroom/contracts/auth';
import { Button, Column } from '@wardroom/design';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/api-error';
import { useServices } from '../services/context';
import type { CodeRequest } from '../services/device-storage';
import { ErrorBanner } from '../shell/ErrorBanner';
import { FormTextField } from '../shell/FormTextField';
import { useSendCode } from './use-sign-in';

interface EmailFormProps {
  onCodeSent: (codeRequest: CodeRequest) => void;
}

export function EmailForm({ onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { deviceStorage, capabilities } = useServices();
  const sendCode = useSendCode();
  const { control, handleSubmit, getValues, setValue, subscribe } = useForm({
    resolver: zodResolver(sendCodeEndpoint.body),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!sendCode.isPending)
      sendCode.mutate(email, { onSuccess: codeRequest => onCodeSent(codeRequest) });
  });
  const canRetry = hasErrorCode(sendCode.error, 'network_error', 'mail_unavailable');

  // `useStoredForm` does not apply, because a launch without a user resets the database.
  useEffect(() => {
    deviceStorage.readState().then(({ emailDraft }) => {
      if (emailDraft && !getValues('email')) setValue('email', emailDraft);
    }, capabilities.reportError);
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        deviceStorage
          .updateState(() => ({ emailDraft: values.email }))
          .catch(capabilities.reportError);
      },
    });
  }, [deviceStorage, capabilities, getValues, setValue, subscribe]);

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        hint={t('auth.email.hint')}
        invalidMessage={t('auth.email.invalid')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        editable={!sendCode.isPending}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={sendCode.error} />
      <Button
        label={t(canRetry ? 'common.retry' : 'auth.email.submit')}
        isLoading={sendCode.isPending}
        onPress={() => void submitForm()}
      />
    </Column>
  );
}
