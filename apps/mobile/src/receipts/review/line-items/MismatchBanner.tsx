import {
  createReceiptFieldsSchema,
  findLineItemMismatch,
  type ReceiptDetails,
} from '@wardroom/contracts/receipts';
import { Banner } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../format';

interface MismatchBannerProps {
  control: Control<ReceiptDetails>;
}

export function MismatchBanner({ control }: MismatchBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const [total, tax, items, currency] = useWatch({
    control,
    name: ['total', 'tax', 'items', 'currency'],
  });
  const amountsSchema = useMemo(
    () => createReceiptFieldsSchema(currency).pick({ total: true, tax: true, items: true }),
    [currency],
  );
  const amounts = amountsSchema.safeParse({ total, tax, items }).data;
  const mismatch = amounts && findLineItemMismatch(amounts);
  if (!mismatch) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('receipts.review.mismatchTitle', {
        amount: formatMoney(mismatch.itemSum, currency),
      })}
      message={
        mismatch.isTaxIncluded
          ? t('receipts.review.taxIncluded')
          : t('receipts.review.mismatch', {
              amount: formatMoney(mismatch.totalBeforeTax, currency),
            })
      }
    />
  );
}
