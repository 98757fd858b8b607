import { buffer } from 'node:stream/consumers';
import { DAY_MS } from '@wardroom/contracts/common';
import {
  RECEIPT_READ_TIMEOUT_MS,
  RECEIPT_READS_PER_DAY,
  type Receipt,
} from '@wardroom/contracts/receipts';
import { getAccount } from '../account/profile';
import { AppError } from '../app-error';
import type { AiClient } from '../assistant/ai-client';
import { openAttachmentStream } from '../attachments/attachments';
import type { ServerContext } from '../context';
import type { Executor } from '../database/connection';
import { consumeRateLimit } from '../rate-limits/rate-limits';
import { runReceiptChange } from './changes';
import { getLatestCalendarDate, normalizeFields, type ReceiptFields } from './fields';
import { parseModelOutput } from './model-output';
import { RECEIPT_JSON_SCHEMA, RECEIPT_PROMPT } from './model-request';
import { getReceiptRow, loadReceipt, updateReceipt, type ReceiptKey } from './rows';

async function consumeReadQuota(transaction: Executor, ownerId: string, now: Date): Promise<void> {
  const { isAllowed, resetsAt } = await consumeRateLimit(
    transaction,
    { key: `receipt_read:${ownerId}`, maxCount: RECEIPT_READS_PER_DAY, windowMs: DAY_MS },
    now,
  );
  if (isAllowed) return;
  throw new AppError(
    'receipt_read_limit_reached',
    `the limit is ${RECEIPT_READS_PER_DAY} reads per UTC day`,
    { resetsAt: resetsAt.toISOString() },
  );
}

function startRead(
  { database, clock }: ServerContext,
  key: ReceiptKey,
): Promise<{ isStarted: boolean; receipt: Receipt }> {
  return runReceiptChange(database, key.ownerId, async (transaction, sequence) => {
    const row = await getReceiptRow(transaction, key);
    if (row.state !== 'uploading' && row.state !== 'failed') {
      return { isStarted: false, receipt: await loadReceipt(transaction, row) };
    }
    const now = clock.now();
    await consumeReadQuota(transaction, key.ownerId, now);
    const receipt = await updateReceipt(transaction, row.id, {
      state: 'reading',
      readStartedAt: now,
      sequence,
    });
    return { isStarted: true, receipt };
  });
}

/** Resolves to null when the model fails, times out or finds no receipt in the image. */
async function requestFields(
  context: ServerContext,
  aiClient: AiClient,
  imageId: string,
): Promise<ReceiptFields | null> {
  try {
    const jpeg = await buffer(openAttachmentStream(context, imageId));
    const output = await aiClient.readImage(
      { prompt: RECEIPT_PROMPT, jpeg, jsonSchema: RECEIPT_JSON_SCHEMA },
      AbortSignal.timeout(RECEIPT_READ_TIMEOUT_MS),
    );
    const fields = parseModelOutput(output, getLatestCalendarDate(context.clock.now()));
    return fields.merchant || fields.date || fields.total ? normalizeFields(fields) : null;
  } catch (error) {
    context.logger.warn({ error }, 'receipt read failed');
    return null;
  }
}

/** Applies only while the state is `reading`, so that it never overwrites what the user has saved. */
export function finishRead(
  { database }: ServerContext,
  key: ReceiptKey,
  fields: ReceiptFields | null,
): Promise<Receipt> {
  return runReceiptChange(database, key.ownerId, async (transaction, sequence) => {
    const row = await getReceiptRow(transaction, key);
    if (row.state !== 'reading') return loadReceipt(transaction, row);
    const state = fields ? 'review' : 'failed';
    return updateReceipt(transaction, row.id, { ...fields, state, sequence });
  });
}

export async function readReceipt(context: ServerContext, key: ReceiptKey): Promise<Receipt> {
  const { aiClient, database } = context;
  // Checked first, so that the app does not ask for consent to a model that does not exist.
  if (!aiClient) throw new AppError('ai_unavailable', 'no AI model is configured');
  const { hasAiConsent } = await getAccount(database, key.ownerId);
  if (!hasAiConsent) throw new AppError('ai_consent_required', 'hasAiConsent is false');

  const { isStarted, receipt } = await startRead(context, key);
  if (!isStarted) return receipt;
  return finishRead(context, key, await requestFields(context, aiClient, receipt.imageId));
}
