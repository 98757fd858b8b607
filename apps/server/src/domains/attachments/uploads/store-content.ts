import {
  getReceiptImageMaxEdge,
  GIF_MIME,
  IMAGE_MAX_EDGE_PX,
  THUMBNAIL_MAX_EDGE_PX,
  type AttachmentPurpose,
} from '@wardroom/contracts/attachments';
import type { ServerContext } from '../../context';
import type { ByteStream } from '../../../infrastructure/encryption/file-cipher';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import { getFileKey, writeEncryptedFile } from '../encrypted-files';
import { replaceExtension } from '../file-names';
import { decryptAttachment } from '../rows';
import type { AttachmentRow } from '../tables';
import { detectKind, detectMime } from './content-type';
import { processUploadedImage } from './image-queue';
import { encodeAnimatedGif, encodeJpeg, inspectImage, type EncodedImage } from './images';

const TYPE_DETECTION_BYTES = 64 * 1024;

/** The columns whose declared values the stored bytes replace. */
type ObservedColumns = Partial<AttachmentRow>;

async function encodeOriginal(input: Buffer, purpose: AttachmentPurpose): Promise<EncodedImage> {
  const { format, pages: frameCount = 1, autoOrient: uprightSize } = await inspectImage(input);
  if (purpose === 'receipt') return encodeJpeg(input, getReceiptImageMaxEdge(uprightSize));
  const isAnimated = purpose === 'message' && format === 'gif' && frameCount > 1;
  return (isAnimated ? encodeAnimatedGif : encodeJpeg)(input, IMAGE_MAX_EDGE_PX);
}

export async function writeImageFiles(
  context: ServerContext,
  attachmentId: string,
  { bytes, ...columns }: EncodedImage,
): Promise<ObservedColumns> {
  const thumbnail = await encodeJpeg(bytes, THUMBNAIL_MAX_EDGE_PX);
  await writeEncryptedFile(context, getFileKey(attachmentId, 'original'), [bytes]);
  await writeEncryptedFile(context, getFileKey(attachmentId, 'thumbnail'), [thumbnail.bytes]);
  return { ...columns, sizeBytes: bytes.length, hasThumbnail: true };
}

export function storeImage(
  context: ServerContext,
  row: AttachmentRow,
  content: ByteStream,
): Promise<ObservedColumns> {
  const { keyring } = context;
  return processUploadedImage(keyring, row.ownerId, content, async input => {
    const image = await encodeOriginal(input, row.purpose);
    const extension = image.mime === GIF_MIME ? 'gif' : 'jpg';
    const name = replaceExtension(decryptAttachment(keyring, row).name, extension);
    const columns = await writeImageFiles(context, row.id, image);
    return { ...columns, encryptedName: encryptText(keyring, name, row.id) };
  });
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
  { id, ownerId }: AttachmentRow,
  content: ByteStream,
): Promise<ObservedColumns> {
  const { bytes } = await processUploadedImage(context.keyring, ownerId, content, async input => {
    await inspectImage(input);
    return encodeJpeg(input, THUMBNAIL_MAX_EDGE_PX);
  });
  await writeEncryptedFile(context, getFileKey(id, 'thumbnail'), [bytes]);
  return { hasThumbnail: true };
}
