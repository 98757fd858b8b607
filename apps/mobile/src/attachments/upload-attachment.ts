import {
  attachmentSchema,
  createAttachmentEndpoint,
  type Attachment,
  type AttachmentPurpose,
  type AttachmentVariant,
} from '@wardroom/contracts/attachments';
import { ApiError, parseApiError } from '../api/api-error';
import type { Services } from '../services/services';
import { cacheAttachment } from './attachment-cache';
import { getAttachmentPath } from './attachment-paths';
import type { LocalAttachment } from '../database/stored-attachment';
import { runTransfer } from './run-transfer';

interface UploadOptions {
  purpose: AttachmentPurpose;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function parseResponseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // Only a proxy or a captive portal responds with something other than JSON.
    throw new ApiError('network_error', 'the upload response is not JSON');
  }
}

/** Resolves to the response body. */
async function putFile(
  services: Services,
  signedUrl: string,
  path: string,
  { signal, onProgress }: Omit<UploadOptions, 'purpose'>,
): Promise<string> {
  const { capabilities, serverUrl } = services;
  const { status, body } = await runTransfer(
    services,
    transferSignal =>
      capabilities.files.uploadFile(serverUrl + signedUrl, path, {
        signal: transferSignal,
        onProgress,
      }),
    signal,
  );
  if (status >= 300) throw parseApiError(parseResponseBody(body));
  return body;
}

/**
 * Saves the sender a download. An image's original is not copied: it can be shared, and only the
 * server's copy is free of EXIF and GPS data.
 */
async function copyToCache(
  services: Services,
  localAttachment: LocalAttachment,
  attachment: Attachment,
): Promise<void> {
  const variants: AttachmentVariant[] = [];
  if (localAttachment.hasThumbnail) variants.push('thumbnail');
  if (localAttachment.kind !== 'image') variants.push('original');
  for (const variant of variants) {
    const localUri = await cacheAttachment(services, localAttachment, variant);
    await services.capabilities.files.importFile(localUri, getAttachmentPath(attachment, variant));
    await cacheAttachment(services, attachment, variant);
  }
}

/**
 * Makes one attempt, with a new upload URL, and keeps the local file. Rejects with an `ApiError`,
 * whose code is `network_error` after an abort too.
 */
export async function uploadAttachment(
  services: Services,
  localAttachment: LocalAttachment,
  { purpose, signal, onProgress }: UploadOptions,
): Promise<Attachment> {
  const { api, capabilities } = services;
  const originalPath = getAttachmentPath(localAttachment, 'original');
  // A transfer would report a missing file as a network failure, which callers retry without end.
  if (!(await capabilities.files.getFileUri(originalPath)))
    throw new ApiError('not_found', `${originalPath} does not exist`);

  const { kind, name, sizeBytes, width, height, durationSec } = localAttachment;
  const { uploadUrl, posterUploadUrl } = await api.request(
    createAttachmentEndpoint,
    { body: { purpose, kind, name, sizeBytes, width, height, durationSec } },
    { signal },
  );
  if (posterUploadUrl && localAttachment.hasThumbnail) {
    await putFile(services, posterUploadUrl, getAttachmentPath(localAttachment, 'thumbnail'), {
      signal,
    });
  }
  const responseBody = await putFile(services, uploadUrl, originalPath, { signal, onProgress });
  const attachment = attachmentSchema.parse(parseResponseBody(responseBody));
  await copyToCache(services, localAttachment, attachment).catch(capabilities.reportError);
  return attachment;
}
