import { randomUUID } from 'node:crypto';
import { createAttachmentEndpoint } from '@wardroom/contracts/attachments';
import {
  createReceiptEndpoint,
  deleteReceiptEndpoint,
  listReceiptChangesEndpoint,
  readReceiptEndpoint,
  RECEIPT_SYNC_PAGE_SIZE,
  updateReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import { handleLinkRequests, PHOTO_ATTACHMENT } from './attachment-fixtures';
import { createFakeServer, createServerError } from './fake-server';

const EMPTY_FIELDS = { merchant: null, date: null, total: null, tax: null, currency: null };

export const READ_FIELDS = {
  merchant: 'Harbour Bistro',
  date: '2024-09-01',
  total: '46.20',
  tax: '4.20',
  currency: 'EUR',
  category: 'meals',
  items: [{ description: 'Set lunch', quantity: '2', amount: '42.00' }],
};

function buildReceipt({ imageId = randomUUID(), ...fields } = {}) {
  return {
    id: randomUUID(),
    imageId,
    pageIds: [imageId],
    documentId: null,
    state: 'confirmed',
    merchant: 'Café Marlow',
    date: '2024-09-01',
    total: '12.50',
    tax: '0.00',
    currency: 'EUR',
    category: 'meals',
    items: [],
    note: null,
    createdAt: '2024-09-10T12:00:00.000Z',
    sequence: 1,
    ...fields,
  };
}

/** Holds one receipt per entry of `initialFields`, and reads any image as `READ_FIELDS`. */
export function createReceiptsServer(initialFields = []) {
  const server = createFakeServer();
  const receiptsById = new Map();
  /** The id of the receipt that each sequence number changed. */
  const changedIds = [];

  function writeReceipt({ id = randomUUID(), ...fields }) {
    const sequence = changedIds.push(id);
    receiptsById.set(id, buildReceipt({ ...receiptsById.get(id), ...fields, id, sequence }));
    return receiptsById.get(id);
  }

  function deleteReceipt(id) {
    if (!receiptsById.delete(id)) throw createServerError('not_found');
    changedIds.push(id);
  }

  function listChanges({ query: { after } }) {
    const cursor = Math.min(after + RECEIPT_SYNC_PAGE_SIZE, changedIds.length);
    const ids = [...new Set(changedIds.slice(after, cursor))];
    return {
      receipts: ids.flatMap(id => receiptsById.get(id) ?? []),
      deletedIds: ids.filter(id => !receiptsById.has(id)),
      cursor,
      hasMore: cursor < changedIds.length,
      lastChange: cursor > after ? { id: changedIds[cursor - 1], sequence: cursor } : undefined,
    };
  }

  handleLinkRequests(server);
  return Object.assign(server, {
    initialReceipts: initialFields.map(writeReceipt),
    writeReceipt,
    deleteReceipt,
    listChanges,
    listHandler: server.handleRequest(listReceiptChangesEndpoint, listChanges),
    deleteHandler: server.handleRequest(deleteReceiptEndpoint, ({ params }) =>
      deleteReceipt(params.receiptId),
    ),
    uploadHandler: server.handleRequest(createAttachmentEndpoint, {
      id: PHOTO_ATTACHMENT.id,
      uploadUrl: '/upload',
      posterUploadUrl: null,
    }),
    createHandler: server.handleRequest(createReceiptEndpoint, ({ body }) =>
      writeReceipt({ ...body, ...EMPTY_FIELDS, state: 'uploading' }),
    ),
    readHandler: server.handleRequest(readReceiptEndpoint, ({ params }) =>
      writeReceipt({ ...READ_FIELDS, id: params.receiptId, state: 'review' }),
    ),
    saveHandler: server.handleRequest(updateReceiptEndpoint, ({ params, body }) =>
      writeReceipt({ ...body, id: params.receiptId, state: 'confirmed' }),
    ),
  });
}
