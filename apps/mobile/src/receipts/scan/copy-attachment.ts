import { CancelledError } from '@tanstack/react-query';
import { PDF_MIME, type Attachment } from '@wardroom/contracts/attachments';
import { ApiError } from '../../api/api-error';
import { cacheAttachment, deleteLocalAttachment } from '../../attachments/attachment-cache';
import { prepareAttachment } from '../../attachments/picker/prepare-attachment';
import type { LocalAttachment } from '../../database/stored-attachment';
import type { Services } from '../../services/services';

/** Downloads a message's photo or PDF and copies it, so that its receipt outlives the message. */
export async function copyAttachment(
  services: Services,
  { id, name, mime, sizeBytes }: Attachment,
  signal: AbortSignal,
): Promise<LocalAttachment> {
  const kind = mime === PDF_MIME ? 'document' : 'image';
  while (!signal.aborted) {
    try {
      const uri = await cacheAttachment(services, { id, kind, mime });
      const file = { uri, name, mime, sizeBytes };
      const copy = await prepareAttachment(services, file, kind, { accepts: 'receipt' });
      if (!signal.aborted) return copy;
      await deleteLocalAttachment(services, copy);
    } catch (error) {
      // A component that shows the same file cancels the shared download when it unmounts.
      if (!(error instanceof CancelledError)) throw error;
    }
  }
  throw new ApiError('network_error', `signal aborted the copy of attachment ${id}`);
}
