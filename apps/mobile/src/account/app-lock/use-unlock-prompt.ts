import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/context';

/** Shows the system's biometric or passcode prompt once the app is in the foreground. `mutate` shows it again. */
export function useUnlockPrompt(onUnlock: () => void): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { deviceLock, reportError, isForeground } = useServices().capabilities;
  const prompt = useMutation({
    async mutationFn() {
      if (await deviceLock.authenticateUser(t('account.appLock.unlockPrompt'))) onUnlock();
    },
    onError: error => reportError(error),
  });

  const { mutate: showPrompt } = prompt;
  // The prompt itself leaves the foreground on Android, so only the first return counts.
  const [hasBeenVisible, setHasBeenVisible] = useState(isForeground.getValue);
  useEffect(() => isForeground.subscribe(() => setHasBeenVisible(true)), [isForeground]);
  useEffect(() => {
    if (!hasBeenVisible) return;
    Keyboard.dismiss();
    showPrompt();
  }, [showPrompt, hasBeenVisible]);
  return prompt;
}
