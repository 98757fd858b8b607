import {
  createPickedFile,
  PHOTO_ATTACHMENT,
  stallNextTransfer,
} from '../../../../../test/app/attachment-fixtures';
import { createServerError } from '../../../../../test/app/fake-server';
import { createReceiptsServer } from '../../../../../test/app/receipts';
import { createTestServices } from '../../../../../test/app/test-services';
import { cancelDownload } from '../../attachments/attachment-cache';
import { prepareAttachment } from '../../attachments/picker/prepare-attachment';
import { findStoredReceipt } from '../sync/receipt-store';
import { ScanQueue } from './scan-queue';

async function setUpQueue() {
  const server = createReceiptsServer();
  const { services, capabilities } = await createTestServices({ server });
  const { files } = capabilities;
  files.uploadFile.mockResolvedValue({ status: 200, body: JSON.stringify(PHOTO_ATTACHMENT) });
  const queue = new ScanQueue(services);
  return {
    server,
    services,
    files,
    queue,
    scanFile: async (kind = 'image') =>
      queue.scanFile(await prepareAttachment(services, createPickedFile(), kind)),
    getState: async receiptId => (await findStoredReceipt(services, receiptId))?.state,
  };
}

/** Resolves once every scan has finished or failed. */
function waitUntilIdle({ scans }) {
  return new Promise(resolve =>
    scans.subscribe(values => values.every(scan => scan.error) && resolve()),
  );
}

it('reads each of 20 files', async () => {
  const { services, queue, getState } = await setUpQueue();
  const files = await Promise.all(
    Array.from({ length: 20 }, () => prepareAttachment(services, createPickedFile(), 'image')),
  );

  const receiptIds = files.map(file => queue.scanFile(file));
  await waitUntilIdle(queue);

  expect(await Promise.all(receiptIds.map(getState))).toEqual(Array(20).fill('review'));
});

it('sends a PDF as documentId', async () => {
  const { server, queue, scanFile } = await setUpQueue();

  const id = await scanFile('document');
  await waitUntilIdle(queue);

  expect(server.createHandler.mock.lastCall[0].body).toEqual({
    id,
    documentId: PHOTO_ATTACHMENT.id,
  });
});

it('resumes an interrupted upload after a restart', async () => {
  const { services, files, queue, scanFile, getState } = await setUpQueue();
  const uploadStart = stallNextTransfer(files.uploadFile);
  const receiptId = await scanFile();
  await uploadStart;
  queue.abortScans();

  const nextQueue = new ScanQueue(services);
  await nextQueue.resumeStoredScans();
  await waitUntilIdle(nextQueue);

  expect(await getState(receiptId)).toBe('review');
});

it('retries a failed creation with the same receipt and upload', async () => {
  const { server, files, queue, scanFile, getState } = await setUpQueue();
  server.createHandler.mockRejectedValueOnce(new Error('connection reset'));
  const receiptId = await scanFile();
  await waitUntilIdle(queue);

  queue.retryScan(receiptId);
  await waitUntilIdle(queue);

  expect(await getState(receiptId)).toBe('review');
  expect(files.uploadFile).toHaveBeenCalledTimes(1);
});

it('deletes the receipt of a scan that is discarded during its creation', async () => {
  const { server, queue, scanFile } = await setUpQueue();
  server.createHandler.mockImplementationOnce(({ body }) => {
    queue.removeScan(body.id);
    return server.writeReceipt(body);
  });
  const deletion = new Promise(resolve => server.deleteHandler.mockImplementationOnce(resolve));

  const receiptId = await scanFile();

  expect((await deletion).params).toEqual({ receiptId });
});

it('keeps the receipt unread when consent is declined', async () => {
  const { server, queue, scanFile, getState } = await setUpQueue();
  server.readHandler.mockRejectedValue(createServerError('ai_consent_required'));
  const receiptId = await scanFile();

  queue.declineConsent();
  await waitUntilIdle(queue);

  expect(queue.scans.getValue()).toEqual([]);
  expect(await getState(receiptId)).toBe('uploading');
});

describe("a message's attachment", () => {
  it('resumes an interrupted download after a restart', async () => {
    const { services, files, queue, getState } = await setUpQueue();
    const downloadStart = stallNextTransfer(files.downloadFile);
    const receiptId = queue.scanFile(PHOTO_ATTACHMENT);
    await downloadStart;
    queue.abortScans();
    await cancelDownload(services, PHOTO_ATTACHMENT);

    const nextQueue = new ScanQueue(services);
    await nextQueue.resumeStoredScans();
    await waitUntilIdle(nextQueue);

    expect(await getState(receiptId)).toBe('review');
  });

  it('repeats a download that another component cancels', async () => {
    const { services, files, queue, getState } = await setUpQueue();
    const downloadStart = stallNextTransfer(files.downloadFile);
    const receiptId = queue.scanFile(PHOTO_ATTACHMENT);
    await downloadStart;

    await Promise.all([waitUntilIdle(queue), cancelDownload(services, PHOTO_ATTACHMENT)]);

    expect(await getState(receiptId)).toBe('review');
  });

  it('deletes the copy of a scan that is discarded during the download', async () => {
    const { files, queue } = await setUpQueue();
    files.downloadFile.mockImplementationOnce((...downloadArguments) => {
      queue.removeScan(queue.scans.getValue()[0].receiptId);
      return files.downloadFile(...downloadArguments);
    });
    const deletedPath = new Promise(resolve => (files.deleteFile = async path => resolve(path)));

    queue.scanFile(PHOTO_ATTACHMENT);

    expect(await deletedPath).toMatch(/^uploads\//);
  });
});
