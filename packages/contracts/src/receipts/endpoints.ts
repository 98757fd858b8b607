import { z } from 'zod';
import { defineEndpoint, defineEvent, idSchema } from '../common';
import { receiptDetailsSchema } from './details';
import { receiptSchema } from './receipt';

const receiptParamsSchema = z.object({ receiptId: idSchema });

const newReceiptSchema = z
  .object({ id: idSchema, imageId: idSchema.optional(), documentId: idSchema.optional() })
  .refine(
    ({ imageId, documentId }) => !imageId !== !documentId,
    'must have either imageId or documentId',
  );
export type NewReceipt = z.infer<typeof newReceiptSchema>;

export const createReceiptEndpoint = defineEndpoint({
  method: 'post',
  path: '/receipts',
  summary: 'Create a receipt from an uploaded image or PDF, or return the one that has this id',
  body: newReceiptSchema,
  response: receiptSchema,
});

export const readReceiptEndpoint = defineEndpoint({
  method: 'post',
  path: '/receipts/{receiptId}/read',
  summary: 'Have the AI model read a new or failed receipt; any other is returned unchanged',
  params: receiptParamsSchema,
  response: receiptSchema,
});

export const saveReceiptEndpoint = defineEndpoint({
  method: 'put',
  path: '/receipts/{receiptId}',
  summary: "Replace a receipt's details and confirm it",
  params: receiptParamsSchema,
  body: receiptDetailsSchema.partial({ note: true }),
  response: receiptSchema,
});

export const updateReceiptEndpoint = defineEndpoint({
  method: 'patch',
  path: '/receipts/{receiptId}',
  summary: 'Change the given details of a receipt, keep the others, and confirm it',
  params: receiptParamsSchema,
  body: receiptDetailsSchema.partial(),
  response: receiptSchema,
});

const dateRangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });
/** Both dates are included. */
export type DateRange = z.infer<typeof dateRangeSchema>;

export const exportReceiptsEndpoint = defineEndpoint({
  method: 'get',
  path: '/receipts/export',
  summary: 'Download the confirmed receipts of a date range as a ZIP of a CSV and the originals',
  query: dateRangeSchema,
});

export const deleteReceiptEndpoint = defineEndpoint({
  method: 'delete',
  path: '/receipts/{receiptId}',
  summary: 'Delete a receipt and its files',
  params: receiptParamsSchema,
});

const receiptChangesSchema = z.object({
  receipts: z.array(receiptSchema),
  deletedIds: z.array(idSchema),
  /** The `after` of the next request. It is below `after` when the server was restored from a backup. */
  cursor: z.int(),
  hasMore: z.boolean(),
  /** The page's newest change, if it has one. Later requests prove a shared history with it. */
  lastChange: z.object({ id: idSchema, sequence: z.int() }).optional(),
});
export type ReceiptChanges = z.infer<typeof receiptChangesSchema>;

const sequenceParameterSchema = z.coerce.number<number>().int().min(0).default(0);
const receiptCursorSchema = z.object({
  after: sequenceParameterSchema,
  lastChangeId: idSchema.optional(),
  lastChangeSequence: sequenceParameterSchema,
});
export type ReceiptCursor = z.infer<typeof receiptCursorSchema>;

export const listReceiptChangesEndpoint = defineEndpoint({
  method: 'get',
  path: '/receipts',
  summary: "List the caller's receipts that changed after a cursor, oldest change first",
  query: receiptCursorSchema,
  response: receiptChangesSchema,
});

export const receiptsChangedEvent = defineEvent('receipts.changed', {});
export type ReceiptsChangedEvent = z.infer<typeof receiptsChangedEvent>;
