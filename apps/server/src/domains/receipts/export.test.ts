import { exportReceiptsEndpoint, saveReceiptEndpoint } from '@wardroom/contracts/receipts';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { beforeEach, expect, it } from 'vitest';
import { fetchEndpoint } from '../../../../../dev/api-client';
import { drawInvoice } from '../../../../../dev/samples/draw-invoice';
import {
  createReceipt,
  RECEIPT_DETAILS,
  uploadReceipt,
} from '../../../../../test/factories/receipts';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { getFileKey } from '../attachments/encrypted-files';

const server = await setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createUser();
});

function saveReceipt({ id }, overrides) {
  const body = { ...RECEIPT_DETAILS, ...overrides };
  return owner.request(saveReceiptEndpoint, { params: { receiptId: id }, body });
}

const createSavedReceipt = async overrides =>
  saveReceipt(await createReceipt(server, owner), overrides);

/** Resolves to the rows of the CSV, and the other files by path. */
async function exportThirdQuarter() {
  const query = { from: '2024-07-01', to: '2024-09-30' };
  const accessToken = await owner.getAccessToken();
  const response = await fetchEndpoint(server.url, exportReceiptsEndpoint, { query }, accessToken);
  const { 'receipts.csv': csv, ...files } = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return { files, rows: Papa.parse(strFromU8(csv), { header: true, skipEmptyLines: true }).data };
}

it('lists the receipts from the first day to the last, oldest first', async () => {
  for (const date of ['2024-10-01', '2024-09-30', '2024-07-01', '2024-06-30']) {
    await createSavedReceipt({ date });
  }

  const { rows } = await exportThirdQuarter();

  expect(rows.map(row => row.Date)).toEqual(['2024-07-01', '2024-09-30']);
});

it('omits an unconfirmed receipt', async () => {
  await createReceipt(server, owner);

  expect(await exportThirdQuarter()).toEqual({ files: {}, rows: [] });
});

it('refers from a row to the original PDF', async () => {
  const pdf = await drawInvoice({ ...RECEIPT_DETAILS, address: '' });
  await saveReceipt(await uploadReceipt(server, owner, 'document', pdf));

  const { files, rows } = await exportThirdQuarter();

  expect(rows[0].File).toBe('originals/2024-09-01 Café Marlow.pdf');
  expect(Buffer.from(files[rows[0].File])).toEqual(pdf);
});

it("replaces the path separators in a merchant's name", async () => {
  await createSavedReceipt({ merchant: '../A/B' });

  const { files } = await exportThirdQuarter();

  expect(Object.keys(files)).toEqual(['originals/2024-09-01 .._A_B.jpg']);
});

it.each([
  { merchants: ['Deli', 'DELI', 'Deli'], expectedNames: ['Deli', 'DELI (2)', 'Deli (3)'] },
  { merchants: ['Deli (2)', 'Deli', 'Deli'], expectedNames: ['Deli (2)', 'Deli', 'Deli (2) (2)'] },
  { merchants: ['Caf\u00E9', 'Cafe\u0301'], expectedNames: ['Caf\u00E9', 'Cafe\u0301 (2)'] },
])('gives the originals of $merchants distinct names', async ({ merchants, expectedNames }) => {
  for (const merchant of merchants) await createSavedReceipt({ merchant });

  const { files } = await exportThirdQuarter();

  expect(Object.keys(files)).toEqual(expectedNames.map(name => `originals/2024-09-01 ${name}.jpg`));
});

it('fails the transfer when an original cannot be read', async () => {
  const { imageId } = await createSavedReceipt();
  await server.context.fileStore.deleteFile(getFileKey(imageId, 'original'));

  await expect(exportThirdQuarter()).rejects.toThrow(/terminated|fetch failed/);
});
