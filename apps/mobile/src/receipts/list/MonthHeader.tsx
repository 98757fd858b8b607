import { SectionHeader, spacing, Text, TextButton } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCalendarDate, formatMoney } from '../format';
import { useReceiptFilter } from '../receipt-filter';
import { summarizeMonth, type Subtotal } from '../subtotals';

interface MonthHeaderProps {
  month: string;
  subtotals: Subtotal[];
  currency: string | undefined;
}

export function MonthHeader({ month, subtotals, currency }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [filter, updateFilter] = useReceiptFilter();

  function renderAccessory(): ReactNode {
    // The chart's headline already has the total of a selected month.
    if (filter.month) {
      return (
        <TextButton
          label={t('receipts.list.showAllMonths')}
          onPress={() => updateFilter({ month: null })}
        />
      );
    }
    const total = currency && summarizeMonth(subtotals, month).totalsByCurrency.get(currency);
    if (!total) return null;
    return (
      <Text variant="caption" color="muted" isTabular>
        {formatMoney(total, currency)}
      </Text>
    );
  }

  return (
    <View style={styles.header}>
      <SectionHeader title={formatCalendarDate(month, 'month')} accessory={renderAccessory()} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.lg, paddingBottom: spacing.sm } });
