import { Image } from 'react-native';
// Held at 1.16, which drops a video's GPS coordinates. 1.19 copies them into the output.
import Compressor from 'react-native-compressor';
import type { MediaCompressor } from '../../media-compressor';
import type { PickedFile } from '../../media-picker';
import { convertPathToUri, convertUriToPath, getFileSize } from '../files/file-system';

const JPEG_QUALITY = 0.85;
const VIDEO_MAX_LONG_EDGE_PX = 1280;
const VIDEO_MAX_SHORT_EDGE_PX = 720;

const JPEG = { extension: 'jpg', mime: 'image/jpeg' };
const MP4 = { extension: 'mp4', mime: 'video/mp4' };

async function readOutputMetadata(
  outputUri: string,
  sourceName: string,
  format: { extension: string; mime: string },
): Promise<PickedFile> {
  const path = convertUriToPath(outputUri);
  return {
    uri: convertPathToUri(path),
    name: `${sourceName.replace(/\.\w+$/, '')}.${format.extension}`,
    mime: format.mime,
    sizeBytes: await getFileSize(path),
  };
}

function isSameFile(firstUri: string, secondUri: string): boolean {
  return convertUriToPath(firstUri) === convertUriToPath(secondUri);
}

async function compressImage(file: PickedFile, maxEdgePx: number): Promise<PickedFile> {
  // On iOS, the library terminates the process when it cannot decode the image.
  const sourceSize = await Image.getSize(file.uri);
  if (sourceSize.width <= 0) throw new Error(`image of type ${file.mime} cannot be decoded`);

  const outputUri = await Compressor.Image.compress(file.uri, {
    // The `manual` method enlarges a small image.
    compressionMethod: 'auto',
    maxWidth: maxEdgePx,
    maxHeight: maxEdgePx,
    output: 'jpg',
    quality: JPEG_QUALITY,
  });
  if (isSameFile(outputUri, file.uri)) return { ...file, ...sourceSize };
  const output = await readOutputMetadata(outputUri, file.name, JPEG);
  return { ...output, ...(await Image.getSize(output.uri)) };
}

async function createVideoThumbnail(file: PickedFile): Promise<PickedFile> {
  const { path, width, height } = await Compressor.createVideoThumbnail(file.uri);
  return { ...(await readOutputMetadata(path, file.name, JPEG)), width, height };
}

/** The library limits only the long edge, and 720p also limits the short one. */
function calculateMaxLongEdge({ width, height }: { width: number; height: number }): number {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  return Math.min(VIDEO_MAX_LONG_EDGE_PX, Math.round(VIDEO_MAX_SHORT_EDGE_PX * aspectRatio));
}

async function transcodeVideo(
  uri: string,
  signal?: AbortSignal,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const maxSize = calculateMaxLongEdge(await Compressor.getVideoMetaData(uri));
  if (signal?.aborted) throw new Error('video compression was aborted before it started');

  const outputUri = await Compressor.Video.compress(
    uri,
    {
      compressionMethod: 'auto',
      maxSize,
      // One progress event per percent. The default is one per frame.
      progressDivider: 1,
      getCancellationId: id =>
        signal?.addEventListener('abort', () => Compressor.Video.cancelCompression(id)),
    },
    onProgress,
  );
  // On iOS, a failed export resolves to the source, which can hold GPS coordinates.
  if (isSameFile(outputUri, uri)) throw new Error('video compression returned its source');
  return outputUri;
}

async function compressVideo(
  file: PickedFile,
  signal?: AbortSignal,
  onProgress?: (fraction: number) => void,
): Promise<PickedFile> {
  // The frame is upright, unlike the metadata. It also rejects a file without a video track, on
  // which the library's other functions hang or terminate the process.
  const firstFrame = await Compressor.createVideoThumbnail(file.uri);
  const isPortrait = firstFrame.height > firstFrame.width;

  const outputUri = await transcodeVideo(file.uri, signal, onProgress);
  const output = await readOutputMetadata(outputUri, file.name, MP4);
  const { width, height, duration } = await Compressor.getVideoMetaData(output.uri);
  const shortEdge = Math.min(width, height);
  const longEdge = Math.max(width, height);
  return {
    ...output,
    width: isPortrait ? shortEdge : longEdge,
    height: isPortrait ? longEdge : shortEdge,
    durationSec: Math.round(duration),
  };
}

export const mediaCompressor: MediaCompressor = {
  measureImage: file => Image.getSize(file.uri),
  compressImage,
  compressVideo,
  createVideoThumbnail,
};
