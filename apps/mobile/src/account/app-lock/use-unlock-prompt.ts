import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/context';

/** Shows the system's biometric or passcode prompt on mount. `mutate` shows it again. */
export function useUnlockPrompt(onUnlock: () => void): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { deviceLock, reportError } = useServices().capabilities;
  const prompt = useMutation({
    async mutationFn() {
      if (await deviceLock.authenticateUser(t('account.appLock.unlockPrompt'))) onUnlock();
    },
    onError: error => reportError(error),
  });

  const { mutate: showPrompt } = prompt;
  useEffect(() => {
    Keyboard.dismiss();
    showPrompt();
  }, [showPrompt]);
  return prompt;
}
