import {
  downloadAttachmentEndpoint,
  IMAGE_MIME,
  type AttachmentLink,
  type AttachmentVariant,
} from '@wardroom/contracts/attachments';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import { canSeeAttachmentMessage } from '../chat/message-visibility';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import { createResponseStream } from '../../infrastructure/http/response-stream';
import type { HttpContext } from '../../infrastructure/http/route';
import { getFileKey, readEncryptedFile } from './encrypted-files';
import { formatContentDisposition } from './file-names';
import { decryptAttachment, findAttachmentRow } from './rows';
import { signUrl } from './signed-urls';
import type { AttachmentRow } from './tables';

type FileParams = { attachmentId: string; variant: AttachmentVariant };

function createNotFoundError({ attachmentId, variant }: FileParams): AppError {
  return new AppError('not_found', `attachment ${attachmentId} has no ${variant} file`);
}

async function requireStoredFile(executor: Executor, params: FileParams): Promise<AttachmentRow> {
  const row = await findAttachmentRow(executor, params.attachmentId);
  if (!row?.uploadedAt || (params.variant === 'thumbnail' && !row.hasThumbnail)) {
    throw createNotFoundError(params);
  }
  return row;
}

async function canSeeAttachment(
  executor: Executor,
  userId: string,
  { id, ownerId, purpose, attachedAt }: AttachmentRow,
): Promise<boolean> {
  if (ownerId === userId) return true;
  switch (purpose) {
    case 'avatar':
      // The id cannot be guessed, and reaches only users who are shown the profile.
      return attachedAt !== null;
    case 'message':
      return canSeeAttachmentMessage(executor, userId, id);
    case 'receipt':
      return false;
  }
}

export async function issueDownloadLink(
  context: ServerContext,
  userId: string,
  params: FileParams,
): Promise<AttachmentLink> {
  const { database, clock } = context;
  const row = await requireStoredFile(database, params);
  if (!(await canSeeAttachment(database, userId, row))) throw createNotFoundError(params);
  await recordAuditEvent(database, {
    action: 'attachment_link.issued',
    actorId: userId,
    subjectId: row.id,
    createdAt: clock.now(),
  });
  return signUrl(context, downloadAttachmentEndpoint, params);
}

/** The app's middleware adds `X-Content-Type-Options: nosniff` and `Cache-Control: no-store`. */
export async function createDownloadResponse(
  context: ServerContext,
  http: HttpContext,
  params: FileParams,
): Promise<Response> {
  const row = await requireStoredFile(context.database, params);
  const { id, kind, name, mime, sizeBytes } = decryptAttachment(context.keyring, row);
  http.header('Content-Security-Policy', "default-src 'none'; sandbox");
  http.header('Content-Type', params.variant === 'original' ? mime : IMAGE_MIME);
  if (params.variant === 'original') {
    const dispositionType = kind === 'document' ? 'attachment' : 'inline';
    http.header('Content-Disposition', formatContentDisposition(dispositionType, name));
    http.header('Content-Length', String(sizeBytes));
  }
  const fileKey = getFileKey(id, params.variant);
  const content = createResponseStream(
    http,
    () => readEncryptedFile(context, fileKey),
    error => context.logger.error({ error, fileKey }, 'stored file cannot be read'),
  );
  return http.body(content);
}
