import { createAttachmentEndpoint } from '@wardroom/contracts/attachments';
import {
  createPickedFile,
  handleLinkRequests,
  stallNextTransfer,
  PHOTO_ATTACHMENT,
} from '../../../../test/app/attachment-fixtures';
import { createTestServices } from '../../../../test/app/test-services';
import { cacheAttachment, deleteLocalAttachment } from './attachment-cache';
import { prepareAttachment } from './picker/prepare-attachment';
import { uploadAttachment } from './upload-attachment';

async function setUpUpload(kind = 'image') {
  const { server, capabilities, services } = await createTestServices();
  const { files } = capabilities;
  let attemptCount = 0;
  server.handleRequest(createAttachmentEndpoint, () => ({
    id: PHOTO_ATTACHMENT.id,
    uploadUrl: `/content-${++attemptCount}`,
    posterUploadUrl: kind === 'video' ? '/poster' : null,
  }));
  handleLinkRequests(server);
  const body = JSON.stringify({ ...PHOTO_ATTACHMENT, kind });
  files.uploadFile.mockResolvedValue({ status: 200, body });
  const localAttachment = await prepareAttachment(services, createPickedFile(), kind);
  return {
    services,
    files,
    localAttachment,
    runUpload: options =>
      uploadAttachment(services, localAttachment, { purpose: 'message', ...options }),
    listUploadPaths: () => files.uploadFile.mock.calls.map(([url]) => new URL(url).pathname),
  };
}

it.each([
  ['thumbnail', 'image'],
  ['original', 'video'],
  ['original', 'document'],
])('caches the %s of an uploaded %s', async (variant, kind) => {
  const { services, files, localAttachment, runUpload } = await setUpUpload(kind);
  const attachment = await runUpload();
  await deleteLocalAttachment(services, localAttachment);

  await cacheAttachment(services, attachment, variant);

  expect(files.downloadFile).not.toHaveBeenCalled();
});

it('downloads the original of an uploaded image, whose local file has EXIF data', async () => {
  const { services, files, runUpload } = await setUpUpload('image');
  const attachment = await runUpload();

  await cacheAttachment(services, attachment, 'original');

  expect(files.downloadFile).toHaveBeenCalledTimes(1);
});

it('uses a new upload URL for each attempt', async () => {
  const { files, runUpload, listUploadPaths } = await setUpUpload();
  files.uploadFile.mockRejectedValueOnce(new Error('connection reset'));
  await Promise.allSettled([runUpload()]);

  await runUpload();

  expect(listUploadPaths()).toEqual(['/content-1', '/content-2']);
});

it('uploads the poster before the video', async () => {
  const { runUpload, listUploadPaths } = await setUpUpload('video');

  await runUpload();

  expect(listUploadPaths()).toEqual(['/poster', '/content-1']);
});

it('stops the transfer when the signal aborts', async () => {
  const { files, runUpload } = await setUpUpload();
  const controller = new AbortController();
  const uploadStart = stallNextTransfer(files.uploadFile);
  const upload = runUpload({ signal: controller.signal });
  await uploadStart;

  controller.abort();

  await expect(upload).rejects.toMatchObject({ code: 'network_error' });
});

it('rejects with the server’s error code', async () => {
  const { files, runUpload } = await setUpUpload();
  const body = JSON.stringify({ error: { code: 'image_unreadable', message: '' } });
  files.uploadFile.mockResolvedValue({ status: 422, body });

  await expect(runUpload()).rejects.toMatchObject({ code: 'image_unreadable' });
});

it('treats the error page of a proxy as a network failure', async () => {
  const { files, runUpload } = await setUpUpload();
  files.uploadFile.mockResolvedValue({ status: 502, body: '<h1>Bad Gateway</h1>' });

  await expect(runUpload()).rejects.toMatchObject({ code: 'network_error' });
});

it('rejects with not_found when the local file is gone', async () => {
  const { services, localAttachment, runUpload } = await setUpUpload();
  await deleteLocalAttachment(services, localAttachment);

  await expect(runUpload()).rejects.toMatchObject({ code: 'not_found' });
});
