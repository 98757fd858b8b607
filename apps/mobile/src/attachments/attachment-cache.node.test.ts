import {
  handleLinkRequests,
  stallNextTransfer,
  PHOTO_ATTACHMENT,
} from '../../../../test/app/attachment-fixtures';
import { createTestServices } from '../../../../test/app/test-services';
import { cacheAttachment, deleteCachedAttachment, trimCache } from './attachment-cache';

const attachmentId = PHOTO_ATTACHMENT.id;

async function setUpCache() {
  const { server, capabilities, services } = await createTestServices();
  const linkHandler = handleLinkRequests(server);
  return { services, linkHandler, files: capabilities.files, network: capabilities.network };
}

it('shares one download between concurrent requests', async () => {
  const { services, files } = await setUpCache();

  await Promise.all([
    cacheAttachment(services, attachmentId),
    cacheAttachment(services, PHOTO_ATTACHMENT),
  ]);

  expect(files.downloadFile).toHaveBeenCalledTimes(1);
});

it('serves a cached file offline after a restart', async () => {
  const { services, network } = await setUpCache();
  const expectedUri = await cacheAttachment(services, attachmentId);
  services.queryClient.clear();
  network.isOnline.setValue(false);

  expect(await cacheAttachment(services, attachmentId)).toBe(expectedUri);
});

it('requests a new link after a 403', async () => {
  const { services, files, linkHandler } = await setUpCache();
  files.downloadFile.mockResolvedValueOnce({ status: 403 });

  await cacheAttachment(services, attachmentId);

  expect(linkHandler).toHaveBeenCalledTimes(2);
});

it('stores a video under the extension that iOS needs to play it', async () => {
  const { services } = await setUpCache();

  expect(await cacheAttachment(services, { id: attachmentId, kind: 'video' })).toMatch(/\.mp4$/);
});

it('stores a document under its own path after it was cached as an image', async () => {
  const { services, files } = await setUpCache();
  await cacheAttachment(services, { id: attachmentId, kind: 'image' });

  await cacheAttachment(services, { id: attachmentId, kind: 'document' });

  expect(files.contentsByPath.has(`attachments/${attachmentId}/original.bin`)).toBe(true);
});

it('deletes every variant of an attachment', async () => {
  const { services, files } = await setUpCache();
  await cacheAttachment(services, attachmentId, 'original');
  await cacheAttachment(services, attachmentId, 'thumbnail');

  await deleteCachedAttachment(services, attachmentId);

  expect(files.contentsByPath.size).toBe(0);
});

it('keeps no file when the attachment is deleted during its download', async () => {
  const { services, files } = await setUpCache();
  files.downloadFile.mockImplementationOnce(async (url, path) => {
    await deleteCachedAttachment(services, attachmentId);
    files.contentsByPath.set(path, url);
    return { status: 200 };
  });

  await expect(cacheAttachment(services, attachmentId)).rejects.toThrow();
  await new Promise(resolve => setImmediate(resolve));

  expect(files.contentsByPath.size).toBe(0);
});

it('aborts a download when the user signs out', async () => {
  const { services, files } = await setUpCache();
  const downloadStart = stallNextTransfer(files.downloadFile);
  const settledDownload = Promise.allSettled([cacheAttachment(services, attachmentId)]);
  await downloadStart;

  await services.session.endSession();
  await settledDownload;

  const [, , { signal }] = files.downloadFile.mock.calls[0];
  expect(signal.aborted).toBe(true);
});

it('deletes the oldest downloads above 1 GB', async () => {
  const { services, files } = await setUpCache();
  const cachedFiles = [3, 1, 2].map(modifiedAtMs => ({
    path: `attachments/${modifiedAtMs}/original.mp4`,
    sizeBytes: 400_000_000,
    modifiedAtMs,
  }));
  for (const { path } of cachedFiles) files.contentsByPath.set(path, '');
  files.listFiles.mockResolvedValue(cachedFiles);

  await trimCache(services);

  expect([...files.contentsByPath.keys()]).toEqual([
    'attachments/3/original.mp4',
    'attachments/2/original.mp4',
  ]);
});
