import {
  IMAGE_MAX_EDGE_PX,
  IMAGE_MIME,
  THUMBNAIL_MAX_EDGE_PX,
} from '@wardroom/contracts/attachments';
import type { ServerContext } from '../../context';
import type { ByteStream } from '../../../infrastructure/encryption/file-cipher';
import { getFileKey, writeEncryptedFile } from '../encrypted-files';
import type { AttachmentRow } from '../tables';
import { detectKind, detectMime } from './content-type';
import { encodeJpeg, normalizeImage } from './images';

const TYPE_DETECTION_BYTES = 64 * 1024;

/** The columns whose declared values the stored bytes replace. */
type ObservedColumns = Partial<AttachmentRow>;

export async function storeImage(
  context: ServerContext,
  { id }: AttachmentRow,
  content: ByteStream,
): Promise<ObservedColumns> {
  const { bytes, width, height } = await normalizeImage(content, IMAGE_MAX_EDGE_PX);
  const thumbnail = await encodeJpeg(bytes, THUMBNAIL_MAX_EDGE_PX);
  await writeEncryptedFile(context, getFileKey(id, 'original'), [bytes]);
  await writeEncryptedFile(context, getFileKey(id, 'thumbnail'), [thumbnail.bytes]);
  return { mime: IMAGE_MIME, sizeBytes: bytes.length, width, height, hasThumbnail: true };
}

/** A declared video whose bytes are not a video becomes a document. */
export async function storeUnchanged(
  context: ServerContext,
  { id, kind }: AttachmentRow,
  content: ByteStream,
): Promise<ObservedColumns> {
  // The file is not read back, because a purge of its owner can delete it at any time.
  let leadingBytes = Buffer.alloc(0);
  async function* copyLeadingBytes(): AsyncGenerator<Buffer> {
    for await (const chunk of content) {
      if (leadingBytes.length < TYPE_DETECTION_BYTES)
        leadingBytes = Buffer.concat([leadingBytes, chunk]);
      yield chunk;
    }
  }
  await writeEncryptedFile(context, getFileKey(id, 'original'), copyLeadingBytes());
  const mime = await detectMime(leadingBytes.subarray(0, TYPE_DETECTION_BYTES));
  if (kind === 'video' && detectKind(mime) === 'video') return { mime };
  return {
    kind: 'document',
    mime,
    width: null,
    height: null,
    durationSec: null,
    hasThumbnail: false,
  };
}

export async function storePoster(
  context: ServerContext,
  { id }: AttachmentRow,
  content: ByteStream,
): Promise<ObservedColumns> {
  const { bytes } = await normalizeImage(content, THUMBNAIL_MAX_EDGE_PX);
  await writeEncryptedFile(context, getFileKey(id, 'thumbnail'), [bytes]);
  return { hasThumbnail: true };
}
