import { z } from 'zod';
import { defineEndpoint, defineEvent, idSchema } from '../common';
import { receiptDetailsSchema } from './details';
import { receiptSchema } from './receipt';

const receiptParamsSchema = z.object({ receiptId: idSchema });

export const createReceiptEndpoint = defineEndpoint({
  method: 'post',
  path: '/receipts',
  summary: 'Create a receipt from an uploaded image, or return the one that has this id',
  body: receiptSchema.pick({ id: true, imageId: true }),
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
  body: receiptDetailsSchema,
  response: receiptSchema,
});

export const deleteReceiptEndpoint = defineEndpoint({
  method: 'delete',
  path: '/receipts/{receiptId}',
  summary: 'Delete a receipt and its image',
  params: receiptParamsSchema,
});

const receiptChangesSchema = z.object({
  receipts: z.array(receiptSchema),
  deletedIds: z.array(idSchema),
  /** The `after` of the next request. */
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type ReceiptChanges = z.infer<typeof receiptChangesSchema>;

export const listReceiptChangesEndpoint = defineEndpoint({
  method: 'get',
  path: '/receipts',
  summary: "List the caller's receipts that changed after a cursor, oldest change first",
  query: z.object({ after: z.coerce.number<number>().int().min(0).default(0) }),
  response: receiptChangesSchema,
});

export const receiptsChangedEvent = defineEvent('receipts.changed', {});
export type ReceiptsChangedEvent = z.infer<typeof receiptsChangedEvent>;
