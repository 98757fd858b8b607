import type { UseQueryResult } from '@tanstack/react-query';
import { Banner, TextButton } from '@wardroom/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/api-hooks';
import { useServices } from '../services/context';
import { formatLastSeen } from '../i18n/format-time';

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'> & { refetch: () => unknown };
}

/** Gives the age of cached content while the phone is offline or the last refresh has failed. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { clock } = useServices().capabilities;
  if (isOnline && !query.isError) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      isPinned
      title={t(isOnline ? 'common.refreshFailed' : 'common.offline')}
      message={formatLastSeen(query.dataUpdatedAt, clock.now())}
      trailing={
        isOnline && (
          <TextButton
            tone="warning"
            label={t('common.retry')}
            onPress={() => void query.refetch()}
          />
        )
      }
    />
  );
}
