import { randomUUID } from 'node:crypto';
import {
  createReceiptEndpoint,
  listReceiptChangesEndpoint,
  saveReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import { DateTime } from 'luxon';
import { drawReceipt } from '../../../dev/samples/draw-receipt';
import { uploadFile } from '../../factories/attachments';
import { pickFile } from './attachments';
import { createUser, getStackUrls } from './stack';

export const IMAGE_URL = /\/content\/original/;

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
  const { id: imageId } = await uploadFile({ url: getStackUrls().serverUrl }, user, {
    purpose: 'receipt',
    kind: 'image',
    name: 'receipt.jpg',
    content: await drawReceipt(details),
  });
  const { id } = await user.request(createReceiptEndpoint, { body: { id: randomUUID(), imageId } });
  return user.request(saveReceiptEndpoint, { params: { receiptId: id }, body: details });
}

export async function fetchReceipts(user) {
  return (await user.request(listReceiptChangesEndpoint, { query: {} })).receipts;
}

/** Starts a scan from the Receipts tab, with `jpeg` as the photo picked from the library. */
export async function scanImage(phone, jpeg) {
  await phone.getButton('Scan receipt').first().click();
  await pickFile(phone, 'Photo library', {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: jpeg,
  });
}

export function getField(phone, label) {
  return phone.app.getByRole('textbox', { name: label, exact: true });
}

export function getPhoto(phone) {
  return phone.getButton('View the photo').first().locator('img');
}

/** Opens a new user's receipt while every request to `IMAGE_URL` fails. */
export async function openReceiptWithoutPhoto(openPhone) {
  const user = await createUser();
  const phone = await openPhone(user);
  await phone.page.route(IMAGE_URL, route => route.abort());
  await createSavedReceipt(user);
  await phone.openTab('Receipts');
  await phone.getText('Harbour Bistro').click();
  return phone;
}

export function createPdfFile(name, buffer) {
  return { name, mimeType: 'application/pdf', buffer };
}

/** Starts scans from the Receipts tab, with `files` as the choice in the document picker. */
export async function scanFiles(phone, files) {
  await phone.getButton('Scan receipt').click();
  await pickFile(phone, 'Choose a file', files);
}

/** Resolves to the next request for `url`, which waits until the test continues or aborts it. */
export function interceptRequest({ page }, url) {
  return new Promise(resolve => page.route(url, resolve, { times: 1 }));
}
