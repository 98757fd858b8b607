import { ATTACHMENT_NAME_LENGTH, type AttachmentKind } from '@wardroom/contracts/attachments';
import { DateTime } from 'luxon';
import mimeTypes from 'mime';

/** What a signature gives for text such as CSV, and for Office and iWork files in their containers. */
const GENERIC_MIMES = ['application/octet-stream', 'application/x-cfb', 'application/zip'];
const SHORT_NAME_LENGTH = { start: 20, end: 17 };

export function getFileExtension(fileName: string): string | undefined {
  return /\.(\w{1,5})$/.exec(fileName)?.[1];
}

/**
 * A document keeps its name, or the end of a long one, which holds the extension. A photo or a video
 * gets one like `photo-2027-01-08-094100.jpg`, because the image picker names its files with a UUID.
 */
export function createAttachmentName(
  kind: AttachmentKind,
  fileName: string,
  nowMs: number,
): string {
  if (kind === 'document') return Array.from(fileName).slice(-ATTACHMENT_NAME_LENGTH.max).join('');
  const prefix = kind === 'image' ? 'photo' : 'video';
  const baseName = `${prefix}-${DateTime.fromMillis(nowMs).toFormat('yyyy-MM-dd-HHmmss')}`;
  const extension = getFileExtension(fileName);
  return extension ? `${baseName}.${extension}` : baseName;
}

/**
 * Drops the middle of a long name, because its end distinguishes versions. Android's `ellipsizeMode`
 * can do that only for a single line.
 */
export function shortenFileName(fileName: string): string {
  const { start, end } = SHORT_NAME_LENGTH;
  const characters = Array.from(fileName);
  if (characters.length <= start + end + 1) return fileName;
  return [...characters.slice(0, start), '…', ...characters.slice(-end)].join('');
}

/** The server takes the type from a file's signature. The name refines a generic one. */
export function resolveMime({ name, mime }: { name: string; mime: string }): string {
  return GENERIC_MIMES.includes(mime) ? (mimeTypes.getType(name) ?? mime) : mime;
}
