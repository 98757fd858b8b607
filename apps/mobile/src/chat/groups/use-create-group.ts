import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createGroupEndpoint, type Conversation, type NewGroup } from '@wardroom/contracts/chat';
import { useServices } from '../../services/context';

export function useCreateGroup(): UseMutationResult<Conversation, Error, NewGroup> {
  const { api, capabilities } = useServices();
  return useMutation({
    mutationFn: (body: NewGroup) => api.request(createGroupEndpoint, { body }),
    onSuccess: () => capabilities.playHaptic('success'),
  });
}
