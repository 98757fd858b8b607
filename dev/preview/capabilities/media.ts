import type { MediaCompressor } from '@wardroom/mobile/src/native/media-compressor';
import type { MediaPicker, PickedFile, PickResult } from '@wardroom/mobile/src/native/media-picker';
import { deviceState } from '../device-state';
import { fetchBlob } from './files';

const JPEG_QUALITY = 0.85;
const THUMBNAIL_MAX_EDGE_PX = 720;

function createPickedFile(blob: Blob, name: string): PickedFile {
  return {
    uri: URL.createObjectURL(blob),
    name,
    mime: blob.type || 'application/octet-stream',
    sizeBytes: blob.size,
  };
}

function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // A frame can be drawn only after a seek has decoded it.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error('the browser cannot decode the video'));
    video.src = uri;
  });
}

async function measureMedia(file: PickedFile): Promise<PickedFile> {
  if (file.mime.startsWith('video/')) {
    const { videoWidth, videoHeight, duration } = await loadVideo(file.uri);
    return {
      ...file,
      width: videoWidth,
      height: videoHeight,
      durationSec: Number.isFinite(duration) ? Math.round(duration) : undefined,
    };
  }
  const { width, height } = await createImageBitmap(await fetchBlob(file.uri));
  return { ...file, width, height };
}

async function pickFiles(accept: string, multiple = false): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const files = Array.from(input.files ?? [], blob => createPickedFile(blob, blob.name));
  if (files.length === 0) return { status: 'cancelled' };
  if (!accept) return { status: 'picked', files };
  // As on a phone, media that cannot be decoded is returned without dimensions.
  const measuredFiles = await Promise.all(files.map(file => measureMedia(file).catch(() => file)));
  return { status: 'picked', files: measuredFiles };
}

async function encodeJpeg(
  source: ImageBitmapSource,
  name: string,
  maxEdgePx: number,
): Promise<PickedFile> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { ...createPickedFile(blob, name.replace(/(\.\w+)?$/, '.jpg')), width, height };
}

export const mediaPicker: MediaPicker = {
  captureMedia: async mediaType =>
    deviceState.isCameraAllowed.getValue()
      ? pickFiles(mediaType === 'photo' ? 'image/*' : 'video/*')
      : { status: 'denied' },
  pickFromLibrary: (mediaType, maxCount) =>
    pickFiles(mediaType === 'photo' ? 'image/*' : 'image/*,video/*', maxCount > 1),
  pickDocuments: fileType => pickFiles(fileType === 'any' ? '' : 'application/pdf,image/*', true),
};

export const mediaCompressor: MediaCompressor = {
  measureImage: async file => createImageBitmap(await fetchBlob(file.uri)),
  compressImage: async (file, maxEdgePx) =>
    encodeJpeg(await fetchBlob(file.uri), file.name, maxEdgePx),
  // The preview does not transcode.
  compressVideo: file => Promise.resolve(file),
  createVideoThumbnail: async file =>
    encodeJpeg(await loadVideo(file.uri), file.name, THUMBNAIL_MAX_EDGE_PX),
};
