import {
  downloadAttachmentEndpoint,
  IMAGE_MIME,
  type AttachmentLink,
  type AttachmentVariant,
} from '@wardroom/contracts/attachments';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import type { AttachmentAccessCheck } from '../domain-module';
import { createResponseStream } from '../../infrastructure/http/response-stream';
import type { HttpContext } from '../../infrastructure/http/route';
import { getFileKey, readEncryptedFile } from './encrypted-files';
import { formatContentDisposition } from './file-names';
import { decryptAttachment, findAttachmentRow } from './rows';
import { signUrl } from './signed-urls';
import type { AttachmentRow } from './tables';

type FileParams = { attachmentId: string; variant: AttachmentVariant };

interface DownloadContext extends ServerContext {
  accessChecks: AttachmentAccessCheck[];
}

async function canSeeAttachment(
  { database, accessChecks }: DownloadContext,
  userId: string,
  { id, ownerId, purpose, attachedAt }: AttachmentRow,
): Promise<boolean> {
  if (ownerId === userId) return true;
  // The id cannot be guessed, and reaches only users who are shown the profile.
  if (purpose === 'avatar') return attachedAt !== null;
  const results = await Promise.all(accessChecks.map(check => check(database, userId, id)));
  return results.includes(true);
}

async function requireVisibleFile(
  context: DownloadContext,
  userId: string,
  { attachmentId, variant }: FileParams,
): Promise<AttachmentRow> {
  const row = await findAttachmentRow(context.database, attachmentId);
  const isStored = row?.uploadedAt && (variant === 'original' || row.hasThumbnail);
  if (isStored && (await canSeeAttachment(context, userId, row))) return row;
  throw new AppError('not_found', `attachment ${attachmentId} has no ${variant} file`);
}

export async function issueDownloadLink(
  context: DownloadContext,
  userId: string,
  params: FileParams,
): Promise<AttachmentLink> {
  const { database, clock } = context;
  const row = await requireVisibleFile(context, userId, params);
  await recordAuditEvent(database, {
    action: 'attachment_link.issued',
    actorId: userId,
    subjectId: row.id,
    createdAt: clock.now(),
  });
  return signUrl(context, downloadAttachmentEndpoint, params, userId);
}

/** The app's middleware adds `X-Content-Type-Options: nosniff` and `Cache-Control: no-store`. */
export async function createDownloadResponse(
  context: DownloadContext,
  http: HttpContext,
  userId: string,
  params: FileParams,
): Promise<Response> {
  const row = await requireVisibleFile(context, userId, params);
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
