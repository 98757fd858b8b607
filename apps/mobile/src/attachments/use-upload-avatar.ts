import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Attachment } from '@wardroom/contracts/attachments';
import { useServices } from '../services/context';
import { useShowError } from '../shell/use-show-error';
import { deleteLocalAttachment } from './attachment-cache';
import type { LocalAttachment } from '../database/stored-attachment';
import { uploadAttachment } from './upload-attachment';

const MUTATION_KEY = ['avatarUpload'];

export function useIsUploadingAvatar(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

export function useUploadAvatar(): UseMutationResult<Attachment, Error, LocalAttachment> {
  const services = useServices();
  return useMutation<Attachment, Error, LocalAttachment>({
    mutationKey: MUTATION_KEY,
    mutationFn: photo => uploadAttachment(services, photo, { purpose: 'avatar' }),
    onError: useShowError(),
    onSettled: (_attachment, _error, photo) => deleteLocalAttachment(services, photo),
  });
}
