import { createPickedFile } from '../../../../../test/app/attachment-fixtures';
import { createTestServices } from '../../../../../test/app/test-services';
import { getAttachmentPath } from '../attachment-paths';
import { pickAttachment } from './pick-attachment';

const VIDEO_FIELDS = { name: 'Take 3.mov', mime: 'video/quicktime', durationSec: 11.6 };

async function setUpPicker(fileFields) {
  const { capabilities, services } = await createTestServices();
  const result = { status: 'picked', file: createPickedFile(fileFields) };
  Object.values(capabilities.mediaPicker).forEach(mock => mock.mockResolvedValue(result));
  const controller = new AbortController();
  const pickFromSource = source =>
    pickAttachment(services, {
      source,
      accepts: 'any',
      signal: controller.signal,
      onProgress: jest.fn(),
    });
  return { ...capabilities, controller, pickFromSource };
}

it('accepts a file of 100,000,000 bytes', async () => {
  const { pickFromSource } = await setUpPicker({ sizeBytes: 100_000_000 });

  expect((await pickFromSource('files')).status).toBe('picked');
});

it('refuses a file of 100,000,001 bytes', async () => {
  const { pickFromSource } = await setUpPicker({ sizeBytes: 100_000_001 });

  expect((await pickFromSource('files')).failure.reason).toBe('tooLarge');
});

it('applies the limit to a video before compression', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker({
    ...VIDEO_FIELDS,
    sizeBytes: 150_000_000,
  });
  mediaCompressor.compressVideo.mockResolvedValue(createPickedFile({ sizeBytes: 9_000_000 }));

  expect((await pickFromSource('library')).failure.reason).toBe('tooLarge');
});

it('compresses a photo to 2,048 px', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker();

  await pickFromSource('library');

  expect(mediaCompressor.compressImage).toHaveBeenCalledWith(createPickedFile(), 2048);
});

it('copies the compressed video into app storage', async () => {
  const { files, mediaCompressor, pickFromSource } = await setUpPicker(VIDEO_FIELDS);
  mediaCompressor.compressVideo.mockResolvedValue(createPickedFile({ uri: 'file:///720p.mp4' }));

  const { attachment } = await pickFromSource('library');

  expect(files.contentsByPath.get(getAttachmentPath(attachment, 'original'))).toBe(
    'file:///720p.mp4',
  );
});

it('rounds the duration of a video to whole seconds', async () => {
  const { pickFromSource } = await setUpPicker(VIDEO_FIELDS);

  expect((await pickFromSource('videoCamera')).attachment.durationSec).toBe(12);
});

it('accepts a video whose poster cannot be made', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker(VIDEO_FIELDS);
  mediaCompressor.createVideoThumbnail.mockRejectedValue(new Error('no frame'));

  const { attachment } = await pickFromSource('library');

  expect(attachment).toMatchObject({ kind: 'video', hasThumbnail: false });
});

it('leaves a photo that is chosen as a file unchanged', async () => {
  const { mediaCompressor, pickFromSource } = await setUpPicker();

  await pickFromSource('files');

  expect(mediaCompressor.compressImage).not.toHaveBeenCalled();
});

it('replaces the temporary name of a photo with the date and time', async () => {
  const { pickFromSource } = await setUpPicker({ name: 'rn_image_picker_lib_temp_1.jpg' });

  const { attachment } = await pickFromSource('photoCamera');

  expect(attachment.name).toMatch(/^photo-\d{4}-\d{2}-\d{2}-\d{6}\.jpg$/);
});

it('keeps the name of a document', async () => {
  const { pickFromSource } = await setUpPicker({ name: 'Shot list.pdf' });

  expect((await pickFromSource('files')).attachment.name).toBe('Shot list.pdf');
});

it('cuts the start of a document name that exceeds 255 characters', async () => {
  const { pickFromSource } = await setUpPicker({ name: `${'a'.repeat(300)}.pdf` });

  expect((await pickFromSource('files')).attachment.name).toBe(`${'a'.repeat(251)}.pdf`);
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

  expect((await pickFromSource('library')).failure.reason).toBe('unreadable');
});

it.each([
  ['denied', 'cameraDenied'],
  ['unavailable', 'cameraUnavailable'],
])('offers the library when the camera is %s', async (status, reason) => {
  const { mediaPicker, pickFromSource } = await setUpPicker();
  mediaPicker.captureMedia.mockResolvedValue({ status });

  expect((await pickFromSource('photoCamera')).failure).toEqual({ reason, nextSource: 'library' });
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
