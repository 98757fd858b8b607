import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { DAY_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  ACTIVITY_RETENTION_MS,
  getActivityTime,
  type ActivityEntry,
} from '@wardroom/contracts/computers';
import {
  Column,
  ListGroupItem,
  SectionHeader,
  spacing,
  Spinner,
  Text,
  TextButton,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatDay } from '../../i18n/format-time';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
import { VirtualList } from '../../shell/VirtualList';
import { useServerNow } from '../server-time';
import { ActivityRow } from './ActivityRow';

interface ActivityListProps {
  query: UseInfiniteQueryResult<ActivityEntry[]>;
}

/** One group for each day. It fetches the next page at its end. */
export function ActivityList({ query }: ActivityListProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom;
  const nowMs = useServerNow(MINUTE_MS);
  const entries = query.data ?? [];
  const days = entries.map(entry => formatDay(Date.parse(getActivityTime(entry)), nowMs));

  function renderEntry({ item, index }: { item: ActivityEntry; index: number }): ReactElement {
    const day = days[index] ?? '';
    const isFirst = day !== days[index - 1];
    return (
      <>
        {isFirst && (
          <View style={styles.day}>
            <SectionHeader title={day} />
          </View>
        )}
        <ListGroupItem isFirst={isFirst} isLast={day !== days[index + 1]}>
          <ActivityRow entry={item} isUnderDayHeader />
        </ListGroupItem>
      </>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={renderEntry}
      ListHeaderComponent={<StaleDataBanner query={query} />}
      ListFooterComponent={<ActivityFooter query={query} />}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

function ActivityFooter({ query }: ActivityListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column align="center" style={styles.footer}>
      {query.isFetchingNextPage && <Spinner />}
      {query.hasNextPage && !query.isFetchingNextPage && (
        <TextButton
          label={t('computers.activity.showOlder')}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {!query.hasNextPage && (
        <Text variant="caption" color="muted" align="center">
          {t('computers.activity.retention', { days: ACTIVITY_RETENTION_MS / DAY_MS })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.xl },
});
