import {
  STORAGE_BYTES_PER_USER,
  UPLOAD_BYTES_PER_DAY,
  UPLOADS_PER_DAY,
} from '@wardroom/contracts/attachments';
import { DAY_MS } from '@wardroom/contracts/common';
import { and, eq, isNotNull, sum } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import {
  enforceRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../../infrastructure/rate-limits/rate-limits';
import { attachments, type AttachmentRow } from '../tables';

/** Sizes count in kilobytes, because a rate limit's counter is a 32-bit integer. */
const KILOBYTE_BYTES = 1000;
const GIGABYTE_BYTES = 1_000_000_000;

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

/** Uploads in flight are not counted, so they can exceed it by at most `UPLOAD_BYTES_PER_DAY`. */
async function enforceStorageLimit(
  executor: Executor,
  ownerId: string,
  sizeBytes: number,
): Promise<void> {
  const [usage] = await executor
    .select({ sizeBytes: sum(attachments.sizeBytes) })
    .from(attachments)
    .where(and(eq(attachments.ownerId, ownerId), isNotNull(attachments.uploadedAt)));
  if (Number(usage?.sizeBytes ?? 0) + sizeBytes <= STORAGE_BYTES_PER_USER) return;
  throw new AppError(
    'storage_limit_reached',
    `sizeBytes ${sizeBytes} would take the caller's files above ${STORAGE_BYTES_PER_USER} bytes`,
    { limitGb: STORAGE_BYTES_PER_USER / GIGABYTE_BYTES },
  );
}

/** Counts the declared size, so that a rejection comes before any byte is sent. A rejection counts nothing. */
export function enforceUploadLimits(
  { database, clock }: ServerContext,
  ownerId: string,
  sizeBytes: number,
): Promise<void> {
  return database.transaction(async transaction => {
    await enforceStorageLimit(transaction, ownerId, sizeBytes);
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
