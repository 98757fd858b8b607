import { useMutation } from '@tanstack/react-query';
import {
  createReceiptsCsv,
  exportReceiptsEndpoint,
  isConfirmed,
  type ConfirmedReceipt,
} from '@wardroom/contracts/receipts';
import { useRef, useState } from 'react';
import { downloadArchive } from '../../attachments/download-archive';
import { queryReceipts } from '../../database/receipts/receipt-record';
import { useServices } from '../../services/context';
import type { Services } from '../../services/services';
import { useShowError } from '../../shell/use-show-error';
import { getExportName, type ExportPeriod } from './export-period';

const MIMES_BY_FORMAT = { zip: 'application/zip', csv: 'text/csv' };
export type ExportFormat = keyof typeof MIMES_BY_FORMAT;

interface ExportRequest {
  period: ExportPeriod;
  format: ExportFormat;
}

interface ReceiptsExport {
  startExport: (request: ExportRequest) => void;
  cancelExport: () => void;
  /** From 0 to 1 while an export runs, and null otherwise. */
  progress: number | null;
  error: Error | null;
}

/** Shares the file that `writeFile` creates, and deletes it, so that it does not outlive its receipts. */
async function shareExport(
  { capabilities }: Services,
  baseName: string,
  format: ExportFormat,
  writeFile: (path: string) => Promise<void>,
): Promise<void> {
  const path = `exports/receipts.${format}`;
  try {
    await writeFile(path);
    await capabilities.shareSheet.shareFile({
      path,
      name: `${baseName}.${format}`,
      mime: MIMES_BY_FORMAT[format],
    });
  } finally {
    await capabilities.files.deleteFile(path);
  }
}

function shareCsv(
  services: Services,
  baseName: string,
  receipts: ConfirmedReceipt[],
): Promise<void> {
  return shareExport(services, baseName, 'csv', path =>
    services.capabilities.files.writeTextFile(path, createReceiptsCsv(receipts)),
  );
}

export function useShareReceiptCsv(): (receipt: ConfirmedReceipt) => void {
  const services = useServices();
  const showError = useShowError();
  return receipt => void shareCsv(services, `receipt-${receipt.date}`, [receipt]).catch(showError);
}

/** The phone writes a CSV itself, also offline. The server streams a ZIP, because it has every original. */
export function useExportReceipts(onShared: () => void): ReceiptsExport {
  const services = useServices();
  const controller = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn({ period, format }: ExportRequest) {
      if (format === 'csv') {
        const records = await queryReceipts(services.database, { range: period }).fetch();
        const oldestFirst = records.map(record => record.value).reverse();
        return shareCsv(services, getExportName(period), oldestFirst.filter(isConfirmed));
      }
      const urlPath = `${exportReceiptsEndpoint.path}?from=${period.from}&to=${period.to}`;
      const options = { signal: controller.current?.signal, onProgress: setProgress };
      return shareExport(services, getExportName(period), format, path =>
        downloadArchive(services, urlPath, path, options),
      );
    },
  });

  return {
    startExport(request) {
      controller.current = new AbortController();
      setProgress(0);
      mutate(request, { onSuccess: onShared });
    },
    cancelExport() {
      controller.current?.abort();
      reset();
    },
    progress: isPending ? progress : null,
    error,
  };
}
