import { CancelledError } from '@tanstack/react-query';
import { ApiError } from '../../api/api-error';
import { cacheAttachment } from '../../attachments/attachment-cache';
import { queryReceipts } from '../../database/receipts/receipt-record';
import type { Services } from '../../services/services';

/** Bounds a new device's download. An older image is cached when its receipt is first opened. */
const PREFETCHED_IMAGE_COUNT = 500;

/** Downloads the newest receipts' images, one at a time, so that they can be viewed offline. */
export async function prefetchImages(services: Services, signal: AbortSignal): Promise<void> {
  const records = await queryReceipts(services.database, { limit: PREFETCHED_IMAGE_COUNT }).fetch();
  const pageIds = records.flatMap(record => record.value.pageIds);
  for (const pageId of pageIds.slice(0, PREFETCHED_IMAGE_COUNT)) {
    if (signal.aborted) return;
    try {
      await cacheAttachment(services, pageId);
    } catch (error) {
      if (error instanceof CancelledError) continue;
      if (!(error instanceof ApiError)) throw error;
      // Any other failure would repeat for each image. The next sync or connection starts again.
      if (error.code !== 'not_found') return;
    }
  }
}
