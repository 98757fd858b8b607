import { deleteReceiptEndpoint } from '@wardroom/contracts/receipts';
import { TEST_LOGINS } from '../../dev/test-logins';
import { expect, test } from '../e2e/support/fixtures';
import {
  createSavedReceipt,
  getField,
  getPhoto,
  interceptRequest,
  openReceiptWithoutPhoto,
} from '../e2e/support/receipts';
import { createUser } from '../e2e/support/stack';
import { captureScreen, captureWithText } from './capture';

test('captures the Receipts tab', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Receipts');
  await captureWithText(phone, 'Review', 'receipts-list');

  await phone.getButton('Chart currency, EUR').click();
  await captureScreen(phone, 'receipts-chart-currency');
  await phone.sheet.getByRole('radio').first().click();

  await phone.app
    .getByRole('radiogroup', { name: 'Monthly totals' })
    .getByRole('radio')
    .nth(3)
    .click();
  await captureScreen(phone, 'receipts-month');

  await phone.app.getByRole('radio', { name: 'Meals' }).click();
  await captureScreen(phone, 'receipts-no-matches');
  await phone.getButton('Show all receipts').click();

  await phone.setAirplaneMode(true);
  await captureWithText(phone, 'You’re offline', 'receipts-offline');

  await phone.getButton('Scan receipt').click();
  await captureScreen(phone, 'receipts-scan-offline');
});

test('captures search', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Receipts');
  await phone.getButton('Search receipts').click();
  await getField(phone, 'Search receipts').fill('editor seat');
  await captureScreen(phone, 'receipts-search');

  await getField(phone, 'Search receipts').fill('999.99');
  await captureWithText(phone, 'No receipts match', 'receipts-search-no-matches');
});

test('captures the export', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Receipts');
  await phone.getButton('Export receipts').click();
  await captureScreen(phone, 'receipts-export');

  const request = interceptRequest(phone, /\/receipts\/export/);
  await phone.getButton('Export').click();
  await captureWithText(phone, 'Cancel export', 'receipts-export-progress');

  await (await request).fulfill({ body: 'PK truncated' });
  await captureWithText(phone, /Nothing was shared/, 'receipts-export-failed');

  await phone.sheet.getByRole('tab', { name: 'Month' }).click();
  await phone.getButton('Later period').click();
  await phone.sheet.getByRole('tab', { name: 'Dates' }).click();
  await phone.setAirplaneMode(true);
  await captureWithText(phone, /are left out/, 'receipts-export-dates-offline');
});

test('captures the rows of the Receipts tab', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Receipts');
  await expect(phone.getText('To review')).toBeVisible();
  await captureScreen(phone, 'receipts-list-rows', { scrollTarget: phone.getText('To review') });
});

test('captures the Receipts tab without receipts', async ({ openPhone }) => {
  const user = await createUser();
  const phone = await openPhone();
  const syncUrl = /\/receipts\?after=/;
  await phone.page.route(syncUrl, () => {});
  await phone.page.goto(`${phone.page.url().split('?')[0]}?login=${user.email}`);
  await phone.openTab('Receipts');
  await captureScreen(phone, 'receipts-loading');

  await phone.page.route(syncUrl, route => route.abort());
  await phone.page.reload();
  await phone.openTab('Receipts');
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'receipts-error');

  await phone.page.unroute(syncUrl);
  await phone.getButton('Retry').click();
  await captureWithText(phone, 'Scan your first receipt', 'receipts-empty');

  await phone.getButton('Scan receipt').first().click();
  await captureScreen(phone, 'receipts-scan-source');
});

test('captures Receipt detail', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Receipts');
  await phone.getText('€38.40').click();
  await expect(getPhoto(phone)).toBeAttached();
  await captureScreen(phone, 'receipts-detail');
  await captureScreen(phone, 'receipts-detail-items', { scrollTarget: phone.getText('Currency') });

  await phone.getButton('View the photo').click();
  await captureScreen(phone, 'receipts-photo');
  await phone.getButton('Close').click();

  await phone.getButton('Edit').click();
  await captureScreen(phone, 'receipts-edit');
  await phone.getButton('Back').click();

  await phone.getButton('Delete receipt').click();
  await captureScreen(phone, 'receipts-delete');
});

test('captures Receipt detail without its photo', async ({ openPhone }) => {
  const phone = await openReceiptWithoutPhoto(openPhone);
  await captureWithText(phone, 'The photo didn’t load', 'receipts-detail-photo-failed');

  await phone.setAirplaneMode(true);
  await captureWithText(phone, 'The photo isn’t on this phone', 'receipts-detail-photo-offline');

  await phone.getButton('Edit').click();
  await captureWithText(phone, 'The photo isn’t on this phone', 'receipts-edit-offline');
});

test('captures an old receipt with long values, and its deletion elsewhere', async ({
  openPhone,
}) => {
  const user = await createUser();
  const merchant = 'Amman International Conference Hotel Ltd';
  const { id } = await createSavedReceipt(user, {
    merchant,
    date: '2024-09-01',
    total: '123456.789',
    currency: 'JOD',
  });
  const phone = await openPhone(user);
  await phone.openTab('Receipts');
  await phone.getButton('Earlier months').click();
  await captureScreen(phone, 'receipts-earlier-months');
  await captureScreen(phone, 'receipts-list-long', { scrollTarget: phone.getText(merchant) });

  await phone.getText(merchant).click();
  await captureScreen(phone, 'receipts-detail-long');

  await phone.getButton('Delete receipt').click();
  await captureScreen(phone, 'receipts-delete-long');

  await user.request(deleteReceiptEndpoint, { params: { receiptId: id } });
  await captureWithText(phone, 'This receipt was deleted', 'receipts-detail-missing');
});
