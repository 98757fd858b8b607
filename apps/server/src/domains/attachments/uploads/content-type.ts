import type { AttachmentKind } from '@wardroom/contracts/attachments';
import { fileTypeFromBuffer } from 'file-type';

export const UNKNOWN_MIME = 'application/octet-stream';

/** sharp also parses SVG, TIFF and others, which an upload must not reach. */
const DECODABLE_IMAGE_MIMES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** Detects the type from a file's first bytes. */
export async function detectMime(leadingBytes: Buffer): Promise<string> {
  // file-type throws when a format's structure is malformed or continues past `leadingBytes`.
  const fileType = await fileTypeFromBuffer(leadingBytes).catch(() => undefined);
  return fileType?.mime ?? UNKNOWN_MIME;
}

export function detectKind(mime: string): AttachmentKind {
  if (DECODABLE_IMAGE_MIMES.includes(mime)) return 'image';
  return mime.startsWith('video/') ? 'video' : 'document';
}
