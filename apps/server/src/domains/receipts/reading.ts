import { buffer } from 'node:stream/consumers';
import { DAY_MS } from '@wardroom/contracts/common';
import {
  RECEIPT_READ_TIMEOUT_MS,
  RECEIPT_READS_PER_DAY,
  type Receipt,
} from '@wardroom/contracts/receipts';
import { AiResponseError, type AiClient } from '../../infrastructure/ai/ai-client';
import { requireAiClient } from '../assistant/ai-access';
import { openAttachmentStream } from '../attachments/attachments';
import type { ServerContext } from '../context';
import {
  enforceRateLimit,
  refundRateLimit,
  type RateLimit,
} from '../../infrastructure/rate-limits/rate-limits';
import { runReceiptChange } from './changes';
import { getLatestCalendarDate, normalizeFields, type ReceiptFields } from './fields';
import { parseModelOutput } from './model-output';
import { RECEIPT_JSON_SCHEMA, RECEIPT_PROMPT } from './model-request';
import { decryptReceipt, lockReceipt, updateReceipt, type ReceiptKey } from './rows';

interface Extraction {
  /** Undefined when the model fails, times out or finds no receipt on the pages. */
  fields?: ReceiptFields;
  /** False when the request failed before the model worked on it, as in an outage. */
  hasModelRun: boolean;
}

async function extractReceiptFields(
  context: ServerContext,
  aiClient: AiClient,
  pageIds: string[],
): Promise<Extraction> {
  const signal = AbortSignal.timeout(RECEIPT_READ_TIMEOUT_MS);
  let output: string | undefined;
  try {
    const jpegs = await Promise.all(pageIds.map(id => buffer(openAttachmentStream(context, id))));
    output = await aiClient.readImages(
      { prompt: RECEIPT_PROMPT, jpegs, jsonSchema: RECEIPT_JSON_SCHEMA },
      signal,
    );
    const fields = parseModelOutput(output, getLatestCalendarDate(context.clock.now()));
    const isReceipt = fields.merchant || fields.date || fields.total;
    return { fields: isReceipt ? normalizeFields(fields) : undefined, hasModelRun: true };
  } catch (error) {
    context.logger.warn({ error }, 'receipt read failed');
    const hasModelRun = output !== undefined || error instanceof AiResponseError || signal.aborted;
    return { hasModelRun };
  }
}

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
