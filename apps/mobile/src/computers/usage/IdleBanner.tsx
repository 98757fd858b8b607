import { useNavigation } from '@react-navigation/native';
import { canControlComputers, type UsageReport } from '@wardroom/contracts/computers';
import { Banner, TextButton } from '@wardroom/design';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPrice, formatUsageTime } from './usage-text';

/** Names the computer that was idle longest, among those that cost less when stopped. */
export function IdleBanner({ report }: { report: UsageReport }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [usage] = report.computers
    .filter(
      ({ idleMinutes, isBilledWhileStopped, isRemoved }) =>
        idleMinutes > 0 && !isBilledWhileStopped && !isRemoved,
    )
    .sort((first, second) => second.idleMinutes - first.idleMinutes);
  if (!usage) return null;

  return (
    <Banner
      tone="warning"
      icon={Moon}
      title={t('usage.idleBanner.title', {
        name: usage.name,
        time: formatUsageTime(usage.idleMinutes),
      })}
      message={
        usage.idleCost
          ? t('usage.idleBanner.cost', { cost: formatPrice(usage.idleCost) })
          : undefined
      }
      trailing={
        canControlComputers(report.role) && (
          <TextButton
            tone="warning"
            label={t('usage.idleBanner.schedule')}
            onPress={() => navigation.navigate('Schedule', { computerId: usage.id })}
          />
        )
      }
    />
  );
}
