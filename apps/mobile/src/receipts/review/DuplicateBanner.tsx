import { useNavigation } from '@react-navigation/native';
import {
  applyCurrencyScale,
  EARLIEST_RECEIPT_DATE,
  parseAmount,
  type ReceiptDetails,
} from '@wardroom/contracts/receipts';
import { Banner, TextButton } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate, formatMoney } from '../format';
import { useReceipts } from '../use-receipts';

interface DuplicateBannerProps {
  receiptId: string;
  control: Control<ReceiptDetails>;
}

/** Warns when another confirmed receipt has the form's date, total and currency. */
export function DuplicateBanner({ receiptId, control }: DuplicateBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenDate, typedTotal, currency] = useWatch({
    control,
    name: ['date', 'total', 'currency'],
  });
  const date = chosenDate || EARLIEST_RECEIPT_DATE;
  const total = applyCurrencyScale(parseAmount(typedTotal, currency) ?? '0', currency);
  const duplicate = useReceipts({ isConfirmed: true, range: { from: date, to: date } })?.find(
    receipt => receipt.id !== receiptId && receipt.total === total && receipt.currency === currency,
  );
  if (!duplicate) return null;

  const merchant = duplicate.merchant ?? t('receipts.untitled');
  return (
    <Banner
      tone="warning"
      icon={Copy}
      title={t('receipts.review.duplicate')}
      message={[merchant, formatCalendarDate(date, 'day'), formatMoney(total, currency)].join(', ')}
      trailing={
        <TextButton
          label={t('receipts.review.view')}
          tone="warning"
          onPress={() => navigation.navigate('ReceiptDetail', { receiptId: duplicate.id })}
        />
      }
    />
  );
}
