import type { Computer } from '@wardroom/contracts/computers';
import { Banner } from '@wardroom/design';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countTrailingSamplesAbove } from '../chart/cpu-statistics';
import { useCpuHistory } from '../chart/use-cpu-history';
import { formatPercent } from '../format';

interface BusyWarningProps {
  computer: Computer;
}

const BUSY_CPU_PERCENT = 50;

export function BusyWarning({ computer: { id, cpuPct } }: BusyWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const isBusy = cpuPct !== null && cpuPct > BUSY_CPU_PERCENT;
  const { samples, isCurrent } = useCpuHistory(id, isBusy);
  if (!isBusy) return null;

  const minuteCount = isCurrent ? countTrailingSamplesAbove(samples, BUSY_CPU_PERCENT) : 0;
  const message =
    minuteCount > 0
      ? t('computers.busy.sustained', {
          count: minuteCount,
          percent: formatPercent(BUSY_CPU_PERCENT),
        })
      : t('computers.busy.now', { percent: formatPercent(cpuPct) });
  return (
    <Banner tone="warning" icon={Activity} title={t('computers.busy.title')} message={message} />
  );
}
