import { ATTACHMENT_NAME_LENGTH, type AttachmentKind } from '@wardroom/contracts/attachments';
import { DateTime } from 'luxon';

export function getFileExtension(fileName: string): string | undefined {
  return /\.(\w{1,5})$/.exec(fileName)?.[1];
}

/**
 * A document keeps its name, or the end of a long one, which holds the extension. A photo or a video
 * gets one like `photo-2027-01-08-094100.jpg`, because the image picker names its files with a UUID.
 */
export function createAttachmentName(kind: AttachmentKind, fileName: string): string {
  if (kind === 'document') return Array.from(fileName).slice(-ATTACHMENT_NAME_LENGTH.max).join('');
  const prefix = kind === 'image' ? 'photo' : 'video';
  const baseName = `${prefix}-${DateTime.now().toFormat('yyyy-MM-dd-HHmmss')}`;
  const extension = getFileExtension(fileName);
  return extension ? `${baseName}.${extension}` : baseName;
}
