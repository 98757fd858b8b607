import type { Attachment, AttachmentPurpose } from '@wardroom/contracts/attachments';
import { detectKind, detectMime } from '@wardroom/server/domains/attachments/uploads/content-type';
import {
  insertAttachment,
  receiveContent,
} from '@wardroom/server/domains/attachments/uploads/uploads';
import type { ServerContext } from '@wardroom/server/domains/context';

interface AttachmentFile {
  ownerId: string;
  purpose: AttachmentPurpose;
  name: string;
  content: Buffer;
}

/** Stores a file as a completed, unattached upload, without HTTP and without the upload limits. */
export async function storeAttachment(
  context: ServerContext,
  { ownerId, purpose, name, content }: AttachmentFile,
): Promise<Attachment> {
  const kind = detectKind(await detectMime(content));
  const request = { purpose, kind, name, sizeBytes: content.length };
  return receiveContent(context, await insertAttachment(context, ownerId, request), [content]);
}
