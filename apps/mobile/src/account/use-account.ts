import type { Account } from '@wardroom/contracts/account';
import { createContext, use } from 'react';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
