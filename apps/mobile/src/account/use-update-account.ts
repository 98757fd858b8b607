import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  updateAccountEndpoint,
  type Account,
  type AccountUpdate,
} from '@wardroom/contracts/account';
import { useServices } from '../services/context';

export function useUpdateAccount(): UseMutationResult<Account, Error, AccountUpdate> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: AccountUpdate) => api.request(updateAccountEndpoint, { body }),
    onSuccess: account => session.saveAccount(account),
  });
}
