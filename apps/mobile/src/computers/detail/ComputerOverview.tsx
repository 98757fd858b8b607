import type { UseQueryResult } from '@tanstack/react-query';
import {
  canControlComputers,
  isReservedByOtherUser,
  type ComputerAddress,
} from '@wardroom/contracts/computers';
import { Banner, Column, Icon, ListGroup, ListRow, ScreenBody, TextButton } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import Gpu from 'lucide-react-native/icons/gpu';
import Network from 'lucide-react-native/icons/network';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { useCopyText } from '../../shell/use-copy-text';
import { RecentActivity } from '../activity/RecentActivity';
import { AlertBanners } from '../alerts/AlertBanners';
import { AlertsRow } from '../alerts/AlertsRow';
import { ConnectionBanners, useIsDisconnected } from '../ConnectionBanners';
import { DataAge } from '../DataAge';
import { ReservationSheet } from '../reservations/ReservationSheet';
import { ScheduleRow } from '../schedules/ScheduleRow';
import { formatStopWarning } from '../schedules/weekly-schedule';
import type { ComputerAccess } from '../use-computer';
import { useRefreshComputers } from '../use-polling';
import { UsageRow } from '../usage/UsageRow';
import { CpuCard } from './CpuCard';
import { ReservationBanners } from './ReservationBanners';
import { SpecsCard } from './SpecsCard';
import { StateBanners } from './StateBanners';
import { StoppedCard } from './StoppedCard';
import type { DetailFields } from './use-computer-detail';

interface ComputerOverviewProps {
  access: ComputerAccess;
  detail: DetailFields | undefined;
  query: UseQueryResult;
}

export function ComputerOverview({ access, detail, query }: ComputerOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { computer, link, role } = access;
  const { reservation } = computer;
  const userId = useAccount().id;
  const refreshComputers = useRefreshComputers();
  const isDisconnected = useIsDisconnected(query);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const [isReserving, setIsReserving] = useState(false);
  const stopWarning = formatStopWarning(computer);
  const isStale = isDisconnected || link.status === 'failing';
  const isAdmin = canControlComputers(role);
  const isStopped = computer.state === 'stopped';
  const hasChart = !isStopped || isHistoryOpen;

  return (
    <ScreenBody refreshControl={<PullToRefresh onRefresh={refreshComputers} />}>
      <ConnectionBanners query={query} links={[link]} role={role} teamId={computer.teamId} />
      <AlertBanners access={access} />
      <StateBanners computer={computer} canRecheck={isAdmin && !isStale} />
      <ReservationBanners access={access} />
      {stopWarning !== null && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          message={stopWarning}
          trailing={
            <TextButton
              tone="warning"
              label={t('schedules.keepRunning')}
              onPress={() => setIsReserving(true)}
            />
          }
        />
      )}
      {isStopped && <StoppedCard computer={computer} />}
      {hasChart && (
        <CpuCard
          computer={computer}
          detail={detail}
          initialRange={isStopped ? 'week' : 'hour'}
          isStale={isStale}
        />
      )}
      <SpecsCard computer={computer} />
      <ListGroup>
        {!hasChart && (
          <ListRow
            icon={ChartLine}
            tone="accent"
            title={t('computers.detail.history')}
            hasChevron
            onPress={() => setIsHistoryOpen(true)}
          />
        )}
        {!isReservedByOtherUser(computer, userId) && (
          <ListRow
            icon={Bookmark}
            tone="accentSecondary"
            title={t(reservation ? 'reservations.change' : 'reservations.reserve.label')}
            subtitle={reservation ? undefined : t('reservations.reserve.hint')}
            hasChevron
            onPress={() => setIsReserving(true)}
          />
        )}
        {(computer.schedule || (isAdmin && !link.isViewOnly)) && (
          <ScheduleRow computer={computer} />
        )}
        <UsageRow computer={computer} />
        {(isAdmin || computer.isSilenced) && <AlertsRow access={access} />}
      </ListGroup>
      {detail && (detail.gpu !== null || detail.addresses.length > 0) && (
        <ListGroup>
          {detail.gpu !== null && (
            <ListRow
              icon={Gpu}
              tone="accentSecondary"
              title={detail.gpu}
              subtitle={t('computers.detail.gpu')}
            />
          )}
          {detail.addresses.map(address => (
            <AddressRow key={address.address} {...address} />
          ))}
        </ListGroup>
      )}
      <RecentActivity computerId={computer.id} />
      <Column align="center">
        <DataAge links={[link]} isDisconnected={isDisconnected} />
      </Column>
      <ReservationSheet
        purpose="reserve"
        computer={computer}
        isOpen={isReserving}
        onClose={() => setIsReserving(false)}
      />
    </ScreenBody>
  );
}

function AddressRow({ address, isPublic }: ComputerAddress): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const kind = t(isPublic ? 'computers.detail.publicAddress' : 'computers.detail.privateAddress');
  return (
    <ListRow
      icon={isPublic ? Globe : Network}
      tone="accent"
      title={address}
      subtitle={kind}
      aria-label={t('computers.detail.copyAddress', { address, kind })}
      trailing={<Icon glyph={Copy} size={18} color="muted" />}
      onPress={() => copyText(address, t('computers.detail.addressCopied'))}
    />
  );
}
