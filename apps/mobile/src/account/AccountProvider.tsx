import { useQuery } from '@tanstack/react-query';
import { accountUpdatedEvent, getAccountEndpoint, type Account } from '@wardroom/contracts/account';
import type { ReactElement, ReactNode } from 'react';
import { useSocketEvent, useSocketReady } from '../services/api-hooks';
import { refreshQueries } from '../api/query-client';
import { useServices } from '../services/context';
import { AccountContext } from './use-account';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

const ACCOUNT_QUERY_KEY = ['account'];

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
