import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  createSavedReceipt,
  fetchReceipts,
  getField,
  getPhoto,
  IMAGE_URL,
  openReceiptWithoutPhoto,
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
