import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { useServices } from '../../services/context';

/** The server hides every message of the account before it answers. */
const DELETION_TIMEOUT_MS = MINUTE_MS;

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, session, capabilities } = useServices();
  return useMutation({
    mutationFn: () => api.request(deleteAccountEndpoint, {}, { timeoutMs: DELETION_TIMEOUT_MS }),
    onSuccess() {
      capabilities.playHaptic('success');
      return session.endSession('accountDeleted');
    },
  });
}
