import { Column, controlSize, EmptyState, spacing } from '@wardroom/design';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Subtotal } from '../../database/receipts/subtotal-record';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { StaleDataBanner } from '../../shell/StaleDataBanner';
import { VirtualList } from '../../shell/VirtualList';
import { useReceiptFilter } from '../receipt-filter';
import type { ReceiptDraft } from '../scan/use-scans';
import type { ReceiptSync } from '../sync/use-receipt-sync';
import { useReceipts } from '../use-receipts';
import { CategoryFilter } from './CategoryFilter';
import { DraftRow } from './DraftRow';
import { createListItems, type ListItem } from './list-items';
import { DraftsHeader, MonthHeader, NoMatchesHeader } from './ListHeaders';
import { ReceiptRow } from './ReceiptRow';
import { TotalsCard } from './TotalsCard';

interface ReceiptListProps {
  subtotals: Subtotal[];
  drafts: ReceiptDraft[];
  /** When it is not empty, its matches replace the totals and the filters. */
  searchText: string;
  sync: ReceiptSync;
}

const PAGE_SIZE = 100;

export function ReceiptList({
  subtotals,
  drafts,
  searchText,
  sync,
}: ReceiptListProps): ReactElement {
  const { t } = useTranslation();
  const [filter] = useReceiptFilter();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isSearch = searchText !== '';
  const receipts = useReceipts(
    isSearch ? { searchText, limit } : { ...filter, isConfirmed: true, limit },
  );
  const items = useMemo(() => {
    const matchingDrafts = drafts.filter(
      draft => !isSearch || receipts?.some(receipt => receipt.id === draft.receiptId),
    );
    return createListItems(matchingDrafts, receipts ?? []);
  }, [drafts, isSearch, receipts]);
  const hasFilters = !isSearch && subtotals.length > 0;
  const categorySubtotals = subtotals.filter(
    ({ category }) => !filter.category || category === filter.category,
  );

  function renderItem(item: ListItem): ReactElement {
    switch (item.type) {
      case 'draftsHeader':
        return <DraftsHeader drafts={item.drafts} />;
      case 'draft':
        return <DraftRow draft={item.draft} position={item.position} />;
      case 'monthHeader':
        return (
          <MonthHeader month={item.month} subtotals={isSearch ? undefined : categorySubtotals} />
        );
      case 'receipt':
        return <ReceiptRow receipt={item.receipt} position={item.position} />;
    }
  }

  if (isSearch && receipts?.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('receipts.search.noMatches')}
        message={t('receipts.search.hint')}
      />
    );
  }
  return (
    <VirtualList
      // A new list starts at the top.
      key={String(isSearch)}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <StaleDataBanner query={sync} />
          {hasFilters && <TotalsCard allSubtotals={subtotals} subtotals={categorySubtotals} />}
          {hasFilters && <CategoryFilter />}
        </Column>
      }
      ListFooterComponent={hasFilters && receipts?.length === 0 ? <NoMatchesHeader /> : null}
      onEndReached={() => receipts?.length === limit && setLimit(limit + PAGE_SIZE)}
      onEndReachedThreshold={2}
      refreshControl={<PullToRefresh onRefresh={sync.refetch} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the Scan button.
  content: { paddingHorizontal: spacing.lg, paddingBottom: controlSize.height + 2 * spacing.lg },
  header: { paddingTop: spacing.xs },
});
