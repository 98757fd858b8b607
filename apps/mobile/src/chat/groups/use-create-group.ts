import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createGroupEndpoint, type Conversation, type NewGroup } from '@wardroom/contracts/chat';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useServices } from '../../services/context';

export function useCreateGroup(): UseMutationResult<Conversation, Error, NewGroup> {
  const { api, capabilities } = useServices();
  // One id for every attempt, so that a retry after a lost response creates no second group.
  const [id] = useState(() => generateUuid());
  return useMutation({
    mutationFn: (group: NewGroup) => api.request(createGroupEndpoint, { body: { ...group, id } }),
    onSuccess: () => capabilities.playHaptic('success'),
  });
}
