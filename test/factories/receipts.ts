import { randomUUID } from 'node:crypto';
import { createReceiptEndpoint, listReceiptChangesEndpoint } from '@wardroom/contracts/receipts';
import { storeAttachment } from '../../dev/store-attachment';
import { createImage } from './attachment-files';
import { uploadFile } from './attachments';

export const RECEIPT_DETAILS = {
  merchant: 'Café Marlow',
  date: '2024-09-01',
  total: '12.50',
  tax: '2.50',
  currency: 'EUR',
  category: 'meals',
  items: [
    { description: 'Lunch special', quantity: '1', amount: '13.00' },
    { description: 'Discount', quantity: '1', amount: '-3.00' },
  ],
};

export async function storeReceiptImage(server, owner) {
  const content = await createImage(8, 8).png().toBuffer();
  const file = { ownerId: owner.id, purpose: 'receipt', name: 'receipt.png', content };
  return (await storeAttachment(server.context, file)).id;
}

/** Creates a receipt that has not been read. `params` addresses it in a request. */
export async function createReceipt(server, owner) {
  const body = { id: randomUUID(), imageId: await storeReceiptImage(server, owner) };
  await owner.request(createReceiptEndpoint, { body });
  return { ...body, params: { receiptId: body.id } };
}

export function listChanges(owner, after = 0) {
  return owner.request(listReceiptChangesEndpoint, { query: { after } });
}

export async function listReceipts(owner) {
  return (await listChanges(owner)).receipts;
}

/** Uploads `content` over REST, and creates a receipt from it. */
export async function uploadReceipt(server, owner, kind, content) {
  const { id } = await uploadFile(server, owner, { purpose: 'receipt', kind, content });
  const body = { id: randomUUID(), [kind === 'image' ? 'imageId' : 'documentId']: id };
  return owner.request(createReceiptEndpoint, { body });
}
