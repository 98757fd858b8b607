import type { UseQueryResult } from '@tanstack/react-query';
import { Button, Column, EmptyState, SkeletonRows, spacing } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../services/api-hooks';
import { getErrorMessage } from '../i18n/error-message';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  /** In the shape of the content. */
  skeleton?: ReactNode;
}

/** Fills a screen whose query has no data yet with its offline, error or loading state. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.offline')}
        message={t('common.offlineWithoutData')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
      >
        <Button
          label={t('common.retry')}
          variant="secondary"
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap="md"
      isFlexible
      style={styles.skeleton}
    >
      {skeleton}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
