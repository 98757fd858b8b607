import { SIGN_IN_CODE_LENGTH, SIGN_IN_LOCK_DURATION_MS } from '@wardroom/contracts/auth';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { Button, Column } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../api/api-error';
import { getOptionalErrorMessage } from '../i18n/error-message';
import { i18n } from '../i18n/i18n';
import type { CodeRequest } from '../services/device-storage';
import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { useVerifyCode } from './use-sign-in';

interface CodeFormProps {
  codeRequest: CodeRequest;
  onResent: (codeRequest: CodeRequest) => void;
}

function getCodeErrorMessage(error: Error | null): string | undefined {
  const remainingCount =
    error instanceof ApiError ? error.details.remainingAttemptCount : undefined;
  if (typeof remainingCount !== 'number') return getOptionalErrorMessage(error);
  if (remainingCount > 0) return i18n.t('auth.code.wrong', { count: remainingCount });
  return i18n.t('errors.sign_in_locked', {
    retryAfterMinutes: SIGN_IN_LOCK_DURATION_MS / MINUTE_MS,
  });
}

/** Submits as soon as the last digit is entered. */
export function CodeForm({ codeRequest, onResent }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(codeRequest);

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, {
      onError(error) {
        if (hasErrorCode(error, 'invalid_code')) setCode('');
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
    else verifyCode.reset();
  }

  function handleResent(newRequest: CodeRequest): void {
    onResent(newRequest);
    setCode('');
    verifyCode.reset();
  }

  return (
    <Column gap="lg">
      <CodeField code={code} error={getCodeErrorMessage(verifyCode.error)} onChange={changeCode} />
      <Button
        label={t(
          hasErrorCode(verifyCode.error, 'network_error') ? 'common.retry' : 'auth.code.submit',
        )}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton
        codeRequest={codeRequest}
        isDisabled={verifyCode.isPending}
        onSent={handleResent}
      />
    </Column>
  );
}
