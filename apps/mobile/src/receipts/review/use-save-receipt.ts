import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  isConfirmed,
  saveReceiptEndpoint,
  type Receipt,
  type ReceiptDetails,
} from '@wardroom/contracts/receipts';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { getMonth, getToday } from '../dates';
import { useReceiptFilter, type ReceiptFilter } from '../receipt-filter';
import { storeReceipt } from '../sync/receipt-store';

/** Returns a filter under which both the list and the headline total include the receipt. */
function adaptFilter(
  filter: ReceiptFilter,
  { date, category, currency }: ReceiptDetails,
): ReceiptFilter {
  const selectedMonth = filter.month ?? getMonth(getToday());
  return {
    month: selectedMonth === getMonth(date) ? filter.month : getMonth(date),
    category: filter.category === category ? category : null,
    currency,
  };
}

export function useSaveReceipt(
  receipt: Receipt,
): UseMutationResult<Receipt, Error, ReceiptDetails> {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const [filter, updateFilter] = useReceiptFilter();
  return useMutation({
    mutationFn: (body: ReceiptDetails) =>
      services.api.request(saveReceiptEndpoint, { params: { receiptId: receipt.id }, body }),
    async onSuccess(savedReceipt, details) {
      await storeReceipt(services, savedReceipt);
      // After an edit, the user returns to the list as they left it.
      updateFilter(
        isConfirmed(receipt) ? { currency: details.currency } : adaptFilter(filter, details),
      );
      services.capabilities.playHaptic('success');
      showToast(t('receipts.review.saved'));
    },
  });
}
