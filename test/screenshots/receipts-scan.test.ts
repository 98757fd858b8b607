import sharp from 'sharp';
import { drawReceipt } from '../../dev/samples/draw-receipt';
import { expect, test } from '../e2e/support/fixtures';
import { BISTRO_RECEIPT, getField, scanImage } from '../e2e/support/receipts';
import { createUser } from '../e2e/support/stack';
import { captureScreen, captureWithText } from './capture';

const READ_TIMEOUT = { timeout: 60_000 };

/** Resolves to the next request for `url`, which waits until the test continues or aborts it. */
function interceptRequest({ page }, url) {
  return new Promise(resolve => page.route(url, resolve, { times: 1 }));
}

function refuseNextRequest({ page }, url, code) {
  const json = { error: { code, message: 'limit reached' } };
  return page.route(url, route => route.fulfill({ status: 429, json }), { times: 1 });
}

test('captures a scan and its review', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Receipts');
  const upload = interceptRequest(phone, /\/content\?/);
  await scanImage(phone, await drawReceipt(BISTRO_RECEIPT));
  await captureWithText(phone, 'Uploading…', 'receipts-scan-uploading');

  await (await upload).abort();
  await captureScreen(phone, 'receipts-scan-upload-failed');

  await phone.getButton('Retry').click();
  await captureWithText(phone, 'Use the AI model?', 'receipts-scan-consent');

  const read = interceptRequest(phone, /\/read$/);
  await phone.getButton('Agree and continue').click();
  await captureWithText(phone, 'Reading…', 'receipts-scan-reading');

  await (await read).continue();
  await expect(phone.getText('Check the details')).toBeVisible(READ_TIMEOUT);
  await getField(phone, 'Total').fill('48.20');
  await captureScreen(phone, 'receipts-review');
  await captureScreen(phone, 'receipts-review-mismatch', {
    scrollTarget: phone.getText('Line items'),
  });

  await phone.getText('Espresso').click();
  await captureScreen(phone, 'receipts-review-item');
  await phone.getButton('Done').click();

  await phone.getButton('Add item').click();
  await phone.getButton('Done').click();
  await captureScreen(phone, 'receipts-review-item-invalid');
  await phone.getButton('Cancel').click();

  await phone.getButton('Currency, EUR').click();
  await captureScreen(phone, 'receipts-review-currency');

  await phone.sheet.getByRole('textbox').fill('doubloon');
  await captureScreen(phone, 'receipts-review-currency-no-matches');

  await phone.sheet.getByRole('textbox').fill('Japan');
  await phone.sheet.getByRole('radio', { name: 'JPY' }).click();
  await getField(phone, 'Total').fill('1,234');
  await phone.getButton('Save receipt').click();
  await captureScreen(phone, 'receipts-review-invalid', { scrollTarget: phone.getText('Total') });
});

test('captures manual entry after a failed read', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Receipts');
  await scanImage(
    phone,
    await sharp(await drawReceipt(BISTRO_RECEIPT))
      .blur(12)
      .toBuffer(),
  );
  await phone.getButton('Not now').click();
  await captureScreen(phone, 'receipts-review-manual');

  await phone.getButton('Use AI').click();
  await phone.getButton('Agree and continue').click();
  await expect(phone.getText('We couldn’t read this one')).toBeVisible(READ_TIMEOUT);
  await captureScreen(phone, 'receipts-review-failed');

  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'receipts-review-offline');

  await phone.setAirplaneMode(false);
  await phone.getButton('Save receipt').click();
  await captureScreen(phone, 'receipts-review-required', { scrollTarget: phone.getText('Date') });

  await phone.getButton('Back').click();
  await captureScreen(phone, 'receipts-unconfirmed');
});

test('captures the daily limits', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  const jpeg = await drawReceipt(BISTRO_RECEIPT);
  await phone.openTab('Receipts');
  await refuseNextRequest(phone, /\/attachments$/, 'upload_limit_reached');
  await scanImage(phone, jpeg);
  await captureWithText(phone, 'The photo didn’t upload', 'receipts-scan-upload-limit');
  await phone.getButton('Close').click();

  await refuseNextRequest(phone, /\/read$/, 'receipt_read_limit_reached');
  await scanImage(phone, jpeg);
  await captureWithText(phone, 'Enter the details', 'receipts-review-read-limit');
});
