import { readFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import { drawReceipt } from '../../dev/samples/draw-receipt';
import { expect, test } from './support/fixtures';
import {
  BISTRO_RECEIPT,
  createSavedReceipt,
  fetchReceipts,
  getField,
  scanImage,
} from './support/receipts';
import { createUser } from './support/stack';

const CURRENT_MONTH = DateTime.now().setLocale('en').toFormat('MMMM yyyy');

async function scanBistroReceipt(phone) {
  await scanImage(phone, await drawReceipt(BISTRO_RECEIPT));
  await phone.getButton('Agree and continue').click();
  await expect(phone.getText('Check the details')).toBeVisible({ timeout: 60_000 });
}

test(
  'adds a scanned receipt to its month and its total',
  { tag: '@acceptance-07' },
  async ({ openPhone }) => {
    const user = await createUser();
    await createSavedReceipt(user, { merchant: 'Coastline Rail', total: '10.00' });
    const phone = await openPhone(user);
    await phone.openTab('Receipts');
    const bar = phone.app.getByRole('radio', { name: CURRENT_MONTH });
    await expect(bar).toHaveAccessibleName(`${CURRENT_MONTH}, €10.00`);

    await scanBistroReceipt(phone);
    await expect(getField(phone, 'Merchant')).toHaveValue('Harbour Bistro');
    await expect(getField(phone, 'Total')).toHaveValue('46.20');
    await phone.getButton('Save receipt').click();

    await expect(phone.app.getByRole('heading', { name: CURRENT_MONTH })).toBeVisible();
    await expect(phone.app.getByRole('button', { name: /Harbour Bistro.*€46\.20/ })).toBeVisible();
    await expect(bar).toHaveAccessibleName(`${CURRENT_MONTH}, €56.20`);
  },
);

test(
  'saves nothing when the tax exceeds the total',
  { tag: '@acceptance-08' },
  async ({ openPhone }) => {
    const user = await createUser();
    const phone = await openPhone(user);
    await phone.openTab('Receipts');
    await scanBistroReceipt(phone);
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
    request.url().includes('/content/original'),
  );
  await createSavedReceipt(user);
  await imageDownload;

  await phone.setAirplaneMode(true);
  await phone.getText('Harbour Bistro').click();

  await expect(phone.getButton('View the photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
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
