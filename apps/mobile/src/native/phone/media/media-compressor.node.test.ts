import { Image } from 'react-native';
import Compressor from 'react-native-compressor';
import { mediaCompressor } from './media-compressor';

jest.mock('react-native', () => ({ Image: { getSize: jest.fn() } }));
jest.mock('react-native-blob-util', () => ({ fs: { stat: async () => ({ size: 900 }) } }));
jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  createVideoThumbnail: jest.fn(),
  getVideoMetaData: jest.fn(),
}));

const PHOTO = { uri: 'file:///tmp/a', name: 'a.heic', mime: 'image/heic', sizeBytes: 5000 };
const VIDEO = { uri: 'file:///tmp/b', name: 'b.mov', mime: 'video/quicktime', sizeBytes: 5000 };

beforeEach(() => {
  jest.resetAllMocks();
  Image.getSize.mockResolvedValue({ width: 1536, height: 2048 });
  Compressor.Image.compress.mockResolvedValue('file:/cache/out.jpg');
  Compressor.Video.compress.mockResolvedValue('file:///cache/out.mp4');
  Compressor.createVideoThumbnail.mockResolvedValue({ path: '/cache/t', width: 288, height: 512 });
  Compressor.getVideoMetaData.mockResolvedValue({ width: 1280, height: 720, duration: 4.6 });
});

describe('compressImage', () => {
  it('returns the metadata of the output JPEG', async () => {
    expect(await mediaCompressor.compressImage(PHOTO, 2048)).toEqual({
      uri: 'file:///cache/out.jpg',
      name: 'a.jpg',
      mime: 'image/jpeg',
      sizeBytes: 900,
      width: 1536,
      height: 2048,
    });
  });

  it('limits both edges', async () => {
    await mediaCompressor.compressImage(PHOTO, 2048);

    expect(Compressor.Image.compress.mock.lastCall[1]).toMatchObject({
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  it('keeps the name and type when the library returns the source', async () => {
    Compressor.Image.compress.mockResolvedValue('file:/tmp/a');

    expect(await mediaCompressor.compressImage(PHOTO, 2048)).toMatchObject(PHOTO);
  });

  it('rejects an undecodable image without passing it to the library', async () => {
    Image.getSize.mockResolvedValue({ width: 0, height: 0 });

    await expect(mediaCompressor.compressImage(PHOTO, 2048)).rejects.toThrow('cannot be decoded');
    expect(Compressor.Image.compress).not.toHaveBeenCalled();
  });
});

describe('compressVideo', () => {
  it('returns an MP4 with upright dimensions', async () => {
    expect(await mediaCompressor.compressVideo(VIDEO)).toEqual({
      uri: 'file:///cache/out.mp4',
      name: 'b.mp4',
      mime: 'video/mp4',
      sizeBytes: 900,
      width: 720,
      height: 1280,
      durationSec: 5,
    });
  });

  it.each([
    [3840, 2160, 1280],
    [1080, 2400, 1280],
    [1440, 1080, 960],
    [1080, 1080, 720],
  ])('fits %ix%i into 720p with a long edge of %i', async (width, height, maxSize) => {
    Compressor.getVideoMetaData.mockResolvedValueOnce({ width, height });

    await mediaCompressor.compressVideo(VIDEO);

    expect(Compressor.Video.compress.mock.lastCall[1]).toMatchObject({ maxSize });
  });

  it('reports its progress', async () => {
    const onProgress = jest.fn();
    Compressor.Video.compress.mockImplementation(async (_uri, _options, reportProgress) => {
      reportProgress(0.25);
      return 'file:///cache/out.mp4';
    });

    await mediaCompressor.compressVideo(VIDEO, undefined, onProgress);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('cancels the native task when aborted', async () => {
    const controller = new AbortController();
    Compressor.Video.compress.mockImplementation(async (_uri, { getCancellationId }) => {
      getCancellationId('task-1');
      controller.abort();
      throw new Error('compression has been cancelled');
    });

    await expect(mediaCompressor.compressVideo(VIDEO, controller.signal)).rejects.toThrow();

    expect(Compressor.Video.cancelCompression).toHaveBeenCalledWith('task-1');
  });

  it('rejects when the library returns the source', async () => {
    Compressor.Video.compress.mockResolvedValue(VIDEO.uri);

    await expect(mediaCompressor.compressVideo(VIDEO)).rejects.toThrow('returned its source');
  });
});

it('returns a video thumbnail as a JPEG with a file URI', async () => {
  expect(await mediaCompressor.createVideoThumbnail(VIDEO)).toEqual({
    uri: 'file:///cache/t',
    name: 'b.jpg',
    mime: 'image/jpeg',
    sizeBytes: 900,
    width: 288,
    height: 512,
  });
});
