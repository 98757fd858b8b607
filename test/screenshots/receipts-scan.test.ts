import { deleteMessageEndpoint } from '@wardroom/contracts/chat';
import sharp from 'sharp';
import { drawInvoice } from '../../dev/samples/draw-invoice';
import { drawReceipt } from '../../dev/samples/draw-receipt';
import { TEST_LOGINS } from '../../dev/test-logins';
import { fetchConversation } from '../factories/chat';
import { sendFile } from '../e2e/support/attachments';
import { createDirectChat, openMessageMenu } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/fixtures';
import {
  BISTRO_RECEIPT,
  createPdfFile,
  getField,
  interceptRequest,
  scanFiles,
  scanImage,
} from '../e2e/support/receipts';
import { createUser } from '../e2e/support/stack';
import { captureScreen, captureWithText } from './capture';

const READ_TIMEOUT = { timeout: 60_000 };

function rejectNextRequest({ page }, url, code) {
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

  await phone.getButton('Enter it myself').click();
  await captureScreen(phone, 'receipts-review-reading');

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
  await getField(phone, 'Total').fill('99.00 USD');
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
  await rejectNextRequest(phone, /\/attachments$/, 'upload_limit_reached');
  await scanImage(phone, jpeg);
  await captureWithText(phone, 'The upload didn’t finish', 'receipts-scan-upload-limit');
  await phone.getButton('Discard').click();
  await captureScreen(phone, 'receipts-scan-discard');
  await phone.confirmAction('Discard');

  await rejectNextRequest(phone, /\/read$/, 'receipt_read_limit_reached');
  await scanImage(phone, jpeg);
  await captureWithText(phone, 'Enter the details', 'receipts-review-read-limit');
});

test('captures a batch and the review of a PDF', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.maya);
  await phone.openTab('Receipts');
  await scanFiles(
    phone,
    createPdfFile('Statement.pdf', await drawInvoice(BISTRO_RECEIPT, { password: 'secret' })),
  );
  await captureWithText(phone, /locked with a password/, 'receipts-scan-pdf-refused');
  await phone.getButton('Back').click();

  await phone.page.route(/\/content\?/, () => {});
  const pdf = await drawInvoice(BISTRO_RECEIPT);
  await scanFiles(phone, [
    createPdfFile('Invoice 20417.pdf', pdf),
    createPdfFile('Hosting.pdf', pdf),
  ]);
  await phone.getText('Hosting.pdf').waitFor();
  await captureScreen(phone, 'receipts-batch', { scrollTarget: phone.getText('To review') });

  await phone.getButton(/PDF, 2\spages/).click();
  await captureWithText(phone, 'You may have saved this already', 'receipts-review-pdf');

  await phone.getButton('View full screen').click();
  await phone.getButton('Next').click();
  await captureWithText(phone, '2 of 2', 'receipts-pdf-page');
});

test('captures a saved PDF with a note', async ({ openPhone }) => {
  const phone = await openPhone(await createUser());
  await phone.openTab('Receipts');
  await scanFiles(phone, createPdfFile('Invoice.pdf', await drawInvoice(BISTRO_RECEIPT)));
  await phone.getButton('Agree and continue').click();
  await getField(phone, 'Note').fill('Lunch with the colour grading team', READ_TIMEOUT);
  await phone.getButton('Save receipt').click();
  await phone.getButton(/^Harbour Bistro/).click();
  await phone.getText('Receipt saved').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'receipts-detail-pdf', {
    scrollTarget: phone.getText('Open the PDF'),
  });
});

test('captures Save as receipt offline, and after its message is deleted', async ({
  openPhone,
}) => {
  const { user, peer, conversationId, link } = await createDirectChat();
  const peerPhone = await openPhone(peer, { link });
  const phone = await openPhone(user, { link });
  const invoice = createPdfFile('Invoice.pdf', await drawInvoice(BISTRO_RECEIPT));
  await sendFile(peerPhone, 'Choose a file', invoice);
  await phone.getText('Invoice.pdf').waitFor();
  await phone.setAirplaneMode(true);
  await openMessageMenu(phone, 'Invoice.pdf');
  await phone.getText('Save as receipt').click();
  await phone.getButton('View').click();
  await captureWithText(phone, 'Retry', 'receipts-scan-chat-offline');

  const messageId = (await fetchConversation(peer, conversationId)).lastMessage.id;
  await peer.request(deleteMessageEndpoint, { params: { messageId } });
  await phone.setAirplaneMode(false);
  await captureWithText(phone, 'Can’t add this file', 'receipts-scan-chat-deleted');
});
