import { Banner, Button } from '@wardroom/design';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/context';
import { useShowError } from '../shell/use-show-error';
import { requestPermissionOnce, useNotificationPermission } from './permission';

/** Explains a missing permission, and offers the way to grant it. */
export function PermissionPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useShowError();
  const permission = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <>
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('notifications.deniedTitle')}
        message={t('notifications.deniedMessage')}
      />
      {permission === 'denied' ? (
        <Button
          label={t('notifications.openSettings')}
          variant="secondary"
          onPress={() =>
            void services.capabilities.notifications.openSystemSettings().catch(showError)
          }
        />
      ) : (
        <Button
          icon={Bell}
          label={t('notifications.allow')}
          onPress={() => void requestPermissionOnce(services).catch(showError)}
        />
      )}
    </>
  );
}
