import { Card, Column, Screen, Skeleton, SkeletonRows } from '@wardroom/design';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundState } from '../../shell/NotFoundState';
import { QueryFallback } from '../../shell/QueryFallback';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { PLOT_HEIGHT } from '../chart/chart-scales';
import type { ComputerDetailState } from './use-computer-detail';

/** The screen of a computer that is loading, failed to load or no longer exists. */
export function ComputerFallback({
  isRemoved,
  query,
}: Pick<ComputerDetailState, 'isRemoved' | 'query'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      {isRemoved ? (
        <NotFoundState
          icon={MonitorOff}
          title={t('computers.detail.removed.title')}
          message={t('computers.detail.removed.message')}
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}

/** In the shape of Computer detail and Usage: a chart above rows. */
export function DetailSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Column gap="md">
          <Skeleton width={96} />
          <Skeleton width={64} height={30} />
          <Skeleton height={PLOT_HEIGHT} />
        </Column>
      </Card>
      <Card>
        <Skeleton height={32} />
      </Card>
      <Card>
        <SkeletonRows rowCount={3} avatarSize={30} />
      </Card>
    </>
  );
}
