import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import {
  accountUpdatedEvent,
  getAccountEndpoint,
  updateAccountEndpoint,
  type Account,
  type AccountUpdate,
} from '@wardroom/contracts/account';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { hasErrorCode } from '../api/api-error';
import { refreshQueries } from '../api/query-client';
import { useRefreshOnReconnect, useSocketEvent } from '../services/api-hooks';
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
  useRefreshOnReconnect(refreshAccount);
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

function isUpdateApplied(account: Record<string, unknown>, update: AccountUpdate): boolean {
  return Object.entries(update).every(([field, value]) => account[field] === value);
}

export function useUpdateAccount(): UseMutationResult<Account, Error, AccountUpdate> {
  const { api, session, queryClient } = useServices();
  return useMutation({
    async mutationFn(body: AccountUpdate) {
      try {
        return await api.request(updateAccountEndpoint, { body });
      } catch (error) {
        if (!hasErrorCode(error, 'network_error')) throw error;
        // The server may have saved `body` although its response was lost.
        const account = await api.request(getAccountEndpoint).catch(() => null);
        if (!account || !isUpdateApplied(account, body)) throw error;
        return account;
      }
    },
    async onSuccess({ id }, body) {
      // A slow response can predate another device's change, even to a field of `body`.
      await session.saveAccount({ id, ...body });
      void refreshQueries(queryClient, ACCOUNT_QUERY_KEY);
    },
  });
}
