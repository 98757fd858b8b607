import { useIsMutating, useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../api/api-error';
import { localAttachmentSchema, type LocalAttachment } from '../database/stored-attachment';
import { useServices } from '../services/context';
import { usePreference } from '../services/use-preference';
import { useShowError } from '../shell/use-show-error';
import { deleteLocalAttachment } from './attachment-cache';
import { uploadAttachment } from './upload-attachment';

interface AvatarUpload {
  /** Picked but not yet uploaded. It is kept after a network failure and a restart. */
  pendingPhoto: LocalAttachment | null;
  isUploading: boolean;
  uploadPhoto: (photo: LocalAttachment) => void;
  discardPhoto: (photo: LocalAttachment) => void;
}

const MUTATION_KEY = ['avatarUpload'];

export function useIsUploadingAvatar(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

export function useUploadAvatar(
  profileId: string,
  onUploaded: (avatarId: string) => void,
): AvatarUpload {
  const services = useServices();
  const [pendingPhoto = null, setPendingPhoto] = usePreference({
    key: `pendingAvatar:${profileId}`,
    schema: localAttachmentSchema.nullable(),
    defaultValue: null,
  });

  function discardPhoto(photo: LocalAttachment): void {
    setPendingPhoto(null);
    deleteLocalAttachment(services, photo).catch(services.capabilities.reportError);
  }

  const upload = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (photo: LocalAttachment) =>
      uploadAttachment(services, photo, { purpose: 'avatar' }),
    // Not a callback of `mutate`, which is skipped once the user has left the screen.
    onSuccess: ({ id }) => onUploaded(id),
    onError: useShowError(),
    onSettled(_attachment, error, photo) {
      if (!hasErrorCode(error, 'network_error')) discardPhoto(photo);
    },
  });

  function uploadPhoto(photo: LocalAttachment): void {
    if (pendingPhoto && pendingPhoto.localId !== photo.localId) discardPhoto(pendingPhoto);
    setPendingPhoto(photo);
    upload.mutate(photo);
  }

  return { pendingPhoto, isUploading: upload.isPending, uploadPhoto, discardPhoto };
}
