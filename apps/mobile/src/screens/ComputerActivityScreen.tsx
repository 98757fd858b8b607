import { DAY_MS } from '@wardroom/contracts/common';
import { ACTIVITY_RETENTION_MS } from '@wardroom/contracts/computers';
import { Column, ListGroupItem, Screen, spacing, Spinner, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActivityRow } from '../computers/activity/ActivityRow';
import { useActivity } from '../computers/activity/use-activity';
import { ComputerFallback } from '../computers/detail/ComputerFallback';
import { useComputerDetail } from '../computers/detail/use-computer-detail';
import { PullToRefresh } from '../shell/PullToRefresh';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { VirtualList } from '../shell/VirtualList';
import type { ScreenProps } from './routes';

export function ComputerActivityScreen({ route }: ScreenProps<'ComputerActivity'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { access, ...fallbackProps } = useComputerDetail(route.params.computerId);
  const query = useActivity(route.params.computerId);
  if (!access) return <ComputerFallback {...fallbackProps} />;

  return (
    <Screen>
      <ScreenHeader title={t('computers.activity.title')} subtitle={access.computer.name} />
      {query.data ? (
        <VirtualList
          data={query.data}
          keyExtractor={entry => entry.id}
          renderItem={({ item, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === query.data.length - 1}>
              <ActivityRow entry={item} />
            </ListGroupItem>
          )}
          ListHeaderComponent={<StaleDataBanner query={query} />}
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={
            <Column align="center" style={styles.footer}>
              {query.isFetchingNextPage && <Spinner />}
              {!query.hasNextPage && (
                <Text variant="caption" color="muted" align="center">
                  {t('computers.activity.retention', { days: ACTIVITY_RETENTION_MS / DAY_MS })}
                </Text>
              )}
            </Column>
          }
          onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
          refreshControl={<PullToRefresh onRefresh={query.refetch} />}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.xl },
});
