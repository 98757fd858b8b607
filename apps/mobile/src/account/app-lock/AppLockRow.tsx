import { useMutation } from '@tanstack/react-query';
import { SwitchRow, useShowToast } from '@wardroom/design';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../services/use-preference';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { APP_LOCK_ENABLED } from './use-app-lock';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { deviceLock } = useServices().capabilities;
  const showToast = useShowToast();
  const showError = useShowError();
  const [isEnabled = false, setIsEnabled] = usePreference(APP_LOCK_ENABLED);

  async function enableAppLock(): Promise<void> {
    const availability = await deviceLock.getAvailability();
    if (availability !== 'available')
      return showToast(t(`account.appLock.${availability}`), 'danger');
    if (!(await deviceLock.enableLock(t('account.appLock.enablePrompt')))) return;
    setIsEnabled(true);
    showToast(t('account.appLock.enabled'));
  }

  async function disableAppLock(): Promise<void> {
    if (!(await deviceLock.authenticateUser(t('account.appLock.disablePrompt')))) return;
    setIsEnabled(false);
    await deviceLock.disableLock();
  }

  const toggleAppLock = useMutation({
    mutationFn: (isOn: boolean) => (isOn ? enableAppLock() : disableAppLock()),
    onError: showError,
  });

  return (
    <SwitchRow
      icon={Lock}
      tone="accent"
      title={t('account.appLock.title')}
      isOn={isEnabled}
      isDisabled={toggleAppLock.isPending}
      onChange={toggleAppLock.mutate}
    />
  );
}
