import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/context';
import { useShowError } from '../shell/use-show-error';
import { cacheAttachment } from './attachment-cache';
import { getAttachmentPath, type AttachmentReference } from './attachment-paths';

type SharedAttachment = AttachmentReference & { name: string; mime: string };

interface ShareAttachment {
  shareAttachment: (attachment: SharedAttachment) => void;
  isDownloading: boolean;
}

/** Downloads the original if needed, then opens the system share sheet. */
export function useShareAttachment(): ShareAttachment {
  const services = useServices();
  const showError = useShowError();
  const download = useMutation({
    mutationFn: (attachment: SharedAttachment) => cacheAttachment(services, attachment),
  });

  function shareAttachment(attachment: SharedAttachment): void {
    const { name, mime } = attachment;
    const file = { path: getAttachmentPath(attachment, 'original'), name, mime };
    // These callbacks do not run after an unmount, so no sheet opens once the user has left.
    download.mutate(attachment, {
      onSuccess: () => void services.capabilities.shareSheet.shareFile(file).catch(showError),
      onError: showError,
    });
  }

  return { shareAttachment, isDownloading: download.isPending };
}
