import { randomUUID } from 'node:crypto';
import { createAttachmentEndpoint } from '@wardroom/contracts/attachments';
import {
  createReceiptEndpoint,
  listReceiptChangesEndpoint,
  saveReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import { DateTime } from 'luxon';
import { drawReceipt } from '../../../dev/samples/draw-receipt';
import { getStackUrls } from './stack';

export const BISTRO_RECEIPT = {
  merchant: 'Harbour Bistro',
  address: '14 Quay Street',
  date: DateTime.now().toISODate(),
  total: '46.20',
  tax: '4.20',
  currency: 'EUR',
  category: 'meals',
  items: [
    { description: 'Fish of the day', quantity: '2', amount: '36.75' },
    { description: 'Espresso', quantity: '2', amount: '5.25' },
  ],
};

/** Creates a confirmed receipt over REST. */
export async function createSavedReceipt(user, overrides) {
  const details = { ...BISTRO_RECEIPT, ...overrides };
  const image = await drawReceipt(details);
  const { id: imageId, uploadUrl } = await user.request(createAttachmentEndpoint, {
    body: { purpose: 'receipt', kind: 'image', name: 'receipt.jpg', sizeBytes: image.length },
  });
  await fetch(getStackUrls().serverUrl + uploadUrl, { method: 'PUT', body: image });
  const { id } = await user.request(createReceiptEndpoint, { body: { id: randomUUID(), imageId } });
  return user.request(saveReceiptEndpoint, { params: { receiptId: id }, body: details });
}

export async function fetchReceipts(user) {
  return (await user.request(listReceiptChangesEndpoint, { query: {} })).receipts;
}

/** Starts a scan from the Receipts tab, with `jpeg` as the photo picked from the library. */
export async function scanImage(phone, jpeg) {
  await phone.getButton('Scan receipt').first().click();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Photo library').click();
  await (await fileChooser).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

export function getField(phone, label) {
  return phone.app.getByRole('textbox', { name: label, exact: true });
}
