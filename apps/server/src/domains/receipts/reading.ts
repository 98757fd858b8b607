import { DAY_MS } from '@wardroom/contracts/common';
import { RECEIPT_READS_PER_DAY, type Receipt } from '@wardroom/contracts/receipts';
import { requireAiClient } from '../assistant/ai-access';
import type { ServerContext } from '../context';
import {
  enforceRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../infrastructure/rate-limits/rate-limits';
import { runReceiptChange } from './changes';
import { extractReceiptFields } from './extraction';
import type { ReceiptFields } from './fields';
import { decryptReceipt, lockReceipt, updateReceipt, type ReceiptKey } from './rows';

function getReadLimit(ownerId: string): RateLimit {
  return {
    key: `receipt-reads:${ownerId}`,
    maxCount: RECEIPT_READS_PER_DAY,
    windowMs: DAY_MS,
    errorCode: 'receipt_read_limit_reached',
  };
}

function startRead(
  { database, keyring }: ServerContext,
  key: ReceiptKey,
  now: Date,
): Promise<{ isStarted: boolean; receipt: Receipt }> {
  return runReceiptChange(database, key.ownerId, async (transaction, sequence) => {
    const row = await lockReceipt(transaction, key);
    if (row.state !== 'uploading' && row.state !== 'failed') {
      return { isStarted: false, receipt: decryptReceipt(keyring, row) };
    }
    await enforceRateLimit(transaction, getReadLimit(key.ownerId), now);
    const receipt = await updateReceipt(transaction, keyring, row.id, {
      state: 'reading',
      readStartedAt: now,
      sequence,
    });
    return { isStarted: true, receipt };
  });
}

/** Applies only while the state is `reading`, so that it never overwrites what the user has saved. */
function finishRead(
  { database, keyring }: ServerContext,
  key: ReceiptKey,
  fields: ReceiptFields | undefined,
): Promise<Receipt> {
  return runReceiptChange(database, key.ownerId, async (transaction, sequence) => {
    const row = await lockReceipt(transaction, key);
    if (row.state !== 'reading') return decryptReceipt(keyring, row);
    const state = fields ? 'review' : 'failed';
    return updateReceipt(transaction, keyring, row.id, { fields, state, sequence });
  });
}

export async function readReceipt(context: ServerContext, key: ReceiptKey): Promise<Receipt> {
  const aiClient = await requireAiClient(context, key.ownerId);
  const startedAt = context.clock.now();
  const { isStarted, receipt } = await startRead(context, key, startedAt);
  if (!isStarted) return receipt;
  const { fields, hasModelRun } = await extractReceiptFields(context, aiClient, receipt.pageIds);
  if (!hasModelRun) await refundRateLimit(context.database, getReadLimit(key.ownerId), startedAt);
  return finishRead(context, key, fields);
}
