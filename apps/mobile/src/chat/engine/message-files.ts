import { deleteCachedAttachment, deleteLocalAttachment } from '../../attachments/attachment-cache';
import type { Services } from '../../services/services';
import type { LocalMessage } from '../local-message';

/** Deletes the files that `previous` refers to and `current` does not. */
export async function deleteUnusedFiles(
  services: Services,
  previous: LocalMessage,
  current?: LocalMessage,
): Promise<void> {
  if (previous.localAttachment && !current?.localAttachment) {
    await deleteLocalAttachment(services, previous.localAttachment);
  }
  if (previous.attachment && !current?.attachment) {
    await deleteCachedAttachment(services, previous.attachment.id);
  }
}
