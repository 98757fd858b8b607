import { MINUTE_MS } from '@wardroom/contracts/common';
import { canControlComputers, type Alert } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { Banner, TextButton } from '@wardroom/design';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/format-time';
import { useServerNow } from '../server-time';
import type { ComputerAccess } from '../use-computer';
import { formatAlertTitle } from './alert-text';
import { useAcknowledgeAlert, useOpenAlerts } from './use-alerts';

/** On the detail screen: the open alerts that cover the computer. */
export function AlertBanners({ access }: { access: ComputerAccess }): ReactElement[] {
  const { computer, role } = access;
  return useOpenAlerts()
    .filter(alert =>
      alert.computers.some(({ id, isResolved }) => id === computer.id && !isResolved),
    )
    .map(alert => <AlertBanner key={alert.id} alert={alert} role={role} />);
}

function AlertBanner({ alert, role }: { alert: Alert; role: TeamRole }): ReactElement {
  const { t } = useTranslation();
  const acknowledge = useAcknowledgeAlert(alert.id);
  const time = formatDayAndTime(Date.parse(alert.raisedAt), useServerNow(MINUTE_MS));
  return (
    <Banner
      tone="danger"
      icon={acknowledge.isPending ? 'spinner' : BellRing}
      title={formatAlertTitle(alert)}
      message={t('alerts.raised', { time })}
      trailing={
        canControlComputers(role) && (
          <TextButton
            tone="danger"
            label={t('alerts.acknowledge')}
            isDisabled={acknowledge.isPending}
            onPress={acknowledge.mutate}
          />
        )
      }
    />
  );
}
