import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { signOutEndpoint } from '@wardroom/contracts/auth';
import { useServices } from '../services/context';

const SIGN_OUT_TIMEOUT_MS = 4000;

/**
 * Clears the device even when the server is unreachable. The only copy of the tokens is then gone,
 * and the auth session expires on the server.
 */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: () => api.request(signOutEndpoint, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => session.endSession(),
  });
}
