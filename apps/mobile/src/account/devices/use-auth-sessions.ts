import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  listAuthSessionsEndpoint,
  revokeAuthSessionEndpoint,
  type AuthSession,
} from '@wardroom/contracts/auth';
import { hasErrorCode } from '../../api/api-error';
import { useServices } from '../../services/context';

const AUTH_SESSIONS_QUERY_KEY = ['authSessions'];

export function useAuthSessions(): UseQueryResult<AuthSession[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: AUTH_SESSIONS_QUERY_KEY,
    queryFn: () => api.request(listAuthSessionsEndpoint),
  });
}

export function useRevokeAuthSession(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (authSessionId: string) =>
      api
        .request(revokeAuthSessionEndpoint, { params: { authSessionId } })
        .catch((error: unknown) => {
          // The device is already signed out, as after a lost response.
          if (!hasErrorCode(error, 'not_found')) throw error;
        }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: AUTH_SESSIONS_QUERY_KEY }),
  });
}
