import type { FlashListProps } from '@shopify/flash-list';
import { SkeletonRows, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { VirtualList } from '../../shell/VirtualList';

interface PeopleListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'onEndReached'
> {
  footnote: string;
  isLoadingMore?: boolean;
  onRefresh: () => Promise<unknown>;
}

/** The list of Discover, Requests and Blocked people. */
export function PeopleList<Item extends { id: string }>({
  footnote,
  isLoadingMore,
  onRefresh,
  ...listProps
}: PeopleListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <VirtualList
      {...listProps}
      keyExtractor={item => item.id}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      ListFooterComponent={
        isLoadingMore ? (
          <SkeletonRows rowCount={2} />
        ) : (
          <Text variant="caption" color="muted" align="center" style={styles.footnote}>
            {footnote}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ footnote: { padding: spacing.sm } });
