import type { AuthSession } from '@wardroom/contracts/auth';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { IconTile, ListRow, TextButton } from '@wardroom/design';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';

interface DeviceRowProps {
  authSession: AuthSession;
  onSignOut?: () => void;
}

export function DeviceRow({ authSession, onSignOut }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(MINUTE_MS);
  const { device, isCurrent, createdAt, lastActiveAt } = authSession;
  const date = DateTime.fromISO(createdAt).toLocaleString(DateTime.DATE_MED);
  const age = formatAge(nowMs - Date.parse(lastActiveAt));
  return (
    <ListRow
      title={device.name}
      subtitle={t(isCurrent ? 'account.devices.signedIn' : 'account.devices.lastActive', {
        date,
        age,
      })}
      leading={<IconTile icon={Smartphone} tone={isCurrent ? 'success' : 'muted'} />}
      trailing={
        onSignOut && (
          <TextButton
            tone="danger"
            label={t('auth.signOut.action')}
            accessibilityLabel={t('account.devices.signOutLabel', { name: device.name })}
            onPress={onSignOut}
          />
        )
      }
    />
  );
}
