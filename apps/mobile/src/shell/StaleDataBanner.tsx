import type { UseQueryResult } from '@tanstack/react-query';
import { SECOND_MS } from '@wardroom/contracts/common';
import { Banner, TextButton } from '@wardroom/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../api/hooks';
import { formatAge } from '../i18n/format-time';
import { useNow } from './use-now';

interface StaleDataBannerProps {
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'> & { refetch: () => unknown };
}

/** Gives the age of cached content while the phone is offline or the last refresh has failed. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline && !query.isError ? null : <DataAgeBanner query={query} />;
}

function DataAgeBanner({ query }: StaleDataBannerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const ageMs = useNow(SECOND_MS) - query.dataUpdatedAt;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t(isOnline ? 'common.refreshFailed' : 'common.offline')}
      message={t('common.lastSeen', { age: formatAge(ageMs) })}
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
