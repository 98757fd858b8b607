import { CancelledError, useMutation } from '@tanstack/react-query';
import { useServices } from '../services/context';
import { useShowError } from '../shell/use-show-error';
import { cacheAttachment } from './attachment-cache';
import { getAttachmentPath, type AttachmentReference } from './attachment-paths';
import { resolveMime } from './file-name';

export type NamedAttachment = AttachmentReference & { name: string; mime: string };

interface AttachmentOpener {
  openAttachment: (attachment: NamedAttachment) => void;
  isDownloading: boolean;
}

/** Downloads the original if needed, then opens it in the system's preview or share sheet. */
export function useOpenAttachment(method: 'previewFile' | 'shareFile'): AttachmentOpener {
  const services = useServices();
  const showError = useShowError();
  const download = useMutation({
    mutationFn: (attachment: NamedAttachment) => cacheAttachment(services, attachment),
  });

  function openAttachment(attachment: NamedAttachment): void {
    const path = getAttachmentPath(attachment, 'original');
    const file = { path, name: attachment.name, mime: resolveMime(attachment) };
    // These callbacks do not run after an unmount, so nothing opens once the user has left.
    download.mutate(attachment, {
      onSuccess: () => void services.capabilities.shareSheet[method](file).catch(showError),
      onError(error) {
        if (!(error instanceof CancelledError)) showError(error);
      },
    });
  }

  return { openAttachment, isDownloading: download.isPending };
}
