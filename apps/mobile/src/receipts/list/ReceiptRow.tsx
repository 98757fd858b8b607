import { useNavigation } from '@react-navigation/native';
import { isConfirmed, type Receipt } from '@wardroom/contracts/receipts';
import {
  Card,
  Chip,
  Column,
  Divider,
  Row,
  spacing,
  Spinner,
  Text,
  Touchable,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CategoryTile } from '../CategoryTile';
import { getListDate, getToday } from '../dates';
import { formatCalendarDate, formatMoney } from '../format';

interface ReceiptRowProps {
  receipt: Receipt;
  /** The rows of one month join to form one card. */
  isFirst: boolean;
  isLast: boolean;
}

/** The total wraps below the labels when they would be narrower than this. */
const MIN_LABEL_WIDTH = 100;

function TotalOrState({ receipt }: Pick<ReceiptRowProps, 'receipt'>): ReactElement {
  const { t } = useTranslation();
  if (isConfirmed(receipt)) {
    return (
      <Text variant="heading" isTabular>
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
  const { fontScale } = useWindowDimensions();
  const date = getListDate(receipt);
  const day = date === getToday() ? t('time.today') : formatCalendarDate(date, 'day');
  const routeName = isConfirmed(receipt) ? 'ReceiptDetail' : 'ReviewReceipt';
  return (
    <Card style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      <Touchable
        onPress={() => navigation.navigate(routeName, { receiptId: receipt.id })}
        style={styles.row}
      >
        <CategoryTile category={receipt.category} />
        <Row style={styles.content}>
          <Column style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
            <Text variant="heading" numberOfLines={2}>
              {receipt.merchant ?? t('receipts.untitled')}
            </Text>
            <Text
              variant="caption"
              color="muted"
            >{`${day} · ${t(`receipts.categories.${receipt.category}`)}`}</Text>
          </Column>
          <TotalOrState receipt={receipt} />
        </Row>
      </Touchable>
      {!isLast && <Divider />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  // The padding replaces the border. FlashList leaves a gap between rows that differ by one point.
  openTop: { paddingTop: 1, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  content: { flex: 1, flexWrap: 'wrap', columnGap: spacing.md },
  labels: { flexGrow: 1, flexShrink: 1 },
});
