import { useNavigation } from '@react-navigation/native';
import { SectionHeader, spacing, Text, TextButton } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Subtotal } from '../../database/receipts/subtotal-record';
import { formatCalendarDate, formatTotals } from '../format';
import { useReceiptFilter } from '../receipt-filter';
import type { ReceiptDraft } from '../scan/use-scans';
import { summarizeMonth } from '../subtotals';

interface MonthHeaderProps {
  month: string;
  /** Omitted above search results, which do not add up to the month's total. */
  subtotals?: Subtotal[];
}

export function DraftsHeader({ drafts }: { drafts: ReceiptDraft[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readyDrafts = drafts.filter(draft => draft.status === 'ready');
  const receiptId = readyDrafts[0]?.receiptId;
  const reviewButton = receiptId !== undefined && (
    <TextButton
      label={t('receipts.list.reviewCount', { count: readyDrafts.length })}
      onPress={() => navigation.navigate('ReviewReceipt', { receiptId, isBatch: true })}
    />
  );
  return (
    <View style={styles.header}>
      <SectionHeader title={t('receipts.list.toReview')} accessory={reviewButton} />
    </View>
  );
}

export function MonthHeader({ month, subtotals }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [filter, updateFilter] = useReceiptFilter();

  function renderAccessory(): ReactNode {
    if (!subtotals) return null;
    // The chart's headline already has the total of a selected month.
    if (filter.month) {
      return (
        <TextButton
          label={t('receipts.list.showAllMonths')}
          onPress={() => updateFilter({ month: null })}
        />
      );
    }
    return (
      <Text variant="caption" color="muted" isTabular>
        {formatTotals([...summarizeMonth(subtotals, month).totalsByCurrency])}
      </Text>
    );
  }

  return (
    <View style={styles.header}>
      <SectionHeader title={formatCalendarDate(month, 'month')} accessory={renderAccessory()} />
    </View>
  );
}

export function NoMatchesHeader(): ReactElement {
  const { t } = useTranslation();
  const [, updateFilter] = useReceiptFilter();
  const clearButton = (
    <TextButton
      label={t('receipts.list.clearFilters')}
      onPress={() => updateFilter({ month: null, category: null })}
    />
  );
  return (
    <View style={styles.header}>
      <SectionHeader title={t('receipts.list.noMatches')} accessory={clearButton} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.lg, paddingBottom: spacing.sm } });
