import { useQuery } from '@tanstack/react-query';
import { accountUpdatedEvent, getAccountEndpoint, type Account } from '@wardroom/contracts/account';
import type { ReactElement, ReactNode } from 'react';
import { useSocketEvent, useSocketReady } from '../api/hooks';
import { useServices } from '../services/context';
import { AccountContext } from './use-account';

interface AccountProviderProps {
  account: Account;
  children: ReactNode;
}

/** Updates the stored account with changes from the user's other devices. */
function useAccountSync(): void {
  const { api, session } = useServices();
  const { refetch } = useQuery({
    queryKey: ['account'],
    async queryFn({ signal }) {
      const account = await api.request(getAccountEndpoint, {}, { signal });
      await session.saveAccount(account);
      return account;
    },
  });
  useSocketReady(() => void refetch());
  useSocketEvent(accountUpdatedEvent, () => void refetch());
}

export function AccountProvider({ account, children }: AccountProviderProps): ReactElement {
  useAccountSync();
  return <AccountContext value={account}>{children}</AccountContext>;
}
