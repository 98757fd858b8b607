import { useNavigation } from '@react-navigation/native';
import { isConfirmed, type Receipt } from '@wardroom/contracts/receipts';
import {
  Chip,
  ListGroupItem,
  ListRow,
  MAX_COMPACT_FONT_SCALE,
  Spinner,
  Text,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CategoryTile } from '../CategoryTile';
import { getListDate, getToday } from '../dates';
import { formatCalendarDate, formatMoney } from '../format';

interface ReceiptRowProps {
  receipt: Receipt;
  /** The rows of one month join to form one card. */
  isFirst: boolean;
  isLast: boolean;
}

function TotalOrState({ receipt }: Pick<ReceiptRowProps, 'receipt'>): ReactElement {
  const { t } = useTranslation();
  if (isConfirmed(receipt)) {
    return (
      <Text
        variant="heading"
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.total}
      >
        {formatMoney(receipt.total, receipt.currency)}
      </Text>
    );
  }
  if (receipt.state === 'reading') {
    const spinner = <Spinner size={12} color="accentSecondary" />;
    return <Chip label={t('receipts.scan.reading')} tone="accentSecondary" leading={spinner} />;
  }
  return <Chip label={t('receipts.list.review')} tone="warning" />;
}

export function ReceiptRow({ receipt, isFirst, isLast }: ReceiptRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = getListDate(receipt);
  const day = date === getToday() ? t('time.today') : formatCalendarDate(date, 'day');
  const routeName = isConfirmed(receipt) ? 'ReceiptDetail' : 'ReviewReceipt';
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<CategoryTile category={receipt.category} />}
        title={receipt.merchant ?? t('receipts.untitled')}
        subtitle={`${day} · ${t(`receipts.categories.${receipt.category}`)}`}
        trailing={<TotalOrState receipt={receipt} />}
        onPress={() => navigation.navigate(routeName, { receiptId: receipt.id })}
      />
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
});
