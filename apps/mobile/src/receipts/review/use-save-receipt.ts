import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateReceiptEndpoint, type Receipt } from '@wardroom/contracts/receipts';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { getListDate } from '../../database/receipts/receipt-record';
import { getCalendarDate, getMonth } from '../../i18n/calendar-dates';
import { useServices } from '../../services/context';
import { useReceiptFilter } from '../receipt-filter';
import { useScanQueue } from '../scan/use-scans';
import { storeReceipt } from '../sync/receipt-store';
import type { FormChanges } from '../unsaved-changes';

export function useSaveReceipt(
  receiptId: string,
  isEdit: boolean,
): UseMutationResult<Receipt, Error, FormChanges> {
  const { t } = useTranslation();
  const services = useServices();
  const { clock, playHaptic } = services.capabilities;
  const showToast = useShowToast();
  const scanQueue = useScanQueue();
  const [filter, updateFilter] = useReceiptFilter();

  /** Removes a filter that would hide `receipt`. The chart moves to the month of a new receipt. */
  function revealReceipt(receipt: Receipt): void {
    const month = getMonth(getListDate(receipt));
    const isCurrentMonth = month === getMonth(getCalendarDate(clock.now()));
    updateFilter({
      month: filter.month === month || !(isEdit || isCurrentMonth) ? month : null,
      category: filter.category === receipt.category ? receipt.category : null,
      currency: receipt.currency,
    });
  }

  return useMutation({
    mutationFn: (body: FormChanges) =>
      services.api.request(updateReceiptEndpoint, { params: { receiptId }, body }),
    async onSuccess(receipt) {
      await storeReceipt(services, receipt);
      scanQueue.removeScan(receiptId);
      revealReceipt(receipt);
      playHaptic('success');
      showToast(t('receipts.review.saved'));
    },
  });
}
