import { Column, spacing } from '@wardroom/design';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
import { VirtualList } from '../../shell/VirtualList';
import { useReceiptFilter } from '../receipt-filter';
import { rankCurrencies, type Subtotal } from '../subtotals';
import type { ReceiptSync } from '../sync/use-receipt-sync';
import { useNewestReceipts } from '../use-receipts';
import { CategoryFilter } from './CategoryFilter';
import { createListItems } from './list-items';
import { MonthHeader } from './MonthHeader';
import { NoMatches } from './NoMatches';
import { ReceiptRow } from './ReceiptRow';
import { TotalsCard } from './TotalsCard';

interface ReceiptListProps {
  subtotals: Subtotal[];
  sync: ReceiptSync;
}

const PAGE_SIZE = 100;

export function ReceiptList({ subtotals, sync }: ReceiptListProps): ReactElement {
  const [filter] = useReceiptFilter();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const receipts = useNewestReceipts(limit, filter);
  const items = useMemo(() => createListItems(receipts ?? []), [receipts]);

  const currencies = rankCurrencies(subtotals);
  const currency = currencies.find(code => code === filter.currency) ?? currencies[0];
  const categorySubtotals = subtotals.filter(
    ({ category }) => !filter.category || category === filter.category,
  );

  return (
    <VirtualList
      data={items}
      keyExtractor={item => (item.type === 'header' ? item.month : item.receipt.id)}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <MonthHeader month={item.month} subtotals={categorySubtotals} currency={currency} />
        ) : (
          <ReceiptRow receipt={item.receipt} isFirst={item.isFirst} isLast={item.isLast} />
        )
      }
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <StaleDataBanner query={sync} />
          {currency !== undefined && (
            <TotalsCard subtotals={categorySubtotals} currencies={currencies} currency={currency} />
          )}
          <CategoryFilter />
        </Column>
      }
      ListEmptyComponent={receipts && <NoMatches />}
      onEndReached={() => receipts?.length === limit && setLimit(limit + PAGE_SIZE)}
      onEndReachedThreshold={2}
      // Otherwise a filter that adds rows above the first visible one scrolls the chart away.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={sync.refetch} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.xs },
});
