import { UPLOAD_BYTES_PER_DAY, UPLOADS_PER_DAY } from '@wardroom/contracts/attachments';
import { DAY_MS } from '@wardroom/contracts/common';
import type { ServerContext } from '../../context';
import {
  enforceRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../../infrastructure/rate-limits/rate-limits';
import type { AttachmentRow } from '../tables';

/** Sizes count in kilobytes, because a rate limit's counter is a 32-bit integer. */
const KILOBYTE_BYTES = 1000;

const DAILY_UPLOAD_WINDOW = { windowMs: DAY_MS, errorCode: 'upload_limit_reached' } as const;

function getCountLimit(ownerId: string): RateLimit {
  return { ...DAILY_UPLOAD_WINDOW, key: `uploads:${ownerId}`, maxCount: UPLOADS_PER_DAY };
}

function getSizeLimit(ownerId: string, sizeBytes: number): RateLimit {
  return {
    ...DAILY_UPLOAD_WINDOW,
    key: `upload-kilobytes:${ownerId}`,
    maxCount: UPLOAD_BYTES_PER_DAY / KILOBYTE_BYTES,
    cost: Math.ceil(sizeBytes / KILOBYTE_BYTES),
  };
}

/** Counts the declared size, so that a refusal comes before any byte is sent. A refusal counts nothing. */
export function enforceUploadLimits(
  { database, clock }: ServerContext,
  ownerId: string,
  sizeBytes: number,
): Promise<void> {
  return database.transaction(async transaction => {
    await enforceRateLimit(transaction, getCountLimit(ownerId), clock.now());
    await enforceRateLimit(transaction, getSizeLimit(ownerId, sizeBytes), clock.now());
  });
}

/** For an upload that stored nothing, so that retries on a poor connection do not use up the limit. */
export function refundUploadSize(
  { database }: ServerContext,
  { ownerId, sizeBytes, createdAt }: AttachmentRow,
): Promise<void> {
  return refundRateLimit(database, getSizeLimit(ownerId, sizeBytes), createdAt);
}
