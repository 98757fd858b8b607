import { useMutation } from '@tanstack/react-query';
import {
  createReceiptsCsv,
  isConfirmed,
  type ConfirmedReceipt,
} from '@wardroom/contracts/receipts';
import { queryReceipts } from '../../database/receipts/receipt-record';
import { useServices } from '../../services/context';
import type { Services } from '../../services/services';
import { useShowError } from '../../shell/use-show-error';

const CSV_PATH = 'exports/receipts.csv';

async function shareCsv(
  { capabilities }: Services,
  fileName: string,
  receipts: ConfirmedReceipt[],
): Promise<void> {
  await capabilities.files.writeTextFile(CSV_PATH, createReceiptsCsv(receipts));
  try {
    await capabilities.shareSheet.shareFile({ path: CSV_PATH, name: fileName, mime: 'text/csv' });
  } finally {
    // Otherwise the file would outlive the deletion of its receipts.
    await capabilities.files.deleteFile(CSV_PATH);
  }
}

export function useShareReceiptCsv(): (receipt: ConfirmedReceipt) => void {
  const services = useServices();
  const showError = useShowError();
  return useMutation({
    mutationFn: (receipt: ConfirmedReceipt) =>
      shareCsv(services, `receipt-${receipt.date}.csv`, [receipt]),
    onError: error => showError(error),
  }).mutate;
}

export function useShareMonthCsv(): (month: string) => void {
  const services = useServices();
  const showError = useShowError();
  return useMutation({
    async mutationFn(month: string) {
      const records = await queryReceipts(services.database, { month }).fetch();
      const oldestFirst = records.map(record => record.value).reverse();
      await shareCsv(services, `receipts-${month}.csv`, oldestFirst.filter(isConfirmed));
    },
    onError: error => showError(error),
  }).mutate;
}
