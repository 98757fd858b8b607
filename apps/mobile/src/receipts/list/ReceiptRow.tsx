import { useNavigation } from '@react-navigation/native';
import type { ConfirmedReceipt } from '@wardroom/contracts/receipts';
import { ListGroupItem, ListRow, Text, useIsLargeText } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../CategoryTile';
import { formatCalendarDate, formatMoney } from '../format';
import type { RowPosition } from './list-items';

interface ReceiptRowProps {
  receipt: ConfirmedReceipt;
  position: RowPosition;
}

export function ReceiptRow({ receipt, position }: ReceiptRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id, merchant, date, category, total, currency } = receipt;
  return (
    <ListGroupItem {...position}>
      <ListRow
        leading={!isLargeText && <CategoryTile category={category} />}
        title={merchant ?? t('receipts.untitled')}
        subtitle={`${formatCalendarDate(date, 'day')} · ${t(`receipts.categories.${category}`)}`}
        trailing={
          <Text variant="heading" isTabular>
            {formatMoney(total, currency)}
          </Text>
        }
        onPress={() => navigation.navigate('ReceiptDetail', { receiptId: id })}
      />
    </ListGroupItem>
  );
}
