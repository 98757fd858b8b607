import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Attachment } from '@wardroom/contracts/attachments';
import { useServices } from '../services/context';
import { useShowError } from '../shell/use-show-error';
import { deleteLocalAttachment } from './attachment-cache';
import type { LocalAttachment } from './local-attachment';
import { uploadAttachment } from './upload-attachment';

export function useUploadAvatar(): UseMutationResult<Attachment, Error, LocalAttachment> {
  const services = useServices();
  return useMutation<Attachment, Error, LocalAttachment>({
    mutationFn: local => uploadAttachment(services, local, { purpose: 'avatar' }),
    onError: useShowError(),
    onSettled: (_attachment, _error, local) => deleteLocalAttachment(services, local),
  });
}
