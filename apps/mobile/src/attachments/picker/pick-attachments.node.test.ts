import { createPickedFile } from '../../../../../test/app/attachment-fixtures';
import { createTestServices } from '../../../../../test/app/test-services';
import { getAttachmentPath } from '../attachment-paths';
import { pickAttachments } from './pick-attachments';

const VIDEO_FIELDS = { name: 'Take 3.mov', mime: 'video/quicktime', durationSec: 11.6 };

async function setUpPicker(fileFields, ...otherFileFields) {
  const { capabilities, services } = await createTestServices();
  const result = {
    status: 'picked',
    files: [fileFields, ...otherFileFields].map(createPickedFile),
  };
  Object.values(capabilities.mediaPicker).forEach(mock => mock.mockResolvedValue(result));
  const controller = new AbortController();
  const pickFromSource = (source, options) =>
    pickAttachments(services, {
      source,
      accepts: 'any',
      signal: controller.signal,
      onProgress: jest.fn(),
      maxCount: 20,
      ...options,
    });
  return { ...capabilities, controller, pickFromSource };
}

it('accepts a file of 100,000,000 bytes', async () => {
  const { pickFromSource } = await setUpPicker({ sizeBytes: 100_000_000 });

  expect((await pickFromSource('files')).attachments).toHaveLength(1);
});

it('rejects a file of 100,000,001 bytes', async () => {
  const { pickFromSource } = await setUpPicker({ sizeBytes: 100_000_001 });

  expect((await pickFromSource('files')).failures[0].reason).toBe('tooLarge');
});

it('applies the limit to a video before compression', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker({
    ...VIDEO_FIELDS,
    sizeBytes: 150_000_000,
  });
  mediaCompressor.compressVideo.mockResolvedValue(createPickedFile({ sizeBytes: 9_000_000 }));

  expect((await pickFromSource('library')).failures[0].reason).toBe('tooLarge');
});

it('compresses a photo to 2,048 px', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker();

  await pickFromSource('library');

  expect(mediaCompressor.compressImage).toHaveBeenCalledWith(createPickedFile(), 2048);
});

it('copies the compressed video into app storage', async () => {
  const { files, mediaCompressor, pickFromSource } = await setUpPicker(VIDEO_FIELDS);
  mediaCompressor.compressVideo.mockResolvedValue(createPickedFile({ uri: 'file:///720p.mp4' }));

  const [attachment] = (await pickFromSource('library')).attachments;

  expect(files.contentsByPath.get(getAttachmentPath(attachment, 'original'))).toBe(
    'file:///720p.mp4',
  );
});

it('rounds the duration of a video to whole seconds', async () => {
  const { pickFromSource } = await setUpPicker(VIDEO_FIELDS);

  expect((await pickFromSource('videoCamera')).attachments[0].durationSec).toBe(12);
});

it('accepts a video whose poster cannot be made', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker(VIDEO_FIELDS);
  mediaCompressor.createVideoThumbnail.mockRejectedValue(new Error('no frame'));

  const [attachment] = (await pickFromSource('library')).attachments;

  expect(attachment).toMatchObject({ kind: 'video', hasThumbnail: false });
});

it('leaves a photo that is chosen as a file unchanged', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker();

  await pickFromSource('files');

  expect(mediaCompressor.compressImage).not.toHaveBeenCalled();
});

it('replaces the temporary name of a photo with the date and time', async () => {
  const { pickFromSource } = await setUpPicker({ name: 'rn_image_picker_lib_temp_1.jpg' });

  const [attachment] = (await pickFromSource('photoCamera')).attachments;

  expect(attachment.name).toMatch(/^photo-\d{4}-\d{2}-\d{2}-\d{6}\.jpg$/);
});

it('keeps the name of a document', async () => {
  const { pickFromSource } = await setUpPicker({ name: 'Shot list.pdf' });

  expect((await pickFromSource('files')).attachments[0].name).toBe('Shot list.pdf');
});

it('cuts the start of a document name that exceeds 255 characters', async () => {
  const { pickFromSource } = await setUpPicker({ name: `${'a'.repeat(300)}.pdf` });

  expect((await pickFromSource('files')).attachments[0].name).toBe(`${'a'.repeat(251)}.pdf`);
});

it('keeps no partial file when the disk is full', async () => {
  const { files, pickFromSource } = await setUpPicker();
  files.importFile = async (_sourceUri, path) => {
    files.contentsByPath.set(path, 'partial');
    throw new Error('ENOSPC');
  };

  await pickFromSource('files');

  expect(files.contentsByPath.size).toBe(0);
});

it('reports a photo that cannot be decoded', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker();
  mediaCompressor.compressImage.mockRejectedValue(new Error('invalid image'));

  expect((await pickFromSource('library')).failures[0].reason).toBe('unreadable');
});

it.each([
  ['denied', 'cameraDenied'],
  ['unavailable', 'cameraUnavailable'],
])('offers the library when the camera is %s', async (status, reason) => {
  const { mediaPicker, pickFromSource } = await setUpPicker();
  mediaPicker.captureMedia.mockResolvedValue({ status });

  expect((await pickFromSource('photoCamera')).failures[0]).toMatchObject({
    reason,
    nextSource: 'library',
  });
});

it('keeps no file when the user cancels the compression', async () => {
  const { files, mediaCompressor, controller, pickFromSource } = await setUpPicker(VIDEO_FIELDS);
  mediaCompressor.compressVideo.mockImplementation(async file => {
    controller.abort();
    return file;
  });

  await pickFromSource('library');

  expect(files.contentsByPath.size).toBe(0);
});

it('accepts a recording that exceeds the limit only before compression', async () => {
  const { pickFromSource } = await setUpPicker({ ...VIDEO_FIELDS, sizeBytes: 400_000_000 });

  expect((await pickFromSource('videoCamera')).attachments).toHaveLength(1);
});

it('keeps the other files when one is too large', async () => {
  const { pickFromSource } = await setUpPicker({ sizeBytes: 150_000_000 }, { name: 'Plan.pdf' });

  expect(await pickFromSource('files')).toMatchObject({
    attachments: [{ name: 'Plan.pdf' }],
    failures: [{ reason: 'tooLarge' }],
  });
});

it('names the files beyond maxCount', async () => {
  const { pickFromSource } = await setUpPicker({ name: '1.pdf' }, { name: '2.pdf' });

  const { failures } = await pickFromSource('files', { maxCount: 1 });

  expect(failures).toMatchObject([{ reason: 'tooMany', files: [{ name: '2.pdf' }] }]);
});

it('stores a GIF uncompressed, under the extension that iOS animates', async () => {
  const { files, mediaCompressor, pickFromSource } = await setUpPicker({
    uri: 'file:///wave.gif',
    mime: 'image/gif',
  });
  mediaCompressor.compressImage.mockResolvedValue(createPickedFile());

  const [{ localId }] = (await pickFromSource('library')).attachments;

  expect(files.contentsByPath.get(`uploads/${localId}/original.gif`)).toBe('file:///wave.gif');
});

it('does not shrink a receipt of 1,080 by 9,000 px', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker({ width: 1080, height: 9000 });

  await pickFromSource('library', { accepts: 'receipt' });

  const [, maxEdgePx] = mediaCompressor.compressImage.mock.calls[0];
  expect(maxEdgePx).toBeGreaterThanOrEqual(9000);
});
