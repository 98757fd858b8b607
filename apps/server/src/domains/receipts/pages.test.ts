import { constants, deflateRawSync, deflateSync } from 'node:zlib';
import {
  createReceiptEndpoint,
  deleteReceiptEndpoint,
  readReceiptEndpoint,
} from '@wardroom/contracts/receipts';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { drawInvoice } from '../../../../../dev/samples/draw-invoice';
import { createImage } from '../../../../../test/factories/attachment-files';
import { downloadFile, uploadFile } from '../../../../../test/factories/attachments';
import {
  createReceipt,
  RECEIPT_DETAILS,
  uploadReceipt,
} from '../../../../../test/factories/receipts';
import { createFakeAiClient } from '../../../../../test/fakes/ai-client';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { attachments } from '../attachments/tables';

const aiClient = createFakeAiClient();
const server = await setUpTestServer({ aiClient });
const owner = await server.createUser({ aiConsentAt: server.clock.now() });

const createPdf = options => drawInvoice({ ...RECEIPT_DETAILS, address: '' }, options);

/** A PDF without a cross-reference table, which PDFium rebuilds. Sizes are in points. */
function createBlankPdf(pageSizes, deflatedContent = deflateSync('')) {
  const pages = pageSizes.map(
    ([width, height], index) =>
      `${index + 4} 0 obj <</Type/Page/MediaBox[0 0 ${width} ${height}]/Contents 3 0 R>> endobj`,
  );
  const pageReferences = pages.map((_page, index) => `${index + 4} 0 R`).join(' ');
  const lines = [
    '%PDF-1.4',
    '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
    `2 0 obj <</Type/Pages/Count ${pages.length}/Kids[${pageReferences}]>> endobj`,
    `3 0 obj <</Filter/FlateDecode/Length ${deflatedContent.length}>> stream`,
    deflatedContent.toString('latin1'),
    'endstream endobj',
    ...pages,
    'trailer <</Root 1 0 R>>',
  ];
  return Buffer.from(lines.join('\n'), 'latin1');
}

async function readPagesSentToModel({ id }) {
  await owner.request(readReceiptEndpoint, { params: { receiptId: id } });
  return aiClient.requests.at(-1).jpegs.map(jpeg => sharp(jpeg));
}

describe('a PDF of two pages', () => {
  let pdf, receipt;
  beforeAll(async () => {
    pdf = await createPdf({ pageCount: 2 });
    receipt = await uploadReceipt(server, owner, 'document', pdf);
  });

  it('has page one as its imageId', () => {
    expect(receipt.pageIds).toEqual([receipt.imageId, expect.any(String)]);
  });

  it('keeps the original unchanged', async () => {
    expect((await downloadFile(server, owner, receipt.documentId)).content).toEqual(pdf);
  });

  it('reaches the model as two images', async () => {
    expect(await readPagesSentToModel(receipt)).toHaveLength(2);
  });

  it('keeps its pages when the creation is repeated', async () => {
    const body = { id: receipt.id, documentId: receipt.documentId };

    expect((await owner.request(createReceiptEndpoint, { body })).pageIds).toEqual(receipt.pageIds);
  });
});

it('stores no page of an upload whose receipt id already exists', async () => {
  const user = await server.createUser();
  const { id } = await createReceipt(server, user);
  const file = { purpose: 'receipt', kind: 'document', content: await createPdf() };
  const { id: documentId } = await uploadFile(server, user, file);

  await user.request(createReceiptEndpoint, { body: { id, documentId } });

  expect(await server.database.$count(attachments, eq(attachments.ownerId, user.id))).toBe(2);
});

it('deletes the original and every page with the receipt', async () => {
  const user = await server.createUser();
  const { id } = await uploadReceipt(server, user, 'document', await createPdf({ pageCount: 2 }));

  await user.request(deleteReceiptEndpoint, { params: { receiptId: id } });

  expect(await server.database.$count(attachments, eq(attachments.ownerId, user.id))).toBe(0);
});

it.each([
  ['pdf_password_protected', await createPdf({ password: 'secret' })],
  ['pdf_too_many_pages', await createPdf({ pageCount: 11 })],
  ['pdf_unreadable', (await createPdf()).subarray(0, 600)],
  ['pdf_unreadable', Buffer.from('Date,Total')],
])('rejects a document with %s', async (code, content) => {
  await expect(uploadReceipt(server, owner, 'document', content)).rejects.toMatchObject({ code });
});

it('rejects a PDF whose page inflates to 600 MiB', async () => {
  const mebibyte = Buffer.alloc(2 ** 20, ' ');
  const options = { finishFlush: constants.Z_FULL_FLUSH };
  const blocks = [
    deflateSync(mebibyte, options),
    ...Array(599).fill(deflateRawSync(mebibyte, options)),
  ];
  const pdf = createBlankPdf([[595, 842]], Buffer.concat(blocks));

  await expect(uploadReceipt(server, owner, 'document', pdf)).rejects.toMatchObject({
    code: 'pdf_too_complex',
  });
});

it('rejects a PDF that is still rendering after 30 seconds', async () => {
  const createTimeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
  onTestFinished(() => createTimeout.mockRestore());

  const creation = uploadReceipt(server, owner, 'document', await createPdf());

  await expect(creation).rejects.toMatchObject({ code: 'pdf_too_complex' });
  expect(createTimeout).toHaveBeenCalledWith(30_000);
});

it('renders two long PDF pages at a legible width', async () => {
  const pdf = createBlankPdf(Array(2).fill([200, 800]));

  const pages = await readPagesSentToModel(await uploadReceipt(server, owner, 'document', pdf));

  expect((await pages.at(-1).metadata()).width).toBe(819);
});

describe('an image of 1,080 by 9,000 px', () => {
  let pages;
  beforeAll(async () => {
    const image = createImage(1080, 8900, 'white').extend({ bottom: 100, background: 'black' });
    const receipt = await uploadReceipt(server, owner, 'image', await image.jpeg().toBuffer());
    pages = await readPagesSentToModel(receipt);
  });

  it('reaches the model at full width, as overlapping pages of at most 2,048 px', async () => {
    const sizes = await Promise.all(pages.map(page => page.metadata()));

    expect(sizes).toMatchObject(Array(5).fill({ width: 1080, height: 1960 }));
  });

  it('ends with the bottom of the image', async () => {
    const pixels = await pages.at(-1).raw().toBuffer();

    expect(pixels.at(-1)).toBe(0);
  });
});
