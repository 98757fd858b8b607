import {
  getReceiptImageMaxEdge,
  GIF_MIME,
  IMAGE_MAX_EDGE_PX,
  THUMBNAIL_MAX_EDGE_PX,
  type AttachmentKind,
} from '@wardroom/contracts/attachments';
import { v4 as generateUuid } from 'uuid';
import type { MediaCompressor } from '../../native/media-compressor';
import type { PickedFile } from '../../native/media-picker';
import type { Services } from '../../services/services';
import { deleteLocalAttachment } from '../attachment-cache';
import { getAttachmentPath } from '../attachment-paths';
import { createAttachmentName } from '../file-name';
import type { LocalAttachment } from '../../database/stored-attachment';

/** `receipt` is a photo or a PDF. */
export type AcceptedMedia = 'photo' | 'receipt' | 'any';

interface CompressionOptions {
  accepts?: AcceptedMedia;
  signal?: AbortSignal;
  /** Called for a video only. `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface CompressedFiles {
  original: PickedFile;
  thumbnail?: PickedFile;
}

async function compressImage(
  compressor: MediaCompressor,
  file: PickedFile,
  accepts: AcceptedMedia,
): Promise<PickedFile> {
  // Compression would keep only the first frame.
  if (accepts === 'any' && file.mime === GIF_MIME) return file;
  const maxEdgePx =
    accepts === 'receipt'
      ? getReceiptImageMaxEdge(await compressor.measureImage(file))
      : IMAGE_MAX_EDGE_PX;
  return compressor.compressImage(file, maxEdgePx);
}

async function compressFile(
  compressor: MediaCompressor,
  file: PickedFile,
  kind: AttachmentKind,
  { accepts = 'any', signal, onProgress }: CompressionOptions,
): Promise<CompressedFiles> {
  switch (kind) {
    case 'document':
      return { original: file };
    case 'image': {
      const original = await compressImage(compressor, file, accepts);
      const thumbnail = await compressor.compressImage(original, THUMBNAIL_MAX_EDGE_PX);
      return { original, thumbnail };
    }
    case 'video': {
      onProgress?.(0);
      const original = await compressor.compressVideo(file, signal, onProgress);
      // A video without a poster can still be sent and played.
      const thumbnail = await compressor.createVideoThumbnail(original).catch(() => undefined);
      return { original, thumbnail };
    }
  }
}

/** Pickers report 0 for an unknown measurement, and fractions for a known one. */
function roundMeasurement(value: number | undefined): number | null {
  return value ? Math.max(1, Math.round(value)) : null;
}

/** Compresses a picked file and copies it into app storage, where it survives a restart. */
export async function prepareAttachment(
  services: Services,
  file: PickedFile,
  kind: AttachmentKind,
  options: CompressionOptions = {},
): Promise<LocalAttachment> {
  const { clock, files, mediaCompressor } = services.capabilities;
  const { original, thumbnail } = await compressFile(mediaCompressor, file, kind, options);
  const attachment: LocalAttachment = {
    localId: generateUuid(),
    kind,
    name: createAttachmentName(kind, original.name, clock.now()),
    mime: original.mime,
    sizeBytes: original.sizeBytes,
    width: roundMeasurement(original.width ?? thumbnail?.width),
    height: roundMeasurement(original.height ?? thumbnail?.height),
    durationSec: roundMeasurement(original.durationSec),
    hasThumbnail: thumbnail !== undefined,
  };
  try {
    await files.importFile(original.uri, getAttachmentPath(attachment, 'original'));
    if (thumbnail) {
      await files.importFile(thumbnail.uri, getAttachmentPath(attachment, 'thumbnail'));
    }
    return attachment;
  } catch (error) {
    // A copy that fails on a full disk leaves a partial file.
    await deleteLocalAttachment(services, attachment);
    throw error;
  }
}
