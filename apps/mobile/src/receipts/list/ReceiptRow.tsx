import { useNavigation } from '@react-navigation/native';
import type { ConfirmedReceipt } from '@wardroom/contracts/receipts';
import { ListGroupItem, ListRow, MAX_COMPACT_FONT_SCALE, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { CategoryTile } from '../CategoryTile';
import { formatMoney, formatReceiptDay } from '../format';
import type { RowPosition } from './list-items';

interface ReceiptRowProps {
  receipt: ConfirmedReceipt;
  position: RowPosition;
}

export function ReceiptRow({ receipt, position }: ReceiptRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = formatReceiptDay(receipt.date, useServices().capabilities.clock.now());
  return (
    <ListGroupItem {...position}>
      <ListRow
        leading={<CategoryTile category={receipt.category} />}
        title={receipt.merchant ?? t('receipts.untitled')}
        subtitle={`${day} · ${t(`receipts.categories.${receipt.category}`)}`}
        trailing={
          <Text
            variant="heading"
            isTabular
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.total}
          >
            {formatMoney(receipt.total, receipt.currency)}
          </Text>
        }
        onPress={() => navigation.navigate('ReceiptDetail', { receiptId: receipt.id })}
      />
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
});
