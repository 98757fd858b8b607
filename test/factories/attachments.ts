import { readdir } from 'node:fs/promises';
import {
  createAttachmentEndpoint,
  getAttachmentLinkEndpoint,
} from '@wardroom/contracts/attachments';
import { claimAttachment } from '@wardroom/server/domains/attachments/attachments';
import { createJpeg, PDF_BYTES } from './attachment-files';

export function requestUpload(user, fields = {}) {
  return user.request(createAttachmentEndpoint, {
    body: {
      purpose: 'message',
      kind: 'document',
      name: 'Shot list.pdf',
      sizeBytes: PDF_BYTES.length,
      ...fields,
    },
  });
}

/** Resolves to the parsed body, and rejects with an error that has the `status` and `code`. */
export async function putContent(server, signedUrl, body, signal) {
  const response = await fetch(server.url + signedUrl, {
    method: 'PUT',
    duplex: 'half',
    body,
    signal,
  });
  if (response.status === 204) return undefined;
  const result = await response.json();
  if (response.ok) return result;
  throw Object.assign(new Error(result.error.message), result.error, { status: response.status });
}

/** Uploads `content` over REST, and resolves to the `Attachment`. */
export async function uploadFile(server, user, { content = PDF_BYTES, ...fields } = {}) {
  const { uploadUrl } = await requestUpload(user, { sizeBytes: content.length, ...fields });
  return putContent(server, uploadUrl, content);
}

/** Uploads an image, and marks it attached as the domain that uses `purpose` would. */
export async function uploadAttachedImage(server, user, purpose) {
  const content = await createJpeg();
  const attachment = await uploadFile(server, user, { purpose, kind: 'image', content });
  const claim = { attachmentId: attachment.id, ownerId: user.id, purpose };
  await claimAttachment(server.database, claim, server.clock.now());
  return attachment;
}

export function requestLink(user, attachmentId, variant = 'original') {
  return user.request(getAttachmentLinkEndpoint, { params: { attachmentId }, query: { variant } });
}

export async function downloadFile(server, user, attachmentId, variant) {
  const { url } = await requestLink(user, attachmentId, variant);
  const response = await fetch(server.url + url);
  return { headers: response.headers, content: Buffer.from(await response.arrayBuffer()) };
}

/** Lists the names in the server's file directory that contain `text`, such as an attachment id. */
export async function listStoredFiles(server, text) {
  return (await readdir(server.fileDirectory)).filter(name => name.includes(text));
}
