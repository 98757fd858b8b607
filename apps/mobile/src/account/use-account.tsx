import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import {
  accountUpdatedEvent,
  getAccountEndpoint,
  updateAccountEndpoint,
  type Account,
  type AccountUpdate,
} from '@wardroom/contracts/account';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { refreshQueries } from '../api/query-client';
import { useSocketEvent, useSocketReady } from '../services/api-hooks';
import { useServices } from '../services/context';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

const ACCOUNT_QUERY_KEY = ['account'];

const AccountContext = createContext<Account | null>(null);

/** Updates the stored account with changes from the user's other devices. */
function useAccountSync(): void {
  const { api, session, queryClient } = useServices();
  useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    async queryFn({ signal }) {
      const account = await api.request(getAccountEndpoint, {}, { signal });
      await session.saveAccount(account);
      return account;
    },
  });
  const refreshAccount = (): void => void refreshQueries(queryClient, ACCOUNT_QUERY_KEY);
  useSocketReady(refreshAccount);
  useSocketEvent(accountUpdatedEvent, refreshAccount);
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  useAccountSync();
  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}

export function useUpdateAccount(): UseMutationResult<Account, Error, AccountUpdate> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (body: AccountUpdate) => api.request(updateAccountEndpoint, { body }),
    // A slow response's other fields can predate a later change.
    onSuccess: ({ id }, body) => session.saveAccount({ id, ...body }),
  });
}
