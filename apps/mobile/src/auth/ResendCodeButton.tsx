import { SIGN_IN_CODE_RESEND_DELAY_MS } from '@wardroom/contracts/auth';
import { SECOND_MS } from '@wardroom/contracts/common';
import { TextButton, useShowToast } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeRequest } from '../services/device-storage';
import { useNow } from '../shell/use-now';
import { useShowError } from '../shell/use-show-error';
import { useSendCode } from './use-sign-in';

interface ResendCodeButtonProps {
  codeRequest: CodeRequest;
  isDisabled: boolean;
  onSent: (codeRequest: CodeRequest) => void;
}

export function ResendCodeButton({
  codeRequest: { email, sentAtMs },
  isDisabled,
  onSent,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = useShowError();
  const sendCode = useSendCode();
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - sentAtMs);
  const remainingSeconds = Math.ceil((SIGN_IN_CODE_RESEND_DELAY_MS - elapsedMs) / SECOND_MS);

  function resendCode(): void {
    sendCode.mutate(email, {
      onSuccess(newRequest) {
        showToast(t('auth.code.resent'));
        onSent(newRequest);
      },
      onError: showError,
    });
  }

  return (
    <TextButton
      label={
        remainingSeconds > 0 ? t('auth.code.resendIn', { remainingSeconds }) : t('auth.code.resend')
      }
      isDisabled={isDisabled || remainingSeconds > 0 || sendCode.isPending}
      onPress={resendCode}
    />
  );
}
