import { randomUUID } from 'node:crypto';
import {
  ATTACHMENT_MAX_BYTES,
  POSTER_MAX_BYTES,
  uploadAttachmentEndpoint,
  uploadPosterEndpoint,
  type Attachment,
  type UploadRequest,
  type UploadTarget,
} from '@wardroom/contracts/attachments';
import { and, eq, isNull } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import type { ServerContext } from '../../context';
import type { ByteStream } from '../../../infrastructure/encryption/file-cipher';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import { deleteAttachmentFiles } from '../encrypted-files';
import { sanitizeFileName } from '../file-names';
import { decryptAttachment, findAttachmentRow } from '../rows';
import { signUrl } from '../signed-urls';
import { attachments, type AttachmentRow } from '../tables';
import { UNKNOWN_MIME } from './content-type';
import { enqueueImageTask } from './image-queue';
import type { EncodedImage } from './images';
import { limitSize } from './request-body';
import { storeImage, storePoster, storeUnchanged, writeImageFiles } from './store-content';
import { enforceUploadLimits, refundUploadSize } from './upload-limits';

/** Resolves to the id of a new attachment that has no content yet. */
export async function insertAttachment(
  { database, keyring, clock }: ServerContext,
  ownerId: string,
  { name, ...declaredColumns }: UploadRequest,
): Promise<string> {
  const id = randomUUID();
  await database.insert(attachments).values({
    ...declaredColumns,
    id,
    ownerId,
    encryptedName: encryptText(keyring, sanitizeFileName(name), id),
    mime: UNKNOWN_MIME,
    createdAt: clock.now(),
  });
  return id;
}

export async function createUpload(
  context: ServerContext,
  ownerId: string,
  request: UploadRequest,
): Promise<UploadTarget> {
  if (request.sizeBytes > ATTACHMENT_MAX_BYTES) {
    throw new AppError('attachment_too_large', `sizeBytes exceeds ${ATTACHMENT_MAX_BYTES}`);
  }
  await enforceUploadLimits(context, ownerId, request.sizeBytes);
  const attachmentId = await insertAttachment(context, ownerId, request);
  return {
    id: attachmentId,
    uploadUrl: signUrl(context, uploadAttachmentEndpoint, { attachmentId }).url,
    posterUploadUrl:
      request.kind === 'video'
        ? signUrl(context, uploadPosterEndpoint, { attachmentId }).url
        : null,
  };
}

/** The row can be purged with its owner during an upload. Its new files are then deleted. */
async function recordStoredFiles(
  context: ServerContext,
  attachmentId: string,
  columns: Partial<AttachmentRow>,
): Promise<AttachmentRow> {
  const [row] = await context.database
    .update(attachments)
    .set(columns)
    .where(eq(attachments.id, attachmentId))
    .returning();
  if (row) return row;
  await deleteAttachmentFiles(context, [attachmentId]);
  throw new AppError('not_found', `attachment ${attachmentId} was deleted during its upload`);
}

export async function receiveContent(
  context: ServerContext,
  attachmentId: string,
  body: ByteStream,
): Promise<Attachment> {
  const { database, clock, keyring } = context;
  const [row] = await database
    .update(attachments)
    .set({ uploadStartedAt: clock.now() })
    .where(and(eq(attachments.id, attachmentId), isNull(attachments.uploadStartedAt)))
    .returning();
  if (!row) throw new AppError('attachment_link_invalid', 'uploadUrl has already been used');

  const content = limitSize(body, { minBytes: row.sizeBytes, maxBytes: row.sizeBytes });
  const storeContent = row.kind === 'image' ? storeImage : storeUnchanged;
  const observedColumns = await storeContent(context, row, content).catch(
    async (error: unknown) => {
      await refundUploadSize(context, row);
      throw error;
    },
  );
  const columns = { ...observedColumns, uploadedAt: clock.now() };
  return decryptAttachment(keyring, await recordStoredFiles(context, attachmentId, columns));
}

/** Stores an image that the server has rendered as an unattached upload, and resolves to its id. */
export async function storeRenderedImage(
  context: ServerContext,
  ownerId: string,
  { purpose, name }: Pick<UploadRequest, 'purpose' | 'name'>,
  image: EncodedImage,
): Promise<string> {
  const sizeBytes = image.bytes.length;
  const id = await insertAttachment(context, ownerId, { purpose, name, kind: 'image', sizeBytes });
  const columns = await enqueueImageTask(ownerId, () => writeImageFiles(context, id, image));
  await recordStoredFiles(context, id, { ...columns, uploadedAt: context.clock.now() });
  return id;
}

export async function receivePoster(
  context: ServerContext,
  attachmentId: string,
  body: ByteStream,
): Promise<void> {
  const row = await findAttachmentRow(context.database, attachmentId);
  if (!row || row.hasThumbnail || row.uploadStartedAt) {
    throw new AppError('attachment_link_invalid', 'posterUploadUrl works once, before uploadUrl');
  }
  const content = limitSize(body, { minBytes: 0, maxBytes: POSTER_MAX_BYTES });
  await recordStoredFiles(context, attachmentId, await storePoster(context, row, content));
}
