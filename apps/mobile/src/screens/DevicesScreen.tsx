import { ListGroup, Screen, ScreenBody, SkeletonRows } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceList } from '../account/devices/DeviceList';
import { useAuthSessions } from '../account/devices/use-auth-sessions';
import { PullToRefresh } from '../shell/PullToRefresh';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import { StaleDataBanner } from '../shell/StaleDataBanner';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAuthSessions();
  const skeleton = (
    <>
      <ListGroup title={t('account.devices.current')}>
        <SkeletonRows rowCount={1} />
      </ListGroup>
      <ListGroup title={t('account.devices.others')}>
        <SkeletonRows rowCount={2} />
      </ListGroup>
    </>
  );
  return (
    <Screen>
      <ScreenHeader title={t('account.devices.title')} />
      {query.data ? (
        <ScreenBody refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
          <StaleDataBanner query={query} />
          <DeviceList authSessions={query.data} />
        </ScreenBody>
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}
