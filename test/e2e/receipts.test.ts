import { readFile } from 'node:fs/promises';
import { updateAccountEndpoint } from '@wardroom/contracts/account';
import { unzipSync } from 'fflate';
import { drawInvoice, drawScannedInvoice } from '../../dev/samples/draw-invoice';
import { attachFile, sendFile, UPLOAD_URL } from './support/attachments';
import { createDirectChat, openMessageMenu, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { createPhoto } from './support/media-files';
import { dumpSavedDatabase } from './support/phone-storage';
import {
  BISTRO_RECEIPT,
  createPdfFile,
  createSavedReceipt,
  fetchReceipts,
  getField,
  getPhoto,
  IMAGE_URL,
  interceptRequest,
  openReceiptWithoutPhoto,
  scanFiles,
  scanImage,
} from './support/receipts';
import { createUser } from './support/stack';

// A committed image, because a newly drawn one would depend on the machine's fonts.
const SAMPLE_URL = new URL('../../dev/samples/receipt-stationery-usd.jpg', import.meta.url);
const SAMPLE_MONTH = 'December 2026';

async function scanSampleReceipt(phone) {
  await scanImage(phone, await readFile(SAMPLE_URL));
  await phone.getButton('Agree and continue').click();
  await expect(phone.getText('Check the details')).toBeVisible({ timeout: 60_000 });
}

test(
  'adds a scanned receipt to its month and its total',
  { tag: '@acceptance-07' },
  async ({ openPhone }) => {
    const user = await createUser();
    await createSavedReceipt(user, { date: '2026-12-01', total: '10.00', currency: 'USD' });
    const phone = await openPhone(user);
    await phone.openTab('Receipts');
    await phone.getText('Harbour Bistro').waitFor();

    await scanSampleReceipt(phone);
    await expect(getField(phone, 'Merchant')).toHaveValue('Juniper Stationery');
    await expect(getField(phone, 'Total')).toHaveValue('31.86');
    await phone.getButton('Save receipt').click();

    await expect(phone.app.getByRole('heading', { name: SAMPLE_MONTH })).toBeVisible();
    await expect(phone.getButton(/Juniper Stationery.*\$31\.86/)).toBeVisible();
    const chartBar = phone.app.getByRole('radio', { name: SAMPLE_MONTH });
    await expect(chartBar).toHaveAccessibleName(/\$41\.86$/);
  },
);

test(
  'saves nothing when the tax exceeds the total',
  { tag: '@acceptance-08' },
  async ({ openPhone }) => {
    const user = await createUser();
    const phone = await openPhone(user);
    await phone.openTab('Receipts');
    await scanSampleReceipt(phone);
    const receiptsBeforeSave = await fetchReceipts(user);

    await getField(phone, 'Tax').fill('50.00');
    await phone.getButton('Save receipt').click();

    await expect(phone.getText('Tax can’t be more than the total.')).toBeVisible();
    expect(await fetchReceipts(user)).toEqual(receiptsBeforeSave);
  },
);

test('reads and saves a batch of text, scanned, rotated and two-page PDFs', async ({
  openPhone,
}) => {
  test.slow();
  const user = await createUser();
  await user.request(updateAccountEndpoint, { body: { hasAiConsent: true } });
  const phone = await openPhone(user);
  await phone.openTab('Receipts');
  const drawPdf = (total, options) => drawInvoice({ ...BISTRO_RECEIPT, total }, options);

  await scanFiles(phone, [
    createPdfFile('text.pdf', await drawPdf('46.20')),
    createPdfFile('scanned.pdf', await drawScannedInvoice(await readFile(SAMPLE_URL))),
    createPdfFile('rotated.pdf', await drawPdf('57.30', { isRotated: true })),
    createPdfFile('two-pages.pdf', await drawPdf('68.40', { pageCount: 2 })),
  ]);
  await phone.getButton('Review 4').click({ timeout: 90_000 });
  for (const position of [1, 2, 3, 4]) {
    await phone.getText(`${position} of 4`).waitFor();
    await phone.getButton(position < 4 ? 'Save and next' : 'Save receipt').click();
  }

  await phone.getButton('Export receipts').waitFor();
  const receipts = (await fetchReceipts(user)).filter(({ state }) => state === 'confirmed');
  expect(receipts.map(({ total }) => total).sort()).toEqual(['31.86', '46.20', '57.30', '68.40']);
});

test('keeps a photo through a double tap on Retry, and Back', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Receipts');
  await phone.page.route(UPLOAD_URL, route => route.abort());
  await scanImage(phone, await readFile(SAMPLE_URL));

  await phone.getButton('Retry').dblclick();
  await phone.getButton('Back').click();

  await expect(phone.getButton(/^New receipt.*Failed$/)).toBeVisible();
});

async function receiveInvoice(openPhone) {
  const { user, peer, link } = await createDirectChat();
  const [phone, peerPhone] = await Promise.all(
    [user, peer].map(member => openPhone(member, { link })),
  );
  await sendFile(
    peerPhone,
    'Choose a file',
    createPdfFile('Invoice.pdf', await drawInvoice(BISTRO_RECEIPT)),
  );
  return { user, phone };
}

test('saves the PDF of a received message as a receipt', async ({ openPhone }) => {
  const { user, phone } = await receiveInvoice(openPhone);

  await openMessageMenu(phone, 'Invoice.pdf');
  await phone.getText('Save as receipt').click();

  await expect.poll(() => fetchReceipts(user)).toMatchObject([{ documentId: expect.any(String) }]);
});

test('finishes Save as receipt after a restart during the download', async ({ openPhone }) => {
  const { user, phone } = await receiveInvoice(openPhone);
  const download = interceptRequest(phone, IMAGE_URL);
  await openMessageMenu(phone, 'Invoice.pdf');
  await phone.getText('Save as receipt').click();
  await download;
  await expect.poll(() => dumpSavedDatabase(phone)).toMatch(/step\W+uploading/);

  await phone.page.reload();

  await expect.poll(() => fetchReceipts(user)).toMatchObject([{ documentId: expect.any(String) }]);
});

test('offers no Retry for Save as receipt when the file no longer exists', async ({
  openPhone,
}) => {
  const { phone } = await receiveInvoice(openPhone);
  await phone.page.route(IMAGE_URL, route => route.fulfill({ status: 404 }));
  await openMessageMenu(phone, 'Invoice.pdf');
  await phone.getText('Save as receipt').click();
  await phone.getButton('Back').click();
  await phone.openTab('Receipts');

  await phone.getText('This is no longer available.').click();

  await expect(phone.getText('Can’t add this file')).toBeVisible();
  await expect(phone.getButton('Retry')).toBeHidden();
});

test('saves each photo of an album as a receipt', async ({ openPhone }) => {
  const { user, peer, link } = await createDirectChat();
  const [phone, peerPhone] = await Promise.all(
    [user, peer].map(member => openPhone(member, { link })),
  );
  const photo = await createPhoto({ width: 400, height: 300 });
  await attachFile(peerPhone, 'Photo library', Array(5).fill(photo));
  await expect(peerPhone.getButton('Remove attachment')).toHaveCount(5);
  await sendMessage(peerPhone, 'Lisbon trip');
  await phone.getText('+2').waitFor();

  await openMessageMenu(phone, 'Lisbon trip');
  await phone.getText('Save as 5 receipts').click();

  await expect.poll(() => fetchReceipts(user)).toHaveLength(5);
});

test('exports a quarter with its originals', async ({ openPhone }) => {
  const user = await createUser();
  await createSavedReceipt(user, { date: '2024-09-01' });
  const phone = await openPhone(user);
  await phone.openTab('Receipts');
  const download = phone.page.waitForEvent('download');

  await phone.getButton('Export receipts').click();
  await phone.getButton('Export').click();

  const files = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(files)).toEqual(['receipts.csv', 'originals/2024-09-01 Harbour Bistro.jpg']);
});

test('shows a receipt and its photo offline', async ({ openPhone }) => {
  const user = await createUser();
  const phone = await openPhone(user);
  await phone.openTab('Receipts');
  const imageDownload = phone.page.waitForEvent('requestfinished', request =>
    IMAGE_URL.test(request.url()),
  );
  await createSavedReceipt(user);
  await imageDownload;

  await phone.setAirplaneMode(true);
  await phone.getText('Harbour Bistro').click();

  await expect(getPhoto(phone)).toHaveJSProperty('naturalWidth', 600);
});

test('loads an uncached photo when the connection returns', async ({ openPhone }) => {
  const phone = await openReceiptWithoutPhoto(openPhone);
  await phone.setAirplaneMode(true);
  await phone.getText('The photo isn’t on this phone').waitFor();
  await phone.page.unroute(IMAGE_URL);

  await phone.setAirplaneMode(false);

  await expect(getPhoto(phone)).toHaveJSProperty('naturalWidth', 600);
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test(`keeps 1 September through an edit and an export in ${timezoneId}`, async ({
    openPhone,
  }) => {
    const user = await createUser();
    await createSavedReceipt(user, { date: '2024-09-01' });
    const phone = await openPhone(user, { timezoneId });
    await phone.openTab('Receipts');
    await phone.getText('Harbour Bistro').click();

    await phone.getButton('Edit').click();
    await phone.getButton('Save receipt').click();
    const download = phone.page.waitForEvent('download');
    await phone.getButton('Export CSV').click();

    await expect(phone.getText('1 September 2024')).toBeVisible();
    expect(await readFile(await (await download).path(), 'utf8')).toContain('\r\n2024-09-01,');
  });
}
