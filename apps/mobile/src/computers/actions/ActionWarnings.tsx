import {
  isReservedByOtherUser,
  PROVIDER_KINDS,
  type ActionCommand,
  type Computer,
  type StopWarning,
} from '@wardroom/contracts/computers';
import { Banner } from '@wardroom/design';
import Activity from 'lucide-react-native/icons/activity';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Coins from 'lucide-react-native/icons/coins';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../account/display-name';
import { countTrailingSamplesAbove } from '../chart/cpu-statistics';
import { useCpuHistory } from '../chart/use-cpu-history';
import { formatDuration, formatPercent } from '../format';
import { ReservationBanner } from '../reservations/ReservationBanner';
import type { ComputerAccess } from '../use-computer';

interface ActionWarningsProps {
  access: ComputerAccess;
  command: ActionCommand;
}

const BUSY_CPU_PERCENT = 50;

/** What a confirmation adds for this particular computer. */
export function ActionWarnings({
  access: { computer, link },
  command,
}: ActionWarningsProps): ReactElement {
  const { t } = useTranslation();
  if (command === 'start') return <StartRequestNote computer={computer} />;

  const isStop = command !== 'restart';
  // A forced stop cuts the power in any case.
  const stopWarnings = computer.stopWarnings.filter(
    warning => command === 'stop' || (isStop && warning !== 'high_availability_forces'),
  );
  return (
    <>
      {computer.reservation && <ReservationBanner reservation={computer.reservation} />}
      <StopWarnings warnings={stopWarnings} />
      <BusyWarning computer={computer} />
      {isStop && PROVIDER_KINDS[link.kind].isBilledWhileStopped && (
        <Banner tone="muted" icon={Coins} message={t('computers.billedWhileStopped')} />
      )}
    </>
  );
}

export function StopWarnings({ warnings }: { warnings: StopWarning[] }): ReactElement[] {
  const { t } = useTranslation();
  return warnings.map(warning => (
    <Banner
      key={warning}
      tone="warning"
      icon={TriangleAlert}
      {...t(`computers.stopWarnings.${warning}`, { returnObjects: true })}
    />
  ));
}

function StartRequestNote({ computer }: { computer: Computer }): ReactElement | null {
  const { t } = useTranslation();
  const { startRequest, schedule } = computer;
  if (!startRequest || isReservedByOtherUser(computer, startRequest.requester.id)) return null;
  return (
    <Banner
      tone="accentSecondary"
      icon={Bookmark}
      title={t('reservations.request.confirmation', {
        name: getDisplayName(startRequest.requester),
        duration: formatDuration(startRequest.durationMinutes),
      })}
      message={t(
        schedule?.stopTime ? 'reservations.request.scheduledStop' : 'reservations.request.noStop',
      )}
    />
  );
}

function BusyWarning({ computer: { id, cpuPct } }: { computer: Computer }): ReactElement | null {
  const { t } = useTranslation();
  const isBusy = cpuPct !== null && cpuPct > BUSY_CPU_PERCENT;
  const { samples, isCurrent } = useCpuHistory(id, 'hour', isBusy);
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
