import { buffer } from 'node:stream/consumers';
import { RECEIPT_READ_TIMEOUT_MS } from '@wardroom/contracts/receipts';
import { AiResponseError, type AiClient } from '../../infrastructure/ai/ai-client';
import { openAttachmentStream } from '../attachments/attachments';
import type { ServerContext } from '../context';
import { getLatestCalendarDate, normalizeFields, type ReceiptFields } from './fields';
import { parseModelOutput } from './model-output';
import { RECEIPT_JSON_SCHEMA, RECEIPT_PROMPT } from './model-request';

interface Extraction {
  /** Undefined when the model fails, times out or finds no receipt on the pages. */
  fields?: ReceiptFields;
  /** False when the request failed before the model worked on it, as in an outage. */
  hasModelRun: boolean;
}

export async function extractReceiptFields(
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
